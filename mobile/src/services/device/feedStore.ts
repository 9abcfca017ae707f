import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { formatHex } from '@/core/hex';

import type { FeedStore } from '../feedStore';

/** In the documents directory, because the system may empty the cache while the rider is offline. */
function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'feeds');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(openDirectory(), fileName);
}

export const deviceFeedStore: FeedStore = {
  listFileNames: async () =>
    openDirectory()
      .list()
      .map(({ name }) => name),

  async download(url, fileName, onProgress) {
    // OkHttp and URLSession decompress gzip unless the caller sets Accept-Encoding itself.
    await File.downloadFileAsync(url, getFile(fileName), {
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },

  computeSha256: async (fileName) =>
    formatHex(await digest(CryptoDigestAlgorithm.SHA256, await getFile(fileName).bytes())),

  // A shared connection could still hold an earlier download of the same name.
  openDatabase: (fileName) =>
    openDatabaseAsync(fileName, { useNewConnection: true }, openDirectory().uri),

  rename: async (fileName, newFileName) => getFile(fileName).rename(newFileName),
  remove: async (fileName) => getFile(fileName).delete(),
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
