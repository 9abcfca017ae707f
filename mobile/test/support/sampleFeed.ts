import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The dev sample's feed, written by the server's importers before the tests run. */
export const SAMPLE_FEED_PATH = path.join(__dirname, '../generated/sample.sqlite');

export function readSampleFeed(): Buffer {
  return readFileSync(SAMPLE_FEED_PATH);
}

export function computeSha256(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The reply of `GET /timetable/version` for a feed. */
export function describeFeed(feed: Buffer) {
  return {
    feedDate: '2027-01-01',
    importedAt: '2027-01-02T03:00:00+08:00',
    formatVersion: 1,
    sha256: computeSha256(feed),
    byteSize: feed.length,
  };
}
