import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { packSchema } from '../../../src/schemas/pack';
import type { Content } from '../source/content';
import { createTexts } from '../testing/createText';
import {
  createBlueprint,
  createBlueprintTopic,
  createChoiceQuestion,
  createClozeQuestion,
  createContent,
  createContentWithQuestions,
  createOptions,
  createOrderQuestion,
} from '../testing/factories';
import { createTemporaryDirectory, writeContent, writeSourceFile } from '../testing/writeContent';
import { buildPacks } from './buildPacks';

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  writeContent(directory, createContent());
});

afterEach(() => rmSync(directory, { recursive: true }));

function readOutputFile(name: string): string {
  return readFileSync(path.join(directory, 'dist', name), 'utf8');
}

function buildFullPack(content: Content, transformText?: (text: string) => string): string {
  rmSync(path.join(directory, 'dist'), { recursive: true, force: true });
  writeContent(directory, content, transformText);
  buildPacks(directory);
  return readOutputFile('full-1.json');
}

test('writes the three packs and leaves no temporary file', () => {
  buildPacks(directory);

  expect(readdirSync(path.join(directory, 'dist')).sort()).toEqual([
    'bundled.json',
    'free-1.json',
    'full-1.json',
  ]);
});

test('the bundled pack is the free pack', () => {
  writeContent(
    directory,
    createContentWithQuestions(
      createChoiceQuestion({ free: true }),
      createOrderQuestion({ id: 'probation-02' }),
    ),
  );

  buildPacks(directory);

  expect(readOutputFile('bundled.json')).toBe(readOutputFile('free-1.json'));
});

test.each(['free-1.json', 'full-1.json'])('%s matches the pack schema of the app', (name) => {
  buildPacks(directory);

  expect(packSchema.safeParse(JSON.parse(readOutputFile(name))).error).toBeUndefined();
});

test.each([
  ['unchanged text', (text: string) => text],
  ['CRLF line endings', (text: string) => text.replaceAll('\n', '\r\n')],
  ['CR line endings', (text: string) => text.replaceAll('\n', '\r')],
  ['no-break spaces', (text: string) => text.replaceAll(' ', '\u00a0')],
  ['a byte order mark', (text: string) => `\ufeff${text}`],
  ['decomposed umlauts', (text: string) => text.normalize('NFD')],
])('sources with %s build the same bytes', (_description, transformText) => {
  const content = createContentWithQuestions(createClozeQuestion({ free: true }));

  expect(buildFullPack(content, transformText)).toBe(buildFullPack(content));
});

test('writes nothing if a source file is broken', () => {
  writeSourceFile(directory, 'topics/probation.yaml', '[');

  buildPacks(directory);

  expect(readdirSync(directory)).not.toContain('dist');
});

test.each([
  ['unknown-scenario', createChoiceQuestion({ scenario: 'bakery' })],
  ['app-schema', createChoiceQuestion({ options: createOptions(createTexts(4), 2) })],
])('stops on a violation of %s', (rule, question) => {
  writeContent(directory, createContentWithQuestions({ ...question, free: true }));

  expect(buildPacks(directory)).toMatchObject({
    outputFiles: [],
    findings: [{ rule, location: { entry: 'probation-01' } }],
  });
});

test('builds although a legal summary is missing', () => {
  rmSync(path.join(directory, 'legal'), { recursive: true });

  expect(buildPacks(directory).findings).toEqual([]);
});

test('stops if a blueprint topic has no file', () => {
  const blueprint = createBlueprint({
    topics: [createBlueprintTopic(), createBlueprintTopic({ id: 'assessment' })],
  });
  writeContent(directory, createContent({ blueprint }));

  expect(buildPacks(directory)).toMatchObject({
    outputFiles: [],
    findings: [{ severity: 'error', rule: 'missing-topic' }],
  });
});

test('stops if no question is free', () => {
  writeContent(directory, createContentWithQuestions(createChoiceQuestion({ free: false })));

  expect(buildPacks(directory)).toMatchObject({
    outputFiles: [],
    findings: [{ severity: 'error', rule: 'empty-pack' }],
  });
});
