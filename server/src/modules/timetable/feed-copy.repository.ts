import type { Db } from '../../core/database/tables';
import type { FeedCopy } from './gtfs/feed-copy.util';

/** The stored feeds, the last one published first. */
export const listCopies = (db: Db) =>
  db
    .selectFrom('timetableFeeds')
    .select(['digest', 'edition'])
    .orderBy('edition', 'desc')
    .execute();

export const findCopy = (db: Db, digest: string) =>
  db
    .selectFrom('timetableFeeds')
    .select(['digest', 'tables'])
    .where('digest', '=', digest)
    .executeTakeFirstOrThrow();

export const saveCopy = (db: Db, edition: number, copy: FeedCopy) =>
  db
    .insertInto('timetableFeeds')
    .values({ edition, ...copy })
    .onConflict(conflict => conflict.column('digest').doUpdateSet({ edition }))
    .execute();

export const deleteCopy = (db: Db, digest: string) =>
  db.deleteFrom('timetableFeeds').where('digest', '=', digest).execute();
