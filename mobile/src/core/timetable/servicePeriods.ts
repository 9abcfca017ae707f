/** Summarises a day's departures as a printed timetable does. Times are seconds of the service day. */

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
/** Riders plan around less frequent departures, so those are listed. */
const MAX_HEADWAY_MINUTES = 30;
/** Gaps belong to one period while the longest is at most this multiple of the shortest... */
const MAX_HEADWAY_RATIO = 1.5;
/** ...or is so short that riders just turn up. */
const TURN_UP_HEADWAY_MINUTES = 6;

export function groupIntoPeriods(departures: readonly number[]): ServicePeriod[] {
  const periods: ServicePeriod[] = [];
  let start = 0;
  while (start < departures.length) {
    const run = takeRegularRun(departures, start);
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
function takeRegularRun(departures: readonly number[], start: number): ServicePeriod {
  let headway: HeadwayRange = { minMinutes: Infinity, maxMinutes: 0 };
  let end = start + 1;
  for (; end < departures.length; end++) {
    const gapMinutes = Math.max(1, Math.round((departures[end] - departures[end - 1]) / 60));
    const minMinutes = Math.min(headway.minMinutes, gapMinutes);
    const maxMinutes = Math.max(headway.maxMinutes, gapMinutes);
    const limit = Math.max(minMinutes * MAX_HEADWAY_RATIO, TURN_UP_HEADWAY_MINUTES);
    if (maxMinutes > Math.min(limit, MAX_HEADWAY_MINUTES)) break;
    headway = { minMinutes, maxMinutes };
  }
  return { departures: departures.slice(start, end), headway };
}
