import type { Polyline } from '../geo';
import { getPatternStopCount } from './patterns';
import { COORDINATE_SCALE, type Pattern, type Timetable } from './types';

/** The path of `pattern` from the stop at `fromSeq` to the stop at `toSeq`, through each stop. */
export function getPatternPolyline(
  timetable: Timetable,
  pattern: Pattern,
  fromSeq = 1,
  toSeq = getPatternStopCount(timetable, pattern),
): Polyline {
  const { arrays } = timetable;
  const polyline: Polyline = [];
  for (let seq = fromSeq; seq <= toSeq; seq++) {
    const position = arrays.patternStopStarts[pattern.index] + seq - 1;
    let lat = arrays.stopLats[arrays.patternStops[position]];
    let lon = arrays.stopLons[arrays.patternStops[position]];
    polyline.push([lat / COORDINATE_SCALE, lon / COORDINATE_SCALE]);
    if (seq === toSeq) break;

    const shape = arrays.patternStopShapes[position];
    for (let point = arrays.shapeStarts[shape]; point < arrays.shapeStarts[shape + 1]; point++) {
      lat += arrays.shapeLatDeltas[point];
      lon += arrays.shapeLonDeltas[point];
      polyline.push([lat / COORDINATE_SCALE, lon / COORDINATE_SCALE]);
    }
  }
  return polyline;
}
