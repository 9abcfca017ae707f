import type { Page } from '@playwright/test';

import { expect, openApp, test, waitForMaps } from './support/fixtures';
import { dragRadius, getButton, getPlaceRows, isolateNetwork } from './support/places';

const CLOCK_TOWER_URL = '/place/osm-n1';
const CLOCK_TOWER_STREET_VIEW_URL = '/street-view/osm-n1';
/** Paper Kite Café has only a name. */
const PLAIN_CAFE_URL = '/place/osm-n18';
/** Temple Street has a flat picture. */
const TEMPLE_STREET_VIEW_URL = '/street-view/osm-n7';

async function readPlaceCount(page: Page): Promise<number> {
  return parseInt(await page.getByText(/^\d+ places?$/).innerText());
}

/** Counts the colours, at 4 bits a channel, in a PNG. A blank canvas has one. */
function countColors(page: Page, png: Buffer): Promise<number> {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(
      new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]),
    );
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const { buffer } = context.getImageData(0, 0, bitmap.width, bitmap.height).data;
    return new Set(new Uint32Array(buffer).map((pixel) => pixel & 0xf0f0f0f0)).size;
  }, png.toString('base64'));
}

test.beforeEach(({ page }) => isolateNetwork(page));

test('cafés within 500 m widen when the slider moves to 7 km', async ({ page, t }) => {
  await openApp(page, '/places');
  await getButton(page, 'Cafés').click();

  await dragRadius(page, t, 0);
  await page.getByText('That’s everything within 500 m').waitFor();
  const nearCount = await readPlaceCount(page);
  await expect(getButton(page, /, Café, ([1-4]?\d?\d|500) m, /)).toHaveCount(nearCount);
  await dragRadius(page, t, 1);

  await expect.poll(() => readPlaceCount(page)).toBeGreaterThan(nearCount);
  await expect(getButton(page, /, Café, [\d.]+ km, /).first()).toBeAttached();
});

test('a chain is found under each of its spellings', async ({ page }) => {
  const chainsByKeyword = {
    mcdonalds: "McDonald's",
    '7-11': '7-Eleven',
    麦当劳: "McDonald's",
    '7 eleven': '7-Eleven',
    麥當勞: "McDonald's",
  };
  await openApp(page, '/places');

  for (const [keyword, chainName] of Object.entries(chainsByKeyword)) {
    await page.getByLabel('Shop or landmark', { exact: true }).fill(keyword);
    await expect(getPlaceRows(page).first()).toContainText(chainName);
  }
});

test('a world landmark becomes the centre', async ({ page }) => {
  await openApp(page, '/places');

  await getButton(page, 'Near you').click();
  await page.getByLabel('Search for a place', { exact: true }).fill('eiffel tower');
  await getButton(page, /^Eiffel Tower,.*France/).click();

  await expect(getPlaceRows(page).first()).toContainText('Eiffel Tower');
});

test('a result opens its details, and Walk gives a route and a time', async ({ page }) => {
  await openApp(page, '/places');
  await getButton(page, 'Cafés').click();

  await getButton(page, /^Harbour Light Coffee/).click();
  await expect(page.getByText('28 Hankow Road')).toBeVisible();
  await expect(getButton(page, 'Opening hours, Open, closes 19:00')).toBeVisible();
  await getButton(page, 'Walk').click();

  await expect(page.getByLabel(/^\d+\smin, \d+\sm\s· arrive/)).toBeVisible();
  await waitForMaps(page);
});

test('a slow drag turns to the next photo', async ({ page }) => {
  await openApp(page, CLOCK_TOWER_URL);
  await page.getByText('1 / 3').waitFor();

  await page.mouse.move(340, 170);
  await page.mouse.down();
  await page.mouse.move(60, 170, { steps: 8 });
  // The pause takes the velocity out of the drag.
  await page.waitForTimeout(400);
  await page.mouse.move(58, 170);
  await page.mouse.up();

  await expect(page.getByText('2 / 3')).toBeVisible();
});

test('a map replaces photos that fail to load', async ({ page }) => {
  await page.route('**/dev/pictures/*', (route) => route.abort());

  await openApp(page, CLOCK_TOWER_URL);

  await expect(page.getByTitle('Map of Clock Tower')).toBeVisible();
});

test('the handle of the sheet expands it without a drag', async ({ page }) => {
  await openApp(page, '/directions?mode=walk&to=22.3010,114.1701');
  const handle = getButton(page, 'Resize the panel');
  // The sheet is below the screen until it has been measured.
  await expect(handle).toBeInViewport();

  await handle.click();

  await expect.poll(async () => (await handle.boundingBox())?.y).toBeLessThan(150);
});

test('a walk across the harbour offers the journey planner', async ({ page }) => {
  await openApp(page, '/directions?mode=walk&to=22.2820,114.1582&toName=Central');
  await page.getByText('No walking route').waitFor();

  await getButton(page, 'Go by transit').click();

  await expect(getButton(page, /^\d\d:\d\d to \d\d:\d\d/).first()).toBeVisible();
});

test('a review is posted, recognised after a restart, and deleted', async ({ page }) => {
  const comment = `</script> "Tom's" tea`;
  await openApp(page, PLAIN_CAFE_URL);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment (optional)').fill(comment);
  await getButton(page, 'Post').click();
  await page.getByText('Your review is posted').waitFor();
  await openApp(page, PLAIN_CAFE_URL);
  await expect(page.getByLabel(/^Your review, 4 stars/)).toBeVisible();
  await expect(page.getByText(comment)).toBeVisible();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete review').click();

  await expect(page.getByText('Been here? Be the first to rate it.')).toBeVisible();
});

test('a panorama is drawn, and turns when dragged', async ({ page }) => {
  await openApp(page, CLOCK_TOWER_STREET_VIEW_URL);
  await page.getByText('Drag to look around').waitFor();
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
  const captureView = () => page.screenshot({ clip: { x: 40, y: 200, width: 300, height: 350 } });
  const initialView = await captureView();
  expect(await countColors(page, initialView)).toBeGreaterThan(10);

  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 8 });
  await page.mouse.up();

  await expect.poll(async () => (await captureView()).equals(initialView)).toBe(false);
});

test('a flat street picture is shown', async ({ page }) => {
  await openApp(page, TEMPLE_STREET_VIEW_URL);

  await expect(page.frameLocator('iframe').locator('img')).toBeVisible();
});

test('a panorama that cannot be downloaded needs a connection', async ({ page }) => {
  await page.route('**/dev/pictures/*', (route) => route.abort());

  await openApp(page, CLOCK_TOWER_STREET_VIEW_URL);

  await expect(page.getByText('Needs connection')).toBeVisible({ timeout: 10_000 });
});
