import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';
import type { AppOptions } from './support/fixtures';

const WIDTHS = [320, 390];
/** Most diagrams are still drawn at 115 % and 130 %, and are lists at 200 %. */
const FONT_SCALE_PERCENTAGES = [100, 115, 130, 200];

export default defineConfig<AppOptions>({
  ...baseConfig,
  testMatch: 'lessonOverflow.ts',
  timeout: 900_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: WIDTHS.flatMap((width) =>
    FONT_SCALE_PERCENTAGES.map((percentage) => ({
      name: `${width}-${percentage}`,
      use: { viewport: { width, height: 844 }, locale: 'de-DE', fontScale: percentage / 100 },
    })),
  ),
});
