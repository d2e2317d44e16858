import { fireEvent, screen } from '@testing-library/react-native';

import { doubleTapButton, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices, startAnsweredSimulation } from '../../../test/storeActions';

test.each([/^Standard/, /^Free simulation/])('the locked %s leads to Unlock', async (name) => {
  await renderApp();
  await openTab('Simulation');
  await pressControl(name);
  expect(screen.getByText('Everything for your exam')).toBeOnTheScreen();
});

test('setup says to have the statute book at hand', async () => {
  await renderApp();
  await openTab('Simulation');
  expect(screen.getByText('Have your statute book at hand')).toBeOnTheScreen();
});

test('a double tap on Start does not offer to discard the new session', async () => {
  await renderApp();
  await openTab('Simulation');
  await doubleTapButton('Start');
  expect(screen.queryByText(/^Discard/, { includeHiddenElements: true })).toBeNull();
});

test('starting another simulation asks whether to discard the paused one', async () => {
  await renderApp(undefined, (stores) => startAnsweredSimulation(stores, 1));
  await openTab('Simulation');
  await pressControl('Start');
  expect(screen.getByText('Discard the paused simulation?')).toBeOnTheScreen();
});

describe('with the full version', () => {
  beforeEach(async () => {
    await renderApp(await createUnlockedServices());
    await openTab('Simulation');
  });

  test('Standard runs 80 tasks in three hours', async () => {
    await pressControl('Start');
    expect(screen.getByText('Task 1 of 80')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('3:00:00');
  });

  test('a task count above the available questions is capped with a notice', async () => {
    await pressControl(/^Free simulation/, 'radio');
    fireEvent.changeText(screen.getByLabelText('Tasks'), '120');
    for (const field of screen.getAllByRole('checkbox', { name: /training/ }))
      fireEvent.press(field);
    expect(screen.getByText(/^Capped at the 50 questions/)).toBeOnTheScreen();
  });

  test.each([
    ['999', '4:00:00'],
    ['', '05:00'],
  ])('the typed minutes "%s" are held in range', async (text, expected) => {
    await pressControl(/^Free simulation/, 'radio');
    fireEvent.changeText(screen.getByLabelText('Minutes'), text);
    expect(screen.getByText('Only 5 to 240 allowed')).toBeOnTheScreen();
    await pressControl('Start');
    expect(screen.getByRole('timer')).toHaveTextContent(expected);
  });
});
