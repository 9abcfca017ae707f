import { Asset } from 'expo-asset';

/** The bundled PMTiles file. */
export interface MapArchive {
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

/** Null until `npm run import:data` installs the archive; a plain `require` would not bundle. */
export function findMapArchiveAsset(): Asset | null {
  const archives = require.context('../../assets', true, /map\/hong-kong\.pmtiles$/);
  const [path] = archives.keys();
  return path ? Asset.fromModule(archives<number>(path)) : null;
}
