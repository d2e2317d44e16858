import { screen } from '@testing-library/react-native';

import { doubleTapButton, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { collectRenderedTexts } from '../../../test/renderedTexts';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Practice');
});

test('an empty filter says so and disables Start', async () => {
  await pressControl('Wrong 0', 'radio');
  expect(screen.getByText('No questions match')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('the set has the chosen size', async () => {
  await pressControl('10', 'radio');
  await pressControl(/^Start/);
  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

test('choosing a size does not re-render the fields', async () => {
  const texts = await collectRenderedTexts(() => pressControl('10', 'radio'));
  expect(texts).toContain('Start · 10 questions');
  expect(texts).not.toContain('6 questions');
});

test('a double tap on Start creates one set', async () => {
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
  await doubleTapButton(/^Start/);
  expect(setItem).toHaveBeenCalledTimes(1);
});

test('the filter survives a restart', async () => {
  await pressControl('Hard', 'radio');
  screen.unmount();
  await renderApp(services);
  await openTab('Practice');
  expect(screen.getByRole('radio', { name: 'Hard' })).toBeChecked();
});

describe('the position of sequential order', () => {
  beforeEach(async () => {
    await pressControl('Sequential', 'radio');
    await pressControl(/^Start/);
    await pressControl('Skip');
    await pressControl('Close');
  });

  test('is shown', () => {
    expect(screen.getByText('Continues from question 2 of 6')).toBeOnTheScreen();
  });

  test('can be reset', async () => {
    await pressControl(/^Restart/);
    await pressControl(/^Start/);
    expect(screen.getByRole('heading', { name: 'Fragetext HF1-0' })).toBeOnTheScreen();
  });
});
