import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Tables } from './tables';

const hasParts = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Names the keys and lengths in `args`, and adds its values to `values`. */
function shapeOf(args: unknown, values: unknown[]) {
  if (!hasParts(args)) {
    values.push(args);
    return ',';
  }
  let shape = '(';
  for (const key of Object.keys(args)) {
    shape += key + shapeOf(args[key], values);
  }
  return `${shape})`;
}

/** `args` with a numbered symbol for each value, in the order of `shapeOf`. */
function withPlaceholders<Args>(args: Args) {
  let count = 0;
  function copy(value: unknown): unknown {
    if (!hasParts(value)) {
      return Symbol(count++);
    }
    return Array.isArray(value)
      ? value.map(copy)
      : Object.fromEntries(
          Object.entries(value).map(([key, part]) => [key, copy(part)]),
        );
  }
  return copy(args) as Args;
}

/**
 * Compiles a query once for each shape of its arguments, since building costs more than running.
 * `build` sees placeholders, so it must not branch or compute on values.
 * Use it only where a benchmark needs it.
 */
export function prepared<Args, Row, Schema = Tables>(
  build: (db: Kysely<Schema>, args: Args) => Compilable<Row>,
) {
  const compiledFor = new WeakMap<object, Map<string, CompiledQuery<Row>>>();

  return async (db: Kysely<Schema>, args: Args): Promise<Row[]> => {
    const executor = db.getExecutor();
    const values: unknown[] = [];
    const shape = shapeOf(args, values);
    const byShape = compiledFor.get(executor.adapter);
    let query = byShape?.get(shape);
    if (!query) {
      query = build(db, withPlaceholders(args)).compile();
      compiledFor.set(executor.adapter, new Map(byShape).set(shape, query));
    }
    const parameters = query.parameters.map(value =>
      typeof value === 'symbol' ? values[Number(value.description)] : value,
    );
    const { rows } = await executor.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
