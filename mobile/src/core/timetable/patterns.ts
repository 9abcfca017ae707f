/** Accessors for the stops of a pattern. `seq` starts at 1. */
import { CAN_ALIGHT, CAN_BOARD, type Pattern, type Stop, type Timetable } from './types';

/** One call of a pattern at a stop. A loop calls at a stop twice, with two values of `seq`. */
export interface PatternStop {
  pattern: Pattern;
  stop: Stop;
  seq: number;
  /** Seconds after the departure from the first stop. */
  offsetSeconds: number;
  canBoard: boolean;
  canAlight: boolean;
}

export function getPatternStopCount({ arrays }: Timetable, pattern: Pattern): number {
  return arrays.patternStopStarts[pattern.index + 1] - arrays.patternStopStarts[pattern.index];
}

export function getPatternStop(timetable: Timetable, pattern: Pattern, seq: number): PatternStop {
  const { arrays } = timetable;
  const position = arrays.patternStopStarts[pattern.index] + seq - 1;
  return {
    pattern,
    stop: timetable.stops[arrays.patternStops[position]],
    seq,
    offsetSeconds: arrays.patternStopOffsets[position],
    canBoard: (arrays.patternStopFlags[position] & CAN_BOARD) !== 0,
    canAlight: (arrays.patternStopFlags[position] & CAN_ALIGHT) !== 0,
  };
}

export function getPatternStops(timetable: Timetable, pattern: Pattern): PatternStop[] {
  return Array.from({ length: getPatternStopCount(timetable, pattern) }, (_, index) =>
    getPatternStop(timetable, pattern, index + 1),
  );
}

/** Every call at `stop`, ordered by pattern and `seq`. */
export function getStopVisits(timetable: Timetable, stop: Stop): PatternStop[] {
  const { stopVisitStarts, stopVisitPatterns, stopVisitPositions } = timetable.arrays;
  const visits: PatternStop[] = [];
  for (let visit = stopVisitStarts[stop.index]; visit < stopVisitStarts[stop.index + 1]; visit++) {
    const pattern = timetable.patterns[stopVisitPatterns[visit]];
    visits.push(getPatternStop(timetable, pattern, stopVisitPositions[visit] + 1));
  }
  return visits;
}
