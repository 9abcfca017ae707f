/** The names on the street map, in the rider's language. In a collision, the later layer has priority. */
import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import type { MapScene } from '../src/components/map/messages';
import { IS_STREET } from './baseLayers';
import { FONTS, matchKinds, scaleByZoom } from './expressions';

interface LabelGroup {
  id: string;
  sourceLayer: string;
  filter: ExpressionSpecification;
  zoomRange: [min: number, max: number];
  color: keyof MapScene['colors'];
  layout?: SymbolLayerSpecification['layout'];
}

const MAX_ZOOM = 24;

const DISTRICT_LAYOUT: LabelGroup['layout'] = {
  'text-font': FONTS.medium,
  'text-size': scaleByZoom({ 9: 11, 15: 14 }),
  'text-padding': 16,
};

function matchPlaceTypes(...types: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind_detail'], ['literal', types]];
}

const LABEL_GROUPS: LabelGroup[] = [
  {
    id: 'village-names',
    sourceLayer: 'places',
    filter: matchPlaceTypes('village', 'quarter'),
    zoomRange: [13, 15.5],
    color: 'label',
    layout: { 'text-padding': 20 },
  },
  {
    id: 'park-names',
    sourceLayer: 'pois',
    filter: ['all', matchKinds('park', 'peak'), ['>=', ['zoom'], ['get', 'min_zoom']]],
    zoomRange: [14, MAX_ZOOM],
    color: 'parkLabel',
  },
  {
    id: 'street-names',
    sourceLayer: 'roads',
    filter: IS_STREET,
    zoomRange: [14, MAX_ZOOM],
    color: 'label',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-size': scaleByZoom({ 14: 10, 18: 13 }),
      'text-padding': 4,
    },
  },
  {
    id: 'district-names',
    sourceLayer: 'places',
    filter: matchPlaceTypes('town', 'suburb'),
    zoomRange: [9, 15],
    color: 'label',
    layout: DISTRICT_LAYOUT,
  },
  {
    id: 'city-names',
    sourceLayer: 'places',
    filter: matchPlaceTypes('city'),
    zoomRange: [0, 9.5],
    color: 'label',
    layout: DISTRICT_LAYOUT,
  },
  {
    id: 'station-names',
    sourceLayer: 'pois',
    filter: matchKinds('station'),
    zoomRange: [15, MAX_ZOOM],
    color: 'stationLabel',
    layout: { 'text-font': FONTS.medium, 'text-size': 12, 'text-padding': 16 },
  },
];

export function buildBaseLabelLayers({ colors, language }: MapScene): SymbolLayerSpecification[] {
  const nameKey = language === 'zh' ? 'name:zh-Hant' : 'name:en';
  return LABEL_GROUPS.map(({ id, sourceLayer, filter, zoomRange, color, layout }) => ({
    id,
    type: 'symbol',
    source: 'archive',
    'source-layer': sourceLayer,
    filter,
    minzoom: zoomRange[0],
    maxzoom: zoomRange[1],
    layout: {
      'text-field': ['coalesce', ['get', nameKey], ['get', 'name']],
      'text-font': FONTS.regular,
      'text-size': 11,
      'text-max-width': 7,
      'text-padding': 8,
      ...layout,
    },
    paint: { 'text-color': colors[color], 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
  }));
}
