import type { Question, QuestionType } from '../../src/schemas/question';
import { freePack } from '../../test/realPacks';
import type { AppDriver } from './AppDriver';

export function findFreeQuestion(type: QuestionType) {
  return freePack.questions.find((question) => question.type === type)!;
}

/** Launches the app and opens a practice set of `questions`, in their order. */
export async function openPracticeSet(app: AppDriver, questions: Question[]) {
  await app.launchApp(({ practice }) =>
    practice.startSet(questions.map(({ id }) => ({ questionId: id }))),
  );
  await app.tapRow(app.t('home.continuePractice'));
}
