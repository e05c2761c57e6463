import type { RefundSum, Ticket } from '@railticket/contract';
import type { StoredPass } from './pass.repository';

export interface Tickets {
  show(rows: StoredPass['row'][]): Promise<Ticket[]>;
}

export interface Orders {
  changeRefundOf(row: StoredPass['row']): Promise<RefundSum>;
}
