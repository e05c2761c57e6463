import type { ZoneOffsets, releaseDisplay } from '@railticket/contract';
import {
  RefusalError,
  isPass,
  localDate,
  stampRefusal,
} from '@railticket/rules';
import type * as z from 'zod';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/order.tables';
import type { CallerSession } from '../../core/http/mount';
import type { Display } from '../auth/display.service';
import { findTicket } from '../order/order.repository';
import { writeLateStamp, writeStamp } from '../order/stamp.repository';

export function createStampService(
  { db, clock }: Context,
  zone: ZoneOffsets,
  display: Display,
) {
  async function stamp(
    session: CallerSession,
    id: string,
    usedAt?: string,
  ): Promise<TicketRow> {
    const { userId } = session;
    const row = await findTicket(db, id);
    if (!row || ![row.ownerUserId, row.payerUserId].includes(userId)) {
      throw new RefusalError('notFound');
    }
    if (row.ownerUserId !== userId || isPass(row)) {
      throw new RefusalError('notUsable');
    }
    if (!(await display.mayStamp(session, id, { isEarlier: !!usedAt }))) {
      throw new RefusalError('notDisplayPhone');
    }
    const now = clock.now();
    const claimed = usedAt ? Math.min(Date.parse(usedAt), now) : now;
    const wasUndone = usedAt && claimed <= (row.stampUndoneAt ?? -Infinity);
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
    return (await writeStamp(db, id, time)) ?? stamp(session, id, usedAt);
  }

  /** The stamps come first, since the release lets another phone refund. A refused one is dropped. */
  async function handIn(
    session: CallerSession,
    { stamps }: z.output<typeof releaseDisplay.body>,
  ) {
    for (const { ticketId, usedAt } of stamps) {
      await stamp(session, ticketId, usedAt).catch(error => {
        if (!(error instanceof RefusalError)) {
          throw error;
        }
      });
    }
    await display.release(session);
    return {};
  }

  return { stamp, handIn };
}
