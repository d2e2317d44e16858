import { screen } from '@testing-library/react-native';

import { createTestAttempt } from '../../../test/answers';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';
import { DEFAULT_PRACTICE_FILTER } from '../../domain/practice/practiceFilter';

test('"Practise new questions" leads to an enabled Start, whatever the last filter was', async () => {
  await renderApp(undefined, ({ progress }) =>
    progress.saveValue('practiceFilter', { ...DEFAULT_PRACTICE_FILTER, mode: 'wrong', fields: [] }),
  );
  await openFromMore(/^Review mistakes/);
  await pressControl('Practise new questions');
  expect(screen.getByRole('button', { name: 'Start · 30 questions' })).toBeEnabled();
});

describe('a buyer’s backup, imported before the restore,', () => {
  beforeEach(async () => {
    const attempts = [createTestAttempt({ questionId: 'HF3-300', field: 'HF3', correct: false })];
    await renderApp(undefined, ({ progress }) => progress.importProgress({ attempts }));
  });

  test('is named on Home', () => {
    expect(screen.getByText('Your progress is from the full version')).toBeOnTheScreen();
  });

  test('has its mistakes counted', async () => {
    await openFromMore(/^Review mistakes/);
    expect(screen.getByText('One missed question is not installed')).toBeOnTheScreen();
  });
});
