/** Builds the timetable's objects from the columns of a feed. */
import type { BilingualText } from '../language';
import type { Columns } from './feedTables';
import {
  COORDINATE_SCALE,
  type Agency,
  type Entrance,
  type FeedArrays,
  type Landmark,
  type Mode,
  type Pattern,
  type Route,
  type Stop,
  type Timetable,
} from './types';

export function buildAgencies(columns: Columns<'agency'>): Agency[] {
  return columns.id.map((id, index) => ({
    id,
    name: { en: columns.name_en[index], zh: columns.name_zh[index] },
    mode: columns.mode[index] as Mode,
  }));
}

export function buildStops(
  columns: Columns<'stop'>,
  arrays: FeedArrays,
): Pick<Timetable, 'stops' | 'stopsById'> {
  const stopsById = new Map<string, Stop>();
  const stops = columns.id.map((id, index) => {
    const stop: Stop = {
      index,
      id,
      codes: splitList(columns.codes[index]),
      name: { en: columns.name_en[index], zh: columns.name_zh[index] },
      lat: arrays.stopLats[index] / COORDINATE_SCALE,
      lon: arrays.stopLons[index] / COORDINATE_SCALE,
      mode: columns.mode[index] as Mode,
      searchKeys: columns.search_keys[index],
      nameRank: Number(columns.name_rank[index]),
    };
    stopsById.set(id, stop);
    return stop;
  });
  return { stops, stopsById };
}

export function buildRoutes(
  columns: Columns<'route'>,
  patterns: Pattern[],
): Pick<Timetable, 'routes' | 'routesById'> {
  const routesById = new Map<string, Route>();
  const routes = columns.id.map((id, index) => {
    const route: Route = {
      index,
      id,
      agencyIds: splitList(columns.agency_ids[index]),
      shortName: columns.short_name[index],
      longName: { en: columns.long_name_en[index], zh: columns.long_name_zh[index] },
      lineName: joinOptionalText(columns.line_name_en[index], columns.line_name_zh[index]),
      mode: columns.mode[index] as Mode,
      color: columns.color[index] || null,
      region: (columns.region[index] || null) as Route['region'],
      isCircular: columns.is_circular[index] === '1',
      fareNetwork: (columns.fare_network[index] || null) as Route['fareNetwork'],
      searchKeys: columns.search_keys[index],
      patterns: [],
    };
    routesById.set(id, route);
    for (const variantId of splitList(columns.variant_ids[index])) routesById.set(variantId, route);
    return route;
  });
  for (const pattern of patterns) routes[pattern.routeIndex].patterns.push(pattern);
  return { routes, routesById };
}

export function buildPatterns(columns: Columns<'pattern'>): Pattern[] {
  return columns.route_index.map((routeIndex, index) => ({
    index,
    routeIndex: Number(routeIndex),
    direction: columns.direction[index] === '1' ? 1 : 2,
    kind: columns.kind[index] as Pattern['kind'],
    origin: { en: columns.origin_en[index], zh: columns.origin_zh[index] },
    destination: { en: columns.destination_en[index], zh: columns.destination_zh[index] },
    label: joinOptionalText(columns.label_en[index], columns.label_zh[index]),
  }));
}

export function groupEntrances(columns: Columns<'entrance'>): Map<number, Entrance[]> {
  const entrancesByStopIndex = new Map<number, Entrance[]>();
  columns.stop_index.map(Number).forEach((stopIndex, row) => {
    const entrances = entrancesByStopIndex.get(stopIndex) ?? [];
    entrances.push({
      label: columns.label[row],
      lat: Number(columns.lat[row]),
      lon: Number(columns.lon[row]),
    });
    entrancesByStopIndex.set(stopIndex, entrances);
  });
  return entrancesByStopIndex;
}

export function buildLandmarks(columns: Columns<'landmark'>): Landmark[] {
  return columns.kind.map((kind, index) => ({
    name: { en: columns.name_en[index], zh: columns.name_zh[index] },
    kind,
    lat: Number(columns.lat[index]),
    lon: Number(columns.lon[index]),
    searchKeys: columns.search_keys[index],
  }));
}

/** Most lists have one item, for which `split` is needlessly slow. */
function splitList(list: string): string[] {
  if (list === '') return [];
  return list.includes('|') ? list.split('|') : [list];
}

function joinOptionalText(en: string, zh: string): BilingualText | null {
  return en === '' && zh === '' ? null : { en, zh };
}
