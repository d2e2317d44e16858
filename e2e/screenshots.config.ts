import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { AppOptions } from './support/fixtures';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

export default defineConfig<AppOptions>({
  ...baseConfig,
  testMatch: 'screenshots.ts',
  projects: [
    { name: 'phone-dark-de', use: { viewport: PHONE, locale: 'de-DE' } },
    { name: 'phone-light-en', use: { viewport: PHONE, theme: 'light' } },
    { name: 'small-light-de', use: { viewport: SMALL_PHONE, locale: 'de-DE', theme: 'light' } },
    { name: 'tablet-dark-en', use: { viewport: TABLET } },
    { name: 'large-text-dark-de', use: { viewport: PHONE, locale: 'de-DE', fontScale: 2 } },
    {
      name: 'small-large-text-dark-de',
      use: { viewport: SMALL_PHONE, locale: 'de-DE', fontScale: 2 },
    },
  ],
});
