import uniqBy from 'lodash/uniqBy';

import type { Coordinate } from '../geo';
import { findStopsWithin, type StopWithDistance } from '../timetable/stopsWithin';
import type { Timetable } from '../timetable/types';

const MAX_WALK_M = 800;
const MAX_STOP_COUNT = 3;

/** The nearest stop of each mode within walking distance, nearest first. */
export function findNearestStopByMode(timetable: Timetable, point: Coordinate): StopWithDistance[] {
  const stops = findStopsWithin(timetable, point, MAX_WALK_M);
  return uniqBy(stops, ({ stop }) => stop.mode).slice(0, MAX_STOP_COUNT);
}
