import {
  NETWORK_VERSION_HEADER,
  getNetwork,
  listRoutes,
  searchStations,
} from '@railticket/contract';
import type { Network } from '@railticket/rules/network';
import type { Context } from '../../core/context';
import { jsonText } from '../../core/http/mount';
import { createNetworkService } from './network.service';
import type { LoadedNetwork } from './pack/load-network.service';
import { digestOf } from './pack/pack-digest.util';

export function mountNetworkRoutes(
  { mount, http, clock, demo }: Context,
  network: LoadedNetwork,
) {
  function prepare(edition: Network) {
    const service = createNetworkService(edition, network);
    const info = jsonText(JSON.stringify(service.info(demo)));
    const allStations = jsonText(
      JSON.stringify({ stations: service.search('') }),
    );
    return {
      edition,
      service,
      info,
      allStations,
      version: digestOf(info + allStations),
    };
  }

  let prepared = prepare(network.at(clock.now()));
  function current() {
    const edition = network.at(clock.now());
    if (edition !== prepared.edition) {
      prepared = prepare(edition);
    }
    return prepared;
  }

  http.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(NETWORK_VERSION_HEADER, current().version);
    done();
  });

  mount(getNetwork, () => current().info);
  mount(searchStations, ({ query: { q = '', originId, blockedOnly } }) => {
    if (!q && !originId && !blockedOnly) {
      return current().allStations;
    }
    const found = current().service.search(q, originId);
    return { stations: found.filter(one => one.blocked || !blockedOnly) };
  });
  mount(listRoutes, ({ query }) => ({
    routes: current().service.routes(query.originId, query.destId),
  }));
}
