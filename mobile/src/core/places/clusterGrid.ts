/** The grid by which the server groups places for the map. */
import clamp from 'lodash/clamp';
import orderBy from 'lodash/orderBy';

import { getDistanceM, METRES_PER_LATITUDE_DEGREE, type Coordinate } from '../geo';
import type { PlaceCluster } from './types';

/** The viewport's bounds are optional; without them the grid covers the whole search circle. */
export interface ClusterGrid {
  cellSizeM: number;
  west?: number;
  south?: number;
  east?: number;
  north?: number;
}

export interface Camera {
  centre: Coordinate;
  zoom: number;
}

const CELL_SIZE_PX = 64;
const CELL_SIZE_LIMITS_M = [5, 14_000] as const;
const CELLS_PER_RADIUS = 2.5;
const MIN_GAP_IN_CELLS = 0.62;
/** MapLibre's world is 512 px wide at zoom 0. */
const EQUATOR_METRES_PER_PX = (360 * METRES_PER_LATITUDE_DEGREE) / 512;

function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** The south-west and north-east corners of the square that encloses a circle. */
export function getCircleCorners({ lat, lon }: Coordinate, radiusM: number): Coordinate[] {
  const latRadius = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(lat);
  return [-1, 1].map((sign) => ({
    lat: clamp(lat + sign * latRadius, -90, 90),
    lon: clamp(lon + sign * lonRadius, -180, 180),
  }));
}

/** For a map that shows the whole circle and has not yet reported its camera. */
export function createCircleGrid(radiusM: number): ClusterGrid {
  return { cellSizeM: Math.round(radiusM / CELLS_PER_RADIUS) };
}

/** `viewSizePx` is the longer side of the map. */
export function createCameraGrid({ centre, zoom }: Camera, viewSizePx: number): ClusterGrid {
  const getMetresPerPx = (zoomLevel: number): number =>
    // The cell size ignores small changes of latitude and zoom, so that panning keeps the clusters.
    (EQUATOR_METRES_PER_PX * getLongitudeScale(Math.round(centre.lat))) / 2 ** zoomLevel;
  const cellSizeM = CELL_SIZE_PX * getMetresPerPx(Math.round(zoom * 2) / 2);
  const [southWest, northEast] = getCircleCorners(centre, 0.6 * viewSizePx * getMetresPerPx(zoom));
  return {
    cellSizeM: clamp(Math.round(cellSizeM), ...CELL_SIZE_LIMITS_M),
    west: southWest.lon,
    south: southWest.lat,
    east: northEast.lon,
    north: northEast.lat,
  };
}

/**
 * Each marker sits at the mean of its cell's places, so those of neighbouring cells can overlap.
 * This adds such a marker to the larger one. Two single places are small enough to stay apart.
 */
export function mergeOverlappingClusters(
  clusters: PlaceCluster[],
  cellSizeM: number,
): PlaceCluster[] {
  const merged: PlaceCluster[] = [];
  for (const cluster of orderBy(clusters, 'count', 'desc')) {
    const neighbour = merged.find(
      (other) => other.count > 1 && getDistanceM(other, cluster) < cellSizeM * MIN_GAP_IN_CELLS,
    );
    if (neighbour) {
      neighbour.count += cluster.count;
    } else {
      merged.push({ ...cluster });
    }
  }
  return merged;
}
