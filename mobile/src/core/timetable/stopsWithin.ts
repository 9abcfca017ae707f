import { findFirstIndexAtLeast } from '../binarySearch';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE, type Coordinate } from '../geo';
import { COORDINATE_SCALE, type Stop, type Timetable } from './types';

export interface StopWithDistance {
  stop: Stop;
  distanceM: number;
}

/** The stops at most `radiusM` from `centre` by haversine distance, nearest first. */
export function findStopsWithin(
  timetable: Timetable,
  centre: Coordinate,
  radiusM: number,
): StopWithDistance[] {
  const { stopLats, stopLons } = timetable.arrays;
  const latRadius = (radiusM / METRES_PER_LATITUDE_DEGREE) * COORDINATE_SCALE;
  // A degree of longitude is at least half as long as one of latitude, up to 60 degrees north.
  const lonRadius = 2 * latRadius;
  const centreLat = centre.lat * COORDINATE_SCALE;
  const centreLon = centre.lon * COORDINATE_SCALE;

  const matches: StopWithDistance[] = [];
  const end = findFirstIndexAtLeast(stopLats, centreLat + latRadius + 1);
  for (let index = findFirstIndexAtLeast(stopLats, centreLat - latRadius); index < end; index++) {
    if (Math.abs(stopLons[index] - centreLon) > lonRadius) continue;
    const stop = timetable.stops[index];
    const distanceM = getDistanceM(centre, stop);
    if (distanceM <= radiusM) matches.push({ stop, distanceM });
  }
  return matches.sort((left, right) => left.distanceM - right.distanceM);
}
