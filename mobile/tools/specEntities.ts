/** The core's objects as the JSON entities of `query:feed`. */
import type { Itinerary, Leg } from '../src/core/planner/types';
import { formatIsoTime } from '../src/core/time';
import type { ScheduledDeparture } from '../src/core/timetable/departures';
import type { Route, Stop, Timetable } from '../src/core/timetable/types';

export type Entity = Record<string, unknown>;

export function serializeStop({ id, codes, name, lat, lon, mode }: Stop): Entity {
  return { id, code: codes[0] ?? '', codes, nameEn: name.en, nameZh: name.zh, lat, lon, mode };
}

export function serializeRoute(route: Route): Entity {
  return {
    id: route.id,
    agencyId: route.agencyIds[0],
    agencyIds: route.agencyIds,
    shortName: route.shortName,
    longName: route.longName.en,
    longNameZh: route.longName.zh,
    lineName: route.lineName?.en ?? null,
    mode: route.mode,
    directions: new Set(route.patterns.map((pattern) => pattern.direction)).size,
    region: route.region,
    isCircular: route.isCircular,
  };
}

export function serializeDeparture(
  timetable: Timetable,
  { visit, departureMs }: ScheduledDeparture,
  nowMs: number,
): Entity {
  const route = timetable.routes[visit.pattern.routeIndex];
  return {
    routeId: route.id,
    stopId: visit.stop.id,
    direction: visit.pattern.direction,
    etaAt: formatIsoTime(departureMs),
    source: 'scheduled',
    fetchedAt: formatIsoTime(nowMs),
    seq: visit.seq,
    routeName: getRouteName(route),
    destination: visit.pattern.destination.en,
  };
}

export function serializeItinerary({ startMs, endMs, legs, ...summary }: Itinerary): Entity {
  return {
    ...summary,
    startAt: formatIsoTime(startMs),
    endAt: formatIsoTime(endMs),
    legs: legs.map(serializeLeg),
  };
}

function serializeLeg(leg: Leg): Entity {
  const common = {
    mode: leg.mode,
    routeId: leg.mode === 'walk' ? null : leg.route.id,
    fromStopId: leg.fromStop?.id ?? null,
    toStopId: leg.toStop?.id ?? null,
    fromStopName: leg.fromStop?.name.en ?? null,
    toStopName: leg.toStop?.name.en ?? null,
    startAt: formatIsoTime(leg.startMs),
    endAt: formatIsoTime(leg.endMs),
  };
  if (leg.mode === 'walk') {
    const { distanceM, exitLabel, entranceLabel, polyline } = leg;
    return { ...common, fareHkd: 0, distanceM, exitLabel, entranceLabel, polyline };
  }
  return {
    ...common,
    routeName: getRouteName(leg.route),
    direction: leg.pattern.direction,
    destination: leg.pattern.destination.en,
    stopIds: leg.stopTimes.map(({ stop }) => stop.id),
    alternativeRouteIds: leg.alternativeRoutes.map((route) => route.id),
    fareHkd: leg.fareHkd,
    isFareIncluded: leg.isFareIncluded,
    isLastDeparture: leg.isLastDeparture,
    nextDepartureAt: leg.nextDepartureMs === null ? null : formatIsoTime(leg.nextDepartureMs),
    polyline: leg.polyline,
  };
}

function getRouteName(route: Route): string {
  return route.shortName || (route.lineName ?? route.longName).en;
}
