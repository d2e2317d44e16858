import { last } from 'es-toolkit/array/last';
import { maxBy } from 'es-toolkit/array/maxBy';
import { union } from 'es-toolkit/array/union';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Lesson } from '../../schemas/course';
import type { Question } from '../../schemas/question';
import { toDayNumber } from '../../utils/localDate';
import { findQuestions, type Catalog } from '../content/catalog';
import { PRESET_SIMULATIONS } from '../simulation/simulationDraw';
import { allocateMinutes, type Activity } from './allocation';
import { QUESTION_MINUTES } from './durations';
import type { PlanInput } from './planInput';
import { getRounds } from './priorities';
import {
  createSchedule,
  getDayFocus,
  haveFinalDaysBegun,
  listTakenSimulationDays,
  type DayFocus,
} from './schedule';
import { collectWorkload, createDemands, type Workload } from './workload';

const STARTER_SET_SIZE = 5;
const EXTRA_MINUTES = 15;

interface StepProgress {
  doneCount: number;
  /** The step is done at 0. */
  openCount: number;
  /** What the open part takes; see `roundMinutes`. */
  minutes: number;
}

export interface QuestionStep extends StepProgress {
  kind: 'starter' | 'mistakes' | 'reviews' | 'newQuestions' | 'weakTopics';
  /** `selectStepItems` chooses among them when the step starts. */
  candidates: Question[];
}

interface LessonStep extends StepProgress {
  kind: 'lessons';
  openLessons: Lesson[];
  /** The next one to read or, when the step is done, the last one. */
  currentLesson: Lesson;
}

interface CardStep extends StepProgress {
  kind: 'cards' | 'keyFigures';
  cardIds: string[];
}

export type AgendaStep =
  QuestionStep | LessonStep | CardStep | ({ kind: 'simulation' } & StepProgress);

function createStarterStep(catalog: Catalog): QuestionStep {
  const candidates = union(
    findQuestions(catalog, catalog.starterQuestionIds),
    catalog.questions.filter(({ difficulty }) => difficulty === 'NORMAL'),
  ).slice(0, STARTER_SET_SIZE);
  const openCount = candidates.length;
  const minutes = openCount * QUESTION_MINUTES;
  return { kind: 'starter', candidates, doneCount: 0, openCount, minutes };
}

function createSimulationStep(isDone: boolean): AgendaStep {
  const { minutes } = PRESET_SIMULATIONS.STANDARD;
  return isDone
    ? { kind: 'simulation', doneCount: 1, openCount: 0, minutes: 0 }
    : { kind: 'simulation', doneCount: 0, openCount: 1, minutes };
}

function createSteps(
  input: PlanInput,
  workload: Workload,
  focus: DayFocus,
  minutes: number,
): AgendaStep[] {
  const rounds = getRounds(focus, input.studyGoal.hasCourse);
  const allotments = allocateMinutes(minutes, createDemands(input.catalog, workload), rounds);
  const getProgress = (activity: Activity): StepProgress => ({
    doneCount: workload.doneCounts[activity],
    openCount: allotments[activity].count,
    minutes: allotments[activity].minutes,
  });

  const isFinal = focus === 'final';
  const openLessons = workload.lessons.slice(0, allotments.lessons.count);
  const currentLesson = openLessons[0] ?? last(workload.doneLessons);
  const lessonSteps: LessonStep[] = currentLesson
    ? [{ ...getProgress('lessons'), kind: 'lessons', openLessons, currentLesson }]
    : [];
  const questionStep: QuestionStep = {
    ...getProgress('newQuestions'),
    kind: isFinal ? 'weakTopics' : 'newQuestions',
    candidates: workload.unseen,
  };
  const steps: AgendaStep[] = [
    { ...getProgress('mistakes'), kind: 'mistakes', candidates: workload.mistakes },
    ...(input.studyGoal.hasCourse || isFinal
      ? [questionStep, ...lessonSteps]
      : [...lessonSteps, questionStep]),
    { ...getProgress('reviews'), kind: 'reviews', candidates: workload.reviews },
    {
      ...getProgress('cards'),
      kind: isFinal ? 'keyFigures' : 'cards',
      cardIds: workload.cards.slice(0, allotments.cards.count).map(({ id }) => id),
    },
  ];
  const doneSteps = steps.filter(({ doneCount, openCount }) => doneCount > 0 && openCount === 0);
  return [...doneSteps, ...steps.filter(({ openCount }) => openCount > 0)];
}

/** Returns today's steps toward the written exam as on a study day, the finished ones first. */
export function createAgenda(input: PlanInput): AgendaStep[] {
  if (input.summary.attemptCount === 0) return [createStarterStep(input.catalog)];
  const day = toDayNumber(input.today);
  const schedule = createSchedule(input);
  const hasSimulated = listTakenSimulationDays(input).includes(day);
  const focus = hasSimulated ? 'simulation' : getDayFocus(schedule, day);
  const workload = collectWorkload(input, focus, schedule.learningDayCount);
  const steps = createSteps(input, workload, focus, input.studyGoal.dailyMinutes);
  return focus === 'simulation' ? [...steps, createSimulationStep(hasSimulated)] : steps;
}

export function findNextStep(steps: AgendaStep[]): AgendaStep | undefined {
  return steps.find(({ openCount }) => openCount > 0);
}

/** Returns the longest step that `EXTRA_MINUTES` beyond today's study would add. */
export function findExtraStep(input: PlanInput): AgendaStep | undefined {
  const { learningDayCount } = createSchedule(input);
  const focus = haveFinalDaysBegun(input) ? 'final' : 'learning';
  const workload = collectWorkload(input, focus, learningDayCount);
  const demands = Object.values(createDemands(input.catalog, workload));
  const minutes = sumBy(demands, ({ spentMinutes }) => spentMinutes) + EXTRA_MINUTES;
  const steps = createSteps(input, workload, focus, minutes);
  return maxBy(
    steps.filter(({ openCount }) => openCount > 0),
    (step) => step.minutes,
  );
}
