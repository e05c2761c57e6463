import { existsSync, writeFileSync } from 'node:fs';
import {
  DAY_COLOURS,
  getPayment,
  refundTicket,
  stampTicket,
  ticketFace,
} from '@railticket/contract';
import { daysBetween } from '@railticket/rules';
import { expect, it, onTestFinished } from 'vitest';
import { WORK_PASS, buyTicket } from '../../test/support/buy-ticket';
import { createCaller } from '../../test/support/client';
import { createDatabase } from '../../test/support/database';
import { describeOnDatabases } from '../../test/support/databases';
import { toFullWidth } from '../../test/support/full-width';
import { runCli, spawnCli } from '../../test/support/process';
import { ledgerAt } from '../../test/support/provider';
import { serverForSuite } from '../../test/support/server';
import { ledgerTablesOf } from '../test-provider/ledger.repository';

describeOnDatabases('the commands for staff', kind => {
  const server = serverForSuite(kind);
  const run = (...args: string[]) =>
    runCli([...args, '--database', server.context.settings.database]);

  it('reconcile lists every difference, and a stamp after a refund', async () => {
    const rider = await server.signUp();
    const [twice, unpaid, returned, stamped] = [
      await buyTicket(rider),
      await buyTicket(rider),
      await buyTicket(rider),
      await buyTicket(rider),
    ];
    await rider.call(refundTicket, { params: { id: stamped.id } });
    expect(await run('reconcile')).toMatchObject({
      code: 0,
      stdout: 'Payments checked: 4. Differences: none.',
    });

    const providerUrl = `${server.url}/test-provider`;
    const provider = createCaller(providerUrl);
    for (const ticketId of [twice.id, 'stranger']) {
      await provider.send('PUT', `/charges/extra-${ticketId}`, {
        ticketId,
        amountYen: 500,
        method: 'card',
        cardToken: 'tok_ok',
      });
    }
    const payment = await rider.call(getPayment, {
      params: { id: returned.id },
    });
    await provider.send('PUT', `/charges/${payment.id}/refunds/by-hand`, {
      amountYen: 10,
    });
    await ledgerTablesOf(server.context.db)
      .deleteFrom('providerCharges')
      .where('ticketId', '=', unpaid.id)
      .execute();
    await rider.refusal(stampTicket, { params: { id: stamped.id } });

    const report = await run('reconcile', '--provider-url', providerUrl);
    expect(report.code).toBe(1);
    for (const line of [
      `${twice.number}.*provider has .* and `,
      `${unpaid.number}.*provider has no charge`,
      `${returned.number}.*provider has ¥1,410 charged, ¥10 returned`,
      `${stamped.number}.*use stamp .* after the refund`,
      '"stranger": we have no such ticket',
      'Differences: 5',
    ]) {
      expect(report.stdout).toMatch(new RegExp(line));
    }
    expect(await run('reconcile')).toEqual(report);
  });

  it('ticket reads a number as staff type it', async () => {
    const rider = await server.signUp();
    const { id, number } = await buyTicket(rider);
    await rider.call(refundTicket, { params: { id } });
    const { stdout } = await run(
      'ticket',
      `${number.slice(0, 4)}-${number.slice(4, 8)}`,
      toFullWidth(number.slice(8)),
    );
    expect(stdout).toMatch(
      /Status +refunded\n[^]*Payment +refunded \(card\)[^]*Refund +¥1,190 returned/,
    );
    expect(await run('ticket', '1')).toMatchObject({
      code: 1,
      stderr: 'No ticket has the number 1.',
    });
  });

  it('colour prints what the tickets show', async () => {
    const pass = await buyTicket(await server.signUp(), WORK_PASS);
    const { colours } = ticketFace.parse(JSON.parse(pass.signed!.payload));
    const lines = (await run('colour')).stdout.split('\n');
    expect(lines).toHaveLength(32);
    expect(colours).toHaveLength(8);
    for (const line of lines.slice(0, colours.length)) {
      const colour = colours[daysBetween(pass.validFrom, line.slice(0, 10))]!;
      expect(line).toContain(DAY_COLOURS[colour]!.name);
    }
  });
});

it('makes no database at a mistyped path, and names one that is not ours', async () => {
  const { target, drop } = await createDatabase('sqlite');
  onTestFinished(drop);
  expect(await runCli(['reconcile', '--database', target])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no database at'),
  });
  expect(existsSync(target)).toBe(false);

  writeFileSync(target, '');
  expect(await runCli(['keys', '--database', target])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('holds no tickets table'),
  });
});

it('test-provider passes check-provider, and keeps its ledger when killed', async () => {
  const { target, drop } = await createDatabase('sqlite');
  onTestFinished(drop);
  async function start() {
    const process = spawnCli([
      'test-provider',
      '--port',
      '0',
      '--data',
      target,
    ]);
    onTestFinished(async () => void (await process.kill()));
    return { ...process, url: await process.address() };
  }
  const first = await start();
  expect(await runCli(['check-provider', first.url])).toMatchObject({
    code: 0,
  });
  expect(
    await runCli(['check-provider', first.url, '--decline-token', 'tok_ok']),
  ).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAIL  a decline'),
  });
  const ledger = await ledgerAt(first.url);
  await first.kill('SIGKILL');
  expect(ledger).not.toEqual([]);
  expect(await ledgerAt((await start()).url)).toEqual(ledger);
});
