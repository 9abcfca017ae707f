import { METRES_PER_LATITUDE_DEGREE } from '../geo';
import type { PositionFix, Ride } from './types';

type RidePoint = Ride['points'][number];

/** Projections closer together along the ride than this belong to the same pass. */
const MIN_PASS_SEPARATION_M = 80;
const ROUNDING_M = 0.01;

interface Projection {
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  alongM: number;
  distanceM: number;
}

function projectOntoSegment(fix: PositionFix, from: RidePoint, to: RidePoint): Projection {
  const metresPerLonDegree = METRES_PER_LATITUDE_DEGREE * Math.cos((fix.lat * Math.PI) / 180);
  const fixX = (fix.lon - from.lon) * metresPerLonDegree;
  const fixY = (fix.lat - from.lat) * METRES_PER_LATITUDE_DEGREE;
  const toX = (to.lon - from.lon) * metresPerLonDegree;
  const toY = (to.lat - from.lat) * METRES_PER_LATITUDE_DEGREE;
  const unboundedFraction = (fixX * toX + fixY * toY) / (toX * toX + toY * toY || 1);
  const fraction = Math.min(Math.max(unboundedFraction, 0), 1);
  return {
    fraction,
    alongM: from.alongM + fraction * (to.alongM - from.alongM),
    distanceM: Math.hypot(fixX - fraction * toX, fixY - fraction * toY),
  };
}

/** The nearest point of each pass that the ride makes by `fix`, in ascending order. */
export function findPassesAlongM({ points }: Ride, fix: PositionFix): number[] {
  const projections = points
    .slice(1)
    .map((to, index) => projectOntoSegment(fix, points[index], to));
  const localMinima = projections.filter(
    ({ distanceM, fraction }, index) =>
      distanceM <= points[index + 1].corridorM + fix.accuracyM &&
      // A segment's end is no minimum if the adjoining segment leads nearer.
      !(fraction === 0 && projections[index - 1]?.distanceM < distanceM - ROUNDING_M) &&
      !(fraction === 1 && projections[index + 1]?.distanceM < distanceM - ROUNDING_M),
  );
  const passesAlongM: number[] = [];
  for (const { alongM } of localMinima.sort(
    (first, second) => first.distanceM - second.distanceM,
  )) {
    if (passesAlongM.every((passM) => Math.abs(passM - alongM) >= MIN_PASS_SEPARATION_M)) {
      passesAlongM.push(alongM);
    }
  }
  return passesAlongM.sort((first, second) => first - second);
}
