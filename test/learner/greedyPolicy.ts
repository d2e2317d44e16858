import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { findActiveCards } from '../../src/domain/cards/cards';
import { findLesson, getCourseLessons } from '../../src/domain/content/catalog';
import { selectClosingQuestions } from '../../src/domain/course/lessonQuestions';
import { CARD_EFFECT } from './learner';
import { CARD_VIEW_MINUTES, getAnswerMinutes, type SimulatedUser } from './SimulatedUser';

/** A closing question meets a fact of which the lesson has just taught about half. */
const CLOSING_EFFECT = 0.5;

interface Action {
  minutes: number;
  /** `effect` is 1 for what one explanation teaches. */
  exposures: { factId: string; effect: number }[];
  perform(): void;
}

function listLessonActions(user: SimulatedUser): Action[] {
  const { learner } = user;
  const { catalog } = user.input;
  return getCourseLessons(catalog).map(({ id, readingMinutes }) => {
    const questions = selectClosingQuestions(catalog, id);
    return {
      minutes: readingMinutes + sumBy(questions, getAnswerMinutes),
      exposures: [
        ...learner.listFactIds(id).map((factId) => ({ factId, effect: 1 })),
        ...questions.map((question) => ({
          factId: learner.getFactId(question.lessonIds[0], question.id),
          effect: CLOSING_EFFECT,
        })),
      ],
      perform: () => user.readLesson(findLesson(catalog, id)!),
    };
  });
}

function listQuestionActions(user: SimulatedUser): Action[] {
  const { catalog, studyGoal, finishedLessons } = user.input;
  return catalog.questions
    .filter(({ lessonIds }) => studyGoal.hasCourse || lessonIds.every((id) => finishedLessons[id]))
    .map((question) => ({
      minutes: getAnswerMinutes(question),
      exposures: [
        { factId: user.learner.getFactId(question.lessonIds[0], question.id), effect: 1 },
      ],
      perform: () => user.answerQuestions([question]),
    }));
}

function listCardActions(user: SimulatedUser): Action[] {
  const { catalog, finishedLessons } = user.input;
  return findActiveCards(catalog, finishedLessons, {}).map(({ id, lessonId }) => ({
    minutes: CARD_VIEW_MINUTES,
    exposures: [{ factId: user.learner.getFactId(lessonId, id), effect: CARD_EFFECT }],
    perform: () => user.reviewCards([id]),
  }));
}

/**
 * Studies one day with knowledge that no app has: it reads the learner's memory, and always takes the
 * lesson, question or card that gains most per minute. It keeps no order and reserves no minutes.
 */
export function studyGreedily(user: SimulatedUser) {
  const endMinutes = user.studiedMinutes + user.input.studyGoal.dailyMinutes;
  const actions = [listLessonActions, listQuestionActions, listCardActions].flatMap((listActions) =>
    listActions(user),
  );
  while (user.studiedMinutes < endMinutes) {
    const missingPoints = user.getMissingPoints();
    maxBy(
      actions,
      ({ exposures, minutes }) =>
        sumBy(exposures, ({ factId, effect }) => effect * (missingPoints.get(factId) ?? 0)) /
        minutes,
    )!.perform();
  }
}
