const MAX_BATCH = 32;

interface Waiter<Value> {
  key: string;
  resolve(value: Value | undefined): void;
  reject(error: unknown): void;
}

/**
 * Turns the look-ups of one turn of the event loop into one query. That query starts
 * after each of them was asked for, so unlike a cache it never gives an old answer.
 */
export function batched<Value>(
  load: (keys: string[]) => Promise<Map<string, Value>>,
) {
  const waiting: Waiter<Value>[] = [];

  function flush() {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MAX_BATCH);
      load(batch.map(({ key }) => key)).then(
        found => batch.forEach(({ key, resolve }) => resolve(found.get(key))),
        error => batch.forEach(({ reject }) => reject(error)),
      );
    }
  }

  return (key: string) =>
    new Promise<Value | undefined>((resolve, reject) => {
      if (waiting.push({ key, resolve, reject }) === 1) {
        setImmediate(flush);
      }
    });
}
