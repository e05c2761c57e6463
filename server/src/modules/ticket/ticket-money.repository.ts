import { prepared } from '../../core/database/prepared';

const PAGE_SIZE = 5000;

/** The money side of every ticket, in pages by id. */
export const selectMoneyPage = prepared(
  (db, { afterId }: { afterId: string }) =>
    db
      .selectFrom('tickets')
      .select([
        'id',
        'number',
        'status',
        'priceYen',
        'paymentId',
        'paidAt',
        'refundReturnedYen',
        'refundedAt',
        'usedAfterRefundAt',
        'dueAt',
      ])
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(PAGE_SIZE),
);

export type MoneyRow = Awaited<ReturnType<typeof selectMoneyPage>>[number];
