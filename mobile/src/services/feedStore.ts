import type { FeedDatabase } from '@/core/timetable/types';

export interface OpenFeedDatabase extends FeedDatabase {
  closeAsync(): Promise<void>;
}

/** A private directory of feed files. `feedInstaller.ts` decides what is in it. */
export interface FeedStore {
  listFileNames(): Promise<string[]>;
  /** Saves the decompressed body of `url`, replacing the file. A failure can leave part of it. */
  download(url: string, fileName: string, onProgress: (byteCount: number) => void): Promise<void>;
  /** In lower-case hexadecimal. */
  computeSha256(fileName: string): Promise<string>;
  openDatabase(fileName: string): Promise<OpenFeedDatabase>;
  /** Atomic: the file has either its old name or its new one. */
  rename(fileName: string, newFileName: string): Promise<void>;
  remove(fileName: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
