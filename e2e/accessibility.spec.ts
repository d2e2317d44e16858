import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { runTour, TOURS } from './tours';

for (const theme of ['dark', 'light'] as const) {
  test.describe(`${theme} theme`, () => {
    test.use({ theme, locale: theme === 'dark' ? 'de-DE' : 'en-GB' });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`axe finds no serious violation in the ${tourName} screens`, async ({ app, page }) => {
        await runTour(app, tour, async (stateName) => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const findings = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
          expect.soft(findings, stateName).toEqual([]);
        });
      });
    }
  });
}
