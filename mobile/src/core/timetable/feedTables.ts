/** The SQL tables of a feed file, and how to select one in bulk. */
import type { Direction, FeedDatabase, Mode, Pattern, Route } from './types';

interface FeedTables {
  metadata: { key: string; value: string };
  holiday: { date: string };
  agency: { id: string; name_en: string; name_zh: string; mode: Mode };
  stop: {
    id: string;
    codes: string;
    name_en: string;
    name_zh: string;
    mode: Mode;
    search_keys: string;
    name_rank: number;
  };
  route: {
    id: string;
    agency_ids: string;
    short_name: string;
    long_name_en: string;
    long_name_zh: string;
    line_name_en: string | null;
    line_name_zh: string | null;
    mode: Mode;
    color: string | null;
    region: Route['region'];
    is_circular: 0 | 1;
    fare_network: Route['fareNetwork'];
    variant_ids: string;
    search_keys: string;
  };
  pattern: {
    route_index: number;
    direction: Direction;
    kind: Pattern['kind'];
    origin_en: string;
    origin_zh: string;
    destination_en: string;
    destination_zh: string;
    label_en: string | null;
    label_zh: string | null;
  };
  entrance: { stop_index: number; label: string; lat: number; lon: number };
  landmark: {
    name_en: string;
    name_zh: string;
    kind: string;
    lat: number;
    lon: number;
    search_keys: string;
  };
}

type Columns<Row> = { [Name in keyof Row]: Row[Name][] };

/** Selects each column as one JSON array, because every value that crosses the native bridge is costly. */
export async function selectColumns<Table extends keyof FeedTables>(
  database: FeedDatabase,
  table: Table,
  orderBy = 'rowid',
): Promise<Columns<FeedTables[Table]>> {
  const columns = await database.getAllAsync<{ name: string }>(`PRAGMA table_info(${table})`);
  const names = columns.map(({ name }) => name).filter((name) => name !== orderBy);
  const aggregates = names.map((name) => `json_group_array("${name}") AS "${name}"`);
  const [row] = await database.getAllAsync<Record<string, string>>(
    `SELECT ${aggregates.join()} FROM (SELECT * FROM "${table}" ORDER BY ${orderBy})`,
  );
  const entries = names.map((name) => [name, JSON.parse(row[name])]);
  return Object.fromEntries(entries);
}
