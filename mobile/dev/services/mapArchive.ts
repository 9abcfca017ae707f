import { findMapArchiveAsset, type MapArchive } from '@/services/mapArchive';

/** Fetches the whole archive at once, so that the map then works offline, as it does on a phone. */
export function openBrowserMapArchive(): MapArchive | null {
  const asset = findMapArchiveAsset();
  if (!asset) {
    return null;
  }
  const content = fetch(asset.uri).then((response) => response.arrayBuffer());
  return { readRange: async (offset, length) => new Uint8Array(await content, offset, length) };
}
