import { expect, it } from 'vitest';
import { parseDatabase } from './options';
import { parseProxies } from './serve.options';

it.each([
  ':memory:',
  'data/postgres.db',
  'C:\\data\\tickets.db',
  'postgresql://rail:a%23b@db/tickets',
  'postgres://rail@/tickets?host=/run/postgresql',
])('takes %s as a database', text => {
  expect(parseDatabase(text)).toBe(text);
});

it.each([
  'postgres:/rail:hunter2@db/tickets',
  'postgres://rail:hunter2#@db/tickets',
  'host=db password=hunter2',
])('refuses %s as a database, and does not quote it', text => {
  expect(() => parseDatabase(text)).toThrow(/^--database takes(?!.*hunter2)/);
});

it('takes proxies by their addresses, but not an empty or all-embracing choice', () => {
  expect(parseProxies('10.0.0.0/8, ::1')).toBe('10.0.0.0/8, ::1');
  expect(parseProxies('false')).toBe(false);
  for (const text of ['', 'proxy.internal', '0.0.0.0/0']) {
    expect(() => parseProxies(text)).toThrow('addresses and ranges');
  }
});
