/** Reads a feed file into memory. `docs/feed-format.md` describes the file. */
import once from 'lodash/once';

import { parseDayNumber } from '../time';
import {
  buildAgencies,
  buildLandmarks,
  buildPatterns,
  buildRoutes,
  buildStops,
  groupEntrances,
} from './feedEntities';
import { readTables, splitColumns, splitLines } from './feedTables';
import {
  FEED_ARRAY_TYPES,
  type FeedArrays,
  type FeedDatabase,
  type Mode,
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
  const metadata = await readMetadata(database);
  const tables = await readTables(database);
  const arrays = await readArrays(database);

  // Building these objects costs more than reading the file, so each group is built on first use.
  const getStops = once(() => buildStops(splitColumns(tables.stop), arrays));
  const getPatterns = once(() => buildPatterns(splitColumns(tables.pattern)));
  const getRoutes = once(() => buildRoutes(splitColumns(tables.route), getPatterns()));
  const getLandmarks = once(() => buildLandmarks(splitColumns(tables.landmark)));

  return {
    feedDate: metadata.feed_date,
    characterFolding: JSON.parse(metadata.character_folding),
    holidays: new Set(splitLines(tables.holiday.date).map(parseDayNumber)),
    agencies: buildAgencies(splitColumns(tables.agency)),
    entrancesByStopIndex: groupEntrances(splitColumns(tables.entrance)),
    stopModes: splitLines(tables.stop.mode) as Mode[],
    arrays,
    get stops() {
      return getStops().stops;
    },
    get stopsById() {
      return getStops().stopsById;
    },
    get routes() {
      return getRoutes().routes;
    },
    get routesById() {
      return getRoutes().routesById;
    },
    get patterns() {
      return getPatterns();
    },
    get landmarks() {
      return getLandmarks();
    },
  };
}

async function readMetadata(database: FeedDatabase): Promise<Record<string, string>> {
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM metadata',
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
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
