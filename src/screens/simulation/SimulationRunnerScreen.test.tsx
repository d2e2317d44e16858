import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakeServices } from '../../../test/fakeServices';
import { createPack, createQuestion } from '../../../test/packFixture';
import {
  advanceTimers,
  changeAppState,
  doubleTapButton,
  performBackGesture,
  openTab,
  pressControl,
  readStoredProgress,
  renderApp,
} from '../../../test/renderApp';
import { COLOR_SCHEMES } from '../../constants/theme';

const freePack = createPack([
  createQuestion({ id: 'numbers', field: 'HF1', type: 'NUMBERS', points: 1 }),
  createQuestion({ id: 'order', field: 'HF2', type: 'ORDER', points: 1 }),
  createQuestion({ id: 'single', field: 'HF3', type: 'MC_SINGLE', points: 4 }),
]);
let services;

async function advanceClock(seconds) {
  services.clock.advanceSeconds(seconds);
  await advanceTimers();
}

async function openSubmitDialog() {
  await pressControl('Overview');
  await pressControl('Submit');
}

beforeEach(async () => {
  services = await renderApp(createFakeServices({ freePack }));
  await openTab('Simulation');
  await pressControl('Start');
});

test('the screen is kept awake', () => {
  expect(useKeepAwake).toHaveBeenCalled();
});

test('a tick re-renders only the clock', async () => {
  // An element gets a new props object whenever its parent renders.
  const getTextProps = () =>
    screen.UNSAFE_root.findAll(({ type }) => type === 'Text').map(({ props }) => props);
  await advanceTimers(1000);
  const previousProps = new Set(getTextProps());
  await advanceClock(5);
  expect(
    getTextProps()
      .filter((props) => !previousProps.has(props))
      .flatMap(({ children }) => children),
  ).toEqual(['24:55']);
});

test('the clock has the warning colour for the last 10 %', async () => {
  await advanceClock(1350);
  expect(screen.getByRole('timer')).toHaveStyle({ color: COLOR_SCHEMES.dark.warning });
});

test('going to the background pauses and hides the task', async () => {
  await changeAppState('background');
  await advanceClock(600);
  expect(screen.getByText(/25:00 left/)).toBeOnTheScreen();
  expect(screen.queryByText('Fragetext numbers')).toBeNull();
});

test('the back gesture pauses and returns to Home', async () => {
  await advanceClock(60);
  await performBackGesture();
  await advanceClock(600);
  expect(screen.getByLabelText('Home')).toBeSelected();
  expect(screen.getByRole('button', { name: /^Continue.*24:00 left/ })).toBeOnTheScreen();
});

describe('a partly answered task', () => {
  beforeEach(() => pressControl('1. Aussage 1', 'checkbox'));

  test('is incomplete in the grid', async () => {
    await pressControl('Overview');
    expect(screen.getByRole('button', { name: 'Task 1, incomplete' })).toBeOnTheScreen();
  });

  test('is counted in the submit dialog', async () => {
    await openSubmitDialog();
    expect(screen.getByText('1 incomplete')).toBeOnTheScreen();
  });
});

test('an untouched ORDER task is unanswered', async () => {
  await pressControl('Next');
  await pressControl('Overview');
  expect(screen.getByRole('button', { name: 'Task 2, unanswered' })).toBeOnTheScreen();
});

test.each([
  ['grid', () => pressControl('Overview')],
  ['submit dialog', openSubmitDialog],
])('the session expires while the %s is open', async (_name, openOverlay) => {
  await openOverlay();
  await advanceClock(1500);
  await advanceTimers();
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
});

test('a double tap on Submit stores one result', async () => {
  await openSubmitDialog();
  await doubleTapButton('Submit now');
  expect((await readStoredProgress(services)).history).toHaveLength(1);
});

describe('the result', () => {
  beforeEach(async () => {
    await pressControl('Flag');
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Option A', 'radio');
    await pressControl('Submit');
    await pressControl('Submit now');
  });

  test('shows the score, the total row, the unseen ratio and the difficulty note', () => {
    for (const text of [
      '66.7',
      'Grade 4',
      'passed',
      '4 / 6',
      '33% correct on 3 unseen tasks',
      /harder than the real exam/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Wrong 2', ['Fragetext numbers', 'Fragetext order']],
    ['Flagged 1', ['Fragetext numbers']],
  ])('filters by "%s"', async (filter, expected) => {
    await pressControl(filter, 'radio');
    expect(screen.getAllByText(/^Fragetext/).flatMap(({ props }) => props.children)).toEqual(
      expected,
    );
  });

  test('reviews a task with its solution', async () => {
    await pressControl(/^Task 1 · Unanswered/);
    expect(screen.getAllByText('Would have been correct')).toHaveLength(3);
  });

  test('repeats the unanswered tasks', async () => {
    await pressControl('Repeat wrong ones');
    expect(screen.getByText('Question 1 of 2')).toBeOnTheScreen();
  });
});
