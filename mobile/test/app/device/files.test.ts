import { subtle } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import type { Asset } from 'expo-asset';

import { deviceFeedStore } from '@/services/device/feedStore';
import { openDeviceMapArchive } from '@/services/device/mapArchive';
import { openInstalledFeed, updateFeed } from '@/services/feedInstaller';

import { FakeServer } from '../../fakes/FakeServer';
import { File, Paths } from '../../fakes/nodeFileSystem';
import { createFeedDated } from '../../support/feedVariants';
import { describeFeed } from '../../support/sampleFeed';

jest.mock('expo-file-system', () => jest.requireActual('../../fakes/nodeFileSystem'));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(fileName: string, _options: object, directory: string) {
    const database = jest.requireActual('better-sqlite3')(`${directory}/${fileName}`);
    return {
      getAllAsync: async (sql: string) => database.prepare(sql).all(),
      closeAsync: async () => database.close(),
    };
  },
}));

// The test setup has already replaced expo-crypto, without its digest.
Object.assign(jest.requireMock('expo-crypto'), {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) => subtle.digest(algorithm, bytes),
});

/** A compressed response has no known length, so both platforms report a total of -1. */
async function installFeed(feedDate: string, onProgress = jest.fn()) {
  const feed = createFeedDated(feedDate);
  const server = new FakeServer();
  server.handle('GET /timetable/version', () => ({ body: describeFeed(feed) }));
  File.downloadFileAsync.mockImplementation(async (_url, file, options) => {
    options.onProgress({ bytesWritten: feed.length / 2, totalBytes: -1 });
    fs.writeFileSync(file.uri, feed);
  });
  const services = { api: server.api, feedStore: deviceFeedStore };
  await updateFeed(services, await openInstalledFeed(deviceFeedStore), onProgress);
}

beforeEach(() => fs.rmSync(path.join(Paths.document, 'feeds'), { recursive: true, force: true }));
afterAll(() => fs.rmSync(Paths.document, { recursive: true }));

test('a second feed replaces the first on disk', async () => {
  await installFeed('2026-12-01');

  await installFeed('2027-01-10');

  expect(await deviceFeedStore.listFileNames()).toHaveLength(1);
  expect((await openInstalledFeed(deviceFeedStore))?.timetable.feedDate).toBe('2027-01-10');
});

test('the progress of a compressed download counts against the uncompressed size', async () => {
  const onProgress = jest.fn();

  await installFeed('2027-01-10', onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

test('the download may overwrite a partial file, and leaves gzip to the system', async () => {
  await installFeed('2027-01-10');

  const [url, , options] = File.downloadFileAsync.mock.lastCall;

  expect(url).toBe('https://api.test/timetable/feed');
  expect(options).toEqual({ idempotent: true, onProgress: expect.any(Function) });
});

test('concurrent reads of the map archive each get their own range', async () => {
  const localUri = path.join(Paths.document, 'map.pmtiles');
  fs.writeFileSync(localUri, '0123456789');
  const archive = openDeviceMapArchive({ downloadAsync: async () => ({ localUri }) } as Asset);

  const ranges = await Promise.all([archive.readRange(6, 3), archive.readRange(1, 2)]);

  expect(ranges.map(String)).toEqual(['678', '12']);
});
