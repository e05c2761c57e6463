import type { Ticket } from '@railticket/contract';
import type { Db } from '../../core/database/tables';
import { findTicket } from '../order/order.repository';

/** A ticket as its payer sees it: with no trace of its use, or of a pass that they did not buy. */
export async function asPayerSees(db: Db, ticket: Ticket): Promise<Ticket> {
  const { usedAt, version, continuesTicketId, payerUserId } = ticket;
  const earlier =
    continuesTicketId && (await findTicket(db, continuesTicketId));
  return {
    ...ticket,
    usedAt: null,
    // A stamp raises the version, and ends the offer of a full refund.
    version: usedAt ? version - 1 : version,
    fullRefundUntil: undefined,
    continuesTicketId:
      earlier && earlier.payerUserId === payerUserId ? earlier.id : null,
  };
}
