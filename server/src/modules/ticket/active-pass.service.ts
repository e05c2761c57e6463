import type { Db } from '../../core/database/tables';
import { itemOf } from '../order/order.type';
import { selectPaidPasses } from '../order/pass.repository';
export async function activePassesOf(db: Db, userId: string, today: string) {
  return (await selectPaidPasses(db, userId, today)).map(row => ({
    ...row,
    item: itemOf(row),
  }));
}
