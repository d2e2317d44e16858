import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakeServices';
import { freePack } from '../../../test/realPacks';
import { openFromMore, pressControl, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp(createFakeServices({ freePack }));
  await openFromMore(/^Legal reference/);
});

test('the Grundgesetz has articles', () => {
  expect(screen.getByText('GG · 2 articles')).toBeOnTheScreen();
});

test('a locked section shows its title, and that it is part of the full version', async () => {
  await pressControl(/^BBiG/);
  await pressControl(/^§ 7a BBiG · locked/);
  expect(screen.getByRole('heading', { name: /^Teil.?zeit/ })).toBeOnTheScreen();
  expect(screen.getByText('This is part of the full version.')).toBeOnTheScreen();
});

test('a free section says that it lists only free questions', async () => {
  await pressControl(/^BBiG/);
  await pressControl(/^§ 2 BBiG/);
  expect(screen.getByText('Only free questions appear here')).toBeOnTheScreen();
});
