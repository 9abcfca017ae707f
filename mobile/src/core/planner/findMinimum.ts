/** The first item with the lowest value, or undefined when there are no items. */
export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  let minimumItem: Item | undefined;
  let minimumValue = Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value < minimumValue) {
      minimumItem = item;
      minimumValue = value;
    }
  }
  return minimumItem;
}
