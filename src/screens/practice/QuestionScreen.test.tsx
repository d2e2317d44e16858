import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Dimensions, Linking, ScrollView } from 'react-native';

import { createQuestion } from '../../../test/packFixture';
import {
  advanceTimers,
  doubleTapButton,
  performBackGesture,
  pressControl,
  readStoredProgress,
  renderPracticeSet,
} from '../../../test/renderApp';
import { DOUBLE_TAP_INTERVAL_MS } from '../../components/ui/DoubleTapShield';

const createQuestions = (...overrides) =>
  overrides.map((fields, index) => createQuestion({ id: `q${index}`, ...fields }));

async function checkOption(name) {
  await pressControl(name, 'radio');
  await pressControl('Check');
}

describe.each([
  ['Option A', 'success', 'Correct. 2 points'],
  ['Option B', 'error', 'Incorrect. 0 points'],
])('checking %s', (option, feedbackType, announcement) => {
  beforeEach(async () => {
    await renderPracticeSet(createQuestions({}));
    await checkOption(option);
  });

  test(`gives ${feedbackType} haptics`, () => {
    expect(notificationAsync).toHaveBeenCalledWith(feedbackType);
  });

  test('announces the verdict', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(announcement);
  });
});

test('a double tap on Check records one attempt', async () => {
  const services = await renderPracticeSet(createQuestions({}, {}));
  await pressControl('Option A', 'radio');
  await doubleTapButton('Check');
  expect((await readStoredProgress(services)).summary.attemptCount).toBe(1);
});

test('a tap just after Check does not skip the explanation', async () => {
  await renderPracticeSet(createQuestions({}, {}));
  await pressControl('Option A', 'radio');
  const tapEvent = { nativeEvent: { pageX: 300, pageY: 800 } };
  fireEvent.press(screen.getByRole('button', { name: 'Check' }), tapEvent);
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS - 1);
  fireEvent.press(screen.getByRole('button', { name: 'Next' }), tapEvent);
  await advanceTimers();
  expect(screen.getByText('Erklärung zu q0')).toBeOnTheScreen();
});

test.each([
  ['§ 20 BBiG', 'Die Probezeit dauert einen bis vier Monate.'],
  ['In brief', 'Merksatz: Kern von Thema HF1 0'],
])('the chip "%s" opens its summary', async (chip, summary) => {
  await renderPracticeSet(createQuestions({}));
  await checkOption('Option A');
  await pressControl(chip);
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

describe('the next question', () => {
  beforeEach(async () => {
    await renderPracticeSet(createQuestions({}, {}));
    await checkOption('Option A');
    await pressControl('Option B');
    ScrollView.prototype.scrollTo.mockClear();
    await pressControl('Next');
  });

  test('has no chosen option', () => {
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('starts at the top', () => {
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('has no expanded rationale after Check', async () => {
    await checkOption('Option A');
    expect(screen.queryByRole('button', { expanded: true })).toBeNull();
  });
});

test('a new scenario is open', async () => {
  await renderPracticeSet(createQuestions({ scenario: 'Erste Lage' }, { scenario: 'Zweite Lage' }));
  await pressControl('Scenario');
  await pressControl('Skip');
  expect(screen.getByText('Zweite Lage')).toBeOnTheScreen();
});

test('a set that is resumed within a case shows its scenario', async () => {
  await renderPracticeSet(createQuestions({ scenario: 'Lage' }, { scenario: 'Lage' }));
  await pressControl('Skip');
  await pressControl('Close');
  await pressControl(/^Resume practice/);
  expect(screen.getByText('Lage')).toBeOnTheScreen();
});

test('the scenario loses its bar while the window is wide', async () => {
  const initialWindow = Dimensions.get('window');
  await renderPracticeSet(createQuestions({ scenario: 'Lage' }));
  act(() => Dimensions.set({ window: { ...initialWindow, width: 820 } }));
  expect(screen.queryByRole('button', { name: 'Scenario' })).toBeNull();
  act(() => Dimensions.set({ window: initialWindow }));
  expect(screen.getByRole('button', { name: 'Scenario' })).toBeOnTheScreen();
});

test('a repeated scenario is collapsed and marked as the same', async () => {
  await renderPracticeSet(createQuestions({ scenario: 'Lage' }, { scenario: 'Lage' }));
  await pressControl('Skip');
  expect(screen.getByRole('button', { name: 'Same scenario' })).toBeCollapsed();
});

test.each([
  ['the close button', () => pressControl('Close')],
  ['the back gesture', performBackGesture],
])('after the last question is checked, %s shows the summary', async (_name, closeScreen) => {
  await renderPracticeSet(createQuestions({}));
  await checkOption('Option A');
  await closeScreen();
  expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
});

describe.each(['MC_SINGLE', 'ORDER'])('"I don’t know" on a question of type %s', (type) => {
  let services;

  beforeEach(async () => {
    services = await renderPracticeSet(createQuestions({ type }));
    await pressControl('I don’t know');
  });

  test('shows the explanation', () => {
    expect(screen.getByText('Erklärung zu q0')).toBeOnTheScreen();
  });

  test('hides its button', () => {
    expect(screen.queryByRole('button', { name: 'I don’t know' })).toBeNull();
  });

  test('records a wrong attempt', async () => {
    const { questionStates } = (await readStoredProgress(services)).summary;
    expect(questionStates.q0).toMatchObject({ timesSeen: 1, lastCorrect: false });
  });
});

test('the next question offers "I don’t know" again', async () => {
  await renderPracticeSet(createQuestions({}, {}));
  await pressControl('I don’t know');
  await pressControl('Next');
  await pressControl('I don’t know');
  expect(screen.getByText('Erklärung zu q1')).toBeOnTheScreen();
});

test('a failed write is shown until a retry stores it', async () => {
  const services = await renderPracticeSet(createQuestions({}));
  services.keyValueStorage.isFull = true;
  await checkOption('Option A');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  services.keyValueStorage.isFull = false;
  await advanceTimers(5000);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('without a mail app, a report shows the address', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));
  await renderPracticeSet(createQuestions({}));
  await checkOption('Option A');
  await pressControl('Report question');
  expect(screen.getByText(/mail@operator\.example/)).toBeOnTheScreen();
});
