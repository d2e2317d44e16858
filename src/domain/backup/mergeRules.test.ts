import * as fc from 'fast-check';

import { mergeById, mergeChronologically, mergeRecords, preferChangedFields } from './mergeRules';

const getTimestamp = (entry) => entry.timestamp;
const createEntries = (...ids) => ids.map((id) => ({ id, timestamp: id }));

test('of two entries with one ID, the device keeps its own', () => {
  expect(
    mergeById([{ id: 'a', text: 'device' }], [{ id: 'a', text: 'backup' }, { id: 'b' }]),
  ).toEqual([{ id: 'a', text: 'device' }, { id: 'b' }]);
});

test('records keep the keys of both sides, and merge the common ones', () => {
  expect(mergeRecords(Math.max)({ a: 1, b: 1 }, { b: 2, c: 3 })).toEqual({ a: 1, b: 2, c: 3 });
});

test('a field that has its default on the device takes the incoming value', () => {
  const mergeGoals = preferChangedFields({ date: null, limit: 60 });
  expect(mergeGoals({ date: null, limit: 20 }, { date: 'May', limit: 40 })).toEqual({
    date: 'May',
    limit: 20,
  });
});

test('two logs are interleaved by time', () => {
  expect(
    mergeChronologically(createEntries('2', '4'), createEntries('1', '2', '3', '5'), getTimestamp),
  ).toEqual(createEntries('1', '2', '3', '4', '5'));
});

test('each log keeps its own order, whatever its clock did', () => {
  const createLog = (side) =>
    fc
      .array(fc.nat(9))
      .map((times) =>
        times.map((time, index) => ({ side, id: `${side}${index}`, timestamp: String(time) })),
      );
  fc.assert(
    fc.property(createLog('device'), createLog('backup'), (device, backup) => {
      const merged = mergeChronologically(device, backup, getTimestamp);
      expect(merged.filter(({ side }) => side === 'device')).toEqual(device);
      expect(merged.filter(({ side }) => side === 'backup')).toEqual(backup);
    }),
  );
});
