import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createTicket, getTicket, refundTicket } from '@railticket/contract';
import { expect, it, onTestFinished } from 'vitest';
import { restore as storedRelease } from '../../test/stored-data/restore';
import { KEY_SECRET } from '../../test/stored-data/snapshot';
import {
  buyTicket,
  byId,
  orderBody,
  orderTicket,
  payByCard,
} from '../../test/support/buy-ticket';
import { createCaller, riderAt } from '../../test/support/client';
import { createDatabase, type DatabaseKind } from '../../test/support/database';
import { describeOnDatabases } from '../../test/support/databases';
import { findPostgres } from '../../test/support/postgres';
import { runCli } from '../../test/support/process';
import { startFlakyProvider } from '../../test/support/flaky-provider';
import { chargesAt } from '../../test/support/provider';
import { startTestServer } from '../../test/support/test-server';
import type { Settings } from '../core/settings';
import { selectOpenCases } from '../modules/order/case.repository';

const SLOW = { timeout: 120_000 };
const PATH = [findPostgres(), process.env.PATH].join(delimiter);

async function prepare(kind: DatabaseKind, providerUrl?: string) {
  const { target: database, drop } = await createDatabase(kind);
  const dir = mkdtempSync(join(tmpdir(), 'railticket-backup-'));
  onTestFinished(() => drop().then(() => rmSync(dir, { recursive: true })));
  return {
    dir,
    file: join(dir, 'backup'),
    run: (command: string, ...args: string[]) =>
      runCli([command, '--database', database, ...args], {
        PATH,
        RAILTICKET_KEY_SECRET: KEY_SECRET,
        RAILTICKET_PROVIDER_URL: providerUrl,
      }),
    async serve() {
      const settings: Partial<Settings> = {
        database,
        providerUrl,
        keySecret: KEY_SECRET,
      };
      const server = await startTestServer(settings);
      onTestFinished(server.close);
      return server;
    },
  };
}

const refusal = (text: string) => ({
  code: 1,
  stderr: expect.stringContaining(text),
});

describeOnDatabases('backup and restore', kind => {
  it(
    'bring the tickets back under a new key, and list each later move of money without repeating it',
    SLOW,
    async () => {
      const provider = await startFlakyProvider();
      onTestFinished(provider.close);
      const { file, run, serve } = await prepare(kind, provider.url);
      const before = await serve();
      const buyer = await before.signUp();
      const refundedLater = await buyTicket(buyer);
      const paidLater = await orderTicket(buyer);
      expect(await run('backup', file)).toMatchObject({ code: 0 });

      await buyer.call(refundTicket, byId(refundedLater));
      const onPhone = await buyer.call(getTicket, byId(refundedLater));
      await payByCard(buyer, paidLater);
      const boughtLater = await orderBody(buyer);
      await buyer.call(createTicket, { body: boughtLater });
      const lostCharge = await payByCard(buyer, boughtLater);
      expect(await run('restore', file)).toMatchObject(
        refusal('Stop every node'),
      );
      await buyer.call(getTicket, byId(boughtLater));
      await before.close();

      const { stdout, ...ended } = await run('restore', file);
      expect(ended).toEqual({ code: 0, stderr: '' });
      expect(stdout).toContain('Differences: 3');
      const replaced = /What it replaced is in (\S+)\. /.exec(stdout)![1]!;
      for (const path of [file, replaced]) {
        expect(statSync(path).mode.toString(8)).toMatch(/600$/);
      }

      const after = await serve();
      const cases = await selectOpenCases(after.context.db);
      expect(
        cases.map(({ facts }) => JSON.parse(facts).ledgerId).sort(),
      ).toEqual([refundedLater.id, paidLater.id, boughtLater.id].sort());
      const rider = riderAt(after.url, buyer);
      const { signed, version } = await rider.call(
        getTicket,
        byId(refundedLater),
      );
      expect(version).toBeGreaterThan(onPhone.version);
      expect(signed!.keyId).not.toBe(refundedLater.signed!.keyId);
      await rider.call(refundTicket, byId(refundedLater));
      expect(await chargesAt(provider.url, refundedLater)).toEqual([
        [1410, 1190],
      ]);

      expect(await payByCard(rider, paidLater)).toMatchObject({
        ticketStatus: 'active',
      });
      expect(await chargesAt(provider.url, paidLater)).toEqual([[1410, 0]]);

      // Staff return the lost order's charge, and then its phone sends the order again.
      const byHand = `/charges/${lostCharge.id}/refunds/by-hand`;
      await createCaller(provider.url).send('PUT', byHand, { amountYen: 1410 });
      await rider.call(createTicket, { body: boughtLater });
      expect(await payByCard(rider, boughtLater)).toMatchObject({
        state: 'refunded',
        ticketStatus: 'cancelled',
      });
      expect((await after.modules.orders.reconcile()).cases).toEqual([]);
      await after.close();

      expect((await run('restore', replaced)).stdout).toContain(
        'Payments checked: 3. Differences: 1.',
      );
    },
  );

  it(
    "take the first release's database, and refuse what would lose data",
    SLOW,
    async () => {
      const stored = await storedRelease('1.0.0', kind);
      const { dir, file, run } = await prepare(kind);
      const backUp = () => run('backup', file, '--database', stored.database);
      expect(
        await run('reconcile', '--database', stored.database),
      ).toMatchObject(refusal('from an earlier release'));
      expect(await backUp()).toMatchObject({ code: 0 });
      expect(await backUp()).toMatchObject(refusal('exists already'));
      expect(
        await run('restore', file, '--key-secret', `not ${KEY_SECRET}`),
      ).toMatchObject(refusal('is not finished'));
      expect(await run('restore', file)).toMatchObject({ code: 0 });

      writeFileSync(file, readFileSync(file).subarray(0, -5000));
      const files = readdirSync(dir);
      expect(await run('restore', file)).toMatchObject(
        refusal('not a whole backup'),
      );
      expect(readdirSync(dir)).toEqual(files);
      expect((await run('reconcile')).stdout).toBe(
        'Payments checked: 5. Differences: none.',
      );
    },
  );
});
