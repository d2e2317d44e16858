import { randomUUID } from 'node:crypto';

import { createAttempt, formatAttemptTime } from '../src/domain/progress/attempt';
import { MS_PER_DAY } from '../src/utils/localDate';
import { EMPTY_SUMMARY } from '../src/domain/progress/progressSummary';
import { createSeededRandom } from '../src/utils/random';
import { createSimulation } from '../src/domain/simulation/simulationDraw';
import { scoreSimulation } from '../src/domain/simulation/simulationResult';
import type { Question } from '../src/schemas/question';
import { EMPTY_PROGRESS_DATA, type ProgressData } from '../src/storage/progressData';
import { createWrongAnswer } from './answers';

const ATTEMPTS_PER_DAY = 100;
const ATTEMPTS_PER_SET = 50;

interface SampleOptions {
  questions: Question[];
  attemptCount: number;
  simulationCount: number;
  /** The history ends on the day before. */
  now: Date;
}

/** Generates the seeded history of a learner who improves from 55 % to 85 % correct. */
export function createSampleProgress({
  questions,
  attemptCount,
  simulationCount,
  now,
}: SampleOptions): ProgressData {
  const random = createSeededRandom(`sample-${attemptCount}`);
  const dayCount = Math.ceil(attemptCount / ATTEMPTS_PER_DAY);
  const pickQuestion = () => questions[Math.floor(random() * questions.length)]!;
  const getDate = (fraction: number) =>
    new Date(now.getTime() - Math.ceil((1 - fraction) * dayCount) * MS_PER_DAY);
  const createAnswer = (question: Question, fraction: number) =>
    random() < 0.55 + 0.3 * fraction ? question.correct : createWrongAnswer(question);

  let sessionId = '';
  const attempts = Array.from({ length: attemptCount }, (_, index) => {
    if (index % ATTEMPTS_PER_SET === 0) sessionId = randomUUID();
    const question = pickQuestion();
    const fraction = index / attemptCount;
    return createAttempt(question, createAnswer(question, fraction), {
      id: randomUUID(),
      sessionId,
      source: 'PRACTICE',
      time: formatAttemptTime(getDate(fraction)),
    });
  });

  const simulations = Array.from({ length: simulationCount }, (_, index) => {
    const fraction = index / simulationCount;
    const date = getDate(fraction);
    const session = createSimulation({ kind: 'STANDARD' }, questions, `simulation-${index}`, date);
    const tasks = questions.filter(({ id }) => session.questionIds.includes(id));
    const answers = Object.fromEntries(
      tasks.map((task) => [task.id, createAnswer(task, fraction)]),
    );
    const context = { summary: EMPTY_SUMMARY, history: [], date, createId: randomUUID };
    const result = scoreSimulation({ ...session, answers, remainingSec: 1700 }, tasks, context);
    return { ...result, sequenceNumber: index + 1, pendingAttempts: [] };
  });

  const bookmarks = [...new Set(Array.from({ length: 12 }, () => pickQuestion().id))];
  return { ...EMPTY_PROGRESS_DATA, bookmarks, simulations, attempts };
}
