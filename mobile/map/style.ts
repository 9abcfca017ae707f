import type { GeoJSON } from 'geojson';
import type { ExpressionSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapScene } from '../src/components/map/messages';
import type { Polyline } from '../src/core/geo';
import { buildBaseLabelLayers } from './baseLabelLayers';
import { buildBaseLayers } from './baseLayers';
import { scaleByZoom } from './expressions';
import { buildOverlayFeatures, convertPolyline } from './overlayFeatures';
import { buildLineLayers, buildMarkerLayers } from './overlayLayers';
import { ARCHIVE_URL, WORLD_URL } from './sources';

const NO_FEATURES: GeoJSON = { type: 'FeatureCollection', features: [] };

export interface Backdrop {
  /** The world outline is costly to prepare, so it waits until the camera leaves the archive. */
  isWorldShown: boolean;
  network: Polyline[];
}

/** The outline's error is kilometres, so the ocean fades out at zooms where it would cover streets. */
function getOceanColor({ colors, hasArchive }: MapScene): ExpressionSpecification {
  // With the archive it stays longer, to continue the sea around the whole of Hong Kong.
  const lastZoom = hasArchive ? 11 : 8;
  return ['interpolate', ['linear'], ['zoom'], lastZoom, colors.water, lastZoom + 1, colors.land];
}

/** The whole map for `scene`. MapLibre applies only what differs from its current style. */
export function buildStyle(scene: MapScene, backdrop: Backdrop): StyleSpecification {
  const { colors, hasArchive } = scene;
  const networkLines = backdrop.network.map(convertPolyline);
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...(hasArchive && { archive: { type: 'vector', url: ARCHIVE_URL } }),
      world: { type: 'geojson', data: backdrop.isWorldShown ? WORLD_URL : NO_FEATURES },
      network: { type: 'geojson', data: { type: 'MultiLineString', coordinates: networkLines } },
      overlay: { type: 'geojson', data: buildOverlayFeatures(scene), tolerance: 0.1 },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': backdrop.isWorldShown ? getOceanColor(scene) : colors.land },
      },
      { id: 'world', type: 'fill', source: 'world', paint: { 'fill-color': colors.land } },
      {
        id: 'network',
        type: 'line',
        source: 'network',
        paint: { 'line-color': colors.railway, 'line-width': scaleByZoom({ 10: 1, 17: 4 }) },
      },
      ...(hasArchive ? [...buildBaseLayers(colors), ...buildBaseLabelLayers(scene)] : []),
      ...buildLineLayers(colors),
      ...buildMarkerLayers(colors),
    ],
  };
}
