import { screen } from '@testing-library/react-native';

import { openFromMore, renderApp } from '../../../test/renderApp';

test.each([
  [/^Study plan/, 'The next days'],
  [/^Legal reference/, 'BBiG · 2 sections'],
  [/^Privacy/, 'Operator name'],
  [/^Imprint/, 'Operator address'],
  [/^Licences/, '@babel/\u200bruntime'],
])('%s shows "%s"', async (name, expectedText) => {
  await renderApp();
  await openFromMore(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
