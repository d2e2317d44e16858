import * as fc from 'fast-check';

import { createTestAttempt } from '../../test/answers';
import { parseBackup, serializeBackup } from './backupFile';
import { EMPTY_PROGRESS_DATA } from './progressData';

const attempt = createTestAttempt();
const data = { ...EMPTY_PROGRESS_DATA, bookmarks: ['HF1-0'], attempts: [attempt] };
const text = serializeBackup(data, new Date(0));
const backup = JSON.parse(text);
const serializeWith = (changes) => JSON.stringify({ ...backup, ...changes });

test.each([
  ['unchanged', text],
  ['with a byte order mark', `\ufeff${text}`],
  ['indented with CRLF', JSON.stringify(backup, null, 2).replace(/\n/g, '\r\n')],
])('a backup opens %s', (_description, fileText) => {
  expect(parseBackup(fileText)).toEqual({ backup: { ...data, exportedAt: backup.exportedAt } });
});

test.each([
  ['an empty file', '', 'truncated'],
  ['a PDF', '%PDF-1.7', 'unknownFormat'],
  ['other JSON', '{"version":1}', 'unknownFormat'],
  ['JSON null', 'null', 'unknownFormat'],
  ['a newer version', serializeWith({ version: 3, attempts: 'other shape' }), 'newer'],
  [
    'an invalid attempt',
    serializeWith({ attempts: [{ ...attempt, localDate: '2027-02-30' }] }),
    'damaged',
  ],
  ['a file without attempts', serializeWith({ attempts: undefined }), 'damaged'],
  ['an empty bookmark', serializeWith({ bookmarks: [''] }), 'damaged'],
  ['a repeated attempt', serializeWith({ attempts: [attempt, attempt] }), 'damaged'],
])('%s is refused', (_description, fileText, problem) => {
  expect(parseBackup(fileText).problem).toBe(problem);
});

test('a file cut anywhere after its format name is reported as truncated', () => {
  fc.assert(
    fc.property(fc.integer({ min: text.indexOf(','), max: text.length - 1 }), (length) => {
      expect(parseBackup(text.slice(0, length))).toEqual({ problem: 'truncated' });
    }),
  );
});

test.each([
  ['attempts', {}],
  ['simulations', {}],
  ['bookmarks', ''],
])('a file with 300,000 damaged %s is refused with one error', (name, entry) => {
  expect(parseBackup(serializeWith({ [name]: Array(300_000).fill(entry) }))).toEqual({
    problem: 'damaged',
    cause: new Error(`The backup field ${name} is invalid`),
  });
});

test('a value that the file lacks has its default', () => {
  expect(parseBackup(serializeWith({ skippedIds: undefined })).backup.skippedIds).toEqual([]);
});
