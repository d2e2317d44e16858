import {
  createEmptyConcept,
  createLongestConcept,
  createUserConcept,
} from '../test/practicalExamFixture';
import { fullPack } from '../test/realPacks';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { readDeviceStorage } from './support/flows';
import {
  getConceptField,
  launchPracticalExam,
  openConceptStep,
  openPracticalExam,
  rateExaminerQuestions,
} from './support/practicalExam';

/** 170 mm: A4 without its margins. */
const PRINTABLE_WIDTH_PX = 642;

/** Returns a copy of the print tab, whose open print dialog would block `page.pdf`. */
async function exportConcept(app: AppDriver) {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tapButton('PDF')]);
  await expect(popup.locator('h1')).toBeAttached();
  const copy = await app.page.context().newPage();
  await copy.setContent(await popup.content());
  return copy;
}

test('a Konzept keeps every keystroke across a restart', async ({ app }) => {
  await launchPracticalExam(app, 'FULL');
  await app.tapButton('Begin your Konzept');
  await app.typeText('Topic', 'Lauch schneiden');
  await app.typeText('Occupation', 'Köchin');
  await openConceptStep(app, 'method');
  await app.tapRow('Vier-Stufen-Methode', 'radio');
  await openConceptStep(app, 'learner');
  await app.typeText('Trainee', 'Mia, 17\nerstes Jah');

  await app.restartApp();
  await openPracticalExam(app);

  await expect(app.getText('2 of 8 steps filled in')).toBeVisible();
  await expect(app.getText('14 minutes')).toBeVisible();
  await app.tapButton('Keep writing');
  await expect(getConceptField(app, 'learner')).toHaveValue('Mia, 17\nerstes Jah');
});

test('the export shows markup, quotes and line breaks as text', async ({ app }) => {
  const title = '</title><script>document.write("x")</script> & \'Co\'';
  const learner = 'Maß < 5 mm &amp; "gerade"\n<b>zweite Zeile</b>';
  await launchPracticalExam(app, 'FREE', { concepts: [createUserConcept({ title, learner })] });

  const printTab = await exportConcept(app);

  await expect(printTab.locator('h1')).toHaveText(title);
  expect(await printTab.locator('section p').first().innerText()).toBe(learner);
  await expect(printTab.locator('script')).toHaveCount(0);
});

const PRINT_CASES = [
  { name: 'shortest', concept: createEmptyConcept(), maxPageCount: 1 },
  { name: 'typical', concept: createUserConcept(fullPack.exampleConcepts[0]), maxPageCount: 4 },
  {
    name: 'longest',
    concept: createLongestConcept(
      'Die Auszubildende prüft „Maß < 5 mm“ & notiert den Wert im Protokoll. ',
    ),
    maxPageCount: 8,
  },
  {
    name: 'unbroken',
    concept: createLongestConcept('Berufsausbildungsverhältnis'),
    maxPageCount: 8,
  },
];

for (const { name, concept, maxPageCount } of PRINT_CASES) {
  test(`the ${name} Konzept prints within A4 pages`, async ({ app }, testInfo) => {
    await launchPracticalExam(app, 'FREE', { concepts: [concept] });
    const printTab = await exportConcept(app);

    const pdf = await printTab.pdf({
      path: testInfo.outputPath(`${name}.pdf`),
      preferCSSPageSize: true,
    });
    const pageSizes = [...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g)].map(
      ([, width, height]) => `${Math.round(Number(width))} x ${Math.round(Number(height))}`,
    );
    const contentWidth = await printTab.locator('body').evaluate((body, width) => {
      body.style.width = `${width}px`;
      return body.scrollWidth;
    }, PRINTABLE_WIDTH_PX);

    expect(new Set(pageSizes)).toEqual(new Set(['595 x 842']));
    expect(pageSizes.length).toBeLessThanOrEqual(maxPageCount);
    expect(contentWidth).toBe(PRINTABLE_WIDTH_PX);
  });
}

test('a rehearsal keeps its times and self-assessment across a restart', async ({ app, page }) => {
  await page.clock.install();
  await launchPracticalExam(app, 'FULL', { concepts: [createUserConcept()] });
  await app.tapRow('Rehearsal');
  await app.tapButton('Start a rehearsal');
  await expect(page.getByRole('timer')).toBeVisible();
  for (const minute of ['04', '08', '12', '16']) {
    await page.clock.fastForward('04:00');
    await expect(page.getByRole('timer')).toContainText(`${minute}:`);
    await app.tapButton(/^(Next phase|Finish)$/);
  }
  await expect(app.getText(/^4:\d\d of 3:00$/)).toHaveCount(2);
  await app.tapRow('I built on prior knowledge', 'checkbox');

  await app.restartApp();
  await openPracticalExam(app);
  await app.tapRow('Last run 16:');

  await expect(
    app.getButton(/^16:\d\d · \d+ seconds too long, .* · 1 of 8 criteria$/),
  ).toBeVisible();
});

test('a mock conversation starts with the own method and stores ten ratings', async ({ app }) => {
  await launchPracticalExam(app, 'FULL', {
    concepts: [createUserConcept({ method: 'guided-discovery' })],
  });
  await app.tapRow('Fachgespräch');
  await app.tapButton('Start conversation');
  await expect(app.getText('Erarbeitende Methode')).toBeVisible();

  await rateExaminerQuestions(app, 10);

  await expect(app.getButton('Done')).toBeVisible();
  const { progress } = await readDeviceStorage(app);
  expect(Object.keys(progress.getState().cardSummary.cardStates)).toHaveLength(10);
});
