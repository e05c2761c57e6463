import { DAY_MS } from '../core/clock';
import type {
  Charge,
  ChargeOrder,
  LedgerPage,
} from '../core/provider/provider.schema';
import {
  changePendingCharge,
  forgetCard,
  insertCharge,
  refundOnce,
  selectCharge,
  selectSucceeded,
  type ChargeRow,
  type LedgerDb,
} from './ledger.repository';
import {
  GOOD_CARD,
  cardOfToken,
  tokenised,
  type TestCard,
} from './test-card.constant';

/** By the machine's clock: a provider does not follow the server's test clock. */
const APPROVAL_LIFETIME_MS = 7 * DAY_MS;

/** A saved card's token names the charge that saved it. */
const SAVED = 'saved_';

const FIRST_STATE = {
  succeeds: 'succeeded',
  losesReply: 'succeeded',
  declines: 'failed',
  needsApproval: 'pending',
} as const;

export const awaitsCard = ({ method, cardToken }: ChargeRow) =>
  method === 'card' && cardToken === null;

export function chargeOf(row: ChargeRow, baseUrl: string): Charge {
  const card = cardOfToken(row.cardToken);
  return {
    ref: `test_${row.key}`,
    ...(row.state === 'cancelled'
      ? { state: 'failed', cancelled: true }
      : { state: row.state }),
    amountYen: row.amountYen,
    refundedYen: row.refundedYen,
    approvalUrl:
      row.state === 'pending' ? `${baseUrl}/approvals/${row.key}` : undefined,
    card: card && {
      ...tokenised(card),
      ...(row.savedFor !== null && { token: SAVED + row.key }),
      fingerprint: card.token,
    },
  };
}

export function createLedger(db: LedgerDb, { approveEveryCard = false } = {}) {
  function stateWith(card: TestCard | undefined) {
    const state = FIRST_STATE[card?.behaviour ?? 'declines'];
    return approveEveryCard && card ? 'pending' : state;
  }

  async function find(key: string): Promise<ChargeRow | undefined> {
    const [row] = await selectCharge(db, { key });
    const lapsed =
      row?.state === 'pending' &&
      Date.now() - row.createdAt > APPROVAL_LIFETIME_MS;
    return lapsed ? change(key, { state: 'failed' }) : row;
  }

  async function change(key: string, changes: Partial<ChargeRow>) {
    await changePendingCharge(db, key, changes);
    return find(key);
  }

  async function cardFor(token: string, payerRef = '') {
    if (!token.startsWith(SAVED)) {
      return cardOfToken(token);
    }
    const saver = await find(token.slice(SAVED.length));
    const isKept = saver?.state === 'succeeded' && saver.savedFor === payerRef;
    return isKept ? cardOfToken(saver.cardToken) : undefined;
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
      const { method, payerRef } = order;
      const token = method === 'card' ? order.cardToken : undefined;
      const card = token ? await cardFor(token, payerRef) : undefined;
      const { row, isNew } = await add({
        key,
        ticketId: order.ticketId,
        amountYen: order.amountYen,
        state: token === undefined ? 'pending' : stateWith(card),
        method,
        cardToken: card?.token ?? null,
        savedFor: order.saveCard ? (payerRef ?? '') : null,
        returnUrl: order.returnUrl ?? null,
      });
      return { row, losesReply: isNew && card?.behaviour === 'losesReply' };
    },

    async closeUnused(key: string) {
      const { row } = await add({
        key,
        ticketId: '',
        amountYen: 0,
        state: 'failed',
        method: null,
        cardToken: null,
        savedFor: null,
        returnUrl: null,
      });
      return row;
    },

    async enterCard(key: string, card: TestCard) {
      const row = await find(key);
      return row && awaitsCard(row)
        ? change(key, { cardToken: card.token, state: stateWith(card) })
        : row;
    },

    /** Approving a charge that has no card yet pays with the card that succeeds. */
    async decide(key: string, approve: boolean) {
      const row = await find(key);
      return (
        row &&
        change(key, {
          state: approve ? 'succeeded' : 'failed',
          ...(approve && awaitsCard(row) && { cardToken: GOOD_CARD.token }),
        })
      );
    },

    cancel: (key: string) => change(key, { state: 'cancelled' }),

    async removeCard(token: string) {
      await forgetCard(db, token.slice(SAVED.length));
    },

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
