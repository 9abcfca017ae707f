/** Summarises a day's departures as a printed timetable does. Times are seconds of the service day. */
import type { Mode } from './types';

export interface HeadwayRange {
  minMinutes: number;
  maxMinutes: number;
}

export interface ServicePeriod {
  /** Ascending. A period with a headway ends with the departure that starts the next one. */
  departures: number[];
  /** Null for departures that are too few or too far apart to have one. */
  headway: HeadwayRange | null;
}

const MIN_PERIOD_DEPARTURE_COUNT = 4;
/** Riders plan around less frequent departures, so those are listed. Ferries keep exact times. */
const MAX_HEADWAY_MINUTES: Record<Mode, number> = { bus: 30, tram: 30, rail: 30, ferry: 15 };
/** Gaps belong to one period while the longest is at most this multiple of the shortest... */
const MAX_HEADWAY_RATIO = 1.5;
/** ...or is so short that riders just turn up. */
const TURN_UP_HEADWAY_MINUTES = 6;

export function groupIntoPeriods(departures: readonly number[], mode: Mode): ServicePeriod[] {
  const periods: ServicePeriod[] = [];
  let start = 0;
  while (start < departures.length) {
    const run = takeRegularRun(departures, start, MAX_HEADWAY_MINUTES[mode]);
    const previous = periods.at(-1);
    if (run.departures.length >= MIN_PERIOD_DEPARTURE_COUNT) {
      periods.push(run);
      start += run.departures.length - 1;
      continue;
    }
    const seconds = departures[start++];
    if (previous?.headway === null) previous.departures.push(seconds);
    else if (previous?.departures.at(-1) !== seconds) {
      periods.push({ departures: [seconds], headway: null });
    }
  }
  return periods;
}

/** The longest run of departures from `start` whose gaps are alike. */
function takeRegularRun(
  departures: readonly number[],
  start: number,
  maxGapMinutes: number,
): ServicePeriod {
  const gapsMinutes: number[] = [];
  let shortest = Infinity;
  let longest = 0;
  for (let index = start + 1; index < departures.length; index++) {
    const gapMinutes = Math.max(1, Math.round((departures[index] - departures[index - 1]) / 60));
    shortest = Math.min(shortest, gapMinutes);
    longest = Math.max(longest, gapMinutes);
    const limit = Math.max(shortest * MAX_HEADWAY_RATIO, TURN_UP_HEADWAY_MINUTES);
    if (longest > Math.min(limit, maxGapMinutes)) break;
    gapsMinutes.push(gapMinutes);
  }
  gapsMinutes.sort((left, right) => left - right);
  return {
    departures: departures.slice(start, start + gapsMinutes.length + 1),
    headway: {
      // The odd short gap, where two of the source's windows meet, is not a headway.
      minMinutes: gapsMinutes[Math.floor(gapsMinutes.length / 10)],
      maxMinutes: gapsMinutes[gapsMinutes.length - 1],
    },
  };
}
