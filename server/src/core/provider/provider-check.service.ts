import assert from 'node:assert/strict';
import {
  AMOUNT_YEN,
  trialOn,
  type Sandbox,
  type Trial,
} from './provider-trial.service';
import { isFirstVersion, type ChargeOrder } from './provider.schema';

const COPIES = 8;
const WALLET = { method: 'qr', cardToken: undefined } as const;

const atOnce = <Result>(call: () => Promise<Result>) =>
  Promise.all(Array.from({ length: COPIES }, call));

const samePayer = ({ sandbox, payerRef }: Trial) => trialOn(sandbox, payerRef);

async function savedCard(trial: Trial) {
  const { card } = await trial.pay({ saveCard: true });
  assert.ok(card, 'the charge names no card');
  return { cardToken: card.token };
}

async function expectWaiting(trial: Trial, order: Partial<ChargeOrder>) {
  const charge = await trial.charge(order);
  assert.equal(charge.state, 'pending');
  assert.ok(charge.approvalUrl, 'the charge has no approvalUrl');
  assert.deepEqual(await trial.find(), charge);
  await assert.rejects(trial.refund('early', 1));
  await trial.expectLedger();
}

type Checks = Record<string, (trial: Trial) => Promise<void>>;

const OF_EVERY_ADAPTER: Checks = {
  async 'an unused key is not found'({ find }) {
    assert.equal(await find(), undefined);
  },
  async 'a good card is charged, and the charge can be found'(trial) {
    const charge = await trial.pay();
    assert.equal(charge.amountYen, AMOUNT_YEN);
    assert.deepEqual(await trial.find(), charge);
    await trial.expectLedger(0);
  },
  async "a saved card's token can be charged again"(trial) {
    const next = samePayer(trial);
    await next.pay(await savedCard(trial));
    await next.expectLedger(0);
  },
  async 'a key charges once, also for copies that arrive together'(trial) {
    const charges = await atOnce(() => trial.charge());
    charges.push(await trial.pay());
    assert.equal(new Set(charges.map(({ ref }) => ref)).size, 1);
    await trial.expectLedger(0);
  },
  async 'a decline is a failed charge, and final'(trial) {
    await trial.decline();
    assert.equal((await trial.charge()).state, 'failed');
    await trial.expectLedger();
  },
  async 'an unknown token is a failed charge, not an error'(trial) {
    const charge = await trial.charge({ cardToken: 'no such token' });
    assert.equal(charge.state, 'failed');
  },
  async 'a wallet and a 3-D Secure card wait for approval'(trial) {
    const { info, approvalToken } = trial.sandbox;
    await expectWaiting(trial, WALLET);
    await expectWaiting(samePayer(trial), {
      cardToken: info.tokenUrl && approvalToken,
    });
  },
  async 'a closed key can no longer be charged'(trial) {
    assert.equal((await trial.close()).state, 'failed');
    assert.equal((await trial.charge()).state, 'failed');
    await trial.expectLedger();
  },
  async 'closing a used key changes nothing'(trial) {
    assert.deepEqual(await trial.pay(), await trial.close());
    await trial.expectLedger(0);
  },
  async 'a refund key returns money once'(trial) {
    await trial.pay();
    await atOnce(() => trial.refund('part', 100));
    assert.equal((await trial.refund('part', 100)).refundedYen, 100);
    await trial.expectLedger(100);
  },
  async 'all of a charge can be returned, and no more'(trial) {
    await trial.pay();
    await trial.refund('all', AMOUNT_YEN);
    await trial.refund('all', AMOUNT_YEN);
    await assert.rejects(trial.refund('more', 1));
    await trial.expectLedger(AMOUNT_YEN);
  },
};

const OF_PROTOCOL_2: Checks = {
  "a card without a token is entered on the provider's page": trial =>
    expectWaiting(trial, { cardToken: undefined }),
  async 'cancelling fails a pending charge, and leaves a paid one'(trial) {
    await trial.charge(WALLET);
    assert.equal((await trial.cancel()).state, 'failed');
    assert.equal((await trial.cancel()).state, 'failed');
    const paid = samePayer(trial);
    assert.deepEqual(await paid.pay(), await paid.cancel());
  },
  async 'a removed card can no longer be charged'(trial) {
    const card = await savedCard(trial);
    await trial.sandbox.provider.removeCard(card.cardToken);
    await trial.sandbox.provider.removeCard(card.cardToken);
    assert.equal((await samePayer(trial).charge(card)).state, 'failed');
  },
};

/** Holds a provider to all that the server relies on. `failure` is set on a check that failed. */
export async function* checkProvider(sandbox: Omit<Sandbox, 'info'>) {
  const info = await sandbox.provider.describe();
  if (!info.test) {
    throw new Error(
      'The checks charge cards, so they run only against a provider that says it is a test one.',
    );
  }
  const checks = isFirstVersion(info)
    ? OF_EVERY_ADAPTER
    : { ...OF_EVERY_ADAPTER, ...OF_PROTOCOL_2 };
  for (const [name, check] of Object.entries(checks)) {
    const failure = await check(trialOn({ ...sandbox, info })).then(
      () => undefined,
      (error: Error) => error.message,
    );
    yield { name, failure };
  }
}
