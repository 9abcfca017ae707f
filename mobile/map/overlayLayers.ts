/** The layers that draw `overlayFeatures`. All are on the canvas, so a captured image has them. */
import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  LayerSpecification,
} from 'maplibre-gl';

import type { MapScene } from '../src/components/map/messages';
import { FONTS, matchKinds, scaleByZoom } from './expressions';
import { getIconId } from './icons';

type MapColors = MapScene['colors'];

const source = 'overlay';
const FEATURE_COLOR: ExpressionSpecification = ['get', 'color'];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

function createCircleLayer(
  id: string,
  kind: string,
  paint: CircleLayerSpecification['paint'],
): CircleLayerSpecification {
  return { id, type: 'circle', source, filter: matchKinds(kind), paint };
}

export function buildLineLayers(colors: MapColors): LayerSpecification[] {
  return [
    {
      id: 'circle-area',
      type: 'fill',
      source,
      filter: matchKinds('circle'),
      paint: { 'fill-color': colors.radius, 'fill-opacity': 0.06 },
    },
    {
      id: 'circle-edge',
      type: 'line',
      source,
      filter: matchKinds('circle'),
      paint: { 'line-color': colors.radius, 'line-opacity': 0.55, 'line-width': 1.5 },
    },
    {
      id: 'line-casings',
      type: 'line',
      source,
      filter: matchKinds('line'),
      layout: ROUND_LINE,
      paint: { 'line-color': colors.casing, 'line-width': scaleByZoom({ 10: 6.5, 17: 11 }) },
    },
    {
      id: 'lines',
      type: 'line',
      source,
      filter: matchKinds('line'),
      layout: ROUND_LINE,
      paint: { 'line-color': FEATURE_COLOR, 'line-width': scaleByZoom({ 10: 4, 17: 7 }) },
    },
    // Symbols stay round at every zoom, which the dots of a dash pattern do not. Along a solid line
    // they are invisible, and keep the names of the street map from running under it.
    {
      id: 'line-dots',
      type: 'symbol',
      source,
      filter: matchKinds('line', 'dottedLine'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 8,
        'icon-image': getIconId('dot', colors.casing),
        'icon-allow-overlap': true,
        'icon-padding': 0,
      },
      paint: { 'icon-opacity': ['case', matchKinds('dottedLine'), 1, 0] },
    },
  ];
}

export function buildMarkerLayers(colors: MapColors): LayerSpecification[] {
  const casing = { 'circle-stroke-color': colors.casing, 'circle-stroke-width': 2.5 };
  return [
    createCircleLayer('stops', 'stop', {
      'circle-color': colors.casing,
      'circle-radius': scaleByZoom({ 10: 2, 13: 3.2, 17: 5.5 }),
      'circle-stroke-color': FEATURE_COLOR,
      'circle-stroke-width': scaleByZoom({ 10: 1.2, 13: 2, 17: 3 }),
    }),
    createCircleLayer('user-halo', 'user', {
      'circle-color': colors.userLocation,
      'circle-opacity': 0.18,
      'circle-radius': 17,
    }),
    createCircleLayer('user', 'user', {
      'circle-color': colors.userLocation,
      'circle-radius': 6.5,
      ...casing,
    }),
    createCircleLayer('dots', 'dot', {
      'circle-color': FEATURE_COLOR,
      'circle-radius': 7,
      ...casing,
    }),
    createCircleLayer('clusters', 'cluster', {
      'circle-color': FEATURE_COLOR,
      'circle-radius': ['+', 10, ['*', 2.5, ['length', ['get', 'label']]]],
      ...casing,
    }),
    {
      id: 'marker-labels',
      type: 'symbol',
      source,
      filter: matchKinds('stop', 'dot', 'pin'),
      layout: {
        'symbol-sort-key': ['match', ['get', 'kind'], 'pin', 0, 'dot', 1, 2],
        'text-field': ['get', 'label'],
        'text-font': FONTS.bold,
        'text-size': 12,
        'text-max-width': 9,
        'text-variable-anchor': ['top', 'left', 'right'],
        'text-radial-offset': 0.9,
        'text-justify': 'auto',
      },
      paint: {
        'text-color': colors.markerLabel,
        'text-halo-color': colors.land,
        'text-halo-width': 1.6,
      },
    },
    // Labels avoid only symbols, so an invisible one keeps them off each dot.
    {
      id: 'dot-collision-boxes',
      type: 'symbol',
      source,
      filter: matchKinds('dot'),
      layout: { 'icon-image': getIconId('dot', colors.casing), 'icon-allow-overlap': true },
      paint: { 'icon-opacity': 0 },
    },
    {
      id: 'cluster-counts',
      type: 'symbol',
      source,
      filter: matchKinds('cluster'),
      layout: {
        'text-field': ['get', 'label'],
        'text-font': FONTS.bold,
        'text-size': 12,
        'text-allow-overlap': true,
        'text-padding': 8,
      },
      paint: { 'text-color': colors.clusterLabel },
    },
    {
      id: 'pins',
      type: 'symbol',
      source,
      filter: matchKinds('pin'),
      layout: {
        'icon-image': getIconId('pin', colors.casing),
        'icon-anchor': 'bottom',
        'icon-offset': [0, 3],
        'icon-padding': 0,
        'icon-allow-overlap': true,
      },
    },
  ];
}
