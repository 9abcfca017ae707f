import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PlaceDetail } from '@/core/places/types';

import { captureScreen, test } from '../support/captureScreen';
import { API_URL } from '../support/config';
import { expect, openApp, waitForMaps } from '../support/fixtures';
import {
  dragRadius,
  getButton,
  getPlaceRows,
  getSamplePictureUrl,
  isolateNetwork,
} from '../support/places';

const CENTRAL = 'to=22.2820,114.1582&toName=Central&toNameZh=中環';
const KOWLOON_PARK = 'to=22.3010,114.1701&toName=Kowloon Park&toNameZh=九龍公園';

/** Imported data has no reviews or street pictures, and the scenes write nothing to the server. */
const SAMPLE_DETAILS: Partial<PlaceDetail> = {
  photos: ['harbour-dusk', 'harbour-day', 'harbour-night'].map((name) => ({
    url: getSamplePictureUrl(name),
    pageUrl: null,
    author: 'DimGo sample',
    licence: 'CC0',
  })),
  streetView: {
    url: getSamplePictureUrl('panorama-dusk'),
    kind: 'panorama',
    credit: 'DimGo sample · CC0',
    capturedAt: '2026-11-02T10:00:00Z',
    initialYaw: 0,
  },
  rating: 4.4,
  ratingCount: 12,
  starCounts: [0, 1, 0, 4, 7],
  reviews: [
    {
      id: 'a',
      rating: 5,
      comment: 'Sample review: go at dusk.',
      updatedAt: '2027-01-11T10:00:00Z',
    },
    { id: 'b', rating: 4, comment: '示範評論：假日比較多人。', updatedAt: '2026-10-03T10:00:00Z' },
  ],
  ownReview: {
    id: 'c',
    rating: 4,
    comment: 'Sample review: a short walk from the station, and quiet on weekday mornings.',
    updatedAt: '2027-01-13T01:00:00Z',
    isHidden: false,
  },
};

