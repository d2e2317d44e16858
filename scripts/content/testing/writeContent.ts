import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import type { Content } from '../source/content';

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
  function writeYaml(file: string, data: unknown): void {
    writeSourceFile(directory, file, transformText(stringify(data)));
  }

  writeYaml('pack.yaml', content.settings);
  writeYaml('blueprint.yaml', content.blueprint);
  for (const { file, topic, summary, scenarios, questions } of content.topics) {
    writeYaml(file, { topic, summary, scenarios, questions });
  }
  for (const { file, law, title, sections } of content.laws) {
    writeYaml(file, { law, title, sections });
  }
}
