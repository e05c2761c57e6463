import type { Context } from '../../core/context';
import { mountNetworkRoutes } from './network.routes';
import { createNetworkService } from './network.service';
import { loadNetwork } from './pack/load-network.service';

export function createNetworkModule(context: Context) {
  const network = loadNetwork(context.settings.network);
  mountNetworkRoutes(context, createNetworkService(network));
  return network;
}
