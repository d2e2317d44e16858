import { expect } from '@playwright/test';

import type { Question } from '../../src/schemas/question';
import { createWrongAnswer } from '../../test/answers';
import { fullPack } from '../../test/realPacks';
import type { AppDriver } from './AppDriver';

function getOptionText(question: Question, key: string) {
  return question.options.find((option) => option.key === key)!.text;
}

export async function getCurrentQuestion({ page }: AppDriver) {
  const testId = await page
    .getByTestId(/^question-/)
    .filter({ visible: true })
    .getAttribute('data-testid');
  return fullPack.questions.find(({ id }) => testId === `question-${id}`)!;
}

/** Covers the gap between rows and the list's activation distance. */
const EXTRA_DRAG_PX = 48;

/**
 * Runs in the browser, so that its timers follow the app's however busy the machine is.
 * react-native-web measures each new row in its own timer and, unlike a phone, relative to the
 * scroll offset. It also sends its last scroll event 100 ms after a scroll, which a drag would add.
 */
async function scrollToRow(element: Element) {
  async function waitForLayoutAndTimers() {
    await new Promise((resolve) => new ResizeObserver(resolve).observe(element));
    await new Promise((resolve) => setTimeout(resolve, 150));
  }

  await waitForLayoutAndTimers();
  element.scrollIntoView({ block: 'end' });
  await waitForLayoutAndTimers();
}

async function dragOnePositionUp(app: AppDriver, text: string, index: number) {
  const handle = app.page.getByTestId(`drag-handle-${index}`);
  await handle.evaluate(scrollToRow);
  const previousBox = await app.page.getByTestId(`drag-handle-${index - 1}`).boundingBox();
  await app.dragElement(handle, { x: 0, y: -previousBox!.height / 2 - EXTRA_DRAG_PX });
  await expect(app.getButton(`${index}. ${text}`)).toBeVisible();
}

async function dragIntoOrder(app: AppDriver, question: Question, keys: string[]) {
  for (const [targetIndex, key] of keys.entries()) {
    const text = getOptionText(question, key);
    const labels = await app
      .getButton(/^\d\. /)
      .evaluateAll((items) => items.map((item) => item.ariaLabel!.slice(3)));
    for (let index = labels.indexOf(text); index > targetIndex; index -= 1) {
      await dragOnePositionUp(app, text, index);
    }
  }
}

async function enterAnswerPart(app: AppDriver, question: Question, value: string, index: number) {
  const number = index + 1;
  if (question.type === 'NUMBERS') {
    await app.typeText(app.t('question.digit', { number }), value);
  } else if (question.type !== 'CLOZE') {
    const role = question.type === 'MC_SINGLE' ? 'radio' : 'checkbox';
    await app.page.getByRole(role, { name: getOptionText(question, value), exact: true }).tap();
  } else if (question.gaps[index]!.choices) {
    await app.tapRow(`${app.t('question.gap', { number })}:`);
    await app.page.getByRole('radio', { name: value, exact: true }).tap();
  } else {
    await app.typeText(app.t('question.gap', { number }), value);
  }
}

export async function enterAnswer(app: AppDriver, question: Question, answer: string[]) {
  if (question.type === 'ORDER') return dragIntoOrder(app, question, answer);
  for (const [index, value] of answer.entries()) await enterAnswerPart(app, question, value, index);
}

export async function answerCurrentQuestion(app: AppDriver, isCorrect = true) {
  const question = await getCurrentQuestion(app);
  await enterAnswer(app, question, isCorrect ? question.correct : createWrongAnswer(question));
  return question;
}

/** Answers and checks the current practice question, and moves on. */
export async function completeQuestion(app: AppDriver, isCorrect = true) {
  const question = await answerCurrentQuestion(app, isCorrect);
  await app.tapButton(app.t('question.check'));
  await expect(
    app.getText(app.t(isCorrect ? 'question.correct' : 'question.incorrect')),
  ).toBeVisible();
  await app.tapButton(app.t('common.next'));
  return question;
}
