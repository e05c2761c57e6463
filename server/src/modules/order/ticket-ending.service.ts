import type { RefundSum } from '@railticket/contract';
import { isPass, keptFee } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type {
  RefundRow,
  TicketRow,
} from '../../core/database/tables/order.tables';
import type { Order } from './order.type';
import { linkPasses } from './pass.repository';
import { addRefund } from './refund.repository';

type Cause = Pick<RefundRow, 'reason'> &
  Partial<Pick<RefundRow, 'id' | 'staffId' | 'note'>>;

/** Refunds a ticket by `sum`, so that it no longer rides. The caller holds the order. */
export async function endTicket(
  trx: Db,
  order: Order,
  ending: Cause & { ticket: TicketRow; sum: RefundSum },
  now: number,
) {
  const { ticket, ...refund } = ending;
  const ended = await addRefund(
    trx,
    order,
    {
      ...refund,
      ticketId: ticket.id,
      yen: refund.sum.returnedYen,
      feeYen: keptFee(refund.sum),
    },
    now,
  );
  if (isPass(ticket)) {
    await linkPasses(trx, ticket.ownerUserId, ticket.validFrom);
  }
  return ended;
}
