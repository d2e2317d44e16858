import { screen } from '@testing-library/react-native';

import { createFreePack, createFullPack } from '../../../test/packFixture';
import { changeAppState, pressControl, renderApp } from '../../../test/renderApp';
import {
  createUnlockedServices,
  practiseQuestions,
  startAnsweredSimulation,
} from '../../../test/storeActions';
import { DEFAULT_STUDY_GOAL } from '../../domain/plan/studyGoal';

const { questions } = createFreePack();

/** Opens Home on 8 January with the full version, after `answerCount` correct answers. */
async function renderWithGoal(goal, answerCount = 1) {
  return renderApp(await createUnlockedServices(), (stores) => {
    stores.progress.saveValue('studyGoal', { ...DEFAULT_STUDY_GOAL, ...goal });
    return practiseQuestions(stores, createFullPack().questions.slice(0, answerCount));
  });
}

test.each([
  ['Practice', 'Set size'],
  ['Simulation', '10 tasks · 25 minutes'],
  ['Mistakes', 'No mistakes to repeat'],
  [/^Bookmarks/, 'No bookmarks yet'],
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

test('the gauge says what is still missing', async () => {
  await renderWithGoal({}, 100);
  expect(
    screen.getByText('Still missing: 500 new questions, standard simulation with 67 points.'),
  ).toBeOnTheScreen();
});

test('with too little data, the gauge presents its percentage as progress', async () => {
  await renderApp(undefined, (stores) => practiseQuestions(stores, questions));
  expect(
    screen.getByLabelText(/Not enough data, 53% of goals\. 20 more answers/),
  ).toBeOnTheScreen();
});

test("the gauge's goals say what the coverage refers to", async () => {
  await renderApp();
  await pressControl(/^Are you exam-ready/);
  expect(screen.getByText(/60% of the 30 available questions/)).toBeOnTheScreen();
});

test('without the full pack of its progress, the gauge asks only for that pack', async () => {
  const services = await createUnlockedServices();
  await renderApp(services, async (stores) => {
    await practiseQuestions(stores, createFullPack().questions.slice(0, 60));
    services.packFileStorage.files.clear();
  });
  expect(screen.getByText('“Ready” needs the full version on this device.')).toBeOnTheScreen();
});

test('the first step is a set of five questions', async () => {
  await renderApp();
  await pressControl('Start your first question');
  expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
});

test('a user with a paused simulation is not asked for their first question', async () => {
  await renderApp(undefined, (stores) => startAnsweredSimulation(stores, 3));
  expect(screen.getByRole('button', { name: 'Start the opening questions' })).toBeOnTheScreen();
});

test("a beginner's button opens the first lesson, even before the setup", async () => {
  await renderWithGoal({});
  await pressControl('Keep studying');
  expect(screen.getByText(/^Lektion primer-lesson-0/)).toBeOnTheScreen();
});

test("the setup's answers change the agenda", async () => {
  await renderWithGoal({});
  await pressControl('Set up your plan');
  await pressControl(/^Yes/, 'radio');
  await pressControl(/^15\s/, 'radio');
  await pressControl('Done');
  expect(screen.getByText('11 new questions')).toBeOnTheScreen();
});

test('on the eve of the exam, the packing list precedes the gauge', async () => {
  await renderWithGoal({ examDate: '2027-01-09' });
  const [firstText] = screen.getAllByText(/^(Pack for tomorrow|Are you exam-ready\?)$/);
  expect(firstText).toHaveTextContent('Pack for tomorrow');
});

test.each([
  [{ examDate: '2027-01-07' }, 'The written exam is behind you'],
  [{ examDate: '2027-01-08' }, 'Good luck today!'],
  [{ examDate: '2027-01-09' }, 'Pack for tomorrow'],
  [{ weekdays: [1] }, 'Today is your day off'],
  [{ examDate: '2027-01-07', practicalExamDate: '2027-01-18' }, '10 days until the practical exam'],
])('with the goal %j it says "%s"', async (goal, expectedText) => {
  await renderWithGoal(goal);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('what the plan leaves out is said on one day only', async () => {
  const { clock } = await renderWithGoal({ examDate: '2027-01-20', hasCourse: false });
  expect(screen.getByText('What matters most comes first')).toBeOnTheScreen();
  clock.advanceDays(1);
  await changeAppState('active');
  expect(screen.queryByText('What matters most comes first')).toBeNull();
});

test('an exhausted free tier shows a notice', async () => {
  await renderApp(undefined, (stores) => practiseQuestions(stores, questions));
  expect(screen.getByText('All free questions answered')).toBeOnTheScreen();
});

test('an exhausted free tier still offers practice', async () => {
  await renderApp(undefined, (stores) => {
    stores.progress.saveValue('studyGoal', { ...DEFAULT_STUDY_GOAL, hasCourse: true });
    return practiseQuestions(stores, questions);
  });
  await pressControl('Practise questions');
  expect(screen.getByText('Set size')).toBeOnTheScreen();
});

test('the plan renews when the app returns on the next day', async () => {
  const { clock } = await renderApp(undefined, (stores) =>
    practiseQuestions(stores, questions, false),
  );
  clock.advanceDays(1);
  await changeAppState('active');
  expect(screen.getByText(/^Repeat \d+ mistakes$/)).toBeOnTheScreen();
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
