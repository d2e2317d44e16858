import { screen } from '@testing-library/react-native';

import { createFullPack } from '../../../test/packFixture';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices } from '../../../test/storeActions';

const getListedStems = () =>
  screen.getAllByText(/^Fragetext/).flatMap(({ props }) => props.children);

async function renderBookmarks(services) {
  await renderApp(services, ({ progress }) =>
    progress.saveValue('bookmarks', ['HF1-0', 'missing', 'HF2-0']),
  );
  await openFromMore(/^Bookmarks/);
}

test('a bookmark can be removed without a swipe', async () => {
  await renderBookmarks();
  await pressControl('Remove bookmark');
  expect(getListedStems()).toEqual(['Fragetext HF1-0']);
});

test('Undo restores the bookmark at its index', async () => {
  await renderBookmarks();
  await pressControl('Remove bookmark');
  await pressControl('Undo');
  expect(getListedStems()).toEqual(['Fragetext HF1-0', 'Fragetext HF2-0']);
});

test('a tap opens the question', async () => {
  await renderBookmarks();
  await pressControl(/Fragetext HF2-0/);
  expect(screen.getByRole('heading', { name: 'Fragetext HF2-0' })).toBeOnTheScreen();
});

test('an opened bookmark has nothing to skip to, and Done returns to the list', async () => {
  await renderBookmarks();
  await pressControl(/Fragetext HF2-0/);
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();

  await pressControl('I don’t know');
  await pressControl('Done');

  expect(getListedStems()).toHaveLength(2);
});

test('a bookmark that needs the full version is counted', async () => {
  await renderBookmarks();
  expect(screen.getByText('One bookmarked question is not installed')).toBeOnTheScreen();
});

test('a withdrawn bookmark is counted', async () => {
  const pack = { ...createFullPack(), withdrawnQuestionIds: ['missing'] };
  await renderBookmarks(await createUnlockedServices(pack));
  expect(screen.getByText(/^One bookmarked question was withdrawn/)).toBeOnTheScreen();
});
