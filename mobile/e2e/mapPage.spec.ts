/** The built map page on its own, driven through the bridge that a web view gives it. */
import { expect, test, type Page } from '@playwright/test';

import type { MapScene, MessageFromPage, MessageToPage } from '@/components/map/messages';
import mapPage from '@/generated/mapPage.json';
import { lightColors } from '@/theme/colors';

const PAGE_URL = 'http://localhost/';
const PIN_COLOR = '#C8102E';
const CLOCK_TOWER = { lat: 22.2936, lon: 114.1694 };

function createScene(centre = CLOCK_TOWER, changes: Partial<MapScene> = {}): MapScene {
  return {
    colors: lightColors.map,
    language: 'en',
    hasArchive: false,
    isMotionReduced: true,
    focusBounds: [centre.lon, centre.lat, centre.lon, centre.lat],
    insets: { top: 0, bottom: 0 },
    lines: [],
    markers: [{ id: 'marker', kind: 'dot', color: PIN_COLOR, ...centre }],
    circle: null,
    userPosition: null,
    ...changes,
  };
}

async function openMapPage(page: Page, scene: MapScene) {
  const messages: MessageFromPage[] = [];
  const requestedUrls: string[] = [];
  await page.route('**', (route) => {
    requestedUrls.push(route.request().url());
    return route.fulfill({ contentType: 'text/html', body: mapPage.html });
  });
  await page.exposeFunction('receiveMessage', (text: string) => messages.push(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (m) => receiveMessage(m) }');
  await page.goto(PAGE_URL);

  async function waitForMessage<Type extends MessageFromPage['type']>(type: Type) {
    await expect.poll(() => messages.map((message) => message.type)).toContain(type);
    return messages.findLast((message) => message.type === type) as MessageFromPage & {
      type: Type;
    };
  }

  async function sendMessage(message: MessageToPage) {
    const dispatch = (data: string) => window.dispatchEvent(new MessageEvent('message', { data }));
    await page.evaluate(dispatch, JSON.stringify(message));
  }

  /** The colour of the captured image at a fraction of its width, halfway down. */
  async function captureColorAt(widthFraction: number): Promise<string> {
    await sendMessage({ type: 'capture', attribution: '© OpenStreetMap contributors' });
    const { dataUrl } = await waitForMessage('image');
    const channels = await page.evaluate(
      async ([src, fraction]) => {
        const image = Object.assign(new Image(), { src });
        await image.decode();
        const context = new OffscreenCanvas(1, 1).getContext('2d')!;
        context.drawImage(image, -image.width * fraction, -image.height / 2);
        return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
      },
      [dataUrl, widthFraction] as const,
    );
    return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
  }

  await waitForMessage('ready');
  await sendMessage({ type: 'scene', scene });
  return { requestedUrls, sendMessage, waitForMessage, captureColorAt };
}

test('draws without a network request', async ({ page }) => {
  const { requestedUrls, waitForMessage } = await openMapPage(page, createScene());

  await waitForMessage('idle');

  expect(requestedUrls).toEqual([PAGE_URL]);
});

test('asks the app for the archive, and still draws its markers when that fails', async ({
  page,
}) => {
  const map = await openMapPage(page, createScene(CLOCK_TOWER, { hasArchive: true }));

  const { requestId, offset } = await map.waitForMessage('readRange');
  await map.sendMessage({ type: 'range', requestId, base64: null });
  await map.waitForMessage('idle');

  expect(offset).toBe(0);
  expect(await map.captureColorAt(0.5)).toBe(PIN_COLOR);
});

test('reports a tap within 22 px of a marker, in the area between the insets', async ({ page }) => {
  const scene = createScene(CLOCK_TOWER, { insets: { top: 44, bottom: 400 } });
  const { waitForMessage } = await openMapPage(page, scene);
  await waitForMessage('idle');

  await page.mouse.click(390 / 2 + 18, 44 + 400 / 2);

  expect(await waitForMessage('markerPress')).toMatchObject({ markerId: 'marker' });
});

test('draws markup in a label as text', async ({ page }) => {
  const scene = createScene();
  scene.markers[0].label = '<img src="x" onerror="document.title=1"> {name}';
  const { waitForMessage } = await openMapPage(page, scene);

  await waitForMessage('idle');

  await expect(page.locator('img')).toHaveCount(0);
});

test('captures the focus, wherever the rider has moved the map', async ({ page }) => {
  const { waitForMessage, captureColorAt } = await openMapPage(page, createScene());
  await waitForMessage('idle');

  await page.mouse.move(50, 400);
  await page.mouse.down();
  await page.mouse.move(350, 100, { steps: 5 });
  await page.mouse.up();

  expect(await captureColorAt(0.5)).toBe(PIN_COLOR);
});

const { land, water } = lightColors.map;

for (const [name, centre, spanDegrees, expectedColor] of [
  ['France as land', { lat: 47, lon: 3 }, 1, land],
  ['the Norwegian Sea as water', { lat: 66, lon: 0 }, 1, water],
  ['no water over the streets of Mong Kok', { lat: 22.3193, lon: 114.1694 }, 0.01, land],
] as const) {
  test(`the world outline draws ${name}`, async ({ page }) => {
    const { lat, lon } = centre;
    const scene = createScene(centre, {
      focusBounds: [lon, lat, lon + spanDegrees, lat + spanDegrees],
    });
    const { captureColorAt } = await openMapPage(page, scene);

    expect(await captureColorAt(0.5)).toBe(expectedColor);
  });
}
