import type { Selection, SoldItem, ZoneOffsets } from '@railticket/contract';
import type { Context } from '../../core/context';
import type {
  OrderRow,
  RefundRow,
  TicketRow,
} from '../../core/database/tables/order.tables';
import type { PaymentProvider } from '../../core/provider/provider.schema';
import type { Accounts } from '../auth/auth.module';

export interface Order extends OrderRow {
  /** In the order sent. */
  tickets: TicketRow[];
  /** Oldest first. */
  refunds: RefundRow[];
}

/** What is needed to send a charge again, word for word. */
export interface ChargeRequest {
  cardToken?: string;
  returnUrl?: string;
  payerRef?: string;
  email?: string;
  /** What the try was counted against, so that a success can take it back. */
  counted?: { subjects: string[]; at: number };
  /** The phone that began the payment. */
  sessionId?: string;
}

/** What the services of this module share. */
export interface Till extends Pick<Context, 'db' | 'clock' | 'log'> {
  provider: PaymentProvider;
  display: Accounts['display'];
  zone: ZoneOffsets;
  /** False under the test controls, which lift the caps. */
  capped: boolean;
}

export const itemOf = (row: Pick<TicketRow, 'item'>) =>
  JSON.parse(row.item) as SoldItem;

export const selectionOf = (row: Pick<TicketRow, 'selection'>) =>
  JSON.parse(row.selection) as Selection;

export const chargeRequestOf = ({ chargeRequest }: Order) =>
  chargeRequest === null
    ? undefined
    : (JSON.parse(chargeRequest) as ChargeRequest);

export const ticketOf = (order: Order, ticketId: string) =>
  order.tickets.find(({ id }) => id === ticketId)!;
