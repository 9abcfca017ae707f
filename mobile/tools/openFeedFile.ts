import Database from 'better-sqlite3';

import { readTimetable } from '../src/core/timetable/readTimetable';
import type { Timetable } from '../src/core/timetable/types';

/** Reads the feed file at `path` on Node, with the reader that the app uses. */
export async function openFeedFile(path: string): Promise<Timetable> {
  const database = new Database(path, { readonly: true, fileMustExist: true });
  try {
    return await readTimetable({
      getAllAsync: async <Row>(sql: string) => database.prepare<[], Row>(sql).all(),
    });
  } finally {
    database.close();
  }
}
