-- The SQL tables of docs/feed-format.md. The app reads each one whole, so there are no indexes.
CREATE TABLE metadata (key TEXT NOT NULL, value TEXT NOT NULL);
CREATE TABLE text_column (name TEXT NOT NULL, lines TEXT NOT NULL);
CREATE TABLE "array" (name TEXT NOT NULL, data BLOB NOT NULL);
