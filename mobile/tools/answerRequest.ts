/** Answers one line of `query:feed` with the app's own core. */
import { planJourney } from '../src/core/planner/planJourney';
import { searchTimetable } from '../src/core/search/searchTimetable';
import { formatIsoTime } from '../src/core/time';
import { findNearbyStops } from '../src/core/timetable/nearby';
import { getRouteStatus } from '../src/core/timetable/serviceStatus';
import { getNextDepartures } from '../src/core/timetable/stopServices';
import type { Route, Stop, Timetable } from '../src/core/timetable/types';
import { feedRequestSchema, type FeedRequest } from './feedRequests';
import {
  serializeDeparture,
  serializeItinerary,
  serializeRoute,
  serializeStop,
  type Entity,
} from './specEntities';

type RequestOf<Type> = Extract<FeedRequest, { type: Type }>;

class InvalidRequestError extends Error {}

/** The reply to `line`, or `{error}` when it is not a valid request. */
export async function answerRequest(timetable: Timetable, line: string): Promise<Entity> {
  try {
    const request = parseRequest(line);
    switch (request.type) {
      case 'search':
        return answerSearch(timetable, request);
      case 'nearby':
        return answerNearby(timetable, request);
      case 'departures':
        return answerDepartures(timetable, request);
      case 'plan':
        return await answerPlan(timetable, request);
    }
  } catch (error) {
    if (error instanceof SyntaxError) return { error: `request is not JSON: ${error.message}` };
    if (error instanceof InvalidRequestError) return { error: error.message };
    throw error;
  }
}

function parseRequest(line: string): FeedRequest {
  const result = feedRequestSchema.safeParse(JSON.parse(line));
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'request'}: ${message}`,
  );
  throw new InvalidRequestError(messages.join('; '));
}

function getStop(timetable: Timetable, field: string, stopId: string): Stop {
  const stop = timetable.stopsById.get(stopId);
  if (!stop) throw new InvalidRequestError(`${field}: the feed has no stop with id "${stopId}"`);
  return stop;
}

function answerSearch(timetable: Timetable, request: RequestOf<'search'>): Entity {
  const { routes, stops } = searchTimetable(timetable, request);
  const describeStatus = (route: Route) => {
    if (request.departAt === undefined) return {};
    const status = getRouteStatus(timetable, route, request.departAt);
    const nextMs = status.kind === 'running' ? null : status.nextDepartureMs;
    return {
      isRunning: status.kind === 'running',
      nextDepartureAt: nextMs === null ? null : formatIsoTime(nextMs),
    };
  };
  return {
    routes: routes.map((route) => ({ ...serializeRoute(route), ...describeStatus(route) })),
    stops: stops.map(serializeStop),
  };
}

function answerNearby(timetable: Timetable, position: RequestOf<'nearby'>): Entity {
  const { radiusM, stops } = findNearbyStops(timetable, position);
  return {
    radiusM,
    stops: stops.map(({ stop, distanceM }) => ({
      ...serializeStop(stop),
      distanceM: Math.round(distanceM),
    })),
  };
}

function answerDepartures(timetable: Timetable, request: RequestOf<'departures'>): Entity {
  const nowMs = request.departAt ?? Date.now();
  const stop = getStop(timetable, 'stopId', request.stopId);
  const departures = getNextDepartures(timetable, stop, nowMs);
  return { arrivals: departures.map((item) => serializeDeparture(timetable, item, nowMs)) };
}

async function answerPlan(timetable: Timetable, request: RequestOf<'plan'>): Promise<Entity> {
  const getStopId = (field: 'fromStopId' | 'toStopId') =>
    request[field] && getStop(timetable, field, request[field]).id;
  const itineraries = await planJourney(timetable, {
    from: { lat: request.fromLat, lon: request.fromLon, stopId: getStopId('fromStopId') },
    to: { lat: request.toLat, lon: request.toLon, stopId: getStopId('toStopId') },
    timeKind: request.arriveBy === undefined ? 'departAt' : 'arriveBy',
    timeMs: request.arriveBy ?? request.departAt ?? Date.now(),
  });
  return { itineraries: itineraries.map(serializeItinerary) };
}
