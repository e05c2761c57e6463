/** For a look-up that a checked pack, or the caller's own loop, guarantees. */
export function known<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new Error('The network refers to something that it does not hold');
  }
  return value;
}

export const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map(item => [item.id, item]));
