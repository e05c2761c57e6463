import { getNetwork, listRoutes, searchStations } from '@railticket/contract';
import type { Context } from '../../core/context';
import { jsonText } from '../../core/http/mount';
import type { NetworkService } from './network.service';

export function mountNetworkRoutes(
  { mount, demo }: Context,
  service: NetworkService,
) {
  // Every app start asks for these two, and they never change.
  const info = jsonText(JSON.stringify(service.info(demo)));
  const allStations = jsonText(
    JSON.stringify({ stations: service.search('') }),
  );

  mount(getNetwork, () => info);
  mount(searchStations, ({ query: { q = '', originId } }) =>
    q || originId ? { stations: service.search(q, originId) } : allStations,
  );
  mount(listRoutes, ({ query }) => ({
    routes: service.routes(query.originId, query.destId),
  }));
}
