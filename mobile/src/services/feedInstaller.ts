/**
 * Installs timetable feeds. A download becomes the installed feed by one rename, after its checksum
 * matches and it has been read, so an interruption at any point leaves the previous feed in use.
 */
import { z } from 'zod';

import type { components } from '@/api/schema';
import { FEED_FORMAT_VERSION, readTimetable } from '@/core/timetable/readTimetable';
import type { Timetable } from '@/core/timetable/types';

import type { AppServices } from './appServices';
import { getNowMs } from './clock';
import type { FeedStore } from './feedStore';

const DOWNLOAD_FILE_NAME = 'download.partial';
const FEED_FILE_NAME = /^feed-(\d+)-([0-9a-f]{64})\.sqlite$/;

interface FeedFile {
  name: string;
  importedAtMs: number;
  sha256: string;
}

export interface InstalledFeed extends FeedFile {
  timetable: Timetable;
}

export type FeedFailure = 'connection' | 'storage' | 'corrupt' | 'newerFormat';

export class FeedUpdateError extends Error {
  constructor(
    readonly failure: FeedFailure,
    cause: unknown,
  ) {
    super(`feed update failed (${failure}): ${String(cause)}`);
    this.name = 'FeedUpdateError';
  }
}

type FeedServices = Pick<AppServices, 'api' | 'feedStore'>;

const versionSchema = z.object({
  formatVersion: z.int(),
  sha256: z.hash('sha256'),
  byteSize: z.int().positive(),
}) satisfies z.ZodType<Partial<components['schemas']['TimetableVersion']>>;

type FeedVersion = z.infer<typeof versionSchema>;

/** The newest feed that can be read, or null when there is none. */
export async function openInstalledFeed(feedStore: FeedStore): Promise<InstalledFeed | null> {
  for (const file of await listFeedFiles(feedStore)) {
    // A damaged file, or one of another format after an app update, is replaced by a download.
    const timetable = await readFeedFile(feedStore, file.name).catch(() => null);
    if (timetable) {
      await removeFiles(feedStore, (fileName) => fileName !== file.name);
      return { ...file, timetable };
    }
  }
  return null;
}

/**
 * Installs the server's feed, or returns `installedFeed` if it is the same.
 * `onProgress` receives the downloaded fraction. Rejects with a `FeedUpdateError`.
 */
export async function updateFeed(
  services: FeedServices,
  installedFeed: InstalledFeed | null,
  onProgress: (fraction: number) => void,
): Promise<InstalledFeed> {
  const version = await fetchVersion(services).catch(failWith('connection'));
  if (version.sha256 === installedFeed?.sha256) {
    return installedFeed;
  }
  if (version.formatVersion > FEED_FORMAT_VERSION) {
    throw new FeedUpdateError('newerFormat', `formatVersion is ${version.formatVersion}`);
  }

  const { feedStore } = services;
  try {
    await downloadFeed(services, version, onProgress);
    const timetable = await verifyDownload(feedStore, version).catch(failWith('corrupt'));
    // The name orders the files, so it must increase even if the clock has been set back.
    const importedAtMs = Math.max(Math.round(getNowMs()), (installedFeed?.importedAtMs ?? 0) + 1);
    const name = `feed-${importedAtMs}-${version.sha256}.sqlite`;
    await feedStore.rename(DOWNLOAD_FILE_NAME, name).catch(failWith('storage'));
    await removeFiles(feedStore, (fileName) => fileName !== name);
    return { name, importedAtMs, sha256: version.sha256, timetable };
  } catch (error) {
    await removeFiles(feedStore, (fileName) => fileName === DOWNLOAD_FILE_NAME);
    throw error;
  }
}

function failWith(failure: FeedFailure): (cause: unknown) => never {
  return (cause) => {
    throw new FeedUpdateError(failure, cause);
  };
}

async function fetchVersion({ api }: FeedServices): Promise<FeedVersion> {
  return versionSchema.parse((await api.get('/timetable/version')).data);
}

async function downloadFeed(
  { api, feedStore }: FeedServices,
  { byteSize }: FeedVersion,
  onProgress: (fraction: number) => void,
): Promise<void> {
  onProgress(0);
  try {
    await feedStore.download(api.getUri({ url: '/timetable/feed' }), DOWNLOAD_FILE_NAME, (count) =>
      onProgress(Math.min(count / byteSize, 1)),
    );
  } catch (error) {
    // Neither platform has an error code for a full disk.
    const isDiskFull = (await feedStore.getFreeByteCount()) < byteSize;
    throw new FeedUpdateError(isDiskFull ? 'storage' : 'connection', error);
  }
  onProgress(1);
}

async function verifyDownload(feedStore: FeedStore, version: FeedVersion): Promise<Timetable> {
  const sha256 = await feedStore.computeSha256(DOWNLOAD_FILE_NAME);
  if (sha256 !== version.sha256) {
    throw new Error(`sha256 must be ${version.sha256}, got ${sha256}`);
  }
  return readFeedFile(feedStore, DOWNLOAD_FILE_NAME);
}

async function readFeedFile(feedStore: FeedStore, fileName: string): Promise<Timetable> {
  const database = await feedStore.openDatabase(fileName);
  try {
    return await readTimetable(database);
  } finally {
    await database.closeAsync();
  }
}

/** Newest first. */
async function listFeedFiles(feedStore: FeedStore): Promise<FeedFile[]> {
  const files = (await feedStore.listFileNames()).flatMap((name) => {
    const match = FEED_FILE_NAME.exec(name);
    return match ? { name, importedAtMs: Number(match[1]), sha256: match[2] } : [];
  });
  return files.sort((first, second) => second.importedAtMs - first.importedAtMs);
}

/** A file that cannot be removed does no harm, and the next launch tries again. */
async function removeFiles(
  feedStore: FeedStore,
  isObsolete: (fileName: string) => boolean,
): Promise<void> {
  const fileNames = (await feedStore.listFileNames()).filter(isObsolete);
  await Promise.allSettled(fileNames.map((fileName) => feedStore.remove(fileName)));
}
