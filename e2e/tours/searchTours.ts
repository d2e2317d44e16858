import type { AppDriver } from '../support/AppDriver';
import type { Tour } from './tour';

const FREE_QUERIES = {
  locked: 'Abmahnung',
  typo: 'probezeti',
  'no-results': 'xyz',
  'length-limit': 'Wie lange dauert die Probezeit? '.repeat(4),
};

const FULL_QUERIES = {
  alias: 'Berichtsheft',
  sentence: 'Wie lange dauert die Probezeit?',
  citation: '§22 Abs.2 BBiG',
  questions: 'Spedition',
};

/** Until the next launch, each time slice of the indexing ends before it has done any work. */
async function stallIndexing({ page }: AppDriver) {
  await page.evaluate(() => {
    let timeMs = performance.now();
    performance.now = () => (timeMs += 100);
  });
}

export const visitSearch: Tour = async (app, captureState) => {
  const title = app.t('search.title');
  const searchBox = app.page.getByRole('textbox', { name: title });

  async function captureQueries(queries: Record<string, string>) {
    for (const [name, query] of Object.entries(queries)) {
      await searchBox.fill(query);
      await app.getText(app.t('search.prompt.title')).waitFor({ state: 'hidden' });
      await app.getText(app.t('search.indexing')).waitFor({ state: 'hidden' });
      await captureState(name);
    }
  }

  await app.launchApp();
  await app.tapButton(title);
  await captureState('suggestions');
  await captureQueries(FREE_QUERIES);
  await app.launchAsBuyer();
  await app.tapButton(title);
  await captureQueries(FULL_QUERIES);
  await app.restartApp();
  await stallIndexing(app);
  await app.tapButton(title);
  await searchBox.fill('Probezeit');
  await captureState('indexing');
  await app.getText(app.t('search.indexing')).waitFor();
};
