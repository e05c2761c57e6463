import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ledgerRows } from './ledger.util';
import type { ChargeOrder, PaymentProvider } from './provider.schema';

const AMOUNT_YEN = 1410;
const COPIES = 8;

/** Card tokens of the adapter's sandbox. Each must work any number of times. */
export interface CheckTokens {
  okToken: string;
  declineToken: string;
  approvalToken: string;
}

/** One fresh key and ticket id, and the calls that can be made with them. */
function trialOn(provider: PaymentProvider, tokens: CheckTokens) {
  const [key, ticketId] = [randomUUID(), randomUUID()];
  return {
    ...tokens,
    provider,
    charge: (order?: Partial<ChargeOrder>) =>
      provider.charge(key, {
        ticketId,
        amountYen: AMOUNT_YEN,
        method: 'card',
        cardToken: tokens.okToken,
        ...order,
      }),
    find: () => provider.find(key),
    close: () => provider.closeUnused(key),
    refund: (name: string, amountYen: number) =>
      provider.refund(key, `${name}-${key}`, amountYen),
    /** One figure for each charge in the ledger: what has been returned of it. */
    async expectLedger(...returnedYen: number[]) {
      const rows = [];
      for await (const row of ledgerRows(provider)) {
        if (row.ticketId === ticketId) {
          rows.push(row);
        }
      }
      assert.deepEqual(
        rows,
        returnedYen.map(refundedYen => ({
          ticketId,
          amountYen: AMOUNT_YEN,
          refundedYen,
        })),
      );
    },
  };
}

const atOnce = <Result>(call: () => Promise<Result>) =>
  Promise.all(Array.from({ length: COPIES }, call));

type Check = (trial: ReturnType<typeof trialOn>) => Promise<void>;

const CHECKS: Record<string, Check> = {
  async 'an unused key is not found'({ find }) {
    assert.equal(await find(), undefined);
  },
  async 'a good card is charged, and the charge can be found'(trial) {
    const charge = await trial.charge();
    assert.equal(charge.state, 'succeeded');
    assert.equal(charge.amountYen, AMOUNT_YEN);
    assert.deepEqual(await trial.find(), charge);
    await trial.expectLedger(0);
  },
  async "a charged card's token can be charged again"(trial) {
    const { card } = await trial.charge();
    assert.ok(card, 'the charge names no card');
    const next = trialOn(trial.provider, trial);
    await next.charge({ cardToken: card.token });
    await next.expectLedger(0);
  },
  async 'a key charges once, also for copies that arrive together'(trial) {
    const charges = [
      ...(await atOnce(() => trial.charge())),
      await trial.charge(),
    ];
    assert.equal(new Set(charges.map(({ ref }) => ref)).size, 1);
    await trial.expectLedger(0);
  },
  async 'a decline is a failed charge, and final'(trial) {
    const declined = await trial.charge({ cardToken: trial.declineToken });
    assert.equal(declined.state, 'failed');
    assert.equal((await trial.charge()).state, 'failed');
    await trial.expectLedger();
  },
  async 'an unknown token is a failed charge, not an error'({ charge }) {
    assert.equal(
      (await charge({ cardToken: 'no such token' })).state,
      'failed',
    );
  },
  async 'a wallet and a 3-D Secure card wait for approval'(first) {
    for (const order of [
      { method: 'qr', cardToken: undefined } as const,
      { cardToken: first.approvalToken },
    ]) {
      const trial = trialOn(first.provider, first);
      const charge = await trial.charge(order);
      assert.equal(charge.state, 'pending');
      assert.ok(charge.approvalUrl, 'the charge has no approvalUrl');
      assert.deepEqual(await trial.find(), charge);
      await assert.rejects(trial.refund('early', 1));
      await trial.expectLedger();
    }
  },
  async 'a closed key can no longer be charged'(trial) {
    assert.equal((await trial.close()).state, 'failed');
    assert.equal((await trial.charge()).state, 'failed');
    await trial.expectLedger();
  },
  async 'closing a used key changes nothing'(trial) {
    assert.deepEqual(await trial.charge(), await trial.close());
    await trial.expectLedger(0);
  },
  async 'a refund key returns money once'(trial) {
    await trial.charge();
    await atOnce(() => trial.refund('part', 100));
    assert.equal((await trial.refund('part', 100)).refundedYen, 100);
    await trial.expectLedger(100);
  },
  async 'all of a charge can be returned, and no more'(trial) {
    await trial.charge();
    await trial.refund('all', AMOUNT_YEN);
    await trial.refund('all', AMOUNT_YEN);
    await assert.rejects(trial.refund('more', 1));
    await trial.expectLedger(AMOUNT_YEN);
  },
};

/** Holds a provider to all that the server relies on. `failure` is set on a check that failed. */
export async function* checkProvider(
  provider: PaymentProvider,
  tokens: CheckTokens,
) {
  if (!(await provider.describe()).test) {
    throw new Error(
      'The checks charge cards, so they run only against a provider that says it is a test one.',
    );
  }
  for (const [name, check] of Object.entries(CHECKS)) {
    const failure = await check(trialOn(provider, tokens)).then(
      () => undefined,
      (error: Error) => error.message,
    );
    yield { name, failure };
  }
}
