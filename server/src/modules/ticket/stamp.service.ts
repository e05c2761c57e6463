import type { ZoneOffsets } from '@railticket/contract';
import {
  RefusalError,
  isPass,
  localDate,
  stampRefusal,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { TicketStateService } from './ticket-state.service';

export function createStampService(
  { clock }: Context,
  state: TicketStateService,
  zone: ZoneOffsets,
) {
  return async (userId: string, id: string, usedAt?: string) => {
    const read = await state.visibleTo(userId, id);
    if (read.ownerUserId !== userId || isPass(read)) {
      throw new RefusalError('notUsable');
    }
    const now = clock.now();
    const claimed = usedAt ? Math.min(Date.parse(usedAt), now) : now;

    const row = await state.change(read, current => {
      if (current.usedAt !== null || current.usedAfterRefundAt !== null) {
        return undefined;
      }
      if (current.status === 'refunded') {
        return { usedAfterRefundAt: claimed };
      }
      // A phone with a wrong clock must not leave a used ticket refundable.
      const time = [claimed, now].find(
        candidate => !stampRefusal(current, localDate(candidate, zone)),
      );
      return time === undefined ? undefined : { usedAt: time };
    });
    if (row.usedAt === null) {
      throw new RefusalError('notUsable');
    }
    return row;
  };
}
