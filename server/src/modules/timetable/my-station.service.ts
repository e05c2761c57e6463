import {
  MAX_MY_STATIONS,
  type MyStations,
  type StationsEdit,
} from '@railticket/contract';
import { editedStations, RefusalError } from '@railticket/rules';
import type { Network } from '@railticket/rules/network';
import type { Db } from '../../core/database/tables';
import type { Accounts } from '../auth/auth.module';
import { findStationIds, replaceStationIds } from './my-station.repository';

export function createMyStationService(
  db: Db,
  network: Network,
  accounts: Accounts,
) {
  // A saved station that a newer pack has closed is left out.
  function describe(ids: string[]): MyStations {
    const stations = ids.flatMap(
      id => network.stationById.get(id)?.label ?? [],
    );
    return { stationIds: stations.map(station => station.id), stations };
  }

  /** Saves what `choose` makes of the list as it stands. */
  const change = (userId: string, choose: (ids: string[]) => string[]) =>
    db.transaction().execute(async trx => {
      // The lock puts saves from two devices, and account deletion, in turn.
      if (!(await accounts.lock(trx, userId))) {
        throw new RefusalError('unauthenticated');
      }
      const { stationIds } = describe(await findStationIds(trx, userId));
      const ids = [...new Set(choose(stationIds))];
      if (ids.length > MAX_MY_STATIONS) {
        throw new RefusalError('tooManyStations', { max: MAX_MY_STATIONS });
      }
      const unknown = ids.find(id => !network.stationById.has(id));
      if (unknown !== undefined) {
        throw new RefusalError('notFound', { stationId: unknown });
      }
      await replaceStationIds(trx, userId, ids);
      return describe(ids);
    });

  return {
    get: async (userId: string) => describe(await findStationIds(db, userId)),
    set: (userId: string, chosen: string[]) => change(userId, () => chosen),
    edit: (userId: string, edit: StationsEdit) =>
      change(userId, ids => editedStations(ids, edit)),
  };
}
