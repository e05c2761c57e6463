import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ledgerRows } from './ledger.util';
import type {
  ChargeOrder,
  PaymentProvider,
  ProviderInfo,
} from './provider.schema';

export const AMOUNT_YEN = 1410;
const POLL_MS = 1000;
const POST_TIMEOUT_MS = 8000;

export interface Sandbox {
  provider: PaymentProvider;
  info: ProviderInfo;
  /** Card tokens, for an adapter with a `tokenUrl`. Each must work any number of times. */
  okToken: string;
  declineToken: string;
  approvalToken: string;
  /** How long a person has to deal with a page. */
  waitSeconds: number;
  askPerson(url: string, approve: boolean): void;
}

/** A sandbox may let a program answer its page. Where it does not, the charge stays pending. */
const postDecision = (url: string, approve: boolean) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ approve }),
    redirect: 'manual',
    signal: AbortSignal.timeout(POST_TIMEOUT_MS),
  }).then(
    reply => reply.body?.cancel(),
    () => {},
  );

/** One fresh key and ticket id, and the calls that can be made with them. */
export function trialOn(sandbox: Sandbox, payerRef: string = randomUUID()) {
  const { provider, info } = sandbox;
  const [key, ticketId] = [randomUUID(), randomUUID()];
  const find = () => provider.find(key);
  const card = (token: string) => (info.tokenUrl ? { cardToken: token } : {});
  const charge = (order?: Partial<ChargeOrder>) =>
    provider.charge(key, {
      ticketId,
      amountYen: AMOUNT_YEN,
      method: 'card',
      payerRef,
      email: 'check-provider@example.com',
      saveCard: false,
      ...card(sandbox.okToken),
      ...order,
    });

  async function finish(approve: boolean, order?: Partial<ChargeOrder>) {
    let latest = await charge(order);
    if (latest.approvalUrl && latest.state === 'pending') {
      await postDecision(latest.approvalUrl, approve);
      latest = (await find())!;
    }
    if (latest.approvalUrl && latest.state === 'pending') {
      sandbox.askPerson(latest.approvalUrl, approve);
    }
    const deadline = Date.now() + sandbox.waitSeconds * 1000;
    while (latest.state === 'pending' && Date.now() < deadline) {
      await sleep(POLL_MS);
      latest = (await find())!;
    }
    assert.equal(latest.state, approve ? 'succeeded' : 'failed');
    return latest;
  }

  return {
    sandbox,
    payerRef,
    find,
    charge,
    pay: (order?: Partial<ChargeOrder>) => finish(true, order),
    decline: () => finish(false, card(sandbox.declineToken)),
    close: () => provider.closeUnused(key),
    cancel: () => provider.cancel(key),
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

export type Trial = ReturnType<typeof trialOn>;
