import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { MS_PER_DAY } from '@/core/time';
import { loadRiderData } from '@/stores/riderData';
import { lightColors } from '@/theme/colors';

import {
  createPlaceAt,
  getButton,
  renderPlace,
  renderPlaces,
  SAMPLE_PLACES,
  waitForSearch,
} from '../../support/placeActions';
import { setConnected, TEST_TIME } from '../../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn().mockResolvedValue(true),
}));

const PHOTO = {
  url: 'https://photos.test/front.jpg',
  pageUrl: 'https://photos.test/front',
  author: 'A. Photographer',
  licence: 'CC BY-SA 4.0',
};
/** Wednesday, 08:00 to 10:00. */
const WEDNESDAY_MORNING = [{ startMinute: 2 * 1440 + 480, endMinute: 2 * 1440 + 600 }];

describe('content', () => {
  test('a place without photos shows a map', async () => {
    await renderPlace();

    expect(screen.getByLabelText('Map of Corner Café')).toBeOnTheScreen();
  });

  test('the credit of a photo opens its page', async () => {
    const { user } = await renderPlace({ photos: [PHOTO] });

    await user.press(screen.getByRole('link', { name: 'Photo: A. Photographer · CC BY-SA 4.0' }));

    expect(openURL).toHaveBeenLastCalledWith(PHOTO.pageUrl);
  });

  test('Android names the app in a photo request', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await renderPlace({ photos: [PHOTO] });

    const [source] = (await screen.findByLabelText('Photo 1 of 1 of Corner Café')).props.source;
    platform.restore();

    expect(source.headers['User-Agent']).toMatch(/^DimGo\//);
  });

  test('a map replaces a photo that fails to load', async () => {
    await renderPlace({ photos: [PHOTO] });

    fireEvent(await screen.findByLabelText('Photo 1 of 1 of Corner Café'), 'error', {
      nativeEvent: { error: 'status 404' },
    });

    expect(await screen.findByLabelText('Map of Corner Café')).toBeOnTheScreen();
  });

  test('the website opens', async () => {
    const { user } = await renderPlace({ website: 'https://www.cafe.test/menu' });

    await user.press(screen.getByRole('link', { name: 'Website: cafe.test' }));

    expect(openURL).toHaveBeenLastCalledWith('https://www.cafe.test/menu');
  });

  test('a website that is not http or https cannot be opened', async () => {
    await renderPlace({ website: 'javascript:alert(1)' });

    expect(screen.getByRole('heading', { name: 'Corner Café' })).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('the hours expand from the current state to the whole week', async () => {
    const { user } = await renderPlace({ openingIntervals: WEDNESDAY_MORNING });

    await user.press(getButton('Opening hours, Closing soon, closes 10:00'));

    expect(screen.getByLabelText('Wed, 08:00 – 10:00')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^\w{3}, Closed$/)).toHaveLength(6);
  });

  test('hours that are not a weekly schedule show as written', async () => {
    await renderPlace({ hours: ['sunrise-sunset'] });

    expect(screen.getByText('sunrise-sunset')).toBeOnTheScreen();
  });

  test('the address is also shown in Chinese', async () => {
    await renderPlace({ addressEn: '1 Nathan Road', addressZh: '彌敦道1號' });

    expect(screen.getByText('1 Nathan Road')).toBeOnTheScreen();
    expect(screen.getByText('彌敦道1號')).toBeOnTheScreen();
  });

  test.each([
    [400, 'Walk'],
    [6000, 'Go by transit'],
  ])('at %i m, the primary action is "%s"', async (distanceM, expectedAction) => {
    await renderPlaces([createPlaceAt(distanceM, 'Café', { id: 'cafe' })], { url: '/place/cafe' });

    expect(getButton(expectedAction)).toHaveStyle({ backgroundColor: lightColors.brand });
  });

  test('a nearest stop opens Stop Detail', async () => {
    const { user, router } = await renderPlace();

    await user.press(getButton(/^Tsim Sha Tsui, Station/));

    expect(router.getPathname()).toBe('/stop/MTR-TST');
  });

  test('Share sends the details as plain text, with a map link', async () => {
    const name = `</script> "Tom's" & Co`;
    const { user, services } = await renderPlace({ nameEn: name, addressEn: '1 Nathan Road' });

    await user.press(getButton('Share'));

    expect(services.share.share).toHaveBeenCalledWith({
      title: name,
      message: `${name}\nCafé\n1 Nathan Road\nhttps://www.google.com/maps/search/?api=1&query=22.30110,114.17220`,
    });
  });

  test('"Go by transit" plans a journey to the place', async () => {
    const { user } = await renderPlace();

    await user.press(getButton('Go by transit'));

    expect(await screen.findByLabelText('To')).toHaveDisplayValue('Corner Café');
  });

  test.each(['/place/gone', '/place/a%20b'])('the link %s is not found', async (url) => {
    await renderPlace({}, { url });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});

describe('the cache', () => {
  async function restartOffline(elapsedMs: number, url: string) {
    await renderPlace({ addressEn: '1 Nathan Road' });
    screen.unmount();
    await act(loadRiderData);
    const now = new Date(Date.parse(TEST_TIME) + elapsedMs).toISOString();
    return renderPlaces([], { url, now, isOnline: false });
  }

  test('details stay readable offline within 24 hours, marked as saved', async () => {
    await restartOffline(MS_PER_DAY - 60_000, '/place/cafe');

    expect(screen.getByText('1 Nathan Road')).toBeOnTheScreen();
    expect(screen.getByText(/Showing the copy saved on 13 Jan, 09:41/)).toBeOnTheScreen();
  });

  test('details need a connection after 24 hours', async () => {
    await restartOffline(MS_PER_DAY + 60_000, '/place/cafe');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByText('1 Nathan Road')).toBeNull();
  });

  test('the offline Places tab leads to the saved places', async () => {
    const { user } = await restartOffline(60_000, '/places');

    await user.press(getButton(/^Corner Café, Café/));

    expect(await screen.findByText('1 Nathan Road')).toBeOnTheScreen();
  });

  test('the saved-copy notice is removed when the connection returns', async () => {
    await renderPlace();
    await setConnected(false);
    expect(screen.getByText(/Showing the copy saved/)).toBeOnTheScreen();

    await setConnected(true);
    await waitForSearch();

    expect(screen.queryByText(/Showing the copy saved/)).toBeNull();
  });

  test('a refused place that is not saved can be retried', async () => {
    const { user, services } = await renderPlaces(SAMPLE_PLACES, {
      url: '/place/place-100',
      prepare: ({ places }) => (places.failure = 429),
    });

    services.places.failure = null;
    await user.press(getButton('Try again'));

    expect(await screen.findByRole('heading', { name: 'Corner Café' })).toBeOnTheScreen();
  });
});
