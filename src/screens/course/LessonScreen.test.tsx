import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFreePack, createQuestion } from '../../../test/packFixture';
import {
  openTab,
  pressControl,
  readStoredProgress,
  renderApp,
  renderPracticeSet,
} from '../../../test/renderApp';
import { createPracticeItems } from '../../domain/practice/practice';

async function openPage(pageIndex, { fontScale = 1, prepareDevice } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const services = await renderApp(undefined, prepareDevice);
  await openTab('Learn');
  await pressControl(/^Next lesson:/);
  for (let index = 0; index < pageIndex; index += 1) await pressControl('Next');
  return services;
}

test('a term opens its definition', async () => {
  await openPage(0);
  await pressControl('Fachwort', 'link');
  expect(screen.getByText('Definition zu primer-lesson-0')).toBeOnTheScreen();
});

test("a screen reader says a cell with its column's header", async () => {
  await openPage(0);
  expect(screen.getByLabelText('Arbeitsvertrag: 6 Monate')).toBeOnTheScreen();
});

test('at 200 % text, a table repeats its headers in each row', async () => {
  await openPage(0, { fontScale: 2 });
  expect(screen.getAllByText('Arbeitsvertrag')).toHaveLength(2);
});

test.each(['Phase 3', 'Ebene 4'])('a tap on %s in a diagram shows its text', async (label) => {
  await openPage(1);
  expect(screen.queryByText(`Text zu ${label}`)).toBeNull();
  await pressControl(new RegExp(label));
  expect(screen.getByText(`Text zu ${label}`)).toBeOnTheScreen();
});

test('at 200 % text, the cycle and the pyramid list all their texts', async () => {
  await openPage(1, { fontScale: 2 });
  expect(screen.getAllByText(/^Text zu (Phase|Ebene)/)).toHaveLength(11);
});

test('the advanced section is collapsed until it is tapped', async () => {
  await openPage(2);
  expect(screen.queryByText('Es gibt eine Ausnahme.')).toBeNull();
  await pressControl(/^Advanced/);
  expect(screen.getByText('Es gibt eine Ausnahme.')).toBeOnTheScreen();
});

test('the closing questions leave a stored set as it is', async () => {
  const items = createPracticeItems(createFreePack().questions);
  const services = await openPage(2, { prepareDevice: ({ practice }) => practice.startSet(items) });
  await pressControl('Finish');
  await pressControl('Answer 3 questions');
  expect((await readStoredProgress(services)).practiceSet.items).toEqual(items);
});

test('the next lesson starts on its first page', async () => {
  await openPage(2);
  await pressControl('Finish');
  await pressControl('Next lesson, Lektion primer-lesson-1');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

describe('a lesson that is looked up from a question', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(undefined, ({ practice }) =>
      practice.startSet([{ questionId: 'HF1-0' }]),
    );
    await pressControl(/^Resume practice/);
    await pressControl(/^I don.t know/);
    await pressControl('Lesson: Lektion primer-lesson-0');
    await pressControl('Next');
  });

  test('stores no page', async () => {
    expect((await readStoredProgress(services)).readingPositions).toEqual([]);
  });

  test('is finished when it is read to its end', async () => {
    await pressControl('Next');
    await pressControl('Done');
    expect((await readStoredProgress(services)).finishedLessons).toHaveProperty([
      'primer-lesson-0',
    ]);
  });
});

test('a locked term in an explanation leads to Unlock', async () => {
  const explanationMarks = [{ start: 0, end: 9, termId: 'term-HF1-topic-0-lesson-0' }];
  await renderPracticeSet([createQuestion({ explanationMarks })]);
  await pressControl(/^I don.t know/);
  await pressControl('Erklärung', 'link');
  await pressControl('Unlock the full version');
  expect(screen.getByText('Everything for your exam')).toBeOnTheScreen();
});
