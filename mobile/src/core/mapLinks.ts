/** Links for shared messages, built from coordinates alone. The app itself never requests them. */
import type { Coordinate } from './geo';

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function createPointLink(point: Coordinate): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinate(point)}`;
}

export function createDirectionsLink(from: Coordinate, to: Coordinate): string {
  const endpoints = `origin=${formatCoordinate(from)}&destination=${formatCoordinate(to)}`;
  return `https://www.google.com/maps/dir/?api=1&${endpoints}&travelmode=transit`;
}
