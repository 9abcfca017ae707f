/** Reads a feed file into memory. `docs/feed-format.md` describes the file. */
import { parseDayNumber } from '../time';
import {
  COORDINATE_SCALE,
  FEED_ARRAY_TYPES,
  type Agency,
  type Direction,
  type Entrance,
  type FeedArrays,
  type FeedDatabase,
  type Landmark,
  type Mode,
  type Pattern,
  type Route,
  type Stop,
  type Timetable,
} from './types';

export const FEED_FORMAT_VERSION = 1;

/** The file has another format version than `FEED_FORMAT_VERSION`. */
export class FeedFormatVersionError extends Error {
  constructor(readonly formatVersion: number) {
    super(`feed format version must be ${FEED_FORMAT_VERSION}, got ${formatVersion}`);
    this.name = 'FeedFormatVersionError';
  }
}

type OptionalText = string | null;
type Names = [en: string, zh: string];
type OptionalNames = [en: OptionalText, zh: OptionalText];

export async function readTimetable(database: FeedDatabase): Promise<Timetable> {
  const [header] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  if (header.user_version !== FEED_FORMAT_VERSION) {
    throw new FeedFormatVersionError(header.user_version);
  }
  const metadata = Object.fromEntries(
    await selectRows<[string, string]>(database, 'metadata', 'key, value'),
  );
  const holidays = await selectRows<[string]>(database, 'holiday', 'date');
  const arrays = await readArrays(database);
  const stops = await readStops(database, arrays);
  const patterns = await readPatterns(database);
  const { routes, routesById } = await readRoutes(database);
  for (const pattern of patterns) routes[pattern.routeIndex].patterns.push(pattern);
  const stopsById = new Map<string, Stop>();
  for (const stop of stops) stopsById.set(stop.id, stop);

  return {
    feedDate: metadata.feed_date,
    characterFolding: JSON.parse(metadata.character_folding),
    holidays: new Set(holidays.map(([date]) => parseDayNumber(date))),
    agencies: await readAgencies(database),
    stops,
    routes,
    patterns,
    landmarks: await readLandmarks(database),
    stopsById,
    routesById,
    entrancesByStopIndex: await readEntrances(database),
    arrays,
  };
}

