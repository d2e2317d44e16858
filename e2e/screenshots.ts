import path from 'node:path';

import { test } from './support/fixtures';
import { runTour, TOURS } from './tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(tourName, async ({ app, page }, { project }) => {
    let stateCount = 0;
    await runTour(app, tour, (stateName) => {
      stateCount += 1;
      const fileName = `${tourName}-${String(stateCount).padStart(2, '0')}-${stateName}.png`;
      return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
    });
  });
}
