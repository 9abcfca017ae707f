import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from './config';

const COMMONS_HOST = /\.wikimedia\.org$/;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export function getSamplePictureUrl(name: string): string {
  return `${API_URL}/dev/pictures/${name}.jpg`;
}

/** Answers Wikimedia's photos with a picture of the dev sample, and refuses every other host. */
export async function isolateNetwork(page: Page): Promise<void> {
  await page.route(
    ({ protocol, hostname }) => protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname),
    async (route) => {
      if (!COMMONS_HOST.test(new URL(route.request().url()).hostname)) {
        return route.abort();
      }
      const picture = await page.request.get(getSamplePictureUrl('harbour-day'));
      return route.fulfill({ contentType: 'image/jpeg', body: await picture.body() });
    },
  );
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A result row reads "name, category, distance, rating". */
export function getPlaceRows(page: Page): Locator {
  return getButton(page, /, [\d.]+ (m|km|米|公里), /);
}

/** Drags the slider to `fraction` of its track. */
export async function dragRadius(page: Page, t: TFunction, fraction: number): Promise<void> {
  const track = (await page
    .getByRole('slider', { name: t('places.results.radius') })
    .boundingBox())!;
  const y = track.y + track.height / 2;
  await page.mouse.move(track.x + track.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width * fraction, y, { steps: 4 });
  await page.mouse.up();
}
