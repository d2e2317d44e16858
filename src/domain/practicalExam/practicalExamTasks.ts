import type { LessonOutline } from '../../schemas/course';
import type { FinishedLessons } from '../../schemas/courseProgress';
import type { Rehearsal, UserConcept } from '../../schemas/practicalExamProgress';
import { toStudyDate, type LocalDate } from '../../utils/localDate';
import type { CardSummary } from '../cards/cardLog';
import { findLesson, type Catalog } from '../content/catalog';
import { findIncompleteSteps } from './conceptSteps';
import {
  CONVERSATION_MINUTES,
  CONVERSATION_QUESTION_COUNT,
  countQuestionsRatedOn,
} from './conversation';
import { sumPhaseMinutes } from './phases';

/** One sitting at the Konzept, not the time to write all of it. */
const CONCEPT_MINUTES = 15;

/** What a task opens. */
export type PracticalExamActivity =
  { kind: 'lesson'; lesson: LessonOutline } | { kind: 'concept' | 'rehearsal' | 'conversation' };

export type PracticalExamTask = PracticalExamActivity & { minutes: number; isDone: boolean };

export interface PracticalExamProgress {
  finishedLessons: FinishedLessons;
  concepts: UserConcept[];
  rehearsals: Rehearsal[];
  cardSummary: Pick<CardSummary, 'cardStates'>;
}

type TaskFinder = (
  catalog: Catalog,
  progress: PracticalExamProgress,
  today: LocalDate,
) => PracticalExamTask | undefined;

function isOnStudyDate(timestamp: string | undefined, studyDate: LocalDate): boolean {
  return timestamp !== undefined && toStudyDate(new Date(timestamp)) === studyDate;
}

const findLessonTask: TaskFinder = (catalog, { finishedLessons }, today) => {
  const lessons = catalog.practicalExamLessons.filter(({ id }) => findLesson(catalog, id));
  const finishedLesson = lessons.find(({ id }) => finishedLessons[id] === today);
  const lesson = finishedLesson ?? lessons.find(({ id }) => !finishedLessons[id]);
  if (!lesson) return undefined;
  return {
    kind: 'lesson',
    lesson,
    minutes: lesson.readingMinutes,
    isDone: lesson === finishedLesson,
  };
};

const findConceptTask: TaskFinder = ({ tier }, { concepts: [concept] }, today) => {
  const isDone = isOnStudyDate(concept?.updatedAt, today);
  const isComplete = concept !== undefined && findIncompleteSteps(concept).length === 0;
  if (tier === 'FREE' || (isComplete && !isDone)) return undefined;
  return { kind: 'concept', minutes: CONCEPT_MINUTES, isDone };
};

const findRehearsalTask: TaskFinder = ({ tier }, { concepts: [concept], rehearsals }, today) => {
  if (tier === 'FREE' || !concept || concept.phases.length === 0) return undefined;
  const isDone = isOnStudyDate(rehearsals.at(-1)?.finishedAt, today);
  return { kind: 'rehearsal', minutes: sumPhaseMinutes(concept.phases), isDone };
};

const findConversationTask: TaskFinder = ({ examinerQuestions }, { cardSummary }, today) => {
  if (examinerQuestions.length === 0) return undefined;
  const ratedCount = countQuestionsRatedOn(examinerQuestions, cardSummary.cardStates, today);
  const isDone = ratedCount >= CONVERSATION_QUESTION_COUNT;
  return { kind: 'conversation', minutes: CONVERSATION_MINUTES, isDone };
};

/** Returns the next steps that the installed pack allows, including those done on `today`. */
export function getPracticalExamTasks(
  catalog: Catalog,
  progress: PracticalExamProgress,
  today: LocalDate,
): PracticalExamTask[] {
  return [findLessonTask, findConceptTask, findRehearsalTask, findConversationTask].flatMap(
    (findTask) => findTask(catalog, progress, today) ?? [],
  );
}
