import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';

import { createFakeServices } from '../../test/fakeServices';
import { createPack, createQuestion } from '../../test/packFixture';
import {
  advanceTimers,
  changeAppState,
  openTab,
  pressControl,
  readStoredProgress,
  renderApp,
  renderPracticeSet,
} from '../../test/renderApp';

const QUESTIONS = [
  createQuestion({ id: 'first', field: 'HF1' }),
  createQuestion({ id: 'second', field: 'HF2' }),
];

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

let services;

/** Android sends the press to an open modal, and only otherwise to `BackHandler`. */
async function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await advanceTimers();
}

async function returnFromBackground(durationSec) {
  await changeAppState('background');
  services.clock.advanceSeconds(durationSec);
  await changeAppState('active');
}

describe('in a practice question with a chosen option', () => {
  beforeEach(async () => {
    services = await renderPracticeSet(QUESTIONS);
    await pressControl('Option A', 'radio');
  });

  test('a return from the background keeps the choice', async () => {
    await returnFromBackground(600);
    expect(screen.getByRole('radio', { name: 'Option A' })).toBeChecked();
  });

  test('a kill in the background keeps the checked answer', async () => {
    await pressControl('Check');
    await changeAppState('background');
    screen.unmount();
    await renderApp(services);
    await pressControl(/^Resume practice/);
    expect(screen.getByText('Erklärung zu first')).toBeOnTheScreen();
  });

  describeOnAndroid('the back button', () => {
    test('returns to Home, which offers the set', async () => {
      await pressBackButton();
      expect(screen.getByRole('button', { name: /^Resume practice/ })).toBeOnTheScreen();
    });

    test('closes only an open sheet', async () => {
      await pressControl('Check');
      await pressControl('§ 20 BBiG');
      await pressBackButton();
      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
      expect(screen.getByText('Erklärung zu first')).toBeOnTheScreen();
    });

    test('opens the summary after the last answer', async () => {
      await pressControl('Skip');
      await pressControl('Option A', 'radio');
      await pressControl('Check');
      await pressBackButton();
      expect(screen.getByText('Set finished')).toBeOnTheScreen();
    });
  });
});

describe('in a simulation with one answer after one minute', () => {
  beforeEach(async () => {
    services = await renderApp(createFakeServices({ freePack: createPack(QUESTIONS) }));
    await openTab('Simulation');
    await pressControl('Start');
    await pressControl('Option A', 'radio');
    services.clock.advanceSeconds(60);
  });

  test('a kill in the background keeps the answer and the remaining time', async () => {
    await changeAppState('background');
    expect((await readStoredProgress(services)).openSimulation).toMatchObject({
      answers: { first: ['a'] },
      remainingSec: 24 * 60,
    });
  });

  test('the time in the background does not count', async () => {
    await returnFromBackground(3600);
    await pressControl('Continue');
    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });

  describeOnAndroid('the back button', () => {
    test('pauses and returns to Home', async () => {
      await pressBackButton();
      services.clock.advanceSeconds(600);
      await advanceTimers(1000);
      expect(screen.getByRole('button', { name: /^Continue.*24:00 left/ })).toBeOnTheScreen();
    });

    test('leaves the paused runner', async () => {
      await returnFromBackground(600);
      await pressBackButton();
      expect(screen.getByLabelText('Home')).toBeSelected();
    });

    test('returns from the submit dialog to the task', async () => {
      await pressControl('Overview');
      await pressControl('Submit');
      await pressBackButton();
      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
      expect(screen.getByRole('radio', { name: 'Option A' })).toBeChecked();
    });
  });
});
