import { rmSync } from 'node:fs';
import path from 'node:path';

import { type Finding, formatFinding } from '../finding';
import { createContent } from '../testing/factories';
import { createTemporaryDirectory, writeContent, writeSourceFile } from '../testing/writeContent';
import { loadContent } from './loadContent';

const TOPIC_FILE = 'topics/probation.yaml';
const TOPIC_YAML = `topic: probation
summary: []
questions:
  - id: probation-01
    type: CLOZE
    difficulty: NORMAL
    points: 2
    stem: 'Ergänzen Sie.'
    gaps:
      - id: amount
        answer: 4
        choices: [4, 1.000, 0.50]
    explanation: 'Text'
    legalRefs: []
`;

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  writeContent(directory, createContent());
});

afterEach(() => rmSync(directory, { recursive: true }));

function loadFindings(file: string, data: string | Buffer): Finding[] {
  writeSourceFile(directory, file, data);
  return loadContent(directory).findings;
}

test('keeps unquoted numbers in gaps as written', () => {
  writeSourceFile(directory, TOPIC_FILE, TOPIC_YAML);

  expect(loadContent(directory).content?.topics[0]?.questions).toMatchObject([
    { points: 2, gaps: [{ answer: '4', choices: ['4', '1.000', '0.50'] }] },
  ]);
});

test('reports an unknown key with its file, line and question ID', () => {
  const findings = loadFindings(TOPIC_FILE, `${TOPIC_YAML}    hint: 'Text'\n`);

  expect(findings.map(formatFinding)).toEqual([
    `error ${path.join(directory, TOPIC_FILE)}:15 (probation-01) [schema] questions[0].hint: Unrecognized key: "hint"`,
  ]);
});

test('reports a missing key at the first line of its question', () => {
  const findings = loadFindings(TOPIC_FILE, TOPIC_YAML.replace('    legalRefs: []\n', ''));

  expect(findings).toMatchObject([
    { rule: 'schema', location: { line: 4 }, message: expect.stringContaining('legalRefs') },
  ]);
});

test.each([
  ['type: ESSAY', 'type: CLOZE', 5],
  ['difficulty: EASY', 'difficulty: NORMAL', 6],
  ['points: 5', 'points: 2', 7],
  ['points: two', 'points: 2', 7],
  ['explanation:', "explanation: 'Text'", 13],
])('reports the line of the invalid value in "%s"', (invalidText, validText, line) => {
  const findings = loadFindings(TOPIC_FILE, TOPIC_YAML.replace(validText, invalidText));

  expect(findings).toMatchObject([{ rule: 'schema', location: { line, entry: 'probation-01' } }]);
});

test.each(["'Wie geht's?'", "'Ohne Ende", 'Frage: Was gilt?', '*wichtig*'])(
  'reports the line of the syntax error in %s',
  (invalidText) => {
    const findings = loadFindings(TOPIC_FILE, TOPIC_YAML.replace("'Ergänzen Sie.'", invalidText));

    expect(findings).toMatchObject([{ rule: 'yaml-syntax', location: { line: 8 } }]);
  },
);

test('rejects a file that is not UTF-8', () => {
  expect(loadFindings(TOPIC_FILE, Buffer.from(TOPIC_YAML, 'latin1'))).toMatchObject([
    { rule: 'encoding' },
  ]);
});

test('rejects a topic that is not in the blueprint', () => {
  const findings = loadFindings(
    'topics/gardening.yaml',
    TOPIC_YAML.replaceAll('probation', 'gardening'),
  );

  expect(findings).toMatchObject([{ rule: 'unknown-topic' }]);
});

test.each([
  ['topics/copy.yaml', TOPIC_YAML],
  ['legal/SGB3.yaml', '{ law: SGB III, title: Titel, sections: [] }'],
])('rejects the file name %s, which differs from its content', (file, text) => {
  expect(loadFindings(file, text)).toMatchObject([{ rule: 'file-name' }]);
});

test('returns no content if the pack settings are invalid', () => {
  writeSourceFile(directory, 'pack.yaml', '{ version: 1, legalReferenceDate: 2.1.2027 }');

  expect(loadContent(directory)).toMatchObject({ content: null, findings: [{ rule: 'schema' }] });
});

test('ignores broken files outside the selected topics', () => {
  writeSourceFile(directory, 'topics/assessment.yaml', '[');
  writeSourceFile(directory, 'legal/BBiG.yaml', '[');

  expect(loadContent(directory, ['probation']).findings).toEqual([]);
});

test('rejects a selected topic without its topic file and course file', () => {
  expect(loadContent(directory, ['assessment']).findings).toMatchObject([
    { rule: 'missing-file' },
    { rule: 'missing-file' },
  ]);
});

test('reports the line of an unquoted text that " #" cuts short', () => {
  const findings = loadFindings(TOPIC_FILE, TOPIC_YAML.replace("'Text'", 'Sie posten #azubi'));

  expect(findings).toMatchObject([{ rule: 'truncated-text', location: { line: 13 } }]);
});

test.each(['type: CLOZE', 'points: 2', 'id: probation-01', "'Text'"])(
  'accepts a comment after %s',
  (text) => {
    expect(loadFindings(TOPIC_FILE, TOPIC_YAML.replace(text, `${text} # comment`))).toEqual([]);
  },
);

test('rejects a chapter that is not in the blueprint', () => {
  const findings = loadFindings('course/gardening.yaml', '{ chapter: gardening, lessons: [] }');

  expect(findings).toMatchObject([{ rule: 'unknown-chapter' }]);
});

test('a selected chapter that is no topic needs no topic file', () => {
  expect(loadContent(directory, ['practical-exam']).findings).toEqual([]);
});
