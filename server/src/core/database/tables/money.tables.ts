import type { Payment, PaymentMethod, ProductKind } from '@railticket/contract';

/**
 * A ticket with its one payment and its one refund. They share a row so that every
 * state move is one statement, and so that checks can tie the ticket to its money.
 */
export interface TicketRow {
  id: string;
  /** Rises with each change; a change made from an older version is refused. */
  version: number;
  number: string;
  ownerUserId: string;
  payerUserId: string;
  kind: ProductKind;
  productId: string;
  /** JSON of the `Selection` and the `SoldItem`. */
  selection: string;
  item: string;
  validFrom: string;
  validTo: string;
  priceYen: number;
  oneMonthYen: number;
  /** 1 where the price rests on the holder's date of birth. */
  pricedByAge: number;
  /** Kept only on a personal item or a gift, and only until the owner's account is deleted. */
  holderNameKanji: string | null;
  holderNameKana: string | null;
  holderBirthDate: string | null;
  /** Used and expired are never stored: they follow from `validTo`. */
  status: 'pendingPayment' | 'active' | 'refunded' | 'cancelled';
  createdAt: number;
  usedAt: number | null;
  /** The time of a stamp that arrived after the refund. */
  usedAfterRefundAt: number | null;
  /** When the sweep must next look at the row; null once nothing is open. */
  dueAt: number | null;

  /** Also the charge's key at the provider. */
  paymentId: string | null;
  paymentMethod: PaymentMethod | null;
  paymentState: Payment['state'] | null;
  /** JSON of what is needed to send the charge again; kept only while that may happen. */
  paymentOrder: string | null;
  providerRef: string | null;
  approvalUrl: string | null;
  paymentUpdatedAt: number | null;
  paidAt: number | null;

  refundId: string | null;
  refundUsedMonths: number | null;
  refundFeeYen: number | null;
  refundReturnedYen: number | null;
  refundedAt: number | null;
}

export interface CardRow {
  id: string;
  userId: string;
  token: string;
  brand: string;
  last4: string;
  lastUsedAt: number;
}

export interface KeyRow {
  purpose: 'ticket' | 'colour';
  generation: number;
  id: string;
  publicKey: string;
  /** PKCS #8, encrypted outside a demo; null once a newer generation signs. */
  privateKey: string | null;
  createdAt: number;
}

export interface MoneyTables {
  tickets: TicketRow;
  cards: CardRow;
  keys: KeyRow;
}
