import type { Coordinate } from '../geo';

/** One position from the device. */
export interface PositionFix extends Coordinate {
  accuracyM: number;
  timeMs: number;
}
