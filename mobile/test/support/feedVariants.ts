import Database from 'better-sqlite3';

import { readSampleFeed } from './sampleFeed';

/** The sample feed as if it had been published on `feedDate`. */
export function createFeedDated(feedDate: string): Buffer {
  const database = new Database(readSampleFeed());
  database.prepare("UPDATE metadata SET value = ? WHERE key = 'feed_date'").run(feedDate);
  return database.serialize();
}

export function createFeedOfFormat(formatVersion: number): Buffer {
  const database = new Database(readSampleFeed());
  database.pragma(`user_version = ${formatVersion}`);
  return database.serialize();
}
