import pg from 'pg';

const LOOK_EVERY_MS = 500;
/** A query that has taken this long is asked after. */
const PATIENCE_MS = 1000;
const ANSWER_WITHIN_MS = 2500;

interface Query {
  /** The process that runs it in PostgreSQL. */
  backend: number;
  sentAt: number;
  fail(error: Error): void;
}

/** A reply may still be on its way from a process that has only just finished. */
const BUSY_BACKENDS = `
  select pid from pg_stat_activity
  where state not like 'idle%' or state_change > now() - interval '2 seconds'`;

async function askForBusyBackends(url: string) {
  const client = new pg.Client(url).on('error', () => {});
  setTimeout(
    () => client.connection.stream.destroy(),
    ANSWER_WITHIN_MS,
  ).unref();
  try {
    await client.connect();
    const { rows } = await client.query<{ pid: number }>(BUSY_BACKENDS);
    return rows.map(({ pid }) => pid);
  } finally {
    client.end();
  }
}

/**
 * Tells a silent link from a slow query, by asking on a new connection. A timeout cannot:
 * a migration or a report may take long, and a rider must not wait as long for a dead link.
 */
export function watchLink(url: string) {
  const underWay = new Set<Query>();
  const overdue = () =>
    [...underWay].filter(
      ({ sentAt }) => performance.now() - sentAt > PATIENCE_MS,
    );

  async function findLost(suspects: Query[]) {
    try {
      const busy = await askForBusyBackends(url);
      return suspects.filter(({ backend }) => !busy.includes(backend));
    } catch (error) {
      // A refusal, such as "too many connections", shows that the link is alive.
      return error instanceof pg.DatabaseError ? [] : overdue();
    }
  }

  let isAsking = false;
  const timer = setInterval(async () => {
    const suspects = overdue();
    if (suspects.length > 0 && !isAsking) {
      isAsking = true;
      for (const query of await findLost(suspects)) {
        query.fail(new Error('PostgreSQL has gone silent'));
      }
      isAsking = false;
    }
  }, LOOK_EVERY_MS).unref();

  return {
    /** Settles as `reply` does, or fails once it is clear that none will come. */
    guard: <Reply>(backend: number, reply: Promise<Reply>) =>
      new Promise<Reply>((resolve, fail) => {
        const query = { backend, sentAt: performance.now(), fail };
        underWay.add(query);
        reply.then(resolve, fail).then(() => underWay.delete(query));
      }),
    stop: () => clearInterval(timer),
  };
}
