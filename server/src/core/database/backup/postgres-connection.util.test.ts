import { expect, it } from 'vitest';
import { connectionTo } from './postgres-connection.util';

it("keeps the password off the command line, and the driver's own parameters from pg_dump", () => {
  expect(
    connectionTo(
      'postgres://rail:a%40b@db:6432/tickets?sslmode=no-verify&statement_timeout=1&options=-c%20a%3Db',
    ),
  ).toEqual({
    args: ['--no-password', '--dbname=tickets'],
    env: {
      PGHOST: 'db',
      PGPORT: '6432',
      PGUSER: 'rail',
      PGPASSWORD: 'a@b',
      PGOPTIONS: '-c a=b',
      PGSSLMODE: 'require',
    },
  });
});
