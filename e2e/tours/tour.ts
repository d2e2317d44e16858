import type { AppDriver } from '../support/AppDriver';

/** Waits for `expectedText` and scrolls to it, so that a small screen shows the state too. */
type CaptureState = (name: string, expectedText?: string) => Promise<void>;

/** Visits screens and states, and calls `captureState` at each. */
export type Tour = (app: AppDriver, captureState: CaptureState) => Promise<void>;

/** Prepared progress ends on the day before. */
export const TOUR_DATE = new Date('2027-01-09T19:00:00+01:00');

export async function scrollScreen({ page }: AppDriver, offset: number) {
  await page
    .locator('div[tabindex="0"]:visible')
    .evaluateAll(
      (elements, top) => elements.forEach((element) => (element.scrollTop = top)),
      offset,
    );
}

export const scrollToEnd = (app: AppDriver) => scrollScreen(app, 100_000);
