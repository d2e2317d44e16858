import * as fc from 'fast-check';

import { createFreePack, createFullPack } from '../../../test/packFixture';
import { FIELDS } from '../../schemas/question';
import { createCatalog, findQuestions } from '../content/catalog';
import { countByField } from '../content/fieldCounts';
import { createSimulation } from './simulationDraw';

const fullCatalog = createCatalog(createFullPack());

function drawTasks(request, id = 'id', catalog = fullCatalog) {
  return findQuestions(
    catalog,
    createSimulation(request, catalog.questions, id, new Date(0)).questionIds,
  );
}

function removeAdjacentRepeats(values) {
  return values.filter((value, index) => value !== values[index - 1]);
}

const freeRequests = fc.record({
  kind: fc.constant('FREE'),
  fields: fc.shuffledSubarray([...FIELDS], { minLength: 1 }),
  taskCount: fc.integer({ min: 5, max: 120 }),
  minutes: fc.integer({ min: 5, max: 240 }),
});
const requests = fc.oneof(freeRequests, fc.constantFrom({ kind: 'STANDARD' }, { kind: 'SHORT' }));

test('Standard draws 16, 20, 32, 8 and 4 tasks', () => {
  expect(countByField(drawTasks({ kind: 'STANDARD' }))).toEqual({
    HF1: 16,
    HF2: 20,
    HF3: 32,
    HF4: 8,
    CROSS: 4,
  });
});

test('Short draws 2, 2, 4, 1 and 1 tasks from the free pack', () => {
  const tasks = drawTasks({ kind: 'SHORT' }, 'id', createCatalog(createFreePack()));
  expect(countByField(tasks)).toEqual({ HF1: 2, HF2: 2, HF3: 4, HF4: 1, CROSS: 1 });
});

test.each([
  [{ kind: 'STANDARD' }, 10_800],
  [{ kind: 'SHORT' }, 1500],
  [{ kind: 'FREE', fields: ['HF1'], taskCount: 5, minutes: 5 }, 300],
])('%j lasts %i seconds', (request, durationSec) => {
  expect(createSimulation(request, fullCatalog.questions, 'id', new Date(0))).toMatchObject({
    durationSec,
    remainingSec: durationSec,
  });
});

test('two sessions draw different tasks', () => {
  expect(drawTasks({ kind: 'SHORT' }, 'first')).not.toEqual(drawTasks({ kind: 'SHORT' }, 'second'));
});

test('no task repeats', () => {
  fc.assert(
    fc.property(requests, fc.uuid(), (request, id) => {
      const tasks = drawTasks(request, id);
      expect(new Set(tasks).size).toBe(tasks.length);
    }),
  );
});

test('tasks run in field order', () => {
  fc.assert(
    fc.property(requests, fc.uuid(), (request, id) => {
      const fieldIndexes = drawTasks(request, id).map((task) => FIELDS.indexOf(task.field));
      expect(fieldIndexes).toEqual([...fieldIndexes].sort());
    }),
  );
});

test('tasks that share a scenario are adjacent', () => {
  fc.assert(
    fc.property(requests, fc.uuid(), (request, id) => {
      const runs = removeAdjacentRepeats(
        drawTasks(request, id).map((task) => task.scenario ?? task.id),
      );
      expect(new Set(runs).size).toBe(runs.length);
    }),
  );
});

test('a free simulation covers exactly the chosen fields', () => {
  fc.assert(
    fc.property(freeRequests, (request) => {
      expect(new Set(drawTasks(request).map((task) => task.field))).toEqual(
        new Set(request.fields),
      );
    }),
  );
});

test.each([
  [5, 5],
  [50, 50],
  [51, 50],
  [120, 50],
])('a request for %i of 50 questions gives %i tasks', (taskCount, expected) => {
  expect(drawTasks({ kind: 'FREE', fields: ['CROSS'], taskCount, minutes: 5 })).toHaveLength(
    expected,
  );
});

test('a free simulation is weighted like the exam', () => {
  const tasks = drawTasks({ kind: 'FREE', fields: [...FIELDS], taskCount: 40, minutes: 90 });
  expect(countByField(tasks)).toEqual({ HF1: 8, HF2: 10, HF3: 16, HF4: 4, CROSS: 2 });
});
