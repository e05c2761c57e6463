import type { ZoneOffsets } from '@railticket/contract';
import {
  RefusalError,
  isPass,
  localDate,
  stampRefusal,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { findTicket } from '../order/order.repository';
import { writeLateStamp, writeStamp } from '../order/stamp.repository';

export function createStampService({ db, clock }: Context, zone: ZoneOffsets) {
  return async function stamp(
    userId: string,
    id: string,
    usedAt?: string,
  ): Promise<TicketRow> {
    const row = await findTicket(db, id);
    if (!row || ![row.ownerUserId, row.payerUserId].includes(userId)) {
      throw new RefusalError('notFound');
    }
    if (row.ownerUserId !== userId || isPass(row)) {
      throw new RefusalError('notUsable');
    }
    const now = clock.now();
    const claimed = usedAt ? Math.min(Date.parse(usedAt), now) : now;
    const wasUndone = usedAt && claimed <= (row.stampUndoneAt ?? -1);
    if (row.usedAt !== null || wasUndone) {
      return row;
    }
    if (row.status === 'refunded') {
      await writeLateStamp(db, id, claimed, now);
    }
    // A phone with a wrong clock must not leave a used ticket refundable.
    const time = [claimed, now].find(
      candidate => !stampRefusal(row, localDate(candidate, zone)),
    );
    if (time === undefined) {
      throw new RefusalError('notUsable');
    }
    return (await writeStamp(db, id, time)) ?? stamp(userId, id, usedAt);
  };
}