/** Selects a table as one JSON value, because each row that crosses the native bridge is costly. */
async function selectRows<Row extends unknown[]>(
  database: FeedDatabase,
  table: string,
  columns: string,
  orderBy = '1',
): Promise<Row[]> {
  const [{ json }] = await database.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_array(${columns})) AS json
     FROM (SELECT ${columns} FROM "${table}" ORDER BY ${orderBy})`,
  );
  return JSON.parse(json);
}

function splitList(list: string): string[] {
  return list === '' ? [] : list.split('|');
}

async function readArrays(database: FeedDatabase): Promise<FeedArrays> {
  const rows = await database.getAllAsync<{ name: string; data: Uint8Array }>(
    'SELECT name, data FROM "array"',
  );
  const entries = Object.entries(FEED_ARRAY_TYPES).map(([name, ArrayType]) => {
    const row = rows.find((candidate) => candidate.name === name);
    if (!row) throw new Error(`feed has no array named ${name}`);
    // The copy is aligned, whereas a driver's BLOB can start at any byte of a shared buffer.
    return [name, new ArrayType(new Uint8Array(row.data).buffer)];
  });
  return Object.fromEntries(entries);
}

async function readAgencies(database: FeedDatabase): Promise<Agency[]> {
  const columns = 'id, name_en, name_zh, mode';
  const rows = await selectRows<[string, ...Names, Mode]>(
    database,
    'agency',
    columns,
    'sort_order',
  );
  return rows.map(([id, en, zh, mode]) => ({ id, name: { en, zh }, mode }));
}

async function readStops(database: FeedDatabase, arrays: FeedArrays): Promise<Stop[]> {
  const rows = await selectRows<[string, string, ...Names, Mode, string, number]>(
    database,
    'stop',
    'id, codes, name_en, name_zh, mode, search_keys, name_rank',
    'stop_index',
  );
  return rows.map(([id, codes, en, zh, mode, searchKeys, nameRank], index) => ({
    index,
    id,
    codes: splitList(codes),
    name: { en, zh },
    lat: arrays.stopLats[index] / COORDINATE_SCALE,
    lon: arrays.stopLons[index] / COORDINATE_SCALE,
    mode,
    searchKeys,
    nameRank,
  }));
}

type RouteRow = [
  id: string,
  agencyIds: string,
  shortName: string,
  ...longName: Names,
  ...lineName: OptionalNames,
  mode: Mode,
  color: OptionalText,
  region: Route['region'],
  isCircular: number,
  fareNetwork: Route['fareNetwork'],
  variantIds: string,
  searchKeys: string,
];

async function readRoutes(database: FeedDatabase) {
  const rows = await selectRows<RouteRow>(
    database,
    'route',
    `id, agency_ids, short_name, long_name_en, long_name_zh, line_name_en, line_name_zh, mode,
     color, region, is_circular, fare_network, variant_ids, search_keys`,
    'route_index',
  );
  const routesById = new Map<string, Route>();
  const routes = rows.map((row, index) => {
    const [id, agencyIds, shortName, longEn, longZh, lineEn, lineZh, ...attributes] = row;
    const [mode, color, region, isCircular, fareNetwork, variantIds, searchKeys] = attributes;
    const route: Route = {
      index,
      id,
      agencyIds: splitList(agencyIds),
      shortName,
      longName: { en: longEn, zh: longZh },
      lineName: lineEn === null || lineZh === null ? null : { en: lineEn, zh: lineZh },
      mode,
      color,
      region,
      isCircular: isCircular === 1,
      fareNetwork,
      searchKeys,
      patterns: [],
    };
    for (const routeId of [id, ...splitList(variantIds)]) routesById.set(routeId, route);
    return route;
  });
  return { routes, routesById };
}

async function readPatterns(database: FeedDatabase): Promise<Pattern[]> {
  type Row = [number, Direction, Pattern['kind'], ...Names, ...Names, ...OptionalNames];
  const rows = await selectRows<Row>(
    database,
    'pattern',
    `route_index, direction, kind, origin_en, origin_zh, destination_en, destination_zh,
     label_en, label_zh`,
    'pattern_index',
  );
  return rows.map(
    ([routeIndex, direction, kind, fromEn, fromZh, toEn, toZh, labelEn, labelZh], index) => ({
      index,
      routeIndex,
      direction,
      kind,
      origin: { en: fromEn, zh: fromZh },
      destination: { en: toEn, zh: toZh },
      label: labelEn === null || labelZh === null ? null : { en: labelEn, zh: labelZh },
    }),
  );
}

async function readEntrances(database: FeedDatabase): Promise<Map<number, Entrance[]>> {
  const rows = await selectRows<[number, string, number, number]>(
    database,
    'entrance',
    'stop_index, label, lat, lon',
  );
  const entrancesByStopIndex = new Map<number, Entrance[]>();
  for (const [stopIndex, label, lat, lon] of rows) {
    const entrances = entrancesByStopIndex.get(stopIndex) ?? [];
    entrancesByStopIndex.set(stopIndex, [...entrances, { label, lat, lon }]);
  }
  return entrancesByStopIndex;
}

async function readLandmarks(database: FeedDatabase): Promise<Landmark[]> {
  const rows = await selectRows<[...Names, string, number, number, string]>(
    database,
    'landmark',
    'name_en, name_zh, kind, lat, lon, search_keys',
    'rowid',
  );
  return rows.map(([en, zh, kind, lat, lon, searchKeys]) => ({
    name: { en, zh },
    kind,
    lat,
    lon,
    searchKeys,
  }));
}
