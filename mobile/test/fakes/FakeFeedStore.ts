import Database from 'better-sqlite3';

import type { FeedStore, OpenFeedDatabase } from '@/services/feedStore';

import { computeSha256 } from '../support/sampleFeed';

/** Keeps the files in memory and opens them with real SQLite. */
export class FakeFeedStore implements FeedStore {
  readonly files = new Map<string, Buffer>();
  freeByteCount = 1_000_000_000;

  /** `servedFeed` is what a download receives. */
  constructor(public servedFeed: Buffer) {}

  install(feed: Buffer, installedAtMs = Date.now()): void {
    this.files.set(`feed-${installedAtMs}-${computeSha256(feed)}.sqlite`, feed);
  }

  async listFileNames() {
    return [...this.files.keys()];
  }

  async download(_url: string, fileName: string, onProgress: (byteCount: number) => void) {
    this.files.set(fileName, this.servedFeed);
    onProgress(this.servedFeed.length);
  }

  async computeSha256(fileName: string) {
    return computeSha256(this.read(fileName));
  }

  async openDatabase(fileName: string): Promise<OpenFeedDatabase> {
    const database = new Database(this.read(fileName));
    return {
      getAllAsync: async <Row>(sql: string) => database.prepare<[], Row>(sql).all(),
      closeAsync: async () => void database.close(),
    };
  }

  async rename(fileName: string, newFileName: string) {
    this.files.set(newFileName, this.read(fileName));
    this.files.delete(fileName);
  }

  async remove(fileName: string) {
    this.files.delete(fileName);
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  private read(fileName: string): Buffer {
    const bytes = this.files.get(fileName);
    if (!bytes) {
      throw new Error(`No file named ${fileName}`);
    }
    return bytes;
  }
}
