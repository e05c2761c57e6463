import { DAY_MS } from '../core/clock';
import type {
  Charge,
  ChargeOrder,
  LedgerPage,
} from '../core/provider/provider.schema';
import {
  endPendingCharge,
  insertCharge,
  refundOnce,
  selectCharge,
  selectSucceeded,
  type ChargeRow,
  type LedgerDb,
} from './ledger.repository';
import { cardOfToken, tokenised } from './test-card.constant';

/** By the machine's clock: a provider does not follow the server's test clock. */
const APPROVAL_LIFETIME_MS = 7 * DAY_MS;

const FIRST_STATE = {
  succeeds: 'succeeded',
  losesReply: 'succeeded',
  declines: 'failed',
  needsApproval: 'pending',
} as const;

export function chargeOf(row: ChargeRow, baseUrl: string): Charge {
  const card = cardOfToken(row.cardToken);
  return {
    ref: `test_${row.key}`,
    state: row.state,
    amountYen: row.amountYen,
    refundedYen: row.refundedYen,
    approvalUrl:
      row.state === 'pending' ? `${baseUrl}/approvals/${row.key}` : undefined,
    card: card && tokenised(card),
  };
}

export function createLedger(db: LedgerDb) {
  async function find(key: string): Promise<ChargeRow | undefined> {
    const [row] = await selectCharge(db, { key });
    const lapsed =
      row?.state === 'pending' &&
      Date.now() - row.createdAt > APPROVAL_LIFETIME_MS;
    return lapsed ? end(key, 'failed') : row;
  }

  async function end(key: string, state: Charge['state']) {
    await endPendingCharge(db, key, state);
    return find(key);
  }

  /** The first request under a key decides; later ones get what it made. */
  async function add(fields: Omit<ChargeRow, 'refundedYen' | 'createdAt'>) {
    const row = { ...fields, refundedYen: 0, createdAt: Date.now() };
    const isNew = (await insertCharge(db, row)).length > 0;
    return { isNew, row: isNew ? row : (await find(row.key))! };
  }

  return {
    find,

    async charge(key: string, order: ChargeOrder) {
      const card =
        order.method === 'card' && order.cardToken
          ? cardOfToken(order.cardToken)
          : null;
      const behaviour =
        card === null ? 'needsApproval' : (card?.behaviour ?? 'declines');
      const { row, isNew } = await add({
        key,
        ticketId: order.ticketId,
        amountYen: order.amountYen,
        state: FIRST_STATE[behaviour],
        cardToken: card?.token ?? null,
        returnUrl: order.returnUrl ?? null,
      });
      return { row, losesReply: isNew && behaviour === 'losesReply' };
    },

    async closeUnused(key: string) {
      const { row } = await add({
        key,
        ticketId: '',
        amountYen: 0,
        state: 'failed',
        cardToken: null,
        returnUrl: null,
      });
      return row;
    },

    decide: async (key: string, approve: boolean) =>
      (await find(key)) && end(key, approve ? 'succeeded' : 'failed'),

    refund: (key: string, refundKey: string, amountYen: number) =>
      refundOnce(db, key, refundKey, amountYen),

    async page(cursor?: string, limit?: number): Promise<LedgerPage> {
      const rows = await selectSucceeded(db, cursor, limit);
      return {
        charges: rows.map(({ ticketId, amountYen, refundedYen }) => ({
          ticketId,
          amountYen,
          refundedYen,
        })),
        nextCursor: rows.length === limit ? rows.at(-1)?.key : undefined,
      };
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
