import type { Attempt } from '../src/schemas/progress';
import type { Question } from '../src/schemas/question';

/** Returns a complete answer that differs from the key in its first part. */
export function createWrongAnswer({ type, correct, options, gaps }: Question): string[] {
  const [first, ...rest] = correct;
  if (type === 'ORDER') return [...rest, first!];
  if (type === 'CLOZE')
    return [gaps[0]!.choices?.find((choice) => choice !== first) ?? `${first}0`, ...rest];
  return [options.find(({ key }) => !correct.includes(key))!.key, ...rest];
}

let attemptCount = 0;

export function createTestAttempt(overrides: Partial<Attempt> = {}): Attempt {
  attemptCount += 1;
  const { localDate = '2027-01-08' } = overrides;
  return {
    id: `attempt-${attemptCount}`,
    questionId: 'HF1-0',
    field: 'HF1',
    sessionId: 'session-1',
    answeredAt: `${localDate}T10:00:00.000Z`,
    localDate,
    answer: ['a'],
    correct: true,
    source: 'PRACTICE',
    ...overrides,
  };
}
