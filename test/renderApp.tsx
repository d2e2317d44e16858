import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../App';
import { DOUBLE_TAP_INTERVAL_MS } from '../src/components/ui/DoubleTapShield';
import { createPracticeItems } from '../src/domain/practice/practice';
import type { Question } from '../src/schemas/question';
import type { AppStores } from '../src/store/appStores';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createPack } from './packFixture';
import { launchStores } from './storeActions';

export async function advanceTimers(durationMs = DOUBLE_TAP_INTERVAL_MS) {
  // The first step renders the results of pending promises, whose effects start the timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, after `prepareDevice` has stored data as an earlier launch would. */
export async function renderApp(
  services = createFakeServices(),
  prepareDevice?: (stores: AppStores) => unknown,
): Promise<FakeServices> {
  if (prepareDevice) {
    const stores = await launchStores(services);
    await prepareDevice(stores);
    await stores.flushWrites();
  }
  render(<App services={services} />);
  await advanceTimers();
  return services;
}

/** Presses the topmost matching control, and renders the result. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTimers();
}

export async function doubleTapButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  const tapEvent = { nativeEvent: { pageX: 100, pageY: 100 } };
  act(() => {
    fireEvent.press(button, tapEvent);
    fireEvent.press(button, tapEvent);
  });
  await advanceTimers();
}

export async function openTab(label: string) {
  fireEvent.press(within(screen.getByTestId('tab-bar')).getByLabelText(label));
  await advanceTimers();
}

export async function openFromMore(name: RegExp) {
  await openTab('More');
  await pressControl(name);
}

/** Opens a practice set of `questions`, in their order. */
export async function renderPracticeSet(questions: Question[]) {
  const services = await renderApp(
    createFakeServices({ freePack: createPack(questions) }),
    ({ practice }) => practice.startSet(createPracticeItems(questions)),
  );
  await pressControl(/^Resume practice/);
  return services;
}

export async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
  await advanceTimers();
}

/** Reports a native back gesture that the top screen has prevented. */
export async function performBackGesture() {
  const nativeScreens = screen.UNSAFE_root.findAll(({ props }) =>
    Boolean(props.onNativeDismissCancelled),
  );
  act(() =>
    nativeScreens.at(-1)!.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
  );
  await advanceTimers();
}

export async function readStoredProgress(services: FakeServices) {
  return (await launchStores(services)).progress.getState();
}
