export const MAX_RESULT_COUNT = 100;

const SECONDARY_SHARE = 0.2;

/** Trims two lists to `limit` items in total. `secondary` keeps a fifth even if `primary` is full. */
export function shareLimit<Primary, Secondary>(
  primary: Primary[],
  secondary: Secondary[],
  limit: number,
): [Primary[], Secondary[]] {
  const secondaryLimit = Math.max(limit - primary.length, Math.floor(limit * SECONDARY_SHARE));
  const keptSecondary = secondary.slice(0, secondaryLimit);
  return [primary.slice(0, limit - keptSecondary.length), keptSecondary];
}
