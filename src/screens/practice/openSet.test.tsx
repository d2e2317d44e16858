import { screen } from '@testing-library/react-native';

import { createFreePack } from '../../../test/packFixture';
import {
  openFromMore,
  openTab,
  pressControl,
  readStoredProgress,
  renderApp,
} from '../../../test/renderApp';

const [firstQuestion] = createFreePack().questions;

/** Launches with an open set of one correctly answered question, followed by `remainingIds`. */
function renderOpenSet(remainingIds = ['HF1-1', 'HF1-2']) {
  return renderApp(undefined, async ({ practice }) => {
    const items = [firstQuestion.id, ...remainingIds].map((questionId) => ({ questionId }));
    const setId = practice.startSet(items);
    await practice.checkAnswer(setId, firstQuestion, firstQuestion.correct);
    practice.advanceSet(setId);
  });
}

test('the close button keeps the set', async () => {
  await renderOpenSet();
  await pressControl(/^Resume practice/);
  await pressControl('Close');
  expect(
    screen.getByRole('button', { name: 'Resume practice set, Question 2 of 3' }),
  ).toBeOnTheScreen();
});

test('ending the set on Home shows its summary', async () => {
  await renderOpenSet();
  await pressControl('End set');
  expect(screen.getByText(/^Ended early/)).toBeOnTheScreen();
});

test('a looked-up question leaves the set open', async () => {
  const services = await renderOpenSet();
  await pressControl(/^Resume practice/);
  await pressControl('Bookmark');
  await pressControl('Close');
  await openFromMore(/^Bookmarks/);
  await pressControl(/Fragetext HF1-1/);
  await pressControl('Close');
  expect((await readStoredProgress(services)).practiceSet.items).toHaveLength(3);
});

describe('starting another set', () => {
  let services;

  beforeEach(async () => {
    services = await renderOpenSet();
    await openTab('Practice');
    await pressControl('Start · 30 questions');
  });

  test('changes nothing after Cancel', async () => {
    await pressControl('Cancel');
    expect((await readStoredProgress(services)).practiceSet.items).toHaveLength(3);
  });

  test('offers to resume the open one', async () => {
    await pressControl(/^Resume practice/);
    expect(screen.getByRole('heading', { name: 'Fragetext HF1-1' })).toBeOnTheScreen();
  });

  test('replaces the open one after the confirmation', async () => {
    await pressControl('Start a new set');
    expect(screen.getByText('Question 1 of 30')).toBeOnTheScreen();
  });
});

describe('a set whose question is not installed', () => {
  test('offers the restore', async () => {
    await renderOpenSet(['HF3-300']);
    await pressControl(/^Resume practice/);
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeOnTheScreen();
  });

  test.each([
    [['HF3-300', 'HF1-1'], 'Question 2 of 2'],
    [['HF3-300'], '1 of 1 correct'],
  ])('goes on from %j to "%s"', async (remainingIds, expected) => {
    await renderOpenSet(remainingIds);
    await pressControl(/^Resume practice/);
    await pressControl('Go on without missing questions');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
