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
import { collectRenderedTexts } from '../../../test/renderedTexts';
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
  await advanceTimers(1000);
  expect(await collectRenderedTexts(() => advanceClock(5))).toEqual(['24:55']);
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

describe('a task with too many choices', () => {
  beforeEach(async () => {
    for (const digit of [1, 2, 3, 4]) await pressControl(`${digit}. Aussage ${digit}`, 'checkbox');
  });

  test('is marked in the grid', async () => {
    await pressControl('Overview');
    expect(screen.getByRole('button', { name: 'Task 1, with too many choices' })).toBeOnTheScreen();
  });

  test('is counted in the submit dialog', async () => {
    await openSubmitDialog();
    expect(screen.getByText('1 with too many choices')).toBeOnTheScreen();
  });
});

test('discarding in the paused runner returns to Home', async () => {
  await changeAppState('background');
  await changeAppState('active');
  await pressControl('Discard simulation');
  await pressControl('Discard');
  expect(screen.getByLabelText('Home')).toBeSelected();
});

test('discarding on Home records nothing', async () => {
  await pressControl('1. Aussage 1', 'checkbox');
  await pressControl('Pause');
  await pressControl('Discard simulation');
  await pressControl('Discard');
  expect(await readStoredProgress(services)).toMatchObject({
    openSimulation: null,
    history: [],
    summary: { attemptCount: 0 },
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
