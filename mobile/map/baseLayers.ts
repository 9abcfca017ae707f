/** The street map, from an archive in the Protomaps schema. It has no shop icons under the pins. */
import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import type { MapScene } from '../src/components/map/messages';
import { matchKinds, scaleByZoom } from './expressions';

type MapColors = MapScene['colors'];

// prettier-ignore
const GREEN_KINDS = [
  'park', 'garden', 'wood', 'forest', 'scrub', 'grassland', 'grass', 'nature_reserve', 'wetland',
  'golf_course', 'recreation_ground', 'pitch', 'playground', 'cemetery',
];
const IS_TUNNEL: ExpressionSpecification = ['has', 'is_tunnel'];
export const IS_STREET: ExpressionSpecification = matchKinds('highway', 'major_road', 'minor_road');

function createFill(
  id: string,
  sourceLayer: string,
  color: string,
  filter: ExpressionSpecification | true = true,
): FillLayerSpecification {
  return {
    id,
    type: 'fill',
    source: 'archive',
    'source-layer': sourceLayer,
    filter: ['all', ['==', ['geometry-type'], 'Polygon'], filter],
    paint: { 'fill-color': color },
  };
}

function createRoad(
  id: string,
  filter: ExpressionSpecification,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  const layout = { 'line-join': 'round' } as const;
  return { id, type: 'line', source: 'archive', 'source-layer': 'roads', filter, layout, paint };
}

function getStreetWidth(casingPx: number): ExpressionSpecification {
  const selectByRoadClass = (
    highway: number,
    major: number,
    minor: number,
  ): ExpressionSpecification => [
    '+',
    casingPx,
    [
      'case',
      ['has', 'is_link'],
      minor,
      ['==', ['get', 'kind_detail'], 'service'],
      minor / 2,
      ['match', ['get', 'kind'], 'highway', highway, 'major_road', major, minor],
    ],
  ];
  return scaleByZoom({
    9: selectByRoadClass(0.9, 0.4, 0),
    13: selectByRoadClass(3, 1.8, 0.6),
    18: selectByRoadClass(24, 20, 14),
  });
}

export function buildBaseLayers(colors: MapColors): LayerSpecification[] {
  const isSurfaceStreet: ExpressionSpecification = ['all', IS_STREET, ['!', IS_TUNNEL]];
  return [
    createFill('earth', 'earth', colors.land),
    createFill('parks', 'landuse', colors.park, matchKinds(...GREEN_KINDS)),
    createFill('water', 'water', colors.water, ['!', matchKinds('swimming_pool', 'fountain')]),
    createFill('piers', 'landuse', colors.land, matchKinds('pier')),
    { ...createFill('buildings', 'buildings', colors.building), minzoom: 14 },
    createRoad('runways', matchKinds('aeroway'), {
      'line-color': colors.roadCasing,
      'line-width': scaleByZoom({ 10: 1, 17: 20 }),
    }),
    createRoad('tunnels', ['all', IS_STREET, IS_TUNNEL], {
      'line-color': colors.road,
      'line-opacity': 0.3,
      'line-width': getStreetWidth(0),
    }),
    {
      ...createRoad('paths', ['all', matchKinds('path'), ['!', IS_TUNNEL]], {
        'line-color': colors.road,
        'line-opacity': 0.7,
        'line-width': scaleByZoom({ 14: 0.5, 18: 2.5 }),
      }),
      minzoom: 14,
    },
    {
      ...createRoad('street-casings', isSurfaceStreet, {
        'line-color': colors.roadCasing,
        'line-width': getStreetWidth(1.2),
      }),
      minzoom: 12,
    },
    createRoad('streets', isSurfaceStreet, {
      'line-color': colors.road,
      'line-width': getStreetWidth(0),
    }),
    createRoad(
      'railways',
      ['all', matchKinds('rail'), ['!', IS_TUNNEL], ['!', ['has', 'service']]],
      {
        'line-color': colors.railway,
        'line-width': scaleByZoom({ 11: 0.6, 18: 2 }),
      },
    ),
  ];
}
