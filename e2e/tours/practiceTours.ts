import { sortBy } from 'es-toolkit/array/sortBy';

import { getStemPreview } from '../../src/domain/question/presentation';
import { QUESTION_TYPES, type Question } from '../../src/schemas/question';
import { freePack, fullPack } from '../../test/realPacks';
import { practiseQuestions } from '../../test/storeActions';
import { answerCurrentQuestion, completeQuestion } from '../support/answering';
import { startSequentialPractice } from '../support/flows';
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
  await app.openFromMore(t('statistics.title'));
  await captureState('statistics');
  await app.goBack();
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
  await captureState('home-with-open-set', t('home.continuePractice'));
  await app.tapRow(t('home.continuePractice'));
  for (const { type, options } of questions) {
    await captureState(`${type}-open`);
    if (type === 'NUMBERS') {
      await app.typeText(t('question.digit', { number: 1 }), '0');
      await captureState('invalid-digit', t('question.invalidDigit', { max: options.length }));
    }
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
  const items = Object.values(lengthGetters).map((getLength) => ({
    questionId: sortBy(fullPack.questions, [getLength]).at(-1)!.id,
  }));
  await app.launchAsBuyer(({ practice }) => practice.startSet(items));
  await app.tapRow(app.t('home.continuePractice'));
  for (const name of Object.keys(lengthGetters)) {
    await captureState(name);
    await answerCurrentQuestion(app, false);
    await captureState(`${name}-input`);
    await app.tapButton(app.t('question.check'));
    await captureState(`${name}-checked`);
    await app.tapButton(app.t('common.next'));
  }
};

export const visitOpenSet: Tour = async (app, captureState) => {
  const { t } = app;
  await app.launchApp();
  await app.tapButton(t('home.startFirstQuestion'));
  await captureState('first-question');
  await app.tapButton(t('question.dontKnow'));
  await captureState('not-known');
  await app.closeScreen();
  await startSequentialPractice(app);
  const mistake = await completeQuestion(app, false);
  await app.tapButton(t('question.skip'));
  await app.closeScreen();
  await scrollToEnd(app);
  await captureState(
    'sequence-positions',
    t('practice.sequence.position', { number: 3, totalCount: 6 }),
  );
  await app.tapButton(t('practice.start', { count: 30 }));
  await captureState('replace-dialog');
  await app.tapButton(t('common.cancel'));
  await app.restartApp();
  await captureState('home');
  await app.tapButton(t('openSet.end'));
  await captureState('ended-early');
  await app.tapRow(getStemPreview(mistake));
  await captureState('answer-review');
  await app.tapButton(t('question.done'));
  await app.tapButton(t('result.repeatWrong'));
  await completeQuestion(app);
  await captureState('summary-without-mistakes');
};

export const visitMissingQuestions: Tour = async (app, captureState) => {
  const { t } = app;
  const paidQuestions = fullPack.questions.filter(({ free }) => !free).slice(0, 60);
  const paidIds = paidQuestions.slice(0, 3).map(({ id }) => id);
  await app.launchApp(async (stores) => {
    await practiseQuestions(stores, paidQuestions);
    await practiseQuestions(stores, paidQuestions.slice(0, 12), false);
    stores.progress.saveValue('bookmarks', [...paidIds, freePack.questions[0]!.id]);
    stores.practice.startSet(paidIds.map((questionId) => ({ questionId })));
  });
  await captureState('home', t('fullPackNotice.progressTitle'));
  await app.tapRow(t('home.continuePractice'));
  await captureState('question');
  await app.closeScreen();
  for (const name of ['mistakes', 'bookmarks'] as const) {
    await app.openFromMore(t(`${name}.title`));
    await captureState(name);
    await app.goBack();
  }
};
