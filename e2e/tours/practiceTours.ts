import { sortBy } from 'es-toolkit/array/sortBy';

import { QUESTION_TYPES, type Question } from '../../src/schemas/question';
import { freePack, fullPack } from '../../test/realPacks';
import { answerCurrentQuestion } from '../support/answering';
import { buyFullVersion, openQuestion } from '../support/flows';
import { scrollToEnd, type Tour } from './tour';

export const visitEmptyStates: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp();
  await captureState('home');
  await scrollToEnd(app);
  await captureState('home-end');
  await app.tapRow(t('fields.HF1.title'));
  await captureState('field-with-locks');
  await app.goBack();
  await app.openTab('practice');
  await captureState('practice-setup');
  await app.tapRow(t('practice.modes.wrong', { matchCount: 0 }), 'radio');
  await captureState('practice-no-match');
  await app.openTab('simulation');
  await captureState('simulation-locked');
  await app.openTab('statistics');
  await captureState('statistics');
  for (const name of ['mistakes', 'bookmarks'] as const) {
    await app.openFromMore(t(`${name}.title`));
    await captureState(name);
    await app.goBack();
  }
};

export const visitQuestionTypes: Tour = async (app, captureState) => {
  const { t } = app;
  const questions = QUESTION_TYPES.map((type) =>
    freePack.questions.find((question) => question.type === type)!,
  );
  const lastQuestion = freePack.questions.findLast(({ gaps }) => gaps[0]?.choices)!;
  await app.launchApp(({ practice }) =>
    practice.startSet([...questions, lastQuestion].map(({ id }) => ({ questionId: id }))),
  );
  await captureState('home-with-open-set');
  await app.tapRow(t('home.continuePractice'));
  for (const { type } of questions) {
    await captureState(`${type}-open`);
    await answerCurrentQuestion(app, false);
    await captureState(`${type}-input`);
    await app.tapButton(t('question.check'));
    await captureState(`${type}-checked`);
    await app.tapButton(t('common.next'));
  }
  await app.tapRow(`${t('question.gap', { number: 1 })}:`);
  await captureState('gap-choices');
  await app.closeScreen();
  await answerCurrentQuestion(app);
  await app.tapButton(t('question.check'));
  await app.tapButton(lastQuestion.legalRefs[0]!);
  await captureState('legal-sheet');
  await app.closeScreen();
  await app.tapButton(t('topics.summary'));
  await captureState('topic-sheet');
  await app.closeScreen();
  await captureState('correct');
  await app.tapButton(t('common.next'));
  await captureState('set-summary');
};

export const visitLongestContent: Tour = async (app, captureState) => {
  const lengthGetters: Record<string, (question: Question) => number> = {
    scenario: ({ scenario }) => scenario?.length ?? 0,
    option: ({ options }) => Math.max(0, ...options.map(({ text }) => text.length)),
    cloze: ({ type, stem }) => (type === 'CLOZE' ? stem.length : 0),
    choice: ({ type, correct }) =>
      type === 'CLOZE' ? Math.max(...correct.map((text) => text.length)) : 0,
  };
  await app.launchApp();
  await buyFullVersion(app);
  for (const [name, getLength] of Object.entries(lengthGetters)) {
    await openQuestion(app, sortBy(fullPack.questions, [getLength]).at(-1)!);
    await captureState(name);
    await answerCurrentQuestion(app, false);
    await captureState(`${name}-input`);
    await app.tapButton(app.t('question.check'));
    await captureState(`${name}-checked`);
    await app.restartApp();
  }
};
