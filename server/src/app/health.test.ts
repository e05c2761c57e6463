import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import {
  createTicket,
  getHealth,
  getTicket,
  payTicket,
  refundTicket,
  requestCode,
  stampTicket,
  verifyCode,
  type Call,
} from '@railticket/contract';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createBusyAccount,
  type BusyAccount,
} from '../../test/support/busy-account';
import { CALLS, type Calls } from '../../test/support/calls';
import {
  createClient,
  newEmail,
  type Args,
  type Client,
} from '../../test/support/client';
import { createDatabase, type DatabaseKind } from '../../test/support/database';
import { describeOnPostgres } from '../../test/support/databases';
import { lastPrintedCode, spawnServer } from '../../test/support/process';
import { sampleArgs } from '../../test/support/sample-calls';
import { startTestServer } from '../../test/support/test-server';
import { DAY_MS, HOUR_MS, toInstant } from '../core/clock';
import { openDatabase } from '../core/database/database';
import { packagePath } from '../core/paths';

const PATIENCE = { timeout: 20_000 };

async function newDatabase(kind: DatabaseKind) {
  const { target, drop } = await createDatabase(kind);
  onTestFinished(drop);
  return target;
}

/** Days later, so that sessions want renewing, orders cancelling and tickets expiring. */
async function expectOnlyReads(server: Client, account: BusyAccount) {
  await server.setClock(toInstant(Date.now() + 3 * DAY_MS));
  const { rider, tickets } = account;
  const args = sampleArgs(account);
  for (const [name, call] of Object.entries<Call>(CALLS)) {
    if (call.method === 'GET') {
      const { status } = await rider.attempt(
        call,
        args[name as keyof Calls] as Args,
      );
      expect.soft({ name, status }).toEqual({ name, status: 200 });
    }
  }
  const params = { id: tickets.pass.id };
  expect((await rider.call(getTicket, { params })).signed).toBeTruthy();
  for (const write of [
    rider.attempt(requestCode, args.requestCode),
    rider.attempt(refundTicket, args.refundTicket),
  ]) {
    expect((await write).status).toBe(503);
  }
  expect(await rider.call(getHealth)).toEqual({
    status: 'degraded',
    faults: ['cannotWrite'],
  });
}

async function expectNoSale(account: BusyAccount) {
  const { rider } = account;
  const args = sampleArgs(account);
  for (const write of [
    rider.attempt(createTicket, args.createTicket),
    rider.attempt(payTicket, args.payTicket),
    rider.attempt(stampTicket, args.stampTicket),
  ]) {
    expect((await write).status).toBe(503);
  }
}

async function expectRecovery(server: Client, account: BusyAccount) {
  await server.setClock(toInstant(Date.now() + 3 * DAY_MS));
  expect(await server.guest.call(getHealth)).toEqual({ status: 'ok' });
  await account.rider.call(refundTicket, sampleArgs(account).refundTicket);
}

// Linux's prlimit has the kernel refuse a running process every write to a file.
describe.skipIf(spawnSync('prlimit').error)('a node on a full disk', () => {
  it('serves reads, refuses writes, outlives its log, and recovers', async () => {
    const database = await newDatabase('sqlite');
    const output = openSync(`${database}.log`, 'a');
    const readOutput = () => readFileSync(`${database}.log`, 'utf8');
    const node = spawn(
      process.execPath,
      [
        packagePath('scripts', 'railticket.mjs'),
        'serve',
        '--port=0',
        `--database=${database}`,
        '--test-controls',
      ],
      { stdio: ['ignore', output, output] },
    );
    const exited = once(node, 'exit');
    onTestFinished(async () => {
      node.kill();
      await exited;
    });
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${node.pid}`, `--fsize=${bytes}:`]);
    const [url] = await vi.waitUntil(
      () => /http:\S+/.exec(readOutput()),
      PATIENCE,
    );
    const server = createClient(url, email =>
      lastPrintedCode(readOutput().split('\n'), email),
    );
    const account = await createBusyAccount(server);

    limitFiles('0');
    await expectNoSale(account);
    await expectOnlyReads(server, account);

    limitFiles('unlimited');
    await expectRecovery(server, account);
    expect(readOutput()).toContain('takes writes again');
  });
});

describeOnPostgres('a node on PostgreSQL', () => {
  it('serves reads while the database is read-only, as hosts make a full one', async () => {
    const database = await newDatabase('postgres');
    const server = await startTestServer({ database, logLevel: 'silent' });
    onTestFinished(server.close);
    const account = await createBusyAccount(server);
    const admin = await openDatabase(process.env.TEST_POSTGRES_URL!);
    onTestFinished(() => admin.destroy());
    const name = new URL(database).pathname.slice(1);
    async function setReadOnly(on: boolean) {
      await sql`alter database ${sql.id(name)} set default_transaction_read_only = ${sql.lit(on)}`.execute(
        admin,
      );
      await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = ${name}`.execute(
        admin,
      );
    }

    await setReadOnly(true);
    await expectNoSale(account);
    await expectOnlyReads(server, account);

    await setReadOnly(false);
    await expectRecovery(server, account);
  });

  it.each([2, -2])(
    "whose clock is %i hours ahead says so, and keeps the database's time",
    async hours => {
      const database = await newDatabase('postgres');
      const right = await startTestServer({ database, testControls: false });
      onTestFinished(right.close);
      const email = newEmail();
      const earlierCode = await right.askCode(email);

      const shift = `const{now}=Date;Date.now=()=>now()+${hours * HOUR_MS}`;
      const wrong = await spawnServer(['--database', database], {
        NODE_OPTIONS: `--import=data:text/javascript,${shift}`,
      });
      onTestFinished(async () => void (await wrong.kill()));

      await wrong.guest.call(verifyCode, {
        body: { email, code: earlierCode },
      });
      await right.guest.call(verifyCode, {
        body: { email, code: await wrong.askCode(email) },
      });
      expect(await wrong.guest.call(getHealth)).toEqual({
        status: 'degraded',
        faults: ['clockOff'],
      });
      expect(wrong.logged.join()).toContain('clock differs');
      expect(await right.guest.call(getHealth)).toEqual({ status: 'ok' });
    },
  );
});
