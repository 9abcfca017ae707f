/** Distances on the sphere. Coordinates are WGS 84 degrees. */

export interface Coordinate {
  lat: number;
  lon: number;
}

export type Polyline = [lat: number, lon: number][];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const METRES_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
export const HONG_KONG_CENTRE: Coordinate = { lat: 22.302, lon: 114.172 };

/** The haversine distance in metres. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Whether `coordinate` lies in the bounding box that the timetable covers. */
export function isInHongKong({ lat, lon }: Coordinate): boolean {
  return lat >= 22.13 && lat <= 22.58 && lon >= 113.8 && lon <= 114.51;
}

/** `lat,lon`, as links and the API write it. It also identifies a point. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat},${lon}`;
}
