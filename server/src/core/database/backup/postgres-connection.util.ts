import pg from 'pg';

/**
 * A URL for PostgreSQL's own programs, as the server's driver reads it; they refuse some
 * of its parameters. It goes by the environment, since any user can read a command line.
 */
export function connectionTo(url: string) {
  const { host, port, user, password, database } = new pg.Client(url);
  const query = new URLSearchParams(url.split('?')[1]);
  const variables = {
    PGHOST: host,
    PGPORT: `${port}`,
    PGUSER: user,
    PGPASSWORD: password,
    PGOPTIONS: query.get('options'),
    PGSSLMODE:
      query.get('sslmode')?.replace('no-verify', 'require') ??
      (/^(true|1)$/.test(query.get('ssl') ?? '') && 'require'),
    PGSSLROOTCERT: query.get('sslrootcert'),
    PGSSLCERT: query.get('sslcert'),
    PGSSLKEY: query.get('sslkey'),
  };
  const given = Object.entries(variables).filter(([, value]) => value);
  return {
    args: ['--no-password', `--dbname=${database}`],
    env: Object.fromEntries(given) as NodeJS.ProcessEnv,
  };
}
