import { getDistanceM } from '../geo';
import { getPatternStop } from '../timetable/patterns';
import { getPatternPolyline } from '../timetable/shapes';
import type { Pattern, Timetable } from '../timetable/types';
import type { Ride } from './types';

const ROAD_CORRIDOR_M = 40;
/** A ferry's course varies from crossing to crossing. */
const FERRY_CORRIDOR_M = 400;
/** A hop without a shape is a straight line, which the road leaves by this share of its length. */
const UNSHAPED_CORRIDOR_RATIO = 0.35;
/** After a long last hop, such as a highway, the previous stop would be far too early. */
const MAX_ALERT_DISTANCE_M = 2000;

export interface RideRequest {
  pattern: Pattern;
  fromSeq: number;
  toSeq: number;
  boardingTimeMs?: number;
}

export function buildRide(timetable: Timetable, request: RideRequest): Ride {
  const { pattern, fromSeq, toSeq, boardingTimeMs = null } = request;
  if (toSeq <= fromSeq) {
    throw new RangeError(`toSeq must be greater than fromSeq (${fromSeq}), got ${toSeq}`);
  }
  const isFerry = timetable.routes[pattern.routeIndex].mode === 'ferry';
  const minCorridorM = isFerry ? FERRY_CORRIDOR_M : ROAD_CORRIDOR_M;
  const { stop, offsetSeconds: startSeconds } = getPatternStop(timetable, pattern, fromSeq);
  const points = [{ lat: stop.lat, lon: stop.lon, alongM: 0, corridorM: minCorridorM }];
  const stops = [{ alongM: 0, offsetSeconds: 0 }];

  for (let seq = fromSeq + 1; seq <= toSeq; seq++) {
    const hopPoints = getPatternPolyline(timetable, pattern, seq - 1, seq).slice(1);
    for (const [lat, lon] of hopPoints) {
      const previous = points[points.length - 1];
      const lengthM = getDistanceM(previous, { lat, lon });
      const detourM = hopPoints.length === 1 ? lengthM * UNSHAPED_CORRIDOR_RATIO : 0;
      const corridorM = Math.max(minCorridorM, Math.round(detourM));
      points.push({ lat, lon, alongM: previous.alongM + lengthM, corridorM });
    }
    const offsetSeconds = getPatternStop(timetable, pattern, seq).offsetSeconds - startSeconds;
    stops.push({ alongM: points[points.length - 1].alongM, offsetSeconds });
  }
  return { points, stops, boardingTimeMs };
}

export function getLengthM({ stops }: Ride): number {
  return stops[stops.length - 1].alongM;
}

/** Where the alert is due: at the stop before the last, or halfway on a ride of one hop. */
export function getAlertAlongM(ride: Ride): number {
  const lengthM = getLengthM(ride);
  const previousStopM = ride.stops[ride.stops.length - 2].alongM || lengthM / 2;
  return Math.max(previousStopM, lengthM - MAX_ALERT_DISTANCE_M);
}

/** The scheduled time from the first stop to `alongM`. */
export function getScheduledMs({ stops }: Ride, alongM: number): number {
  const nextIndex = stops.findIndex((stop) => stop.alongM > alongM);
  if (nextIndex === -1) {
    return stops[stops.length - 1].offsetSeconds * 1000;
  }
  const [previous, next] = [stops[nextIndex - 1], stops[nextIndex]];
  const fraction = (alongM - previous.alongM) / (next.alongM - previous.alongM);
  return (previous.offsetSeconds + fraction * (next.offsetSeconds - previous.offsetSeconds)) * 1000;
}
