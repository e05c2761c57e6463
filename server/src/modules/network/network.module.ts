import type { Context } from '../../core/context';
import { mountNetworkRoutes } from './network.routes';
import { loadNetwork } from './pack/load-network.service';

export function createNetworkModule(context: Context) {
  const network = loadNetwork(context.settings.network);
  mountNetworkRoutes(context, network);
  return network;
}