async function overrideDetails(page: Page, fields: Partial<PlaceDetail>): Promise<void> {
  await page.route(/\/places\/\w+-\w+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

async function openFirstMatch(page: Page, t: TFunction, keyword: string): Promise<void> {
  await page.getByRole('textbox', { name: t('places.search') }).fill(keyword);
  await expect(getButton(page, t('common.all'))).toBeHidden();
  await getPlaceRows(page).first().click();
  await getButton(page, t('common.share')).waitFor();
}

test.beforeEach(({ page }) => isolateNetwork(page));

test('places search', async ({ page, t }) => {
  await openApp(page, '/places');
  await getPlaceRows(page).first().waitFor();
  await captureScreen(page, 'places');
  await getButton(page, t('places.categories.cafe.many')).click();
  await getPlaceRows(page).first().waitFor();
  await captureScreen(page, 'places-cafes');
  await page.getByRole('textbox', { name: t('places.search') }).fill('qqqq');
  await page.getByText(t('places.results.emptyMessage')).waitFor();
  await captureScreen(page, 'places-empty');
  await page.getByRole('textbox', { name: t('places.search') }).fill('Big Buddha');
  await page.getByText(t('places.results.otherMatches')).waitFor();
  await captureScreen(page, 'places-other-matches');
});

test('places map', async ({ page, t }) => {
  await openApp(page, '/places');
  await getButton(page, t('places.categories.cafe.many')).click();
  await page.getByRole('radio', { name: t('places.results.map') }).click();
  await captureScreen(page, 'places-map');
  await dragRadius(page, t, 1);
  await page.getByText(t('places.results.searching')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'places-map-7km');
});

test('places map selection', async ({ page, t }) => {
  await openApp(
    page,
    '/(places)/places-near?near=22.2943,114.1719&nearName=Salisbury Road&nearNameZh=梳士巴利道',
  );
  await page.getByRole('textbox', { name: t('places.search') }).fill('Space Museum');
  await expect(getButton(page, t('common.all'))).toBeHidden();
  await page.getByRole('radio', { name: t('places.results.map') }).click();
  await expect(async () => {
    await waitForMaps(page);
    // The museum's marker is at the centre of the search circle.
    await page.mouse.click(195, 355);
    await expect(page.getByText(t('places.results.atMarker'))).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 40_000 });
  await captureScreen(page, 'places-map-selection');
});

test('places abroad', async ({ page, t }) => {
  await openApp(page, '/(places)/places-near?near=48.8566,2.3522&nearName=Paris&nearNameZh=巴黎');
  await getPlaceRows(page).first().waitFor();
  await captureScreen(page, 'places-abroad');
  await getPlaceRows(page).first().click();
  await getButton(page, t('common.share')).waitFor();
  await captureScreen(page, 'place-abroad');
  await openApp(page, '/(places)/places-near?near=64.18,-51.6&nearName=Nuuk&nearNameZh=努克');
  await page.getByText(t('places.results.abroadTitle')).waitFor();
  await captureScreen(page, 'places-abroad-empty');
});

test('places failures', async ({ page, context, t }) => {
  await openApp(page, '/places');
  await getPlaceRows(page).first().waitFor();
  await context.setOffline(true);
  await page.getByText(t('places.failure.unreachable')).waitFor();
  await captureScreen(page, 'places-offline');
  await context.setOffline(false);
  await overrideDetails(page, { photos: [] });
  await openFirstMatch(page, t, 'Space Museum');
  await waitForMaps(page);
  await context.setOffline(true);
  await captureScreen(page, 'place-saved');
  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'places-saved');
  await context.setOffline(false);
  await page.route(/\/places\/search/, (route) => route.fulfill({ status: 429, json: {} }));
  await page.getByRole('textbox', { name: t('places.search') }).fill('bakery');
  await page.getByText(t('places.failure.rateLimited')).waitFor();
  await captureScreen(page, 'places-refused');
});

test('places loading', async ({ page }) => {
  await page.route(`${API_URL}/places/**`, () => undefined);
  await openApp(page, '/places');
  await captureScreen(page, 'places-loading');
  await openApp(page, '/(places)/place/osm-n1');
  await captureScreen(page, 'place-loading');
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('places without a centre', async ({ page, t }) => {
    await openApp(page, '/places');
    await page.getByText(t('places.centre.missingTitle')).waitFor();
    await captureScreen(page, 'places-denied');
    await openApp(page, `/(places)/directions?mode=walk&${KOWLOON_PARK}`);
    await page.getByText(t('places.directions.noOrigin.title')).waitFor();
    await captureScreen(page, 'directions-denied');
  });
});

test('place with little data', async ({ page, t }) => {
  await openApp(page, '/places');
  await openFirstMatch(page, t, 'cafe');
  await captureScreen(page, 'place-plain');
  await getButton(page, t('places.streetView.title')).click();
  await page.getByText(t('places.streetView.unavailable')).waitFor();
  await captureScreen(page, 'street-view-none');
});

test('place with a long name', async ({ page, t }) => {
  await openApp(
    page,
    '/(places)/places-near?near=22.31879,114.26957&nearName=Po Ning Lane&nearNameZh=寶寧里',
  );
  await getPlaceRows(page).first().waitFor();
  await getButton(page, t('places.categories.hospital.many')).click();
  await captureScreen(page, 'places-long-names');
  await openFirstMatch(page, t, 'Chinese Medicine');
  await captureScreen(page, 'place-long-name');
});

test('place with a Wikimedia photo', async ({ page, t }) => {
  await openApp(
    page,
    '/(places)/places-near?near=22.2776,114.1735&nearName=Wan Chai&nearNameZh=灣仔',
  );
  await openFirstMatch(page, t, 'Paisano');
  await captureScreen(page, 'place-photo');
});

test('place with everything', async ({ page, t }) => {
  await overrideDetails(page, SAMPLE_DETAILS);
  await openApp(page, '/places');
  await openFirstMatch(page, t, 'Space Museum');
  await captureScreen(page, 'place');
  await getButton(page, new RegExp(`^${t('places.hours.title')}`)).click();
  await page.mouse.wheel(0, 330);
  await captureScreen(page, 'place-hours');
  await page.mouse.wheel(0, 480);
  await captureScreen(page, 'place-reviews');
  await getButton(page, t('places.reviews.report.title')).first().click();
  await captureScreen(page, 'review-report');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('places.reviews.edit')).click();
  await page.route(/\/review$/, (route) => route.abort());
  await getButton(page, t('places.reviews.form.submit')).click();
  await captureScreen(page, 'review-form');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('places.streetView.title')).click();
  await page.getByText(t('places.streetView.hint')).waitFor();
  await captureScreen(page, 'street-view');
});

test('directions', async ({ page, t }) => {
  await openApp(page, `/(places)/directions?mode=walk&${KOWLOON_PARK}`);
  await page.getByText(/\d\d:\d\d/).waitFor();
  await captureScreen(page, 'directions-walk');
  await page.getByRole('radio', { name: t('places.directions.modes.cycle') }).click();
  await captureScreen(page, 'directions-cycle');
  await openApp(page, `/(places)/directions?mode=walk&${CENTRAL}`);
  await page.getByText(t('places.directions.noPath.walk')).waitFor();
  await captureScreen(page, 'directions-no-path');
});
