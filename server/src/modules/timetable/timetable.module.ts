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
import { rememberLast } from './collection.util';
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
  // A revision that changes the track has stations of its own, so the feeds are matched anew.
  const servicesFor = rememberLast((_stations: unknown) => {
    const inForce = { ...network, ...network.at(clock.now()) };
    const sources = chooseFeedSources(settings, inForce);
    const feeds = createFeeds(context, inForce, sources);
    return {
      feeds,
      timetable: createTimetableService(clock, inForce, feeds),
      myStations: createMyStationService(db, inForce, accounts),
    };
  });
  const current = () => servicesFor(network.at(clock.now()).stations);
  // Wrong feed settings must stop the start.
  current();

  mount(getMyStations, ({ user }) => current().myStations.get(user.id));
  mount(setMyStations, ({ user, body }) =>
    current().myStations.set(user.id, body.stationIds),
  );
  mount(editMyStations, ({ user, body }) =>
    current().myStations.edit(user.id, body),
  );
  mount(listBoards, async ({ user, query }) => {
    const { stationIds } = await current().myStations.get(user.id);
    return current().timetable.boards(stationIds, query.detailed ?? false);
  });
  mount(listDepartures, ({ params, query }) =>
    query.planned
      ? current().timetable.plannedDay(params.id, query.date)
      : current().timetable.day(params.id, query.date),
  );
  mount(listPositions, ({ params }) => current().timetable.live(params.id));

  if (settings.gtfs) {
    // Begun now so that a fault is logged at once; start-up does not wait for it.
    context.http.addHook('onListen', done => {
      void current().feeds.editions();
      done();
    });
  }
}
