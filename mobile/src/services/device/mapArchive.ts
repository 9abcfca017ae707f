import type { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';

import type { MapArchive } from '../mapArchive';

export function openDeviceMapArchive(asset: Asset): MapArchive {
  return {
    async readRange(offset, length) {
      // The first call copies the asset out of the Android package, or from Metro in development.
      const { localUri } = await asset.downloadAsync();
      if (!localUri) {
        throw new Error(`asset ${asset.name} has no local file`);
      }
      const handle = new File(localUri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
