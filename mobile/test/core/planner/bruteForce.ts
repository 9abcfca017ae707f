/** The reference for the planner: it tries every trip in every round, and prunes nothing. */
import { getWalkSeconds, TRANSFER_BUFFER_SECONDS } from '../../../src/core/planner/rules';
import { SECONDS_PER_DAY } from '../../../src/core/time';
import { getPatternStops, type PatternStop } from '../../../src/core/timetable/patterns';
import { getPatternDepartures } from '../../../src/core/timetable/schedule';
import type { Timetable } from '../../../src/core/timetable/types';

interface Trip {
  calls: PatternStop[];
  /** Since the midnight of the date. */
  startSeconds: number;
}

export function listTrips(timetable: Timetable, dayNumber: number): Trip[] {
  return timetable.patterns.flatMap((pattern) => {
    const calls = getPatternStops(timetable, pattern);
    return [-1, 0, 1].flatMap((dayOffset) =>
      getPatternDepartures(timetable, pattern, dayNumber + dayOffset).map((seconds) => ({
        calls,
        startSeconds: dayOffset * SECONDS_PER_DAY + seconds,
      })),
    );
  });
}

function getConnectionSeconds({ arrays, stops }: Timetable, from: number, to: number): number {
  const buffers =
    TRANSFER_BUFFER_SECONDS[stops[from].mode] + TRANSFER_BUFFER_SECONDS[stops[to].mode];
  if (from === to) return arrays.stopInterchangeSeconds[from] + buffers;
  const transfer = arrays.transferStops.indexOf(to, arrays.stopTransferStarts[from]);
  if (transfer < 0 || transfer >= arrays.stopTransferStarts[from + 1]) return Infinity;
  const platformSeconds = arrays.stopPlatformSeconds[from] + arrays.stopPlatformSeconds[to];
  return getWalkSeconds(arrays.transferMetres[transfer]) + platformSeconds + buffers;
}

/** The earliest time to alight at `to` after one to four rides from `from`, or Infinity. */
export function findEarliestArrival(
  timetable: Timetable,
  trips: Trip[],
  from: number,
  to: number,
  startSeconds: number,
): number {
  let readyTimes = timetable.stops.map(({ index }) => (index === from ? startSeconds : Infinity));
  const alightTimes = timetable.stops.map(() => Infinity);
  for (let rideCount = 1; rideCount <= 4; rideCount++) {
    for (const trip of trips) {
      let isOnBoard = false;
      for (const { stop, offsetSeconds, canBoard, canAlight } of trip.calls) {
        const time = trip.startSeconds + offsetSeconds;
        if (isOnBoard && canAlight)
          alightTimes[stop.index] = Math.min(alightTimes[stop.index], time);
        if (canBoard && readyTimes[stop.index] <= time) isOnBoard = true;
      }
    }
    readyTimes = timetable.stops.map(({ index }) =>
      Math.min(
        ...alightTimes.map((time, stop) => time + getConnectionSeconds(timetable, stop, index)),
      ),
    );
  }
  return alightTimes[to];
}
