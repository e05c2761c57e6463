/** Lowest first. These lists are short and mostly in order, where `sort` costs far more than a look. */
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
