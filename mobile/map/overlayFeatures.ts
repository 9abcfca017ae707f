/** A scene's lines, markers, circle and position as GeoJSON, told apart by `kind`. */
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';

import type { MapScene } from '../src/components/map/messages';
import { METRES_PER_LATITUDE_DEGREE, type Coordinate, type Polyline } from '../src/core/geo';

const CIRCLE_SEGMENT_COUNT = 96;

export function convertPolyline(polyline: Polyline): Position[] {
  return polyline.map(([lat, lon]) => [lon, lat]);
}

function createFeature(geometry: Geometry, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry, properties };
}

function createPoint({ lat, lon }: Coordinate, properties: Feature['properties']): Feature {
  return createFeature({ type: 'Point', coordinates: [lon, lat] }, properties);
}

function createCircle({ centre, radiusM }: NonNullable<MapScene['circle']>): Feature {
  const latRadius = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lonRadius = latRadius / Math.cos((centre.lat * Math.PI) / 180);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [centre.lon + lonRadius * Math.cos(angle), centre.lat + latRadius * Math.sin(angle)];
  });
  return createFeature({ type: 'Polygon', coordinates: [ring] }, { kind: 'circle' });
}

export function buildOverlayFeatures(scene: MapScene): FeatureCollection {
  const { circle, lines, markers, userPosition } = scene;
  return {
    type: 'FeatureCollection',
    features: [
      ...(circle ? [createCircle(circle)] : []),
      ...lines.map(({ polyline, color, isDotted }) =>
        createFeature(
          { type: 'LineString', coordinates: convertPolyline(polyline) },
          { kind: isDotted ? 'dottedLine' : 'line', color },
        ),
      ),
      ...markers.map(({ id, kind, color, label = '', ...coordinate }) =>
        createPoint(coordinate, { markerId: id, kind, color, label }),
      ),
      ...(userPosition ? [createPoint(userPosition, { kind: 'user' })] : []),
    ],
  };
}
