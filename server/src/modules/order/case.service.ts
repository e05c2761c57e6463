import { RefusalError } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { CaseRow } from '../../core/database/tables/order.tables';
import { ProviderError } from '../../core/provider/provider.client';
import { findCase, markClosed, matterOf } from './case.repository';
import { firstOwed } from './due-time.util';
import { lockOrder, markNoted, readOrder } from './order.repository';
import type { Order, Till } from './order.type';
import { inState, leftOf, yenOf } from './refund-sum.util';
import { addRefund, changeRefund } from './refund.repository';
import type { Alongside } from './staff-refund.service';

export interface Closing {
  id: string;
  staffId: string;
  note: string;
  /** For money that is with staff: true sends what is still due again, false says that it went back by other means. */
  payRest: boolean;
}

/** Money that went back at the provider pays the stuck refund first. */
async function releaseRefund(
  trx: Db,
  order: Order,
  matter: CaseRow,
  found: Closing & { outsideYen: number; now: number },
) {
  const { outsideYen, payRest, staffId, now } = found;
  const stuck = order.refunds.find(({ id }) => id === matter.refundId)!;
  const { kind, facts } = matterOf(matter);
  const isKeySpent = kind === 'refundUnpaid' && facts.isKeySpent;
  const yen = Math.min(stuck.yen, outsideYen);
  const paid = { state: 'returned', yen } as const;
  const released = await changeRefund(trx, order, stuck, paid, now);
  const rest = {
    ticketId: stuck.ticketId,
    reason: stuck.reason,
    staffId,
    yen: stuck.yen - yen,
    // The same sum goes under the same key, in case the first request is still on its way.
    providerKey: yen === 0 && !isKeySpent ? stuck.providerKey : undefined,
    state: payRest ? 'owed' : 'settledByStaff',
  } as const;
  return rest.yen > 0 ? addRefund(trx, released, rest, now) : released;
}

/** The ledger names no ticket, so each in turn takes what is left of it, and the last the rest. */
async function recordOutside(
  trx: Db,
  read: Order,
  { outsideYen, staffId, now }: Closing & { outsideYen: number; now: number },
) {
  let order = read;
  let restYen = outsideYen;
  const tickets = order.status === 'paid' ? order.tickets : [undefined];
  for (const ticket of tickets) {
    const yen =
      ticket && ticket !== tickets.at(-1)
        ? Math.min(restYen, leftOf(ticket, order.refunds))
        : restYen;
    if (yen > 0) {
      const ticketId = ticket?.id ?? null;
      order = await addRefund(
        trx,
        order,
        { ticketId, yen, staffId, reason: 'atProvider', state: 'returned' },
        now,
      );
      restYen -= yen;
    }
  }
  return order;
}

/**
 * Closing a case about a charge also brings our rows in line with the provider's, so that
 * the books equal its ledger again. Answers with the order, if money may now be owed on it.
 */
export function createCaseClosing({
  db,
  clock,
  provider,
}: Pick<Till, 'db' | 'clock'> & { provider: Pick<Till['provider'], 'find'> }) {
  async function refundedAtProvider(order: Order) {
    // A refund that is on its way could not be told from money returned by hand.
    if (firstOwed(order)) {
      throw new RefusalError('paymentInProgress');
    }
    try {
      return (await provider.find(order.chargeKey!))?.refundedYen ?? 0;
    } catch (error) {
      throw error instanceof ProviderError
        ? new RefusalError('unavailable')
        : error;
    }
  }

  return async (closing: Closing, alongside?: Alongside) => {
    const { id, staffId, note } = closing;
    const matter = await findCase(db, id);
    if (!matter) {
      throw new RefusalError('notFound');
    }
    if (matter.closedAt !== null) {
      return undefined;
    }
    const about =
      matter.kind !== 'lateStamp' && matter.orderId
        ? await readOrder(db, matter.orderId)
        : undefined;
    const read = about?.chargeState === 'succeeded' ? about : undefined;
    const refundedYen = read ? await refundedAtProvider(read) : 0;

    return db.transaction().execute(async trx => {
      let order = read && (await lockOrder(trx, read));
      const now = clock.now();
      const closed = { closedAt: now, closedBy: staffId, note };
      if (!(await markClosed(trx, id, closed))) {
        return undefined;
      }
      if (order?.version !== read?.version) {
        throw new RefusalError('paymentInProgress');
      }
      const foundIn = ({ refunds }: Order) => ({
        ...closing,
        now,
        outsideYen: Math.max(
          0,
          refundedYen - yenOf(inState(refunds, 'returned')),
        ),
      });
      if (order && matter.refundId) {
        order = await releaseRefund(trx, order, matter, foundIn(order));
      }
      if (order && inState(order.refunds, 'needsStaff').length === 0) {
        order = await recordOutside(trx, order, foundIn(order));
      }
      if (matter.orderId) {
        await markNoted(trx, matter.orderId, now);
      }
      await alongside?.(trx);
      return order;
    });
  };
}
