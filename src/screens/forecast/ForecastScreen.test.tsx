import { screen } from '@testing-library/react-native';

import { createFullPack } from '../../../test/packFixture';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createUnlockedServices, practiseQuestions } from '../../../test/storeActions';

beforeEach(async () => {
  const answered = createFullPack().questions.slice(0, 60);
  await renderApp(await createUnlockedServices(), (stores) => practiseQuestions(stores, answered));
  await pressControl(/^Forecast/);
});

test('it says that the estimate is not validated', () => {
  expect(screen.getByText(/has not been compared with real exam results/)).toBeOnTheScreen();
});

test('each named topic has its weight and its first attempts', () => {
  expect(
    screen.getAllByText(/^Worth about \d+ points in the exam\.\sNot practised yet\.$/),
  ).toHaveLength(3);
});

test('a named topic opens its screen', async () => {
  await pressControl(/points in the exam/);
  expect(screen.getAllByText(/^Lektion /)).toHaveLength(2);
});

test('a named topic offers its lesson', async () => {
  await pressControl('Lesson');
  expect(screen.getByText(/^Lektion .*-lesson-0/)).toBeOnTheScreen();
});

test('a named topic offers its questions', async () => {
  await pressControl('Practise');
  expect(screen.getByText(/^Question 1 of/)).toBeOnTheScreen();
});
