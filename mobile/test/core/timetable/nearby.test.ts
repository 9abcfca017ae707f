import {
  filterNearbyStops,
  findNearbyStops,
  selectNearbyServices,
  type NearbyFilter,
} from '@/core/timetable/nearby';

import { buildTimetable, createCoordinate, getTimeMs } from '../../support/buildTimetable';

const timetable = buildTimetable({
  stops: [
    { id: 'Pier 1', ...createCoordinate(0, 480), mode: 'ferry' },
    { id: 'Middle Road', ...createCoordinate(100), codes: ['YT119'] },
    { id: 'Canton Road', ...createCoordinate(-300) },
    { id: 'Far', ...createCoordinate(520) },
  ],
  routes: [
    { id: '1A', patterns: [{ stops: ['Middle Road', 'Far'], departures: ['03:00'] }] },
    { id: '6', patterns: [{ stops: ['Middle Road', 'Canton Road', 'Far'] }] },
  ],
});

function findNearby(eastM: number) {
  const { radiusM, stops } = findNearbyStops(timetable, createCoordinate(eastM));
  return [radiusM, stops.map(({ stop }) => stop.id)];
}

function filterStopIds(changes: Partial<NearbyFilter>, runningAtMs?: number) {
  const { stops } = findNearbyStops(timetable, createCoordinate(0));
  const filter = { keyword: '', mode: null, ...changes };
  return filterNearbyStops(timetable, stops, filter, runningAtMs).map(({ stop }) => stop.id);
}

it('lists the stops within 500 m, nearest first', () => {
  expect(findNearby(0)).toEqual([500, ['Middle Road', 'Canton Road', 'Pier 1']]);
});

it('widens to 1 km when no stop is within 500 m', () => {
  expect(findNearby(1400)).toEqual([1000, ['Far']]);
});

it('finds nothing beyond 1 km', () => {
  expect(findNearby(2000)).toEqual([1000, []]);
});

it('filters by mode', () => {
  expect(filterStopIds({ mode: 'ferry' })).toEqual(['Pier 1']);
});

it('filters by part of a stop name', () => {
  expect(filterStopIds({ keyword: 'canton' })).toEqual(['Canton Road']);
});

it('filters by stop code', () => {
  expect(filterStopIds({ keyword: 'yt119' })).toEqual(['Middle Road']);
});

it('reads a number as a route, not as part of a stop name', () => {
  expect(filterStopIds({ keyword: '1' })).toEqual(['Middle Road']);
});

it('lists only the matching routes under a stop found by route', () => {
  const services = selectNearbyServices(timetable, timetable.stopsById.get('Middle Road')!, '1a');
  expect(services.map(({ route }) => route.id)).toEqual(['1A']);
});

describe('running now', () => {
  it('keeps a stop with a departure within an hour', () => {
    expect(filterStopIds({}, getTimeMs('02:00'))).toEqual(['Middle Road']);
  });

  it('leaves out a stop whose next departure is over an hour away', () => {
    expect(filterStopIds({}, getTimeMs('01:59'))).toEqual([]);
  });

  it('leaves out a stop at which only another route than the keyword is running', () => {
    expect(filterStopIds({ keyword: '6' }, getTimeMs('02:00'))).toEqual([]);
  });

  it('lists only the running routes under a stop', () => {
    const stop = timetable.stopsById.get('Middle Road')!;
    const services = selectNearbyServices(timetable, stop, '', getTimeMs('02:00'));
    expect(services.map(({ route }) => route.id)).toEqual(['1A']);
  });
});
