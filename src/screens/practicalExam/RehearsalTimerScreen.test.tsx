import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';

import type { FakeServices } from '../../../test/fakeServices';
import { createTestRehearsal, createUserConcept } from '../../../test/practicalExamFixture';
import {
  advanceTimers,
  changeAppState,
  performBackGesture,
  pressControl,
  readStoredProgress,
} from '../../../test/renderApp';
import { renderPracticalExam } from '../../../test/renderPracticalExam';

const phases = [
  { title: 'Einstieg', minutes: 1, notes: '' },
  { title: 'Abschluss', minutes: 2, notes: '' },
];

async function startRehearsal(settings = {}) {
  const services = await renderPracticalExam(
    { concepts: [createUserConcept({ phases })] },
    { settings },
  );
  await pressControl(/^Rehearsal/);
  await pressControl('Start a rehearsal');
  return services;
}

async function advanceClock({ clock }: FakeServices, seconds: number) {
  clock.advanceSeconds(seconds);
  await advanceTimers();
}

test('keeps the screen on', async () => {
  await startRehearsal();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('signals once per phase when its time is up', async () => {
  const services = await startRehearsal();
  await advanceClock(services, 59);
  expect(notificationAsync).not.toHaveBeenCalled();

  await advanceClock(services, 1);
  await advanceClock(services, 5);
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await pressControl('Next phase');
  await advanceClock(services, 120);
  expect(notificationAsync).toHaveBeenCalledTimes(2);
});

test('gives no signal with haptics turned off', async () => {
  await advanceClock(await startRehearsal({ isHapticsEnabled: false }), 61);

  expect(screen.getByText('Phase 1 · 0:01 over')).toBeOnTheScreen();
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('the result marks a skipped phase as too short', async () => {
  const services = await startRehearsal();
  await pressControl('Next phase');
  await advanceClock(services, 110);
  await pressControl('Finish');

  expect(screen.getByText('only 0:00 of 1:00')).toBeOnTheScreen();
  expect(screen.getByText('1:50 of 2:00')).toBeOnTheScreen();
});

test.each([
  ['a pause', () => pressControl('Pause')],
  ['the background', () => changeAppState('background')],
])('time in %s does not count', async (_name, pauseTimer) => {
  const services = await startRehearsal();
  await advanceClock(services, 10);
  await pauseTimer();
  await advanceClock(services, 300);
  await pressControl('Resume');
  await advanceClock(services, 5);

  expect(screen.getByRole('timer')).toHaveTextContent('00:15');
});

test("a change of the device's clock does not move the timer", async () => {
  const services = await startRehearsal();
  services.clock.date = new Date('2027-01-08T15:00:00');
  await advanceClock(services, 10);

  expect(screen.getByRole('timer')).toHaveTextContent('00:10');
});

test('stores the planned and the actual time of each phase', async () => {
  const services = await startRehearsal();
  await advanceClock(services, 75);
  await pressControl('Next phase');
  await advanceClock(services, 100);
  await pressControl('Finish');

  expect((await readStoredProgress(services)).rehearsals[0]?.phases).toEqual([
    { title: 'Einstieg', plannedSec: 60, actualSec: 75 },
    { title: 'Abschluss', plannedSec: 120, actualSec: 100 },
  ]);
});

test('a run that was only tapped through is listed as very short and not assessed', async () => {
  await startRehearsal();
  await pressControl('Next phase');
  await pressControl('Finish');
  await pressControl('Done');

  expect(screen.getByRole('button', { name: /very short, .* not assessed$/ })).toBeOnTheScreen();
});

test('the back gesture asks before it discards the run', async () => {
  const services = await startRehearsal();
  await performBackGesture();
  await pressControl('Discard');

  expect(screen.getByRole('button', { name: 'Start a rehearsal' })).toBeOnTheScreen();
  expect((await readStoredProgress(services)).rehearsals).toEqual([]);
});

test('the deletion of a run can be undone', async () => {
  const rehearsals = [createTestRehearsal()];
  const services = await renderPracticalExam({ rehearsals });
  await pressControl(/^Rehearsal/);
  await pressControl(/^16:10 · 70 seconds too long/);
  await pressControl('Delete rehearsal');
  expect((await readStoredProgress(services)).rehearsals).toEqual([]);

  await pressControl('Undo');
  expect((await readStoredProgress(services)).rehearsals).toEqual(rehearsals);
});
