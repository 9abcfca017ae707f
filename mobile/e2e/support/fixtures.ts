import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/translations/i18n';

import { API_URL } from './config';

export { expect };

/** Nathan Road at Tsim Sha Tsui station. */
const TEST_POSITION = { latitude: 22.2975, longitude: 114.1722 };

/** A phone in Tsim Sha Tsui whose clock agrees with the API's. `t` translates into its language. */
export const test = baseTest.extend<{ t: TFunction }>({
  geolocation: TEST_POSITION,
  permissions: ['geolocation'],

  t: async ({ locale }, provide) => {
    await provide(i18n.getFixedT(locale?.startsWith('zh') ? 'zh' : 'en'));
  },

  page: async ({ page }, provide) => {
    const response = await fetch(`${API_URL}/timetable/version`);
    await page.clock.setSystemTime(new Date(response.headers.get('date')!));

    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens `url` on a fresh install, and waits until the first launch has installed the timetable. */
export async function openApp(page: Page, url = '/'): Promise<void> {
  // The first request waits for Metro to bundle the app.
  await page.goto(url, { timeout: 240_000 });
  await page.getByRole('tablist').waitFor({ timeout: 90_000 });
}

/** Waits until every visible map has drawn its scene. */
export async function waitForMaps(page: Page): Promise<void> {
  const busyMaps = page.locator('[aria-busy=true]:visible').filter({ has: page.locator('iframe') });
  await expect(busyMaps).toHaveCount(0);
}
