import { fireEvent, screen } from '@testing-library/react-native';

import { METRES_PER_LATITUDE_DEGREE } from '@/core/geo';
import type { PlaceDetail } from '@/core/places/types';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/useDebouncedValue';

import { createFakePlace } from '../../dev/FakePlacesSource';
import { TEST_POSITION, type FakeServices } from '../fakes/createFakeServices';
import { advanceTime, renderApp } from './renderApp';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const ROW_PATTERN = /^(.*?), [^,]+, ([\d.]+)\s(m|km), /;

/** A café `distanceM` north of the test position. */
export function createPlaceAt(distanceM: number, name: string, fields: Partial<PlaceDetail> = {}) {
  return createFakePlace({
    id: `place-${distanceM}`,
    nameEn: name,
    lat: TEST_POSITION.lat + distanceM / METRES_PER_LATITUDE_DEGREE,
    lon: TEST_POSITION.lon,
    ...fields,
  });
}

export const SAMPLE_PLACES = [
  createPlaceAt(100, 'Corner Café'),
  createPlaceAt(200, 'Harbour Bank', { category: 'bank' }),
  createPlaceAt(480, 'Park Café'),
  createPlaceAt(800, 'Market Café'),
  createPlaceAt(6000, 'Hill Café'),
  createPlaceAt(7500, 'Border Café'),
];

export async function renderPlaces(places = SAMPLE_PLACES, options: RenderOptions = {}) {
  const app = await renderApp({
    url: '/places',
    ...options,
    prepare: (services) => {
      services.places.places = places;
      options.prepare?.(services);
    },
  });
  await advanceTime(SEARCH_DEBOUNCE_MS);
  return app;
}

/** Opens Place Detail of a café 400 m from the test position. */
export function renderPlace(fields: Partial<PlaceDetail> = {}, options: RenderOptions = {}) {
  const place = createPlaceAt(400, 'Corner Café', { id: 'cafe', ...fields });
  return renderPlaces([place], { url: '/place/cafe', ...options });
}

export function denyLocation({ location }: FakeServices) {
  location.permission = 'denied';
}

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export function getResults() {
  return screen.queryAllByLabelText(ROW_PATTERN).map((row) => {
    const [, name, value, unit] = ROW_PATTERN.exec(row.props.accessibilityLabel)!;
    return { name, distanceM: Number(value) * (unit === 'km' ? 1000 : 1) };
  });
}

export const getResultNames = () => getResults().map(({ name }) => name);

/** Lets the debounce elapse, and the request that follows it finish. */
export async function waitForSearch() {
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function slideRadius(radiusM: number) {
  fireEvent(screen.getByLabelText('Search radius'), 'valueChange', radiusM);
  await waitForSearch();
}
