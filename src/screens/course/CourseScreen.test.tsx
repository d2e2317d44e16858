import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { createFreePack, createFullPack } from '../../../test/packFixture';
import { openFromMore, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices, practiseQuestions } from '../../../test/storeActions';

test('a weak topic is marked on the path', async () => {
  await renderApp(await createUnlockedServices(), (stores) =>
    practiseQuestions(stores, createFullPack().questions.slice(0, 6), false),
  );
  await openTab('Learn');
  await pressControl('Planning training, 0 of 16 lessons, 1 weak topic');
  expect(screen.getByLabelText('Thema HF1 0, 2 lessons, 0% correct, still weak')).toBeOnTheScreen();
});

describe('the field with the next lesson', () => {
  async function renderFirstField(prepareDevice) {
    await renderApp(await createUnlockedServices(), async (stores) => {
      stores.progress.saveValue('finishedLessons', {
        'primer-lesson-0': '2027-01-07',
        'primer-lesson-1': '2027-01-07',
      });
      await prepareDevice?.(stores);
    });
    await openTab('Learn');
  }

  test('starts with five topics', async () => {
    await renderFirstField();
    expect(screen.getAllByLabelText(/^Thema HF1 \d,/)).toHaveLength(5);
  });

  test('shows all topics on request', async () => {
    await renderFirstField();
    await pressControl('Show all 8 topics');
    expect(screen.getAllByLabelText(/^Thema HF1 \d,/)).toHaveLength(8);
  });

  test('counts a weak topic that it hides', async () => {
    const questions = createFullPack().questions.filter(({ topic }) => topic === 'HF1-topic-7');
    await renderFirstField((stores) => practiseQuestions(stores, questions.slice(0, 3), false));
    expect(screen.getByText('1 weak topic')).toBeOnTheScreen();
  });
});

test('a locked topic lists its lessons as locked', async () => {
  await renderApp();
  await openTab('Learn');
  await pressControl('Planning training, 0 of 16 lessons, 16 locked');
  await pressControl(/^Thema HF1 1,/);
  expect(screen.getByLabelText('Lektion HF1-topic-1-lesson-0, 3 min, locked')).toBeOnTheScreen();
});

test('a locked group of key figures says that it is part of the full version', async () => {
  await renderApp();
  await openTab('Learn');
  await pressControl('Figures');
  await pressControl('Exam', 'radio');
  expect(screen.getByText('This is part of the full version.')).toBeOnTheScreen();
});

test('a buyer whose pack has no course is offered the update', async () => {
  const services = createFakeServices({ freePack: createFreePack(2) });
  await renderApp(await createUnlockedServices({ ...createFullPack(1), chapters: [] }, services));
  await openTab('Learn');
  expect(screen.getByText('This comes with the update, which is free for you.')).toBeOnTheScreen();
});

test('progress that consists of lessons alone can be reset', async () => {
  await renderApp(undefined, ({ progress }) =>
    progress.saveValue('finishedLessons', { 'primer-lesson-0': '2027-01-07' }),
  );
  await openFromMore(/^Statistics/);
  expect(screen.getByRole('button', { name: 'Reset all progress' })).toBeOnTheScreen();
});

test('a glossary filter without a match carries over to the search', async () => {
  await renderApp();
  await openTab('Learn');
  await pressControl('Glossary');
  fireEvent.changeText(screen.getByLabelText('Find a term'), '§ 20 BBiG');
  await pressControl('Open search');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('§ 20 BBiG');
});
