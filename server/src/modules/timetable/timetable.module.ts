import {
  editMyStations,
  getMyStations,
  listBoards,
  listDepartures,
  listPositions,
  setMyStations,
} from '@railticket/contract';
import type { Context } from '../../core/context';
import type { Accounts } from '../auth/auth.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { chooseFeedSources } from './feed-source.service';
import { createFeeds } from './feed.service';
import { createMyStationService } from './my-station.service';
import { createTimetableService } from './timetable.service';

interface Needs {
  network: LoadedNetwork;
  accounts: Accounts;
}

export function createTimetableModule(
  context: Context,
  { network, accounts }: Needs,
) {
  const { settings, db, clock, mount } = context;
  const feeds = createFeeds(
    context,
    network,
    chooseFeedSources(settings, network),
  );
  const timetable = createTimetableService(clock, network, feeds);
  const myStations = createMyStationService(db, network, accounts);

  mount(getMyStations, ({ user }) => myStations.get(user.id));
  mount(setMyStations, ({ user, body }) =>
    myStations.set(user.id, body.stationIds),
  );
  mount(editMyStations, ({ user, body }) => myStations.edit(user.id, body));
  mount(listBoards, async ({ user, query }) => {
    const { stationIds } = await myStations.get(user.id);
    return timetable.boards(stationIds, query.detailed ?? false);
  });
  mount(listDepartures, ({ params, query }) =>
    query.planned
      ? timetable.plannedDay(params.id, query.date)
      : timetable.day(params.id, query.date),
  );
  mount(listPositions, ({ params }) => timetable.live(params.id));

  if (settings.gtfs) {
    // Begun now so that a fault is logged at once; start-up does not wait for it.
    context.http.addHook('onListen', done => {
      void feeds.editions();
      done();
    });
  }
}
