import { maxBy } from 'es-toolkit/array/maxBy';

import { getExpectedNumber } from '../../src/domain/question/numberGap';
import { freePack } from '../../test/realPacks';
import { findFreeQuestion, openPracticeSet } from '../support/questions';
import type { Tour } from './tour';

export const visitQuestionAids: Tour = async (app, captureState) => {
  const { t } = app;
  await openPracticeSet(app, [
    maxBy(
      freePack.questions.filter(({ type }) => type.startsWith('MC')),
      ({ scenario }) => scenario?.length ?? 0,
    )!,
    findFreeQuestion('NUMBERS'),
    freePack.questions.find(
      (question) => question.type === 'CLOZE' && getExpectedNumber(question, 0) !== null,
    )!,
  ]);
  await app.tapButton(t('bookmarks.add'));
  await captureState('scenario');
  await app.getButton(t('report.action')).scrollIntoViewIfNeeded();
  await captureState('scrolled');
  // A tablet shows the scenario beside the task, without a bar.
  const collapsedBar = app.page.getByRole('button', {
    name: t('question.scenario'),
    expanded: false,
  });
  if (await collapsedBar.isVisible()) {
    await collapsedBar.tap();
    await captureState('scenario-sheet');
    await app.closeScreen();
  }
  await app.tapButton(t('question.skip'));
  await app.tapButton(t('bookmarks.add'));
  for (const number of [1, 2]) await app.typeText(t('question.digit', { number }), '2');
  await app.getButton(t('report.action')).scrollIntoViewIfNeeded();
  await captureState('repeated-digit');
  await app.tapButton(t('question.skip'));
  await app.typeText(t('question.gap', { number: 1 }), 'viele');
  await captureState('invalid-number');
  await app.page.evaluate('void (window.open = () => { throw new Error("No mail app"); })');
  await app.tapButton(t('report.action'));
  await captureState('no-mail-app', t('common.copy'));
  await app.restartApp();
  await app.openFromMore(t('bookmarks.title'));
  await app.tapButton(t('bookmarks.remove'));
  await captureState('toast');
};
