import { sumBy } from 'es-toolkit/math/sumBy';

import type { Lesson } from '../../schemas/course';
import { toDayNumber } from '../../utils/localDate';
import {
  countCompletedCards,
  createFigureCard,
  findDueCards,
  sortCardsByUrgency,
  type CourseCard,
} from '../cards/cards';
import type { Catalog } from '../content/catalog';
import { getDayCounts } from '../progress/progressSummary';
import type { Activity, Demand } from './allocation';
import { calculateLessonMinutes, CARD_MINUTES, QUESTION_MINUTES } from './durations';
import { findUnreadLessons, prioritizeLessons, selectWeakLessons } from './lessonQueue';
import type { PlanInput } from './planInput';
import { countDailyLessons } from './priorities';
import { collectQuestionPools, type QuestionPools } from './questionPools';
import type { DayFocus } from './schedule';

/** Everything that today could hold, and what it has held so far. */
export interface Workload extends QuestionPools {
  /** The most urgent first, like `cards`. */
  lessons: Lesson[];
  cards: CourseCard[];
  doneLessons: Lesson[];
  doneCounts: Record<Activity, number>;
}

/** A lesson's cards begin on the next day, so that today's agenda does not grow. */
function findOpenCards(input: PlanInput, focus: DayFocus): CourseCard[] {
  const { catalog, finishedLessons, cardSummary, today } = input;
  const { cardStates } = cardSummary;
  if (focus !== 'final') {
    return findDueCards(catalog, finishedLessons, cardStates, today).filter(
      ({ id, lessonId }) => cardStates[id] || finishedLessons[lessonId] !== today,
    );
  }
  const day = toDayNumber(today);
  const figureCards = catalog.keyFigures
    .map(createFigureCard)
    .filter(({ id }) => cardStates[id]?.lastDay !== day || cardStates[id].dueDay <= day);
  return sortCardsByUrgency(figureCards, cardStates, today);
}

export function collectWorkload(
  input: PlanInput,
  focus: DayFocus,
  learningDayCount: number,
): Workload {
  const { catalog, studyGoal, summary, cardSummary, finishedLessons, today } = input;
  const unreadLessons = findUnreadLessons(input);
  const doneLessons = unreadLessons.filter(({ id }) => finishedLessons[id]);
  const capacity = learningDayCount * countDailyLessons(studyGoal.dailyMinutes);
  const lessons = studyGoal.hasCourse
    ? selectWeakLessons(input, unreadLessons)
    : prioritizeLessons(catalog, unreadLessons, capacity);
  const dayCounts = getDayCounts(summary.latestDayCounts, toDayNumber(today));
  return {
    ...collectQuestionPools(input, unreadLessons, focus),
    lessons: lessons.filter(({ id }) => !finishedLessons[id]),
    cards: findOpenCards(input, focus),
    doneLessons,
    doneCounts: {
      mistakes: dayCounts.mistake,
      reviews: dayCounts.review,
      newQuestions: dayCounts.new,
      lessons: doneLessons.length,
      cards: countCompletedCards(catalog, cardSummary.cardStates, today),
    },
  };
}

function createUniformDemand(items: unknown[], doneCount: number, itemMinutes: number): Demand {
  return {
    spentMinutes: doneCount * itemMinutes,
    getItemMinutes: (index) => (index < items.length ? itemMinutes : undefined),
  };
}

export function createDemands(catalog: Catalog, workload: Workload): Record<Activity, Demand> {
  const { mistakes, reviews, unseen, cards, lessons, doneLessons, doneCounts } = workload;
  return {
    mistakes: createUniformDemand(mistakes, doneCounts.mistakes, QUESTION_MINUTES),
    reviews: createUniformDemand(reviews, doneCounts.reviews, QUESTION_MINUTES),
    newQuestions: createUniformDemand(unseen, doneCounts.newQuestions, QUESTION_MINUTES),
    cards: createUniformDemand(cards, doneCounts.cards, CARD_MINUTES),
    lessons: {
      spentMinutes: sumBy(doneLessons, (lesson) => calculateLessonMinutes(catalog, lesson)),
      getItemMinutes: (index) => lessons[index] && calculateLessonMinutes(catalog, lessons[index]),
    },
  };
}
