import { existsSync } from 'node:fs';

interface ReleaseInputs {
  apiUrl: string;
  /** Null skips the check. */
  mapArchivePath: string | null;
}

/** Throws unless a release built from these inputs would reach its server and draw its map. */
export function checkReleaseInputs({ apiUrl, mapArchivePath }: ReleaseInputs): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`A release needs an https address in EXPO_PUBLIC_API_URL, got "${apiUrl}"`);
  }
  if (mapArchivePath !== null && !existsSync(mapArchivePath)) {
    throw new Error(`A release needs the map archive ${mapArchivePath}; run npm run import:data`);
  }
}
