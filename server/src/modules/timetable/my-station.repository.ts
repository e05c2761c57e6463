import type { Db } from '../../core/database/tables';

export async function findStationIds(db: Db, userId: string) {
  const rows = await db
    .selectFrom('myStations')
    .select('stationId')
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
  return rows.map(row => row.stationId);
}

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
