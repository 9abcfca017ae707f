/** The tables that a feed file stores as text columns. `docs/feed-format.md` describes the values. */
import mapValues from 'lodash/mapValues';

import type { FeedDatabase } from './types';

const COLUMN_NAMES = {
  holiday: ['date'],
  agency: ['id', 'name_en', 'name_zh', 'mode'],
  stop: ['id', 'codes', 'name_en', 'name_zh', 'mode', 'search_keys', 'name_rank'],
  route: [
    'id',
    'agency_ids',
    'short_name',
    'long_name_en',
    'long_name_zh',
    'line_name_en',
    'line_name_zh',
    'mode',
    'color',
    'region',
    'is_circular',
    'fare_network',
    'variant_ids',
    'search_keys',
  ],
  pattern: [
    'route_index',
    'direction',
    'kind',
    'origin_en',
    'origin_zh',
    'destination_en',
    'destination_zh',
    'label_en',
    'label_zh',
  ],
  entrance: ['stop_index', 'label', 'lat', 'lon'],
  landmark: ['name_en', 'name_zh', 'kind', 'lat', 'lon', 'search_keys'],
} as const;

type TableName = keyof typeof COLUMN_NAMES;
type Table<Name extends TableName, Column> = Record<(typeof COLUMN_NAMES)[Name][number], Column>;

/** By table and column: the column's text, which has one line for each row. */
export type FeedTables = { [Name in TableName]: Table<Name, string> };

/** By column: the values in row order. An absent value is an empty string. */
export type Columns<Name extends TableName> = Table<Name, string[]>;

/** The server joins each column, because every value that crosses the native bridge is costly. */
export async function readTables(database: FeedDatabase): Promise<FeedTables> {
  const rows = await database.getAllAsync<{ name: string; lines: string }>(
    'SELECT name, lines FROM text_column',
  );
  const getLines = (name: string) => {
    const row = rows.find((candidate) => candidate.name === name);
    if (!row) throw new Error(`feed has no text column named ${name}`);
    return row.lines;
  };
  const entries = Object.entries(COLUMN_NAMES).map(([table, columns]) => [
    table,
    Object.fromEntries(columns.map((column) => [column, getLines(`${table}.${column}`)])),
  ]);
  return Object.fromEntries(entries);
}

export function splitLines(lines: string): string[] {
  const values = lines.split('\n');
  // The last line also ends with a line feed.
  values.pop();
  return values;
}

export function splitColumns<Name extends string>(
  table: Record<Name, string>,
): Record<Name, string[]> {
  return mapValues(table, splitLines);
}
