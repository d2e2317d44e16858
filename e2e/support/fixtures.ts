import { test as base, expect, type Page } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { emulateFontScale } from './fontScale';

export interface AppOptions {
  theme: 'dark' | 'light';
  fontScale: number;
}

/**
 * Makes each action wait until a sheet or dialog has slid in. A fake clock pauses an animation for
 * whole frames, so Playwright's own check takes a moving control for stable.
 */
async function addPanelAnimationWait(page: Page) {
  const slidingPanel = page.locator(
    '[aria-modal] [style*="translateY"]:not([style*="translateY(0px)"])',
  );
  // After the handler, Playwright waits until the locator no longer matches.
  await page.addLocatorHandler(slidingPanel.first(), () => Promise.resolve());
}

export const test = base.extend<AppOptions & { app: AppDriver }>({
  theme: ['dark', { option: true }],
  fontScale: [1, { option: true }],
  async app({ page, locale, theme, fontScale }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    if (fontScale > 1) await emulateFontScale(page, fontScale);
    await addPanelAnimationWait(page);
    await runTest(new AppDriver(page, locale === 'de-DE' ? 'de' : 'en', theme));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
