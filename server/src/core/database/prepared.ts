import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Tables } from './tables';

/**
 * Builds and compiles a query once per database, which costs more than running it.
 * `build` sees placeholders, so it must not branch or compute on its arguments.
 * Use it only where a benchmark needs it, as `quotes` and `morning` do.
 */
export function prepared<Args extends object, Row, Schema = Tables>(
  build: (db: Kysely<Schema>, args: Args) => Compilable<Row>,
) {
  const compiledFor = new WeakMap<object, CompiledQuery<Row>>();

  function compile(db: Kysely<Schema>, args: Args) {
    const placeholders = Object.keys(args).map(key => [key, Symbol(key)]);
    return build(db, Object.fromEntries(placeholders)).compile();
  }

  return async (db: Kysely<Schema>, args: Args): Promise<Row[]> => {
    const executor = db.getExecutor();
    let query = compiledFor.get(executor.adapter);
    if (!query) {
      query = compile(db, args);
      compiledFor.set(executor.adapter, query);
    }
    const parameters = query.parameters.map(value =>
      typeof value === 'symbol' ? args[value.description as keyof Args] : value,
    );
    const { rows } = await executor.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
