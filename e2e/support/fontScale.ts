import type { Page } from '@playwright/test';

/**
 * Runs in the browser, where the system font scale is always 1. Scales each text as a phone does,
 * within the limits in the props of its React Native component.
 */
function scaleTexts(fontScale: number) {
  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (
        fiber &&
        !fiber.memoizedProps?.maxFontSizeMultiplier &&
        fiber.memoizedProps?.allowFontScaling !== false
      ) {
        fiber = fiber.return;
      }
      if (!fiber || fiber.memoizedProps.allowFontScaling === false) continue;
      const scale = Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleTexts, fontScale);
  // Layouts read the scale from `useWindowDimensions`, where react-native-web has a constant.
  await page.route('**/_expo/static/js/**', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
