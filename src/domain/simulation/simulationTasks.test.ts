import { createPack, createQuestion } from '../../../test/packFixture';
import { createPausedSimulation } from '../../../test/simulations';
import { createCatalog } from '../content/catalog';
import { getCasePosition, getContinuation } from './simulationTasks';

const tasks = ['first', null, 'second', 'second', 'second'].map((scenarioId, index) =>
  createQuestion({ id: `task-${index}`, scenarioId, scenario: scenarioId }),
);
const session = createPausedSimulation(tasks, 3, { flagged: ['task-0', 'task-4'] });

function createCatalogWithout(withdrawnQuestionIds) {
  const questions = tasks.filter(({ id }) => !withdrawnQuestionIds.includes(id));
  return createCatalog(createPack(questions, { withdrawnQuestionIds }));
}

test.each([
  [0, { caseNumber: 1, taskNumber: 1, taskCount: 1 }],
  [1, null],
  [3, { caseNumber: 2, taskNumber: 2, taskCount: 3 }],
])('the task at index %i has the case position %j', (index, expected) => {
  expect(getCasePosition(tasks, tasks[index])).toEqual(expected);
});

describe('a session with withdrawn tasks', () => {
  const continuation = getContinuation(session, createCatalogWithout(['task-0', 'task-1']));

  test('continues at the same task', () => {
    const { questionIds, taskIndex } = continuation.session;
    expect(questionIds[taskIndex]).toBe('task-3');
  });

  test('keeps the answers and flags of the remaining tasks only', () => {
    expect(continuation.session.answers).toEqual({ 'task-2': ['a'] });
    expect(continuation.session.flagged).toEqual(['task-4']);
  });
});

test('a session without any remaining task cannot continue', () => {
  expect(getContinuation(session, createCatalogWithout(session.questionIds))).toEqual({
    status: 'allWithdrawn',
  });
});

test.each(['FREE', 'FULL'])('a session waits for the tasks that a %s pack never held', (tier) => {
  const catalog = createCatalog(createPack(tasks.slice(1), { tier }));
  expect(getContinuation(session, catalog)).toEqual({ status: 'notInstalled' });
});
