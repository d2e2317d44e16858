import { screen } from '@testing-library/react-native';

import { createFreePack } from '../../../test/packFixture';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { practiseQuestions, startAnsweredSimulation } from '../../../test/storeActions';

let services;

beforeEach(async () => {
  services = await renderApp(undefined, async (stores) => {
    await practiseQuestions(stores, createFreePack().questions.slice(0, 6), false);
    startAnsweredSimulation(stores, 10);
    stores.simulation.submitSimulation();
  });
  await openFromMore(/^Statistics/);
});

test('a field has one bar per session that contained it', () => {
  expect(screen.getByLabelText('Share correct per session: 0%, 100%')).toBeOnTheScreen();
});

test('each field of the free tier counts its locked questions', () => {
  expect(screen.getAllByText(/^\d+ locked$/)).toHaveLength(5);
});

test('the chart holds the kind and score of each simulation', () => {
  expect(screen.getByLabelText('Scores of the latest simulations: Short 100.0')).toBeOnTheScreen();
});

test('a history entry can be deleted', async () => {
  await pressControl('Delete simulation');
  await pressControl('Delete');
  expect(screen.getByText('You have not submitted a simulation yet.')).toBeOnTheScreen();
});

test('a reset that cannot be stored is reported', async () => {
  services.keyValueStorage.isFull = true;
  await pressControl('Reset all progress');
  await pressControl('Reset');
  expect(screen.getByText(/^The reset failed/)).toBeOnTheScreen();
});
