import { EMPTY_CARD_SUMMARY } from '../src/domain/cards/cardLog';
import type { Catalog } from '../src/domain/content/catalog';
import { DEFAULT_STUDY_GOAL } from '../src/domain/plan/studyGoal';
import type { TodayInput } from '../src/domain/plan/todayPlan';
import { applyAttempts, EMPTY_SUMMARY } from '../src/domain/progress/progressSummary';
import type { Attempt } from '../src/schemas/progress';
import type { Question } from '../src/schemas/question';
import type { StudyGoal } from '../src/schemas/studyGoal';
import { fromDayNumber, toDayNumber } from '../src/utils/localDate';

/** A Monday. */
export const START_DATE = '2027-01-11';

export function addDays(date: string, dayCount: number) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** By default, correct answers on `START_DATE`. */
export function createAttempts(questions: Question[], overrides: Partial<Attempt> = {}) {
  return questions.map(({ id, field }): Attempt => ({
    id: `attempt-${id}`,
    questionId: id,
    field,
    sessionId: 'set',
    answeredAt: `${START_DATE}T12:00:00.000Z`,
    localDate: START_DATE,
    answer: [],
    correct: true,
    source: 'PRACTICE',
    ...overrides,
  }));
}

interface InputOptions extends Partial<TodayInput> {
  attempts?: Attempt[];
  goal?: Partial<StudyGoal>;
}

export function createPlanInput(
  catalog: Catalog,
  { attempts = [], goal, today = START_DATE, ...overrides }: InputOptions = {},
): TodayInput {
  return {
    catalog,
    studyGoal: { ...DEFAULT_STUDY_GOAL, ...goal },
    summary: applyAttempts(EMPTY_SUMMARY, attempts),
    cardSummary: EMPTY_CARD_SUMMARY,
    finishedLessons: {},
    history: [],
    concepts: [],
    rehearsals: [],
    today,
    calendarDate: today,
    ...overrides,
  };
}
