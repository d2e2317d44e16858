import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_URL } from './support/environment';

export default defineConfig({
  outputDir: '../test-results',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // The default is one worker on two cores, although a test mostly waits for animations.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Without a graphics card, Chromium's GPU emulation costs more than software compositing.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: {
    command: 'npx tsx support/servePreview.ts',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
