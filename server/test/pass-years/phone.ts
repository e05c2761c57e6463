import { randomUUID } from 'node:crypto';
import {
  createQuote,
  createTicket,
  failure,
  getTicket,
  listRenewals,
  listTickets,
  payTicket,
  refundTicket,
  type Renewal,
  type Selection,
  type Ticket,
} from '@railticket/contract';
import { autoDisplayPass, heldPasses, passToShow } from '@railticket/rules';
import { expect } from 'vitest';
import type { Rider } from '../support/client';
import type { Book } from './book';

export interface Purchase {
  selection: Selection;
  ownerUserId: string;
  replacesTicketId?: string;
  cardToken?: string;
  /** What happens between the order and its payment. */
  meanwhile?: () => Promise<unknown>;
}

/** What the app keeps and shows for one account, by the rules that the app calls. */
export function createPhone(rider: Rider, book: Book) {
  const userId = rider.user.id;
  let active: Ticket[] = [];
  let renewals: Renewal[] = [];
  let onScreen: Ticket | undefined;

  const read = (id: string) => rider.call(getTicket, { params: { id } });

  /** Answers the paid pass, or the status or refusal code that it ended with. */
  async function buy({
    selection,
    cardToken = 'tok_ok',
    meanwhile,
    ...order
  }: Purchase) {
    const body = { ...selection, ...order };
    const quote = await rider.call(createQuote, { body });
    const id = randomUUID();
    for (const [call, args] of [
      [
        createTicket,
        { body: { ...body, id, expectedPriceYen: quote.priceYen } },
      ],
      [payTicket, { params: { id }, body: { method: 'card', cardToken } }],
    ] as const) {
      const reply = await rider.attempt(call, args as never);
      if (reply.status >= 400) {
        return failure.parse(reply.body).error.code;
      }
      if (call === createTicket) {
        await meanwhile?.();
      }
    }
    const pass = await read(id);
    const old = quote.replaces && (await read(quote.replaces.ticketId));
    if (pass.status !== 'active') {
      expect(old?.status ?? 'active').toBe('active');
      return pass.status;
    }
    book.paid(pass);
    if (old) {
      expect(old).toMatchObject({
        status: 'refunded',
        refund: { reason: 'passChange', yen: quote.replaces!.returnedYen },
      });
      book.refunded(old.id);
    }
    return { pass, quote };
  }

  return {
    rider,
    userId,
    buy,
    renewals: () => renewals,
    cards: (today: string) =>
      heldPasses({ active, renewals, hiddenIds: [], userId }, today),

    async sync() {
      const query = { view: 'active' } as const;
      ({ tickets: active } = await rider.call(listTickets, { query }));
      ({ renewals } = await rider.call(listRenewals));
    },

    /** The app is never closed: each morning it comes to the front on yesterday's pass. */
    comeToFront(today: string) {
      const own = active.filter(({ ownerUserId }) => ownerUserId === userId);
      const shown = onScreen
        ? passToShow(onScreen, own, today)
        : autoDisplayPass(own, today);
      onScreen = shown ?? onScreen;
      return shown;
    },

    async refund({ id }: Ticket) {
      await rider.call(refundTicket, { params: { id }, body: {} });
      book.refunded(id);
    },
  };
}
export type Phone = ReturnType<typeof createPhone>;
