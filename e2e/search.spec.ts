import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { scrollToEnd } from './tours/tour';

async function searchFor(app: AppDriver, query: string) {
  await app.tapButton('Search');
  await app.typeText('Search', query);
}

test('a suggestion leads to its key figure', async ({ app }) => {
  await app.launchApp();
  await app.tapButton('Search');
  await app.tapButton('Wie lange dauert die Probezeit?');
  await app.tapButton('Key figure, Probezeit, 1 bis 4 Monate');
  await expect(app.getText('Wie lange dauert die Probezeit in der Ausbildung?')).toBeVisible();
});

test('an alias is highlighted, and opens its definition', async ({ app }) => {
  await app.launchAsBuyer();
  await searchFor(app, 'Berichtsheft');
  const result = app.getButton(/^Glossary, Ausbildungsnachweis,/);
  await expect(result.getByTestId('search-match').last()).toHaveText('Berichtsheft');
  await result.tap();
  await expect(app.page.getByRole('heading', { name: 'Ausbildungsnachweis' })).toBeVisible();
});

test('a highlighted word keeps its leading hyphen on its line', async ({ app }) => {
  await app.launchAsBuyer();
  await searchFor(app, 'Berufsaufgabe Wechsel');
  const excerpt = app.page.getByText('oder \u2011wechsel');
  await expect(
    excerpt.getByTestId('search-match').getByText('wechsel', { exact: true }),
  ).toBeVisible();
});

test('a lesson opens at the matching page, and returns to the results', async ({ app }) => {
  await app.launchApp();
  await searchFor(app, 'Fundstelle lesen');
  await app.tapButton(/page\s[2-9], So liest du eine Fundstelle/);
  await expect(
    app.page.getByRole('heading', { name: 'So liest du eine Fundstelle' }),
  ).toBeVisible();
  await app.closeScreen();
  await expect(app.page.getByRole('textbox')).toHaveValue('Fundstelle lesen');
});

test('a locked section is listed, and opens as locked', async ({ app }) => {
  await app.launchApp();
  await searchFor(app, 'hwo 52');
  await app.tapButton(/^§ 52 HwO, .*Locked/);
  await expect(app.getText('This is part of the full version.')).toBeVisible();
});

test('the questions found despite a typo can be practised', async ({ app }) => {
  await app.launchApp();
  await searchFor(app, 'probezeti');
  await expect(app.getText('Results for “Probezeit”')).toBeVisible();
  await app.tapButton(/^Practise \d+ questions$/);
  await expect(app.getText(/^Question 1 of/)).toBeVisible();
});

test('a new query returns from the end of the results to their start', async ({ app }) => {
  await app.launchApp();
  await searchFor(app, 'Probezeit');
  // The list grows as it renders, so its end takes several scrolls.
  await expect(async () => {
    await scrollToEnd(app);
    await expect(app.getButton(/^Question, /).last()).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.page.getByRole('textbox').fill('Ausbildung');
  await expect(app.getText(/^\d+ results$/)).toBeInViewport();
});
