import { areStationsLinked, getPatternFareHkd, getThroughFareHkd } from '../timetable/fares';
import {
  getRidePattern,
  getRideRoute,
  getRideSeqs,
  getStopAt,
  type PlanContext,
} from './planContext';
import type { Ride } from './searchState';
import type { RideLeg } from './types';

export type RideFare = Pick<RideLeg, 'fareHkd' | 'isFareIncluded'>;

/** The fare of each ride. The first of consecutive rides in one fare network carries them all. */
export function getRideFares(context: PlanContext, rides: Ride[]): RideFare[] {
  const isFareIncluded = rides.map(
    (ride, index) => index > 0 && isWithinFareNetwork(context, rides[index - 1], ride),
  );
  return rides.map((ride, index) => {
    if (isFareIncluded[index]) return { fareHkd: 0, isFareIncluded: true };
    let lastIndex = index;
    while (isFareIncluded[lastIndex + 1]) lastIndex++;

    const { fromSeq, toSeq } = getRideSeqs(context, ride);
    const entryStop = getStopAt(context, ride.boardPosition);
    const exitStop = getStopAt(context, rides[lastIndex].alightPosition);
    const fareHkd =
      lastIndex === index
        ? getPatternFareHkd(context.timetable, getRidePattern(context, ride), fromSeq, toSeq)
        : getThroughFareHkd(context.timetable, entryStop, exitStop);
    return { fareHkd, isFareIncluded: false };
  });
}

/** Null when any fare is unknown. */
export function sumFaresHkd(fares: RideFare[]): number | null {
  let totalCents = 0;
  for (const { fareHkd } of fares) {
    if (fareHkd === null) return null;
    totalCents += Math.round(fareHkd * 100);
  }
  return totalCents / 100;
}

function isWithinFareNetwork(context: PlanContext, previous: Ride, next: Ride): boolean {
  const { fareNetwork } = getRideRoute(context, previous);
  if (fareNetwork === null || fareNetwork !== getRideRoute(context, next).fareNetwork) return false;
  const fromStop = getStopAt(context, previous.alightPosition);
  const toStop = getStopAt(context, next.boardPosition);
  return fromStop.id === toStop.id || areStationsLinked(context.timetable, fromStop, toStop);
}
