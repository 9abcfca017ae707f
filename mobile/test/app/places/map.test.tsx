import { act, screen } from '@testing-library/react-native';

import type { MessageFromPage } from '@/components/map/messages';

import { TEST_POSITION } from '../../fakes/createFakeServices';
import {
  createPlaceAt,
  getResultNames,
  renderPlaces,
  SAMPLE_PLACES,
  slideRadius,
  waitForSearch,
} from '../../support/placeActions';

const NEIGHBOURS = [createPlaceAt(400, 'Upstairs Café'), createPlaceAt(410, 'Downstairs Café')];

async function renderMap(places = SAMPLE_PLACES, url = '/places') {
  const { user, services } = await renderPlaces(places, { url });
  await user.press(screen.getByRole('radio', { name: 'Map' }));
  await waitForSearch();
  const getScene = () => services.webPages.scene!;

  async function sendFromMap(message: MessageFromPage) {
    await act(async () => services.webPages.sendToApp(message));
    await waitForSearch();
  }

  return {
    getScene,
    sendFromMap,
    countMappedPlaces: () =>
      getScene().markers.reduce(
        (sum, { kind, label }) => sum + (kind === 'cluster' ? Number(label) : 1),
        0,
      ),
    pressMarker: (label: string) =>
      sendFromMap({
        type: 'markerPress',
        markerId: getScene().markers.find((marker) => marker.label === label)!.id,
      }),
  };
}

const getLatitudeSpan = (bounds: number[] | null) => bounds![3] - bounds![1];

test('the circle, the view and the mapped places widen with the radius', async () => {
  const { getScene, countMappedPlaces } = await renderMap();
  await slideRadius(500);
  const narrowScene = getScene();
  expect(countMappedPlaces()).toBe(3);

  await slideRadius(7000);

  expect(countMappedPlaces()).toBe(5);
  expect(getScene().circle?.radiusM).toBe(7000);
  expect(getLatitudeSpan(getScene().focusBounds)).toBeCloseTo(
    14 * getLatitudeSpan(narrowScene.focusBounds),
  );
});

test('tapping a place shows it alone in the sheet', async () => {
  const { pressMarker } = await renderMap();

  await pressMarker('Market Café');

  expect(getResultNames()).toEqual(['Market Café']);
});

test('a place that covers the marker of the centre can be tapped', async () => {
  const url = `/places-near?near=${TEST_POSITION.lat},${TEST_POSITION.lon}`;
  const { sendFromMap } = await renderMap([createPlaceAt(5, 'Stop Café'), ...NEIGHBOURS], url);

  await sendFromMap({ type: 'markerPress', markerId: 'centre' });

  expect(getResultNames()).toEqual(['Stop Café']);
});

test('tapping a cluster zooms into it', async () => {
  const { getScene, pressMarker } = await renderMap(NEIGHBOURS);
  const initialSpan = getLatitudeSpan(getScene().focusBounds);

  await pressMarker('2');

  expect(getLatitudeSpan(getScene().focusBounds)).toBeLessThan(initialSpan / 2);
});

test('tapping a cluster that zooming cannot split lists its places', async () => {
  const { pressMarker, sendFromMap } = await renderMap([
    ...NEIGHBOURS,
    createPlaceAt(100, 'Other'),
  ]);
  await sendFromMap({ type: 'cameraChange', centre: TEST_POSITION, zoom: 16.3 });

  await pressMarker('2');

  expect(getResultNames().sort()).toEqual(['Downstairs Café', 'Upstairs Café']);
});

test('a name with markup and quotes is plain text in the map and the list', async () => {
  const name = `</script><b>"Tom's" $t(common.back) {{x}}`;

  const { getScene } = await renderMap([createPlaceAt(100, name)]);

  expect(getScene().markers[0].label).toBe(name);
  expect(screen.getByText(name)).toBeOnTheScreen();
});
