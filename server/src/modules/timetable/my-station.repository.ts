import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';

const selectStations = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('myStations')
    .select('stationId')
    .where('userId', '=', userId)
    .orderBy('position'),
);

export const findStationIds = async (db: Db, userId: string) =>
  (await selectStations(db, { userId })).map(row => row.stationId);

export async function replaceStationIds(
  trx: Db,
  userId: string,
  stationIds: string[],
) {
  await trx.deleteFrom('myStations').where('userId', '=', userId).execute();
  if (stationIds.length > 0) {
    await trx
      .insertInto('myStations')
      .values(
        stationIds.map((stationId, position) => ({
          userId,
          stationId,
          position,
        })),
      )
      .execute();
  }
}
