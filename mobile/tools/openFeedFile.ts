import { existsSync } from 'node:fs';

import Database from 'better-sqlite3';

import { readTimetable } from '../src/core/timetable/readTimetable';
import type { Timetable } from '../src/core/timetable/types';

/** Reads the feed file at `path` on Node, with the reader that the app uses. */
export async function openFeedFile(path: string): Promise<Timetable> {
  if (!existsSync(path)) throw new Error(`feed file ${path} does not exist`);
  try {
    return await readFeedFile(path);
  } catch (cause) {
    const hint = 'expected the uncompressed SQLite file of GET /timetable/feed';
    throw new Error(`cannot read ${path}: ${(cause as Error).message}; ${hint}`, { cause });
  }
}

async function readFeedFile(path: string): Promise<Timetable> {
  const database = new Database(path, { readonly: true });
  try {
    return await readTimetable({
      getAllAsync: async <Row>(sql: string) => database.prepare<[], Row>(sql).all(),
    });
  } finally {
    database.close();
  }
}
