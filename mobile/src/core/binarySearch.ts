/** The index of the first element of the ascending `values` that is at least `minimum`. */
export function findFirstIndexAtLeast(values: ArrayLike<number>, minimum: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}
