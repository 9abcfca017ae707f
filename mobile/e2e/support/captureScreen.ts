import type { Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from './config';
import { test as appTest, waitForMaps } from './fixtures';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIR ?? path.join(REPOSITORY_ROOT, 'screenshots');
const ANIMATION_DURATION_MS = 500;

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'dark', device: PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small', device: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'large-text', device: PHONE, colorScheme: 'light', fontScale: 2 },
  { name: 'light', device: PHONE, colorScheme: 'light', fontScale: 1 },
] as const;

/** Makes react-native-web, whose font scale is always 1, report the one of `applyFontScale`. */
async function enableFontScale(page: Page): Promise<void> {
  await page.route('**/*.bundle?*', async (route) => {
    const response = await route.fetch({ timeout: 0 });
    const getter = 'get fontScale() { return window.fontScale ?? 1 }';
    const body = (await response.text()).replaceAll(/fontScale: ?1(?=[,}])/g, getter);
    await route.fulfill({ response, body });
  });
}

/** The `test` of a screenshot scene. */
export const test = appTest.extend({
  page: async ({ page }, provide) => {
    await enableFontScale(page);
    await provide(page);
  },
});

/** Runs in the page. A browser has no text size setting, so this scales text as a phone would. */
async function applyFontScale(fontScale: number): Promise<void> {
  type Fiber = { return: Fiber | null; memoizedProps: Record<string, unknown> | null };

  function getScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
    let fiber: Fiber | null = Reflect.get(element, fiberKey);
    for (let depth = 0; fiber && depth < 6; depth++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, Number(maxFontSizeMultiplier));
    }
    return fontScale;
  }

  Object.assign(window, { fontScale });
  window.visualViewport!.dispatchEvent(new Event('resize'));
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  document.getElementById('font-scale')?.remove();
  const elements = document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea');
  const rules = Array.from(elements, (element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  if (fontScale !== 1) {
    const style = { id: 'font-scale', textContent: rules.join('\n') };
    document.head.append(Object.assign(document.createElement('style'), style));
  }
}

/** Runs in the page. It counts frames, because software rendering of a map makes them slow. */
async function waitUntilSheetsRest(): Promise<void> {
  let previousStyles = '';
  for (let frame = 0, restingFrameCount = 0; frame < 300 && restingFrameCount < 10; frame++) {
    await new Promise(requestAnimationFrame);
    const elements = document.querySelectorAll<HTMLElement>('[style*=translateY]');
    const styles = Array.from(elements, ({ style }) => style.transform).join();
    restingFrameCount = styles === previousStyles ? restingFrameCount + 1 : 0;
    previousStyles = styles;
  }
}

/** Waits for a frame, because react-native-web misses a change that coincides with a resize. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
}

/**
 * Saves the screen as `<name>.<language>.<variant>.png` in each variant: light, dark, a small phone
 * and 200% text. SCREENSHOT_VARIANTS (for example `light,small`) selects fewer.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  const session = await page.context().newCDPSession(page);

  for (const { name: variantName, device, colorScheme, fontScale } of VARIANTS) {
    if (selectedNames && !selectedNames.includes(variantName)) continue;
    await page.evaluate(waitUntilSheetsRest);
    await setColorScheme(page, colorScheme);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    await page.setViewportSize({ width: device.width, height: device.height });
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.evaluate(waitUntilSheetsRest);
    await waitForMaps(page);
    const fileName = `${name}.${test.info().project.name}.${variantName}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  }
  await page.evaluate(applyFontScale, 1);
}
