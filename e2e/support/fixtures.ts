import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { emulateFontScale } from './fontScale';

export interface AppOptions {
  theme: 'dark' | 'light';
  fontScale: number;
}

export const test = base.extend<AppOptions & { app: AppDriver }>({
  theme: ['dark', { option: true }],
  fontScale: [1, { option: true }],
  async app({ page, locale, theme, fontScale }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    if (fontScale > 1) await emulateFontScale(page, fontScale);
    await runTest(new AppDriver(page, locale === 'de-DE' ? 'de' : 'en', theme));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
