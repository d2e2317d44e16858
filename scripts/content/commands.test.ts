import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createContent } from './testing/factories';
import { STATUTE_XML } from './testing/statuteXml';
import { createTemporaryDirectory, writeContent, writeSourceFile } from './testing/writeContent';

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  writeContent(directory, createContent());
});

afterEach(() => rmSync(directory, { recursive: true }));

function runScript(name: string, ...scriptArguments: string[]): SpawnSyncReturns<string> {
  const script = path.join(__dirname, `${name}.ts`);
  const nodeArguments = ['--import', 'tsx', script, '--content-directory', directory];
  return spawnSync(process.execPath, [...nodeArguments, ...scriptArguments], { encoding: 'utf8' });
}

test('build lists its output files', () => {
  expect(runScript('build')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('bundled.json'),
  });
});

test('check exits with 1 if a pack rule fails', () => {
  rmSync(path.join(directory, 'legal'), { recursive: true });

  expect(runScript('check')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('[missing-legal-summary]'),
  });
});

test('check skips the pack rules with --topic', () => {
  rmSync(path.join(directory, 'legal'), { recursive: true });

  expect(runScript('check', '--topic', 'probation').status).toBe(0);
});

test('check names the file and the line of a finding in a lesson', () => {
  const file = 'course/probation.yaml';
  const lines = readFileSync(path.join(directory, file), 'utf8').split('\n');
  const index = lines.findIndex((line) => line.includes('**4**'));
  writeSourceFile(directory, file, lines.with(index, lines[index].replace('4**', '4')).join('\n'));

  expect(runScript('check', '--topic', 'probation').stdout).toContain(
    `${file}:${index + 1} (probation-duration) [unbalanced-emphasis]`,
  );
});

test('publish names the manifest that it writes', () => {
  expect(runScript('publish')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1.yaml'),
  });
});

test('verifyCitations exits with 0 if every citation is in force', () => {
  writeSourceFile(directory, 'BBiG.xml', STATUTE_XML);

  expect(runScript('verifyCitations', directory).status).toBe(0);
});

test('verifyCitations exits with 1 if a cited section is missing', () => {
  writeSourceFile(directory, 'BBiG.xml', STATUTE_XML.replace('§ 20', '§ 21'));

  expect(runScript('verifyCitations', directory)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('[missing-section]'),
  });
});

test('verifyCitations exits with 2 if the directory has no statute', () => {
  expect(runScript('verifyCitations', directory)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('contains no .xml file'),
  });
});

test('verifyCitations names an XML file that is not a statute', () => {
  writeSourceFile(directory, 'BBiG.xml', '<html>Not found</html>');

  expect(runScript('verifyCitations', directory)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('BBiG.xml'),
  });
});
