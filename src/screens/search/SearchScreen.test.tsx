import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, pressControl, renderApp } from '../../../test/renderApp';

async function searchFor(query) {
  await renderApp();
  await pressControl('Search');
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await advanceTimers();
}

test.each([
  ['fragetext hf2-3', /Fragetext HF2-3/, 'Question 1 of 1'],
  ['probezeit', /^§ 20 BBiG/, 'Related questions'],
  ['kern hf4 0', /^In brief/, 'Merksatz: Kern von Thema HF4 0'],
])('a result of "%s" opens', async (query, result, expectedText) => {
  await searchFor(query);
  await pressControl(result);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a locked question is not found', async () => {
  await searchFor('HF3-300');
  expect(screen.getByText('No results')).toBeOnTheScreen();
});
