import type {
  PaymentMethod,
  ProductKind,
  TicketRefund,
} from '@railticket/contract';

/** Up to 12 tickets for one owner, and the one charge that pays for them. */
export interface OrderRow {
  /** The first ticket's id, by which the provider knows the charge. */
  id: string;
  /** Rises with each move of money; a move made from an older version is refused. */
  version: number;
  payerUserId: string;
  ownerUserId: string;
  /** JSON, in the order sent. */
  ticketIds: string;
  totalYen: number;
  status: 'pendingPayment' | 'paid' | 'cancelled';
  createdAt: number;
  updatedAt: number;
  /** When the sweep must next look at the order; null once nothing is open. */
  dueAt: number | null;
  /** When the payer called it off, which also closes the provider's page. */
  givenUpAt: number | null;
  /** When staff last wrote on one of its refunds or cases, so that an account's deletion finds the notes. */
  notedAt: number | null;

  chargeKey: string | null;
  method: PaymentMethod | null;
  chargeState: 'pending' | 'succeeded' | 'failed' | null;
  /** JSON of a `ChargeRequest`, kept only while the charge may be sent again. */
  chargeRequest: string | null;
  /** 1 where the provider was asked to keep the card. */
  savesCard: number;
  providerRef: string | null;
  approvalUrl: string | null;
  /** What the provider took, and when we learned it. On a cancelled order, all of it goes back. */
  chargedYen: number | null;
  paidAt: number | null;
}

export interface TicketRow {
  id: string;
  /** Rises with each change that a phone should see. */
  version: number;
  orderId: string;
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
  /** The terms as sold. `issuer` is JSON. */
  refundFeeYen: number;
  taxPercent: number;
  issuer: string;
  passChangeRefund: 'months' | 'tenDays';
  /** 1 where the price rests on the holder's date of birth. */
  pricedByAge: number;
  /** Kept only on a personal item or a gift, and only until the owner's account is deleted. */
  holderNameKanji: string | null;
  holderNameKana: string | null;
  holderBirthDate: string | null;
  continuesTicketId: string | null;
  replacesTicketId: string | null;
  /** Used and expired are never stored: they follow from `validTo`. */
  status: 'pendingPayment' | 'active' | 'refunded' | 'cancelled';
  /** The order's. */
  createdAt: number;
  /** The order's, so that a list finds a cancelled ticket that was charged for. */
  paidAt: number | null;
  usedAt: number | null;
  /** The time of a stamp that arrived after the refund. */
  usedAfterRefundAt: number | null;
  /** When staff last undid a stamp; a stamp from before then is not taken again. */
  stampUndoneAt: number | null;
}

/** The company of a first-release sale that the pack no longer prices alike. */
export const UNKNOWN_COMPANY = 'unknown';

export interface ShareRow {
  ticketId: string;
  /** A key of the pack's `operators`. */
  company: string;
  yen: number;
  /** The ticket's. */
  createdAt: number;
}

export interface RefundRow {
  id: string;
  orderId: string;
  /** Counts up within the order. Refunds are sent one at a time, by it. */
  position: number;
  /** Null where a whole charge goes back because it bought nothing. */
  ticketId: string | null;
  /** `atProvider` is money that someone returned at the provider, not through us. */
  reason: TicketRefund['reason'] | 'atProvider';
  staffId: string | null;
  note: string | null;
  yen: number;
  /** The fee really kept; negative where one is handed back. The shares give up `yen + feeYen`. */
  feeYen: number;
  /** JSON of the `RefundSum`, on the one refund that ended its ticket. */
  sum: string | null;
  providerKey: string;
  /** `settledByStaff` went back by other means, so the provider's ledger does not hold it. */
  state: 'owed' | 'returned' | 'needsStaff' | 'settledByStaff';
  createdAt: number;
  /** When we learned that it had gone back, by the provider or by other means. */
  returnedAt: number | null;
}

/** Something about money that only staff can decide. */
export interface CaseRow {
  id: string;
  /** Names the matter, so that it opens once. */
  key: string;
  kind: 'refundUnpaid' | 'wrongAmount' | 'lateStamp' | 'ledgerDifference';
  orderId: string | null;
  ticketId: string | null;
  refundId: string | null;
  /** JSON of the kind's `CaseFacts`. */
  facts: string;
  openedAt: number;
  closedAt: number | null;
  closedBy: string | null;
  note: string | null;
}

export interface OrderTables {
  orders: OrderRow;
  tickets: TicketRow;
  shares: ShareRow;
  refunds: RefundRow;
  cases: CaseRow;
}
