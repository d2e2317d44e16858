import { last } from 'es-toolkit/array/last';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { toDayNumber, toStudyDate } from '../../utils/localDate';
import { getExaminerCardId } from '../practicalExam/conversation';
import {
  getPracticalExamTasks,
  type PracticalExamProgress,
  type PracticalExamTask,
} from '../practicalExam/practicalExamTasks';
import { createAgenda, type AgendaStep } from './agenda';
import { getDayKind } from './dayKind';
import { roundMinutes } from './durations';
import type { PlanInput } from './planInput';

export type TodayInput = PlanInput & Pick<PracticalExamProgress, 'concepts' | 'rehearsals'>;

export type TodayPlan =
  | { kind: 'written'; steps: AgendaStep[] }
  | { kind: 'practical'; tasks: PracticalExamTask[] }
  | { kind: 'rest' | 'exam' | 'afterExams' };

/** Of rehearsal and conversation, puts first what was done longer ago, so short days alternate. */
function orderTasks(tasks: PracticalExamTask[], input: TodayInput): PracticalExamTask[] {
  const { catalog, cardSummary, rehearsals } = input;
  const lastRehearsal = last(rehearsals);
  if (!lastRehearsal) return tasks;
  const rehearsalDay = toDayNumber(toStudyDate(new Date(lastRehearsal.finishedAt)));
  const hasConversedSince = catalog.examinerQuestions.some(
    (question) =>
      (cardSummary.cardStates[getExaminerCardId(question)]?.lastDay ?? 0) >= rehearsalDay,
  );
  if (hasConversedSince) return tasks;
  return sortBy(tasks, [({ kind, isDone }) => Number(kind === 'rehearsal' && !isDone)]);
}

/** Keeps the finished tasks, and the open ones that fit. */
function limitTasks(tasks: PracticalExamTask[], dailyMinutes: number): PracticalExamTask[] {
  let usedMinutes = sumBy(tasks, ({ isDone, minutes }) => (isDone ? minutes : 0));
  return tasks.filter(({ isDone, minutes }) => {
    if (isDone) return true;
    if (usedMinutes + minutes > dailyMinutes) return false;
    usedMinutes += minutes;
    return true;
  });
}

export function createTodayPlan(input: TodayInput): TodayPlan {
  const { catalog, studyGoal, summary, today, calendarDate } = input;
  const kind = getDayKind(studyGoal, today, calendarDate);
  if (kind === 'practical') {
    const tasks = orderTasks(getPracticalExamTasks(catalog, input, today), input);
    return { kind, tasks: limitTasks(tasks, studyGoal.dailyMinutes) };
  }
  if (kind === 'written' || (kind === 'rest' && summary.attemptCount === 0)) {
    return { kind: 'written', steps: createAgenda(input) };
  }
  return { kind };
}

/** Returns the whole minutes that today's goal still takes. */
export function countOpenMinutes(plan: TodayPlan): number {
  if (plan.kind === 'written') return sumBy(plan.steps, ({ minutes }) => roundMinutes(minutes));
  if (plan.kind !== 'practical') return 0;
  return sumBy(plan.tasks, ({ isDone, minutes }) => (isDone ? 0 : roundMinutes(minutes)));
}
