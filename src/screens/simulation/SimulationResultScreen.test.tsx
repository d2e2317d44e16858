import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { createFreePack, createPack, createQuestion } from '../../../test/packFixture';
import { openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createPausedSimulation, submitPausedSimulation } from '../../../test/simulations';
import { launchStores } from '../../../test/storeActions';

const scenario = { scenarioId: 'case', scenario: 'Situation' };
const tasks = [
  createQuestion({ id: 'single', type: 'MC_SINGLE', points: 4, ...scenario }),
  createQuestion({ id: 'numbers', type: 'NUMBERS', points: 1, ...scenario }),
  createQuestion({ id: 'order', field: 'HF2', type: 'ORDER', points: 1, difficulty: 'HARD' }),
];

async function openResult(services) {
  await renderApp(services);
  await openTab('Simulation');
  await pressControl(/^Short · /);
}

/** Submits `tasks` with the first one correct, and opens the result with `installedPack`. */
async function renderResult(installedPack = createPack(tasks)) {
  const app = await launchStores(createFakeServices({ freePack: createPack(tasks) }));
  submitPausedSimulation(app, createPausedSimulation(tasks, 1, { flagged: ['numbers'] }));
  await app.flushWrites();
  app.services.freePack = installedPack;
  await openResult(app.services);
  return app.services;
}

describe('a result', () => {
  beforeEach(() => renderResult());

  test.each([
    ['score', '66.7'],
    ['grade', 'Grade 4'],
    ['pass', 'passed'],
    ['total row', '4 / 6'],
    ['difficulty note', /harder than the real exam/],
  ])('shows the %s', (_, text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('does not round the total of 66.7 up to the line of grade 3', () => {
    expect(screen.getByText('66%')).toBeOnTheScreen();
  });

  test('shows the correct ratio among exam-level tasks', () => {
    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('shows the correct ratio among unseen tasks', () => {
    expect(screen.getByText('1 of 3 correct')).toBeOnTheScreen();
    expect(screen.getByText('33%')).toBeOnTheScreen();
  });

  test('counts unanswered tasks as wrong', () => {
    expect(screen.getByText('1 correct, 2 wrong')).toBeOnTheScreen();
  });

  test('repeats the unanswered tasks', async () => {
    await pressControl('Repeat wrong ones');
    expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
  });
});

describe('the task list of a result', () => {
  let services;

  beforeEach(async () => {
    services = await renderResult();
    await pressControl(/^Review tasks/);
  });

  test("lists each task's topic", () => {
    expect(screen.getByRole('button', { name: /^Task 3 .*Thema HF2 0$/ })).toBeOnTheScreen();
  });

  test.each([
    ['Wrong 2', ['Fragetext numbers', 'Fragetext order']],
    ['Flagged 1', ['Fragetext numbers']],
  ])('filters by "%s"', async (filter, expected) => {
    await pressControl(filter, 'radio');
    expect(screen.getAllByText(/^Fragetext/).flatMap(({ props }) => props.children)).toEqual(
      expected,
    );
  });

  test('reviews a task with its solution', async () => {
    await pressControl(/^Task 2 · Unanswered/);
    expect(screen.getAllByText('Would have been correct')).toHaveLength(3);
  });

  test('marks the reviewed tasks, also after a restart', async () => {
    await pressControl(/^Task 2 · Unanswered/);
    await pressControl('Next');
    screen.unmount();
    await openResult(services);
    await pressControl(/^Review tasks/);
    expect(screen.getAllByRole('button', { name: /^Task [23] .*Reviewed$/ })).toHaveLength(2);
    expect(screen.getByText('2 of 3 reviewed')).toBeOnTheScreen();
  });

  test('returns to the list after the last task of a filter', async () => {
    await pressControl('Flagged 1', 'radio');
    await pressControl(/^Task 2 · /);
    await pressControl('Done');
    expect(screen.getByText('1 of 1 reviewed')).toBeOnTheScreen();
  });
});

test('a failed result says how many points are missing for a pass', async () => {
  await renderApp(undefined, (stores) =>
    submitPausedSimulation(stores, createPausedSimulation(createFreePack().questions)),
  );
  await openTab('Simulation');
  await pressControl(/^Short · /);
  expect(screen.getByText('50.0 points short of a pass')).toBeOnTheScreen();
});

test('a filter without tasks leads back to all tasks', async () => {
  await renderResult(createPack(tasks.slice(2), { withdrawnQuestionIds: ['single', 'numbers'] }));
  await pressControl(/^Review tasks/);
  await pressControl('Flagged 0', 'radio');
  await pressControl('Show all');
  expect(screen.getByRole('button', { name: /^Task 3 · / })).toBeOnTheScreen();
});

test('a result says how many of its tasks were withdrawn', async () => {
  await renderResult(createPack(tasks.slice(2), { withdrawnQuestionIds: ['single', 'numbers'] }));
  expect(screen.getByText('2 tasks were withdrawn')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 available')).toBeOnTheScreen();
});

describe('a result whose tasks need the full pack', () => {
  beforeEach(() => renderResult(createPack(tasks.slice(2))));

  test('offers the restore', () => {
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  test('shows no counts of the installed tasks alone', () => {
    expect(screen.queryByRole('button', { name: /^Review tasks/ })).toBeNull();
  });

  test('keeps the correct ratio among exam-level tasks', () => {
    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });
});
