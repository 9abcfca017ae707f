-- The tables of docs/feed-format.md. The app reads each one whole, so there are no indexes.
CREATE TABLE metadata (key TEXT NOT NULL, value TEXT NOT NULL);
CREATE TABLE holiday (date TEXT NOT NULL);
CREATE TABLE agency (
  id TEXT NOT NULL, name_en TEXT NOT NULL, name_zh TEXT NOT NULL, mode TEXT NOT NULL,
  sort_order INTEGER NOT NULL
);
CREATE TABLE stop (
  stop_index INTEGER PRIMARY KEY, id TEXT NOT NULL, codes TEXT NOT NULL, name_en TEXT NOT NULL,
  name_zh TEXT NOT NULL, mode TEXT NOT NULL, search_keys TEXT NOT NULL, name_rank INTEGER NOT NULL
);
CREATE TABLE route (
  route_index INTEGER PRIMARY KEY, id TEXT NOT NULL, agency_ids TEXT NOT NULL,
  short_name TEXT NOT NULL, long_name_en TEXT NOT NULL, long_name_zh TEXT NOT NULL,
  line_name_en TEXT, line_name_zh TEXT, mode TEXT NOT NULL, color TEXT, region TEXT,
  is_circular INTEGER NOT NULL, fare_network TEXT, variant_ids TEXT NOT NULL,
  search_keys TEXT NOT NULL
);
CREATE TABLE pattern (
  pattern_index INTEGER PRIMARY KEY, route_index INTEGER NOT NULL, direction INTEGER NOT NULL,
  kind TEXT NOT NULL, origin_en TEXT NOT NULL, origin_zh TEXT NOT NULL,
  destination_en TEXT NOT NULL, destination_zh TEXT NOT NULL, label_en TEXT, label_zh TEXT
);
CREATE TABLE entrance (
  stop_index INTEGER NOT NULL, label TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL
);
CREATE TABLE landmark (
  name_en TEXT NOT NULL, name_zh TEXT NOT NULL, kind TEXT NOT NULL, lat REAL NOT NULL,
  lon REAL NOT NULL, search_keys TEXT NOT NULL
);
CREATE TABLE "array" (name TEXT NOT NULL, data BLOB NOT NULL);
