import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../test/renderApp';

const getListedStems = () =>
  screen.getAllByText(/^Fragetext/).flatMap(({ props }) => props.children);

beforeEach(async () => {
  await renderApp(undefined, ({ progress }) =>
    progress.saveValue('bookmarks', ['HF1-0', 'removed', 'HF2-0']),
  );
  await pressControl('2 saved');
});

test('a bookmark can be removed without a swipe', async () => {
  await pressControl('Remove bookmark');
  expect(getListedStems()).toEqual(['Fragetext HF1-0']);
});

test('Undo restores the bookmark at its index', async () => {
  await pressControl('Remove bookmark');
  await pressControl('Undo');
  expect(getListedStems()).toEqual(['Fragetext HF1-0', 'Fragetext HF2-0']);
});

test('a tap opens the question', async () => {
  await pressControl(/Fragetext HF2-0/);
  expect(screen.getByRole('heading', { name: 'Fragetext HF2-0' })).toBeOnTheScreen();
});
