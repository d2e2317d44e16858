import { openTab, renderApp } from '../../test/renderApp';
import { collectRenderedTexts } from '../../test/renderedTexts';

test('switching between visited tabs re-renders only their two labels', async () => {
  await renderApp();
  await openTab('Simulation');
  await openTab('Practice');

  expect(await collectRenderedTexts(() => openTab('Simulation'))).toEqual([
    'Simulation',
    'Practice',
  ]);
});
