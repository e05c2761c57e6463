import { randomUUID } from 'node:crypto';
import {
  RefusalError,
  localDate,
  orRefuse,
  refundRefusal,
  refundSum,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { TicketRow } from '../../core/database/tables/money.tables';
import { refundOf, refundSumOf } from './payment-view.util';
import type { Settling } from './settlement.service';

export function createRefundService(
  { clock }: Pick<Context, 'clock'>,
  { state, zone, settle, feeYen }: Settling & { feeYen: number },
) {
  async function ownedBy(userId: string, id: string) {
    const row = await state.visibleTo(userId, id);
    if (row.ownerUserId !== userId) {
      throw new RefusalError('notRefundable');
    }
    return row;
  }

  function sumAt(row: TicketRow, now: number) {
    const today = localDate(now, zone);
    return orRefuse(refundRefusal(row, today) ?? refundSum(row, today, feeYen));
  }

  return {
    async preview(userId: string, id: string) {
      const row = await ownedBy(userId, id);
      return row.refundId ? refundSumOf(row) : sumAt(row, clock.now());
    },

    async refund(userId: string, id: string, expectedReturnedYen?: number) {
      const row = await state.change(await ownedBy(userId, id), current => {
        if (current.refundId) {
          return undefined;
        }
        const now = clock.now();
        const sum = sumAt(current, now);
        if ((expectedReturnedYen ?? sum.returnedYen) !== sum.returnedYen) {
          throw new RefusalError('priceChanged', { priceYen: sum.returnedYen });
        }
        return {
          status: 'refunded',
          refundId: randomUUID(),
          refundUsedMonths: sum.usedMonths,
          refundFeeYen: sum.feeYen,
          refundReturnedYen: sum.returnedYen,
          refundedAt: now,
        };
      });
      return refundOf(await settle(row));
    },
  };
}
