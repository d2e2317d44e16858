import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import type { Content } from '../source/content';

/** `loadContent` adds these keys, so a source file must not have them. */
const LOADER_KEYS = ['locate', 'blueprint'];

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'vierfeld-content-'));
}

export function writeSourceFile(directory: string, file: string, data: string | Buffer): void {
  const filePath = path.join(directory, file);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

/** Writes `content` as YAML sources, passing the text of each file through `transformText`. */
export function writeContent(
  directory: string,
  content: Content,
  transformText = (text: string) => text,
): void {
  function writeYaml(file: string, data: object): void {
    const text = stringify(data, (key, value) => (LOADER_KEYS.includes(key) ? undefined : value));
    writeSourceFile(directory, file, transformText(text));
  }

  const { settings, blueprint, topics, laws, chapters } = content;
  for (const source of [settings, blueprint, ...topics, ...laws, ...chapters]) {
    writeYaml(source.locate().file, source);
  }
  writeYaml('practical-exam/examiner-questions.yaml', { questions: content.examinerQuestions });
  writeYaml('practical-exam/examples.yaml', { examples: content.exampleConcepts });
}
