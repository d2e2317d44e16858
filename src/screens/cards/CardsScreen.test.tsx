import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Learn');
  await pressControl('Cards');
});

test('a free topic starts a drill', async () => {
  await pressControl(/^Thema HF3 0, \d+ cards/);
  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
});

test('the locked topics of a field share one row, which leads to Unlock', async () => {
  await pressControl('15 more topics, locked');
  expect(screen.getByText('Everything for your exam')).toBeOnTheScreen();
});
