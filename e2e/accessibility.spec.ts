import type { Page } from '@playwright/test';
import type { AxeResults, RunOptions } from 'axe-core';

import { expect, test } from './support/fixtures';
import { runTour, TOURS } from './tours';

/** The global that the init script defines in the browser. */
declare const axe: { run(options: RunOptions): Promise<AxeResults> };

/** Both themes render the same elements, so the second one needs only the colour rules. */
const THEME_CASES = [
  { theme: 'dark' as const, locale: 'de-DE' },
  { theme: 'light' as const, locale: 'en-GB', ruleIds: ['color-contrast', 'link-in-text-block'] },
];

async function findSeriousViolations(page: Page, ruleIds?: string[]) {
  const violations = await page.evaluate(
    async (runOnly) => (await axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    ruleIds,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
}

test.beforeEach(({ page }) => page.addInitScript({ path: require.resolve('axe-core/axe.min.js') }));

for (const { theme, locale, ruleIds } of THEME_CASES) {
  test.describe(`${theme} theme`, () => {
    test.use({ theme, locale });

    test('axe reports a text with too little contrast', async ({ app, page }) => {
      await app.launchApp();
      await page.addStyleTag({ content: '* { color: gray !important }' });
      expect(await findSeriousViolations(page, ruleIds)).toEqual([
        expect.stringMatching(/^color-contrast: /),
      ]);
    });

    for (const [tourName, tour] of Object.entries(TOURS)) {
      test(`axe finds no serious violation in the ${tourName} screens`, async ({ app, page }) => {
        await runTour(app, tour, async (stateName) => {
          expect.soft(await findSeriousViolations(page, ruleIds), stateName).toEqual([]);
        });
      });
    }
  });
}
