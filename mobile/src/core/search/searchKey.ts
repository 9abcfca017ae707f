/** Normalisation of search text. `docs/feed-format.md` defines the search key. */
import type { Timetable } from '../timetable/types';

/** The letters and digits of `text`, in lower case and without diacritics, spelled as typed. */
export function makeSpellingKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The key to look for in `searchKeys`. It is empty when `text` has no letter or digit. */
export function makeSearchKey({ characterFolding }: Timetable, text: string): string {
  return Array.from(
    makeSpellingKey(text),
    (character) => characterFolding[character] ?? character,
  ).join('');
}

/** A route number or stop code as the feed writes it: `１ａ` and ` 1a ` become `1A`. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(/\s/g, '');
}

/** Whether one of the `|`-separated `searchKeys` equals `key`. */
export function hasExactKey(searchKeys: string, key: string): boolean {
  return `|${searchKeys}|`.includes(`|${key}|`);
}

/** Whether one of the `|`-separated `searchKeys` starts with `key`. */
export function hasKeyPrefix(searchKeys: string, key: string): boolean {
  return `|${searchKeys}`.includes(`|${key}`);
}
