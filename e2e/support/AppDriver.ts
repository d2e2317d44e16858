import { expect, type Locator, type Page } from '@playwright/test';

import { createI18n } from '../../src/i18n/createI18n';
import type { AppStores } from '../../src/store/appStores';
import { createFakeServices, type FakeServices } from '../../test/fakeServices';
import { fullPack } from '../../test/realPacks';
import { createUnlockedServices, launchStores } from '../../test/storeActions';
import { copyStorageToBrowser } from './browserStorage';
import { BACKEND_URL } from './environment';

/** How far a finger moves per frame. */
const DRAG_STEP_PX = 10;

type PrepareDevice = (stores: AppStores) => unknown;
type TouchType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

function isTouchable(element: Element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

/** Operates the app with touch input, by the labels that a user sees. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    language: 'de' | 'en',
    private readonly theme: 'dark' | 'light',
  ) {
    this.t = createI18n(language).t;
  }

  /** Starts on an empty device, or with what `prepareDevice` stores through the app's own stores. */
  async launchApp(prepareDevice?: PrepareDevice) {
    // Only `prepareDevice` sees the full pack, so that it can store progress on paid questions.
    await this.launchWithServices(createFakeServices({ freePack: fullPack }), prepareDevice);
  }

  /** Like `launchApp`, with the full pack installed. */
  async launchAsBuyer(prepareDevice?: PrepareDevice, pack = fullPack) {
    // The backend does not know the prepared order, and would refuse its check.
    await this.page.route(`${BACKEND_URL}/**`, (route) => route.abort());
    await this.launchWithServices(await createUnlockedServices(pack), prepareDevice);
  }

  private async launchWithServices(services: FakeServices, prepareDevice?: PrepareDevice) {
    const stores = await launchStores(services);
    if (this.theme === 'light') stores.settings.updateSettings({ theme: 'light' });
    await prepareDevice?.(stores);
    await stores.flushWrites();
    await copyStorageToBrowser(this.page, services);
    await this.restartApp();
  }

  async restartApp() {
    await this.page.goto('/');
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps the topmost button whose label is `name`. */
  async tapButton(name: string | RegExp) {
    await this.getButton(name).last().tap();
  }

  /** Taps where `elements` are now, 150 ms apart, so that a later tap hits what is there by then. */
  async tapQuickly(elements: Locator[], widthFraction = 0.5) {
    await elements.at(-1)!.tap({ trial: true });
    const boxes = await Promise.all(
      elements.map(async (element) => (await element.boundingBox())!),
    );
    // A paused clock keeps the interval, however slow the machine is.
    await this.page.clock.pauseAt(await this.page.evaluate(() => Date.now() + 2000));
    for (const { x, y, width, height } of boxes) {
      await this.page.touchscreen.tap(x + width * widthFraction, y + height / 2);
      await this.page.clock.runFor(150);
    }
    await this.page.clock.resume();
  }

  async doubleTap(element: Locator, widthFraction?: number) {
    await this.tapQuickly([element, element], widthFraction);
  }

  /** Taps the first row or card whose label contains `title`. */
  async tapRow(title: string, role: 'button' | 'radio' | 'checkbox' | 'switch' = 'button') {
    await this.page.getByRole(role, { name: title }).first().tap();
  }

  async openTab(textGroup: 'home' | 'course' | 'simulation' | 'practice' | 'more') {
    await this.page.getByRole('tab', { name: this.t(`${textGroup}.title`) }).tap();
  }

  async openFromMore(title: string) {
    await this.openTab('more');
    await this.tapRow(title);
  }

  async goBack() {
    await this.tapButton(this.t('common.back'));
  }

  async closeScreen() {
    await this.tapButton(this.t('common.close'));
  }

  async typeText(label: string, text: string) {
    const input = this.page.getByRole('textbox', { name: label, exact: true });
    await input.tap();
    await input.press('ControlOrMeta+a');
    await input.pressSequentially(text);
  }

  /** Puts a finger on `element`, and returns the functions that continue the touch. */
  async touchElement(element: Locator) {
    // Unlike a trial tap, this waits for the double-tap shield without scrolling.
    await expect.poll(() => element.evaluate(isTouchable), { intervals: [20] }).toBe(true);
    const box = (await element.boundingBox())!;
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = async (type: TouchType, touchPoints = [point]) => {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    };
    await sendTouch('touchStart');
    return {
      async moveBy(offset: { x: number; y: number }, stepPx = DRAG_STEP_PX) {
        const stepCount = Math.ceil(Math.hypot(offset.x, offset.y) / stepPx);
        for (let step = 0; step < stepCount; step += 1) {
          point.x += offset.x / stepCount;
          point.y += offset.y / stepCount;
          await sendTouch('touchMove');
        }
      },
      endTouch: () => sendTouch('touchEnd', []),
      cancelTouch: () => sendTouch('touchCancel', []),
    };
  }

  async dragElement(element: Locator, offset: { x: number; y: number }) {
    const touch = await this.touchElement(element);
    await touch.moveBy(offset);
    await touch.endTouch();
  }

  async setAppState(visibilityState: 'visible' | 'hidden') {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
