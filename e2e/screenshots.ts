import path from 'node:path';

import { expect, test } from './support/fixtures';
import { findOverflow } from './support/overflow';
import { runTour, TOURS } from './tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(tourName, async ({ app, page }, { project }) => {
    let stateCount = 0;
    await runTour(app, tour, async (stateName) => {
      stateCount += 1;
      const fileName = `${tourName}-${String(stateCount).padStart(2, '0')}-${stateName}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
      const findings = await page.locator('body').evaluate(findOverflow);
      // A word that is scrolled out of view leaves its container too.
      const faults = findings.filter((finding) => !finding.startsWith('word leaves'));
      expect.soft(faults, stateName).toEqual([]);
    });
  });
}
