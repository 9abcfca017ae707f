/** The rules that a search does not enforce, checked on each journey that it found. */
import type { Journey } from './journey';
import {
  getAlightSeconds,
  getBoardSeconds,
  getRideRoute,
  getStopAt,
  type PlanContext,
} from './planContext';
import { MAX_INITIAL_WAIT_SECONDS, MAX_TRANSFER_WAIT_SECONDS } from './rules';
import type { Ride } from './searchState';

/** Whether the journey keeps to the requested time, waits within the limits and never doubles back. */
export function isAcceptable(context: PlanContext, journey: Journey): boolean {
  const { rides } = journey;
  const initialWaitSeconds = journey.elapsedSeconds - (journey.endSeconds - journey.startSeconds);
  if (initialWaitSeconds < 0 || initialWaitSeconds > MAX_INITIAL_WAIT_SECONDS) return false;
  const isFullLoop = (ride: Ride) =>
    getStopAt(context, ride.boardPosition) === getStopAt(context, ride.alightPosition);
  if (rides.some(isFullLoop)) return false;
  return rides.slice(1).every((ride, index) => {
    const waitSeconds = getBoardSeconds(context, ride) - getAlightSeconds(context, rides[index]);
    const earlierRides = rides.slice(0, index + 1);
    return (
      waitSeconds <= MAX_TRANSFER_WAIT_SECONDS &&
      !earlierRides.some((earlier) => isReboarding(context, earlier, ride))
    );
  });
}

/** Changing to another branch of a railway line is the one reason to ride a route twice. */
function isReboarding(context: PlanContext, earlier: Ride, later: Ride): boolean {
  const route = getRideRoute(context, earlier);
  if (route !== getRideRoute(context, later)) return false;
  if (route.mode !== 'rail') return true;
  return (
    callsAt(context, earlier, later.alightPosition) ||
    callsAt(context, later, earlier.boardPosition)
  );
}

function callsAt({ timetable }: PlanContext, ride: Ride, position: number): boolean {
  const { patternStops, patternStopStarts } = timetable.arrays;
  const start = patternStopStarts[ride.patternIndex];
  const stops = patternStops.subarray(start, patternStopStarts[ride.patternIndex + 1]);
  return stops.includes(patternStops[position]);
}
