/** The rules that every plan obeys, checked against the timetable and not the planner's tables. */
import { getDistanceM } from '../../src/core/geo';
import type { Itinerary, Leg, PlanRequest, RideLeg } from '../../src/core/planner/types';
import { getDayNumber, getDayStartMs, MS_PER_MINUTE } from '../../src/core/time';
import { getPatternStop } from '../../src/core/timetable/patterns';
import { getPatternDepartures } from '../../src/core/timetable/schedule';
import type { Timetable } from '../../src/core/timetable/types';

export function getRideLegs(itinerary: Itinerary): RideLeg[] {
  return itinerary.legs.filter((leg) => leg.mode !== 'walk');
}

/** The name of each rule that `itineraries` break. */
export function findViolations(
  timetable: Timetable,
  request: PlanRequest,
  itineraries: Itinerary[],
): string[] {
  const routeKeys = itineraries.map((itinerary) =>
    getRideLegs(itinerary)
      .map((leg) => leg.route.id)
      .join(),
  );
  const rules = [
    {
      'at most 5 itineraries': itineraries.length <= 5,
      'distinct ids': new Set(itineraries.map(({ id }) => id)).size === itineraries.length,
      'at most one repeated journey': new Set(routeKeys).size >= itineraries.length - 1,
    },
    ...itineraries.flatMap((itinerary) => [
      checkItinerary(request, itinerary),
      ...getRideLegs(itinerary).map((leg) => checkRide(timetable, leg)),
      ...itinerary.legs.slice(1).map((leg, index) => checkSequence(itinerary.legs[index], leg)),
    ]),
  ];
  return rules.flatMap(Object.entries).flatMap(([rule, isObeyed]) => (isObeyed ? [] : [rule]));
}

function checkItinerary(request: PlanRequest, itinerary: Itinerary) {
  const rides = getRideLegs(itinerary);
  const roadRoutes = rides.filter((leg) => leg.mode !== 'rail').map((leg) => leg.route);
  const walks = itinerary.legs.filter((leg) => leg.mode === 'walk');
  return {
    'keeps the requested time':
      request.timeKind === 'departAt'
        ? itinerary.startMs >= request.timeMs
        : itinerary.endMs <= request.timeMs,
    'at most 3 transfers':
      itinerary.transfers <= 3 && itinerary.transfers === Math.max(rides.length - 1, 0),
    'stops within 800 m':
      rides.length === 0 ||
      (getDistanceM(request.from, rides[0].fromStop) <= 800 &&
        getDistanceM(request.to, rides[rides.length - 1].toStop) <= 800 &&
        walks.every((leg) => leg.distanceM <= 800)),
    'walks at most 80 m a minute': walks.every(
      (leg) => leg.distanceM - 1 <= (80 * (leg.endMs - leg.startMs)) / MS_PER_MINUTE,
    ),
    'no reboarding': new Set(roadRoutes).size === roadRoutes.length,
  };
}

function checkRide(timetable: Timetable, leg: RideLeg) {
  const from = getPatternStop(timetable, leg.pattern, leg.fromSeq);
  const to = getPatternStop(timetable, leg.pattern, leg.toSeq);
  const tripMs = leg.startMs - from.offsetSeconds * 1000;
  const isScheduled = [0, -1].some((dayOffset) => {
    const dayNumber = getDayNumber(tripMs) + dayOffset;
    const seconds = (tripMs - getDayStartMs(dayNumber)) / 1000;
    return getPatternDepartures(timetable, leg.pattern, dayNumber).includes(seconds);
  });
  return {
    'rides a scheduled trip': isScheduled && leg.endMs === tripMs + to.offsetSeconds * 1000,
    'uses the stops of its pattern': from.stop === leg.fromStop && to.stop === leg.toStop,
    'obeys boarding restrictions': from.canBoard && to.canAlight,
    'no zero-length ride': leg.endMs > leg.startMs && leg.fromStop !== leg.toStop,
  };
}

function checkSequence(previous: Leg, next: Leg) {
  return {
    'legs do not overlap': previous.endMs <= next.startMs,
    'legs connect': previous.toStop === next.fromStop,
    'no two walks in a row': previous.mode !== 'walk' || next.mode !== 'walk',
    'no overnight wait': next.startMs - previous.endMs <= 90 * MS_PER_MINUTE,
  };
}
