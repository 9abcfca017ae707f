import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen, test } from '../support/captureScreen';
import { expect, openApp } from '../support/fixtures';

const MONG_KOK = { latitude: 22.3193, longitude: 114.1694 };
const TAI_MO_SHAN_SLOPE = { latitude: 22.4105, longitude: 114.1245 };
const CLEAR_WATER_BAY_HILLSIDE = { latitude: 22.2955, longitude: 114.2845 };
const AIRPORT = { latitude: 22.315, longitude: 113.9365 };
const LONDON = { latitude: 51.5072, longitude: -0.1276 };

async function waitForLiveTime(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /live, |實時/ })
    .first()
    .waitFor();
  await expect(page.getByRole('heading').first()).toBeInViewport();
}

async function searchInMode(
  page: Page,
  t: TFunction,
  mode: 'stopNumber' | 'stopName',
  text: string,
) {
  await page.getByRole('radio', { name: t(`transit.routes.modes.${mode}`) }).click();
  await page.getByRole('textbox').fill(text);
}

test('routes', async ({ page, t }) => {
  await openApp(page);
  await captureScreen(page, 'routes-empty');
  await page.getByRole('textbox').click();
  await captureScreen(page, 'routes-keypad');
  await page.getByRole('button', { name: '1', exact: true }).click();
  await captureScreen(page, 'routes-number');
  await page.getByRole('textbox').fill('N2');
  await page.getByRole('button', { name: t('transit.routes.hideKeypad') }).click();
  await captureScreen(page, 'routes-night');
  await searchInMode(page, t, 'stopName', 'causeway bay');
  await captureScreen(page, 'routes-name');
  await searchInMode(page, t, 'stopName', 'star ferry');
  await captureScreen(page, 'routes-line');
  await searchInMode(page, t, 'stopNumber', 'ZZ999');
  await captureScreen(page, 'routes-no-results');
});

test('frequent', async ({ page, t }) => {
  const entries = [
    { routeId: '1053', direction: 1, pinned: true },
    { routeId: 'MTR-TWL', direction: 1, pinned: true },
    { routeId: '7030', direction: 1, pinned: false },
    { routeId: '1695', direction: 1, pinned: false },
    { routeId: 'withdrawn', direction: 1, pinned: false },
  ].map((entry) => ({
    ...entry,
    useCount: 1,
    lastUsedAt: '',
    stopId: null,
    name: { en: '70 Sheung Shui – Jordan', zh: '70 上水 – 佐敦' },
  }));
  await page.addInitScript(
    (text) => localStorage.setItem('dimgo.frequent', text),
    JSON.stringify({ version: 1, state: { entries } }),
  );
  await openApp(page);
  await waitForLiveTime(page);
  await captureScreen(page, 'frequent');
  await page.getByRole('button', { name: t('transit.frequent.edit') }).click();
  await captureScreen(page, 'frequent-edit');
});

test('route detail', async ({ page, t }) => {
  await openApp(page, '/(tabs)/(routes)/route/1053?direction=1');
  await waitForLiveTime(page);
  await page.getByRole('button', { name: t('transit.route.pin') }).click();
  await captureScreen(page, 'route');
  await page.getByRole('button', { name: t('transit.route.pinStop') }).click();
  await captureScreen(page, 'route-pin-stop');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('transit.timetable.title') }).click();
  await captureScreen(page, 'timetable');
});

test('special departures', async ({ page, t }) => {
  await openApp(page, '/(tabs)/(routes)/route/1371');
  await waitForLiveTime(page);
  await page.getByRole('button', { name: /special|特別/ }).click();
  await captureScreen(page, 'route-special-departures');
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'route-variant');
  await page.getByRole('button', { name: t('transit.timetable.title') }).click();
  await captureScreen(page, 'timetable-variants');
});

for (const [name, url] of Object.entries({
  'route-rail': '/(tabs)/(routes)/route/MTR-EAL',
  'route-long-names': '/(tabs)/(routes)/route/2007435',
  'timetable-ferry': '/(tabs)/(routes)/timetable/7005',
  'timetable-rail': '/(tabs)/(routes)/timetable/MTR-EAL',
  'stop-station': '/(tabs)/(routes)/stop/MTR-TST',
  'stop-long-name': '/(tabs)/(routes)/stop/20016538',
})) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await expect(page.getByRole('heading').first()).toBeInViewport();
    await captureScreen(page, name);
  });
}

test('timetable without service', async ({ page, t }) => {
  await openApp(page, '/(tabs)/(routes)/timetable/1000035?direction=1');
  await page.getByRole('radio', { name: t('transit.timetable.dayTypes.sunday') }).click();
  await captureScreen(page, 'timetable-no-service');
});

test('stop detail', async ({ page, context, t }) => {
  await openApp(page, '/(tabs)/(routes)/stop/4076');
  await waitForLiveTime(page);
  await captureScreen(page, 'stop');
  await context.setOffline(true);
  await expect(page.getByText(t('transit.arrivals.offline'))).toBeVisible();
  await captureScreen(page, 'stop-offline');
});

test('suspension', async ({ page }) => {
  const alert = {
    kind: 'suspension',
    routeId: '1001',
    direction: 2,
    stopId: '4076',
    seq: 3,
    textEn: 'Service is suspended while Typhoon Signal No. 8 is in force.',
    textZh: '八號風球生效期間暫停服務。',
    url: 'https://example.com/notice',
    fetchedAt: '2027-01-13T10:00:00+08:00',
  };
  await page.route('**/alerts?*', (route) => route.fulfill({ json: [alert] }));
  await openApp(page, '/(tabs)/(routes)/stop/4076');
  await waitForLiveTime(page);
  await captureScreen(page, 'stop-suspended');
});

test('nearby', async ({ page, context, t }) => {
  await openApp(page, '/nearby');
  await waitForLiveTime(page);
  await captureScreen(page, 'nearby');
  for (const [name, position] of Object.entries({
    'nearby-mong-kok': MONG_KOK,
    'nearby-drop-off': AIRPORT,
    'nearby-widened': CLEAR_WATER_BAY_HILLSIDE,
    'nearby-none': TAI_MO_SHAN_SLOPE,
    'nearby-abroad': LONDON,
  })) {
    await context.setGeolocation(position);
    await page.waitForTimeout(2000);
    await captureScreen(page, name);
  }
  await context.setGeolocation(MONG_KOK);
  await page.getByRole('button', { name: t('common.modes.ferry'), exact: true }).click();
  await captureScreen(page, 'nearby-no-match');
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('nearby', async ({ page, t }) => {
    await openApp(page, '/nearby');
    await expect(page.getByText(t('transit.nearby.denied'))).toBeVisible();
    await captureScreen(page, 'nearby-denied');
  });
});
