export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

/** The first item with the lowest score. */
export function lowest<T>(
  items: Iterable<T>,
  score: (item: T) => number,
): T | undefined {
  let best: T | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (best === undefined || itemScore < bestScore) {
      best = item;
      bestScore = itemScore;
    }
  }
  return best;
}
