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

/** Gives the same result for as long as it is called with the same arguments. */
export function rememberLast<Args extends unknown[], Result>(
  make: (...args: Args) => Result,
) {
  let last: { args: Args; result: Result } | undefined;
  return (...args: Args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) {
      last = { args, result: make(...args) };
    }
    return last.result;
  };
}
