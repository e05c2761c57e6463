import * as z from 'zod';
import { personName } from './account.schema';
import type { Call } from './call.util';
import {
  byUuid,
  calendarDate,
  instant,
  named,
  uuid,
  yen,
  zoneOffsets,
} from './common.schema';
import { refusal } from './refusal.schema';
import { quote, soldItem } from './sales.schema';
import { productKind, selection, selectionWith } from './selection.schema';

export const ticketStatus = z.enum([
  'pendingPayment',
  'active',
  'used',
  'expired',
  'refunded',
  'cancelled',
]);
export type TicketStatus = z.infer<typeof ticketStatus>;

/** `signature` is Ed25519, in hex, over the UTF-8 of `payload`: a `ticketFace` as JSON. */
const signedTicket = z.object({
  keyId: z.string(),
  payload: z.string(),
  signature: z.string(),
});
export type SignedTicket = z.infer<typeof signedTicket>;

const ticketFacts = z.object({
  id: uuid,
  number: z.string(),
  ownerUserId: uuid,
  selection,
  item: soldItem,
  validFrom: calendarDate,
  validTo: calendarDate,
  priceYen: yen,
  usedAt: instant.nullable(),
  demo: z.boolean(),
  createdAt: instant,
});

/** All that the ticket screen shows, so that it needs no network. */
export const ticketFace = ticketFacts.extend({
  /** On a personal item: as at purchase, with the date of birth. */
  holder: personName.extend({ birthDate: calendarDate.nullable() }),
  /** When the server last vouched for the ticket. */
  confirmedAt: instant,
  zone: zoneOffsets,
  /** An index into `DAY_COLOURS` for each day from `coloursFrom`, or else from `validFrom`. */
  colours: z.array(z.int()),
  coloursFrom: calendarDate.optional(),
  /** The railway that sold it. */
  issuer: named.optional(),
});
export type TicketFace = z.infer<typeof ticketFace>;

/** Money that goes back to the payer for one ticket, summed over its refunds. */
export const ticketRefund = z.object({
  /** `owed` until the provider confirms it; `withStaff` where the provider cannot pay it. */
  state: z.enum(['owed', 'returned', 'withStaff']),
  /** Of the latest refund. The last two return a charge that bought no ticket. */
  reason: z.enum([
    'rider',
    'passChange',
    'disruption',
    'staff',
    'lateCharge',
    'wrongAmount',
  ]),
  /** All that goes back, and the part of it that the provider has confirmed. */
  yen,
  returnedYen: yen,
  feeYen: yen,
  createdAt: instant,
});
export type TicketRefund = z.infer<typeof ticketRefund>;

export const ticket = ticketFacts.extend({
  /** Rises with every stored change. `status` and `fullRefundUntil` also follow the day. */
  version: z.int(),
  /** The tickets that one charge pays for, in the order sent. */
  order: z.object({ ticketIds: z.array(uuid), totalYen: yen }),
  /** The pass that ends the day before this one starts. */
  continuesTicketId: uuid.nullable(),
  /** The pass that is refunded when this one is paid. */
  replacesTicketId: uuid.nullable(),
  refund: ticketRefund.optional(),
  /** Under a disruption: the last day on which it is refunded in full. */
  fullRefundUntil: calendarDate.optional(),
  payerUserId: uuid,
  kind: productKind,
  productId: z.string(),
  routeId: z.string().nullable(),
  travellers: z.int(),
  childCount: z.int(),
  status: ticketStatus,
  /** The owner's name, as at purchase on a personal item or a gift; null once that account is deleted. */
  holder: personName.nullable(),
  /** Only for the owner of an active ticket. */
  signed: signedTicket.optional(),
});
export type Ticket = z.infer<typeof ticket>;

export const MAX_TICKET_PAGE = 100;

export const MAX_ORDER_TICKETS = 12;

const ordered = {
  id: uuid,
  expectedPriceYen: yen,
  ownerUserId: uuid.optional(),
  replacesTicketId: uuid.optional(),
};

export const createTicket = {
  method: 'POST',
  path: '/tickets',
  summary:
    'Order tickets that await one payment; safe to repeat with the same ids',
  body: selectionWith({
    ...ordered,
    /** What the replaced pass was quoted to return. Any other amount is refused as `priceChanged`. */
    expectedReturnedYen: yen.optional(),
    /** Further tickets for the same owner. One refusal refuses all, and names its `index`. */
    more: z
      .array(selectionWith(ordered))
      .max(MAX_ORDER_TICKETS - 1)
      .optional(),
  }),
  reply: ticket,
} as const satisfies Call;

export const listTickets = {
  method: 'GET',
  path: '/tickets',
  summary: 'List the tickets that the caller owns or paid for, newest first',
  query: z
    .object({
      cursor: z.string().max(200),
      limit: z.coerce.number<number>().int().min(1).max(MAX_TICKET_PAGE),
      /** `active`: valid now or later. `past`: used, expired, refunded, or cancelled with a charge that goes back. */
      view: z.enum(['active', 'past']),
    })
    .partial(),
  reply: z.object({
    tickets: z.array(ticket),
    nextCursor: z.string().nullable(),
    /** On the first page of `active`: the caller's ended tickets that a disruption refunds in full, if any. */
    endedRefundable: z.array(ticket).optional(),
  }),
} as const satisfies Call;

export const getTicket = {
  method: 'GET',
  path: '/tickets/:id',
  summary: 'Read a ticket',
  params: byUuid,
  reply: ticket,
} as const satisfies Call;

export const cancelTicket = {
  method: 'POST',
  path: '/tickets/:id/cancel',
  summary:
    'Give up a ticket’s unpaid order, after a last look at the provider; a paid one is left as it is',
  params: byUuid,
  reply: ticket,
} as const satisfies Call;

export const stampTicket = {
  method: 'POST',
  path: '/tickets/:id/use',
  summary: 'Stamp a ticket as in use; the first stamp stands',
  params: byUuid,
  body: z
    .object({ usedAt: z.iso.datetime({ offset: true }).optional() })
    .nullish(),
  reply: ticket,
} as const satisfies Call;

export const listKeys = {
  method: 'GET',
  path: '/keys',
  summary: 'List the public keys that verify signed tickets, in hex',
  reply: z.object({
    keys: z.array(z.object({ id: z.string(), publicKey: z.string() })),
  }),
} as const satisfies Call;

const renewal = z.object({
  /** The pass that is ending, or has ended. */
  pass: ticket,
  /** The first day on which the next pass is on sale. */
  opensOn: calendarDate,
  /** The same choices, from the day after `pass` ends, or today if that is later. */
  selection,
  /** Today's price, once on sale; or why the choices no longer hold. */
  quote: quote.optional(),
  refusal: refusal.optional(),
  /** A school pass whose successor starts in a new school year. */
  asksSchoolLevel: z.boolean(),
});
export type Renewal = z.infer<typeof renewal>;

export const listRenewals = {
  method: 'GET',
  path: '/renewals',
  summary:
    'List the passes without a successor, until 30 days after they end, that the caller owns, or paid for and is still linked to',
  reply: z.object({ renewals: z.array(renewal) }),
} as const satisfies Call;
