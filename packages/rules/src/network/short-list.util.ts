// Pricing a trip makes thousands of lists, most of them of one item.

/** A copy with one more item. `push` on an empty list would reserve room for seventeen. */
export const appended = <Item>(items: readonly Item[], item: Item) =>
  items.length === 0 ? [item] : items.concat([item]);

/** The different values that the items have, in the order first met. */
export function distinctValues<Item, Value>(
  items: readonly Item[],
  valueOf: (item: Item) => Value,
) {
  let values: Value[] = [];
  for (const item of items) {
    const value = valueOf(item);
    values = values.includes(value) ? values : appended(values, value);
  }
  return values;
}

/** Lowest first. Most lists are in order already, and `sort` costs far more than a look. */
export function sortedBy<Item>(
  items: readonly Item[],
  rankOf: (item: Item) => number,
) {
  for (let at = 1; at < items.length; at += 1) {
    if (rankOf(items[at]!) < rankOf(items[at - 1]!)) {
      return [...items].sort((a, b) => rankOf(a) - rankOf(b));
    }
  }
  return items;
}
