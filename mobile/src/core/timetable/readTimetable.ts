/** Reads a feed file into memory. `docs/feed-format.md` describes the file. */
import { parseDayNumber } from '../time';
import { selectColumns } from './feedTables';
import {
  COORDINATE_SCALE,
  FEED_ARRAY_TYPES,
  type Agency,
  type Entrance,
  type FeedArrays,
  type FeedDatabase,
  type Landmark,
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

export async function readTimetable(database: FeedDatabase): Promise<Timetable> {
  const [header] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  if (header.user_version !== FEED_FORMAT_VERSION) {
    throw new FeedFormatVersionError(header.user_version);
  }
  const metadata = await selectColumns(database, 'metadata');
  const getMetadata = (key: string) => metadata.value[metadata.key.indexOf(key)];
  const holidays = await selectColumns(database, 'holiday');
  const arrays = await readArrays(database);
  const { stops, stopsById } = await readStops(database, arrays);
  const { routes, routesById } = await readRoutes(database);
  const patterns = await readPatterns(database);
  for (const pattern of patterns) routes[pattern.routeIndex].patterns.push(pattern);

  return {
    feedDate: getMetadata('feed_date'),
    characterFolding: JSON.parse(getMetadata('character_folding')),
    holidays: new Set(holidays.date.map(parseDayNumber)),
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

/** Most lists have one item, for which `split` is needlessly slow. */
function splitList(list: string): string[] {
  if (list === '') return [];
  return list.includes('|') ? list.split('|') : [list];
}

function joinOptionalText(en: string | null, zh: string | null) {
  return en === null || zh === null ? null : { en, zh };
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
  const columns = await selectColumns(database, 'agency', 'sort_order');
  return columns.id.map((id, index) => ({
    id,
    name: { en: columns.name_en[index], zh: columns.name_zh[index] },
    mode: columns.mode[index],
  }));
}

async function readStops(database: FeedDatabase, arrays: FeedArrays) {
  const columns = await selectColumns(database, 'stop', 'stop_index');
  const stopsById = new Map<string, Stop>();
  const stops = columns.id.map((id, index) => {
    const stop: Stop = {
      index,
      id,
      codes: splitList(columns.codes[index]),
      name: { en: columns.name_en[index], zh: columns.name_zh[index] },
      lat: arrays.stopLats[index] / COORDINATE_SCALE,
      lon: arrays.stopLons[index] / COORDINATE_SCALE,
      mode: columns.mode[index],
      searchKeys: columns.search_keys[index],
      nameRank: columns.name_rank[index],
    };
    stopsById.set(id, stop);
    return stop;
  });
  return { stops, stopsById };
}

async function readRoutes(database: FeedDatabase) {
  const columns = await selectColumns(database, 'route', 'route_index');
  const routesById = new Map<string, Route>();
  const routes = columns.id.map((id, index) => {
    const route: Route = {
      index,
      id,
      agencyIds: splitList(columns.agency_ids[index]),
      shortName: columns.short_name[index],
      longName: { en: columns.long_name_en[index], zh: columns.long_name_zh[index] },
      lineName: joinOptionalText(columns.line_name_en[index], columns.line_name_zh[index]),
      mode: columns.mode[index],
      color: columns.color[index],
      region: columns.region[index],
      isCircular: columns.is_circular[index] === 1,
      fareNetwork: columns.fare_network[index],
      searchKeys: columns.search_keys[index],
      patterns: [],
    };
    routesById.set(id, route);
    for (const variantId of splitList(columns.variant_ids[index])) routesById.set(variantId, route);
    return route;
  });
  return { routes, routesById };
}

async function readPatterns(database: FeedDatabase): Promise<Pattern[]> {
  const columns = await selectColumns(database, 'pattern', 'pattern_index');
  return columns.route_index.map((routeIndex, index) => ({
    index,
    routeIndex,
    direction: columns.direction[index],
    kind: columns.kind[index],
    origin: { en: columns.origin_en[index], zh: columns.origin_zh[index] },
    destination: { en: columns.destination_en[index], zh: columns.destination_zh[index] },
    label: joinOptionalText(columns.label_en[index], columns.label_zh[index]),
  }));
}

async function readEntrances(database: FeedDatabase): Promise<Map<number, Entrance[]>> {
  const columns = await selectColumns(database, 'entrance');
  const entrancesByStopIndex = new Map<number, Entrance[]>();
  columns.stop_index.forEach((stopIndex, row) => {
    const entrances = entrancesByStopIndex.get(stopIndex) ?? [];
    entrances.push({ label: columns.label[row], lat: columns.lat[row], lon: columns.lon[row] });
    entrancesByStopIndex.set(stopIndex, entrances);
  });
  return entrancesByStopIndex;
}

async function readLandmarks(database: FeedDatabase): Promise<Landmark[]> {
  const columns = await selectColumns(database, 'landmark');
  return columns.kind.map((kind, index) => ({
    name: { en: columns.name_en[index], zh: columns.name_zh[index] },
    kind,
    lat: columns.lat[index],
    lon: columns.lon[index],
    searchKeys: columns.search_keys[index],
  }));
}
