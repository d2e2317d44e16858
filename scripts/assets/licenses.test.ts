import path from 'node:path';

import { collectLicenses } from './licenses';

const { packages, texts } = collectLicenses(path.resolve(__dirname, '../..'));
const packageNames = packages.map(({ name }) => name);

test.each([
  ['a direct dependency', 'zustand'],
  ['a transitive dependency', 'scheduler'],
  ['the text font', 'Inter'],
  ['the icon font', 'Ionicons'],
])('lists %s', (_, packageName) => {
  expect(packageNames).toContain(packageName);
});

test.each(['@expo/cli', 'jest', 'fastify'])('omits %s, which does not ship in the app', (name) => {
  expect(packageNames).not.toContain(name);
});

test('has the text of every listed license', () => {
  expect(packages.filter(({ license }) => !texts[license])).toEqual([]);
});

test('takes the copyright line from the license file', () => {
  expect(packages).toContainEqual({
    name: 'react',
    license: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  });
});

test('names no copyright holder in a shared license text', () => {
  expect(texts.MIT).not.toContain('Copyright (c)');
});
