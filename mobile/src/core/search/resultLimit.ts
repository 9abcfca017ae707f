export const MAX_RESULT_COUNT = 100;

const RESERVED_SHARE = 0.2;

/** How much of `limit` to keep for `count` lower-ranked results, so that they are not crowded out. */
export function getReservedCount(count: number, limit: number): number {
  return Math.min(count, Math.floor(limit * RESERVED_SHARE));
}
