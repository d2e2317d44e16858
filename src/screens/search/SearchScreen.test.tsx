import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTimers, pressControl, renderApp } from '../../../test/renderApp';
import { collectRenderedTexts } from '../../../test/renderedTexts';

async function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await advanceTimers();
}

async function searchFor(query) {
  await renderApp();
  await pressControl('Search');
  await enterQuery(query);
}

async function openFirstResult(name) {
  fireEvent.press(screen.getAllByLabelText(name)[0]);
  await advanceTimers();
}

test.each([
  ['question', 'fragetext', /^Question, /, 'Single question'],
  ['section', 'probezeit', /^§ 20 BBiG/, 'Related questions'],
  ['topic', 'Thema HF4 0', /^In brief/, 'Merksatz: Kern von Thema HF4 0'],
  ['advanced section', 'ausnahme', /^Advanced/, 'Abschluss'],
  ['locked lesson', 'Lektion HF4-topic-1-lesson-1', /Locked/, 'This is part of the full version.'],
])('a result opens its %s', async (_, query, name, expectedText) => {
  await searchFor(query);
  await openFirstResult(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('closing a key figure shows the results again', async () => {
  await searchFor('§ 20 BBiG');
  await openFirstResult(/^Key figure, /);
  await pressControl('Close');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('§ 20 BBiG');
});

test('a corrected typo is stated', async () => {
  await searchFor('probezeti');
  expect(screen.getByText('Results for “Probezeit”')).toBeOnTheScreen();
});

test('without results, the free version mentions the missing content', async () => {
  await searchFor('xyz');
  expect(screen.getByText(/content that you do not have yet/)).toBeOnTheScreen();
});

test('a query at the length limit shows the limit', async () => {
  await searchFor('x'.repeat(100));
  expect(screen.getByText('The search takes at most 100 characters.')).toBeOnTheScreen();
});

test('clearing the query brings back the suggestions', async () => {
  await searchFor('xyz');
  await pressControl('Clear the text');
  expect(screen.getByText('What are you looking for?')).toBeOnTheScreen();
});

test('a keystroke re-renders no result whose matches stay the same', async () => {
  await searchFor('probeze');

  const texts = await collectRenderedTexts(() => enterQuery('probezei'));

  expect(screen.getByText('§ 20 BBiG')).toBeOnTheScreen();
  expect(texts).not.toContainEqual(expect.stringContaining('BBiG'));
});

test('a keystroke scrolls back to the first result', async () => {
  await searchFor('probeze');
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await enterQuery('probezei');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
