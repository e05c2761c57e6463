import {
  disruption,
  listDisruptions,
  type SoldItem,
} from '@railticket/contract';
import {
  disruptionCover,
  localDate,
  sharesDays,
  type PostedDisruption,
  type Travel,
} from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Db, Tables } from '../../core/database/tables';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { readInForce, selectEndedUnused } from './disruption.repository';
import { lineIdsOf } from './ticket-lines.util';

type StoredTicket = Pick<
  Tables['tickets'],
  | 'kind'
  | 'status'
  | 'selection'
  | 'item'
  | 'validFrom'
  | 'validTo'
  | 'usedAt'
  | 'createdAt'
>;

export async function createDisruptionModule(
  { db, clock, mount, dueWork }: Context,
  network: LoadedNetwork,
) {
  const today = () => localDate(clock.now(), network.zone);
  let known: PostedDisruption[] = [];
  const read = async (from: Db) => (known = await readInForce(from, today()));

  function coverAmong(disruptions: PostedDisruption[], ticket: StoredTicket) {
    const onItsDays = disruptions.filter(one => sharesDays(one, ticket));
    if (ticket.status !== 'active' || onItsDays.length === 0) {
      return undefined;
    }
    const item: SoldItem & Travel['item'] = JSON.parse(ticket.item);
    item.lineIds ??= lineIdsOf(
      network.at(ticket.createdAt),
      item,
      JSON.parse(ticket.selection),
    );
    return disruptionCover({ ...ticket, item }, onItsDays, today());
  }

  await read(db);
  dueWork.register('read disruptions', async () => {
    await read(db);
  });
  mount(listDisruptions, async () => ({
    disruptions: (await read(db))
      .filter(({ lastDate }) => lastDate >= today())
      .map(posted => disruption.parse(posted)),
  }));

  return {
    /**
     * The last day on which a ticket refunds in full, if it does. For lists: it costs
     * no query, and hears of another node's notice within a sweep.
     */
    coverOf: (ticket: StoredTicket) => coverAmong(known, ticket),
    /** The same from the database, for a refund and its preview. */
    readCover: async (trx: Db, ticket: StoredTicket) =>
      coverAmong(await read(trx), ticket),
    /** A rider's ended tickets that refund in full. It costs a query only while a notice covers a past day. */
    async readEndedCovered(ownerUserId: string) {
      const since = known[0]?.firstDate;
      const rows =
        since && since < today()
          ? await selectEndedUnused(db, { ownerUserId, since, today: today() })
          : [];
      return rows.filter(row => coverAmong(known, row));
    },
    refresh: () => read(db),
  };
}
export type Disruptions = Awaited<ReturnType<typeof createDisruptionModule>>;
