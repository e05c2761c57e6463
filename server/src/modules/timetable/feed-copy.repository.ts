import type { Db } from '../../core/database/tables';
import type { FeedCopy } from './gtfs/feed-copy.util';

/** The stored feeds, the latest to start first. */
export const listCopies = (db: Db) =>
  db
    .selectFrom('timetableFeeds')
    .select(['firstDate', 'digest'])
    .orderBy('firstDate', 'desc')
    .execute();

export const findCopy = (db: Db, digest: string) =>
  db
    .selectFrom('timetableFeeds')
    .select(['digest', 'tables'])
    .where('digest', '=', digest)
    .executeTakeFirstOrThrow();

export const saveCopy = (db: Db, firstDate: string, copy: FeedCopy) =>
  db
    .insertInto('timetableFeeds')
    .values({ firstDate, ...copy })
    .onConflict(conflict => conflict.column('firstDate').doUpdateSet(copy))
    .execute();

export const keepOnlyCopies = (db: Db, firstDates: string[]) =>
  db
    .deleteFrom('timetableFeeds')
    .where('firstDate', 'not in', firstDates)
    .execute();
