import { act, screen } from '@testing-library/react-native';

import type { Prediction } from '@/core/arrivals/types';

import { CAPTURED_VIEW_URI } from '../fakes/createFakeServices';
import { MINIBUS_PLAN_URL, openFirstItinerary, PLAN_URL, pressShare } from '../support/planActions';
import { advanceTime, renderApp, TEST_TIME } from '../support/renderApp';

const NOW_MS = Date.parse(TEST_TIME);
const FIRST_RIDE = {
  routeId: 'MTR-TWL',
  direction: 1,
  stopId: 'MTR-TST',
  seq: 3,
  fetchedMs: NOW_MS,
} as const;

function predictFirstRide(minutes: number): Prediction {
  return {
    ...FIRST_RIDE,
    etaMs: NOW_MS + minutes * 60_000,
    source: 'realtime',
    destination: { en: 'Tsuen Wan', zh: '荃灣' },
    platform: null,
    remark: null,
    isLastDeparture: false,
  };
}

describe('steps', () => {
  test('a ride expands to the stops that it passes', async () => {
    const { user } = await openFirstItinerary();

    await user.press(screen.getByRole('button', { name: /^4 stations/ }));

    expect(screen.getByText('Yau Ma Tei')).toBeOnTheScreen();
  });

  test('a walk from a station names the exit', async () => {
    await openFirstItinerary();

    expect(screen.getByText(/Exit \w+ · \d+ m to Office/)).toBeOnTheScreen();
  });

  test('a step reads as one sentence', async () => {
    await openFirstItinerary();

    expect(
      screen.getByLabelText(/^09:\d\d, Get off at Prince Edward, Walk \d+ min/),
    ).toBeOnTheScreen();
  });

  test('a long wait at a transfer is stated', async () => {
    const cheungChauToMuiWoUrl = '/plan?from=22.2086,114.0283&to=22.2651,114.0023';
    await openFirstItinerary({ url: cheungChauToMuiWoUrl });

    expect(screen.getByText(/^Wait \d+ min$/)).toBeOnTheScreen();
  });

  test('an infrequent ride states its next departure', async () => {
    await openFirstItinerary({ now: '2027-01-13T01:30:00+08:00' });

    expect(screen.getByText('If you miss it, the next is at 02:33')).toBeOnTheScreen();
  });

  test('a frequent ride does not state its next departure', async () => {
    await openFirstItinerary();

    expect(screen.queryByText(/^If you miss it/)).toBeNull();
  });

  test('names the day of a journey that is not today', async () => {
    await openFirstItinerary({ url: `${PLAN_URL}&departAt=2027-01-14T02:00:00Z` });

    expect(screen.getByRole('heading', { name: /tomorrow 10:\d\d to 10:\d\d/ })).toBeOnTheScreen();
  });

  test('warns when a ride is the last of the day', async () => {
    await openFirstItinerary({ url: `${PLAN_URL}&arriveBy=2027-01-13T17:40:00Z` });

    expect(screen.getByText('This is the last departure of the day.')).toBeOnTheScreen();
  });

  test('the destination marker opens Places there', async () => {
    const { services, router } = await openFirstItinerary();

    act(() => services.webPages.sendToApp({ type: 'markerPress', markerId: 'destination' }));

    expect(router.getPathname()).toBe('/places-near');
    expect(router.getSearchParams()).toMatchObject({ near: '22.3245,114.166' });
  });

  test('a link to an itinerary that the plan no longer has gets the not-found screen', async () => {
    await renderApp({
      url: '/itinerary?from=22.297,114.174&to=22.3245,114.166&departAt=2027-01-13T02:00:00Z&itineraryId=x',
    });

    expect(await screen.findByText('We can’t find that')).toBeOnTheScreen();
  });
});

describe('live data', () => {
  test('shows the live time of the first ride', async () => {
    await openFirstItinerary({
      prepare: ({ arrivals }) => arrivals.predictions.push(predictFirstRide(6.5)),
    });

    expect(await screen.findByLabelText(/^Next at this stop, .*6 min/)).toBeOnTheScreen();
  });

  test('leaves out a train that has just departed', async () => {
    await openFirstItinerary({
      prepare: ({ arrivals }) =>
        arrivals.predictions.push(predictFirstRide(-1), predictFirstRide(6.5)),
    });

    expect(await screen.findByLabelText(/^Next at this stop/)).not.toHaveTextContent(/Departed/);
  });

  test('warns when the route of a leg is suspended', async () => {
    const text = { en: 'Typhoon signal No. 9', zh: '九號風球' };
    await openFirstItinerary({
      prepare: ({ arrivals }) =>
        arrivals.alerts.push({ ...FIRST_RIDE, kind: 'suspension', text, url: null }),
    });

    expect(await screen.findByText(`This route is suspended. ${text.en}`)).toBeOnTheScreen();
  });

  test('requests no arrivals for a journey on another day', async () => {
    const { services } = await openFirstItinerary({
      url: `${PLAN_URL}&departAt=2027-01-14T02:00:00Z`,
    });

    expect(services.arrivals.queries).toEqual([]);
  });
});

describe('sharing', () => {
  test('shares the text alone when the picture fails', async () => {
    const { user, services } = await openFirstItinerary({
      prepare: ({ share }) => share.captureView.mockRejectedValue(new Error('Out of memory')),
    });

    await pressShare(user);

    expect(services.share.share).toHaveBeenCalledWith({
      title: 'Hotel → Office',
      message: expect.stringContaining('Tsuen Wan Line'),
      imageUri: undefined,
    });
  });

  test('shares the text alone when the picture never loads', async () => {
    const { user, services } = await openFirstItinerary();

    await user.press(screen.getByRole('button', { name: 'Share' }));
    await advanceTime(15_000);

    expect(services.share.share).toHaveBeenCalledWith(
      expect.objectContaining({ imageUri: undefined }),
    );
  });

  test('shares the picture alone on request', async () => {
    const { user, services } = await openFirstItinerary();

    await pressShare(user, 'Share the picture only');

    expect(services.share.shareImage).toHaveBeenCalledWith(CAPTURED_VIEW_URI);
  });

  test('names the current location after the nearest stop', async () => {
    const { user, services } = await openFirstItinerary({
      url: '/plan?to=22.3245,114.166&toName=Office',
    });

    await pressShare(user);

    expect(services.share.share.mock.lastCall?.[0].title).toBe('Near Tsim Sha Tsui → Office');
  });

  test('names a minibus as one', async () => {
    const { user, services } = await openFirstItinerary({ url: MINIBUS_PLAN_URL });

    await pressShare(user);

    expect(services.share.share.mock.lastCall?.[0].message).toContain('Minibus 8 to Ho Man Tin');
  });

  test('keeps markup in a label as plain text', async () => {
    const name = `</script> "Tom's" & co`;
    const { user, services } = await openFirstItinerary({
      url: PLAN_URL.replace('Office', encodeURIComponent(name)),
    });

    await pressShare(user);

    expect(services.share.share.mock.lastCall?.[0].message).toContain(`Hotel → ${name}`);
  });
});
