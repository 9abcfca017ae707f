import Database from 'better-sqlite3';

import { getPatternStops } from '../../../src/core/timetable/patterns';
import { FeedFormatVersionError, readTimetable } from '../../../src/core/timetable/readTimetable';
import { readSampleFeed } from '../../support/sampleFeed';

/** Reads the sample feed after `changeSql`, handing out each BLOB at an odd byte offset. */
function readSample(changeSql = '') {
  const database = new Database(readSampleFeed()).exec(changeSql);
  const misalignBlobs = (row: Record<string, unknown>) =>
    Buffer.isBuffer(row.data)
      ? { ...row, data: Buffer.concat([Buffer.alloc(1), row.data]).subarray(1) }
      : row;
  return readTimetable({
    getAllAsync: async <Row>(sql: string) =>
      database.prepare<[], Record<string, unknown>>(sql).all().map(misalignBlobs) as Row[],
  });
}

test('reads a stop with its names, codes and position', async () => {
  const { stopsById } = await readSample();
  expect(stopsById.get('MTR-TST')).toMatchObject({
    name: { en: 'Tsim Sha Tsui', zh: '尖沙咀' },
    codes: ['TST'],
    mode: 'rail',
    lat: expect.closeTo(22.2975, 2),
    lon: expect.closeTo(114.1722, 2),
  });
});

test('joins a route to its patterns and their stops', async () => {
  const timetable = await readSample();
  const [main] = timetable.routesById.get('1001')!.patterns;
  expect(getPatternStops(timetable, main)[0].stop.id).toBe('4001');
});

test("resolves a variant's id to its route", async () => {
  const { routesById } = await readSample();
  expect(routesById.get('8240')?.id).toBe('1371');
});

test('keeps quotes and brackets in a name', async () => {
  const { stops } = await readSample(
    `UPDATE text_column SET lines = '["A\\B"]\n' || lines WHERE name = 'stop.name_en'`,
  );
  expect(stops[0].name.en).toBe('["A\\B"]');
});

test('reads an empty table', async () => {
  const timetable = await readSample(
    "UPDATE text_column SET lines = '' WHERE name LIKE 'landmark.%'",
  );
  expect(timetable.landmarks).toEqual([]);
});

test('reads an empty line as an absent value', async () => {
  const { routesById } = await readSample();
  expect(routesById.get('1001')).toMatchObject({ lineName: null, color: null, fareNetwork: null });
});

test('returns the same objects by index and by id', async () => {
  const timetable = await readSample();
  const stop = timetable.stopsById.get('MTR-TST')!;
  expect(timetable.stops[stop.index]).toBe(stop);
});

test('names a missing text column before any of its values is used', async () => {
  const read = readSample("DELETE FROM text_column WHERE name = 'landmark.kind'");
  await expect(read).rejects.toThrow('feed has no text column named landmark.kind');
});

test('refuses another format version', async () => {
  await expect(readSample('PRAGMA user_version = 2')).rejects.toBeInstanceOf(
    FeedFormatVersionError,
  );
});

test('names a missing array', async () => {
  const read = readSample(`DELETE FROM "array" WHERE name = 'fares'`);
  await expect(read).rejects.toThrow('feed has no array named fares');
});
