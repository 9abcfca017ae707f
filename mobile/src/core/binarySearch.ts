/** The first index in [`start`, `end`) of the ascending `values` that holds at least `minimum`. */
export function findFirstIndexAtLeast(
  values: ArrayLike<number>,
  minimum: number,
  start = 0,
  end = values.length,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}
