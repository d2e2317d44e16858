import { screen } from '@testing-library/react-native';

import { openFromMore, pressControl, readStoredProgress, renderApp } from '../../../test/renderApp';
import { DEFAULT_STUDY_GOAL } from '../../domain/plan/studyGoal';

async function openStudyGoal(goal) {
  const services = await renderApp(undefined, ({ progress }) =>
    progress.saveValue('studyGoal', { ...DEFAULT_STUDY_GOAL, ...goal }),
  );
  await openFromMore(/^Study plan/);
  await pressControl(/^Adjust the plan/);
  return services;
}

test('a removed weekday is stored', async () => {
  const services = await openStudyGoal({ weekdays: [1, 2] });
  await pressControl('Monday', 'checkbox');
  expect((await readStoredProgress(services)).studyGoal.weekdays).toEqual([2]);
});

test('the last weekday stays selected', async () => {
  await openStudyGoal({ weekdays: [1] });
  await pressControl('Monday', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
});

test('after the exam, the reminder says that it is paused', async () => {
  await openStudyGoal({ examDate: '2027-01-07' });
  expect(screen.getByText('Paused until you set a new exam date')).toBeOnTheScreen();
});
