/** Straight walks that cross water only by a bridge. */
import { getDistanceM, METRES_PER_LATITUDE_DEGREE, type Coordinate } from '../geo';
import { cachePerTimetable } from '../timetable/cachePerTimetable';
import { COORDINATE_SCALE, type Timetable } from '../timetable/types';

export interface WalkPath {
  points: Coordinate[];
  distanceM: number;
}

/** Metres east and north of the centre. */
interface Point {
  x: number;
  y: number;
}

interface Segment {
  start: Point;
  end: Point;
}

const BLOCK_POINT_COUNT = 32;

/** Runs of consecutive barrier segments with their bounding boxes, in array units. */
const getBarrierBlocks = cachePerTimetable(({ arrays }) => {
  const blocks = [];
  for (let barrier = 0; barrier < arrays.barrierStarts.length - 1; barrier++) {
    const lastPoint = arrays.barrierStarts[barrier + 1] - 1;
    for (let first = arrays.barrierStarts[barrier]; first < lastPoint; first += BLOCK_POINT_COUNT) {
      const last = Math.min(first + BLOCK_POINT_COUNT, lastPoint);
      const lats = arrays.barrierLats.subarray(first, last + 1);
      const lons = arrays.barrierLons.subarray(first, last + 1);
      const [south, north] = [Math.min(...lats), Math.max(...lats)];
      blocks.push({ first, last, south, north, west: Math.min(...lons), east: Math.max(...lons) });
    }
  }
  return blocks;
});

/**
 * Returns a function that finds the shortest walk of at most `radiusM` from `centre`, or null.
 * A position fix can fall just beyond a shore, so a walk may cross one shore that is within
 * `shoreToleranceM` of `centre`.
 */
export function createWalkFinder(
  timetable: Timetable,
  centre: Coordinate,
  radiusM: number,
  shoreToleranceM: number,
): (destination: Coordinate) => WalkPath | null {
  const area = createArea(centre, radiusM);
  const segments = findSegments(timetable, area);
  const isClear = (from: Coordinate, to: Coordinate) =>
    !crossesWater(
      segments,
      area.project(from),
      area.project(to),
      from === centre ? shoreToleranceM : 0,
    );
  const bridges = findBridges(timetable, area)
    .map((bridge) => ({ ...bridge, farEndM: getDistanceM(centre, bridge.near) + bridge.lengthM }))
    .filter(({ near, farEndM }) => farEndM <= radiusM && isClear(centre, near));

  return (destination) => {
    const straightM = getDistanceM(centre, destination);
    if (straightM > radiusM) return null;
    if (isClear(centre, destination))
      return { points: [centre, destination], distanceM: straightM };

    let shortest: WalkPath | null = null;
    for (const { near, far, farEndM } of bridges) {
      const distanceM = farEndM + getDistanceM(far, destination);
      if (distanceM <= (shortest?.distanceM ?? radiusM) && isClear(far, destination)) {
        shortest = { points: [centre, near, far, destination], distanceM };
      }
    }
    return shortest;
  };
}

type Area = ReturnType<typeof createArea>;

/** The square around `centre`, in array units, and its flat projection. */
function createArea(centre: Coordinate, radiusM: number) {
  const metresPerLonDegree = METRES_PER_LATITUDE_DEGREE * Math.cos((centre.lat * Math.PI) / 180);
  const latRadius = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lonRadius = radiusM / metresPerLonDegree;
  return {
    south: Math.floor((centre.lat - latRadius) * COORDINATE_SCALE),
    north: Math.ceil((centre.lat + latRadius) * COORDINATE_SCALE),
    west: Math.floor((centre.lon - lonRadius) * COORDINATE_SCALE),
    east: Math.ceil((centre.lon + lonRadius) * COORDINATE_SCALE),
    project: ({ lat, lon }: Coordinate): Point => ({
      x: (lon - centre.lon) * metresPerLonDegree,
      y: (lat - centre.lat) * METRES_PER_LATITUDE_DEGREE,
    }),
  };
}

function readCoordinate(lats: Int32Array, lons: Int32Array, index: number): Coordinate {
  return { lat: lats[index] / COORDINATE_SCALE, lon: lons[index] / COORDINATE_SCALE };
}

function findSegments(timetable: Timetable, area: Area): Segment[] {
  const { barrierLats, barrierLons } = timetable.arrays;
  const getPoint = (index: number) => area.project(readCoordinate(barrierLats, barrierLons, index));
  const segments: Segment[] = [];
  for (const block of getBarrierBlocks(timetable)) {
    if (block.north < area.south || block.south > area.north) continue;
    if (block.east < area.west || block.west > area.east) continue;
    for (let index = block.first; index < block.last; index++) {
      segments.push({ start: getPoint(index), end: getPoint(index + 1) });
    }
  }
  return segments;
}

/** Each bridge end in `area`, as the near end of a crossing. */
function findBridges({ arrays }: Timetable, area: Area) {
  const { bridgeLats, bridgeLons, bridgeMetres } = arrays;
  const bridges = [];
  for (let end = 0; end < bridgeLats.length; end++) {
    if (bridgeLats[end] < area.south || bridgeLats[end] > area.north) continue;
    if (bridgeLons[end] < area.west || bridgeLons[end] > area.east) continue;
    const otherEnd = end % 2 === 0 ? end + 1 : end - 1;
    bridges.push({
      near: readCoordinate(bridgeLats, bridgeLons, end),
      far: readCoordinate(bridgeLats, bridgeLons, otherEnd),
      lengthM: bridgeMetres[Math.floor(end / 2)],
    });
  }
  return bridges;
}

/** Whether the line meets two shores, or one that is farther than `toleranceM` from `from`. */
function crossesWater(segments: Segment[], from: Point, to: Point, toleranceM: number): boolean {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const lineConstant = deltaX * from.y - deltaY * from.x;
  let crossingCount = 0;
  for (let index = 0; index < segments.length; index++) {
    const { start, end } = segments[index];
    const startSide = deltaX * start.y - deltaY * start.x - lineConstant;
    const endSide = deltaX * end.y - deltaY * end.x - lineConstant;
    if (startSide > 0 === endSide > 0) continue;

    const share = startSide / (startSide - endSide);
    const crossingX = start.x + share * (end.x - start.x) - from.x;
    const crossingY = start.y + share * (end.y - start.y) - from.y;
    const lengthM = Math.hypot(deltaX, deltaY);
    const alongM = (crossingX * deltaX + crossingY * deltaY) / lengthM;
    if (alongM < 0 || alongM > lengthM) continue;

    crossingCount++;
    if (crossingCount > 1 || alongM > toleranceM) return true;
  }
  return false;
}
