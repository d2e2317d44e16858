import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildPacks } from '../pack/buildPacks';
import { checkPack } from '../rules/checkContent';
import { loadContent } from '../source/loadContent';
import { createContent } from '../testing/factories';
import { listRuleNames } from '../testing/violatedRules';
import { createTemporaryDirectory, writeContent } from '../testing/writeContent';
import { publishVersion } from './publishVersion';

const content = createContent();
const editTitle = (text: string) => text.replace('title: Dauer', 'title: Länge');
let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
  writeContent(directory, content);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('does not publish content with an error', () => {
  rmSync(path.join(directory, 'legal'), { recursive: true });

  expect(publishVersion(directory).file).toBeNull();
});

describe('after publishing', () => {
  const readFullPack = () => readFileSync(path.join(directory, 'dist/full-1.json'), 'utf8');

  beforeEach(() => {
    buildPacks(directory);
    publishVersion(directory);
  });

  test('unchanged sources build', () => {
    expect(buildPacks(directory).findings).toEqual([]);
  });

  test('changed sources fail the check', () => {
    writeContent(directory, content, editTitle);

    expect(listRuleNames(checkPack(loadContent(directory).content))).toEqual(['published-bytes']);
  });

  test('changed sources do not overwrite the built pack', () => {
    const expected = readFullPack();
    writeContent(directory, content, editTitle);

    buildPacks(directory);

    expect(readFullPack()).toBe(expected);
  });

  test('changed sources cannot be published under the same version', () => {
    writeContent(directory, content, editTitle);

    expect(publishVersion(directory).file).toBeNull();
  });

  test('changed sources build as the next version', () => {
    writeContent(
      directory,
      { ...content, settings: { ...content.settings, version: 2 } },
      editTitle,
    );

    expect(buildPacks(directory).findings).toEqual([]);
  });
});
