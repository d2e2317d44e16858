import { screen } from '@testing-library/react-native';

import { createFreePack, createFullPack } from '../../../test/packFixture';
import { changeAppState, pressControl, renderApp } from '../../../test/renderApp';
import {
  createUnlockedServices,
  practiseQuestions,
  startAnsweredSimulation,
} from '../../../test/storeActions';

const { questions } = createFreePack();

test.each([
  ['Practice', 'Set size'],
  ['Simulation', '10 tasks · 25 minutes'],
  ['Mistakes', 'No mistakes to repeat'],
  ['Bookmarks', 'No bookmarks yet'],
  [/^Statistics/, 'No statistics yet'],
  [/^Exam info/, 'Independent of the chambers'],
  [/^Free version/, 'Everything for your exam'],
])('%s leads to its screen', async (name, expectedText) => {
  await renderApp();
  await pressControl(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a field shows a dash until it has an answer', async () => {
  await renderApp(undefined, (stores) => practiseQuestions(stores, questions.slice(0, 2)));
  expect(
    screen.getByLabelText('Planning training, 2 of 6 answered, 100% correct, 194 questions locked'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Preparing training, 0 of 7 answered, –, 243 questions locked'),
  ).toBeOnTheScreen();
});

test.each([
  [100, 'Still missing: 500 new questions, a standard simulation with 67 points or more.'],
  [600, 'Time for a standard simulation'],
])('after %i correct answers it says "%s"', async (answerCount, expectedText) => {
  const answered = createFullPack().questions.slice(0, answerCount);
  await renderApp(await createUnlockedServices(), (stores) => practiseQuestions(stores, answered));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['2027-01-07', 'Your exam date has passed'],
  ['2027-01-08', 'Good luck today!'],
  ['2027-01-11', /you need 200 new ones a day/],
])('with the exam on %s it says "%s"', async (examDate, expectedText) => {
  await renderApp(await createUnlockedServices(), ({ progress }) =>
    progress.saveValue('studyGoal', { examDate, dailyLimit: 60 }),
  );
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an exhausted free tier shows a notice', async () => {
  await renderApp(undefined, (stores) => practiseQuestions(stores, questions));
  expect(screen.getByText('All free questions answered')).toBeOnTheScreen();
});

test('an exhausted free tier offers an extra set', async () => {
  await renderApp(undefined, (stores) => practiseQuestions(stores, questions));
  await pressControl('Keep going');
  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
});

test('the plan renews when the app returns on the next day', async () => {
  const { clock } = await renderApp(undefined, (stores) =>
    practiseQuestions(stores, questions, false),
  );
  clock.advanceDays(1);
  await changeAppState('active');
  expect(screen.getByText('0 of 20 questions today')).toBeOnTheScreen();
});

test('Continue offers the download when the questions are not installed', async () => {
  const services = await createUnlockedServices();
  await renderApp(services, (stores) => {
    startAnsweredSimulation(stores, 5, { kind: 'STANDARD' });
    services.packFileStorage.files.clear();
  });
  await pressControl(/^Continue/);
  expect(screen.getByRole('button', { name: 'Download the content' })).toBeOnTheScreen();
});
