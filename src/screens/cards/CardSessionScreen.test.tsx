import { screen } from '@testing-library/react-native';

import { doubleTapButton, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { launchStores } from '../../../test/storeActions';

let services;

async function rateCard(label) {
  await pressControl('Show answer');
  await pressControl(label);
}

beforeEach(async () => {
  services = await renderApp(undefined, ({ progress }) =>
    progress.saveValue('finishedLessons', { 'primer-lesson-0': '2027-01-07' }),
  );
  await openTab('Learn');
  await pressControl('2 cards due');
  await pressControl('Review 2 cards');
});

test('a card rated Again returns before the session ends', async () => {
  await rateCard('Again, shortly');
  await rateCard('Knew it, 2 days');
  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});

test('the last rating can be undone from the summary', async () => {
  await rateCard('Knew it, 2 days');
  await rateCard('Hard, 1 day');
  await pressControl('Undo last rating');
  expect(screen.getByRole('button', { name: 'Hard, 1 day' })).toBeOnTheScreen();
});

test('a double tap rates one card', async () => {
  await pressControl('Show answer');
  await doubleTapButton('Knew it, 2 days');
  const { progress } = await launchStores(services);
  expect((await progress.exportProgress()).cardReviews).toHaveLength(1);
});

test('after the review, the overview says when the next cards are due', async () => {
  await rateCard('Knew it, 2 days');
  await rateCard('Hard, 1 day');
  await pressControl('Done');
  expect(screen.getByText('The next cards are due tomorrow.')).toBeOnTheScreen();
});
