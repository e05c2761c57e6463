import { resolve } from 'node:path';
import { localDate } from '@railticket/rules';
import type { Network } from '@railticket/rules/network';
import type { Context } from '../../core/context';
import { SAMPLE_NETWORK_DIR } from '../../core/paths';
import { mountNetworkRoutes } from './network.routes';
import { watchOtherPacks } from './pack-watch.service';
import { networkOf } from './pack/load-network.service';
import { editionDigest } from './pack/pack-digest.util';
import type { Finding } from './pack/pack-error.util';
import { readPack, type ReadPack } from './pack/read-pack.service';
import { routeDoubts, tableDoubts } from './proofread/proofread.service';

/** Pricing every section takes a while, so that part goes on beside the first requests. */
function logDoubts(
  { log, onClose, settings }: Context,
  read: ReadPack,
  editions: Network[],
) {
  const tell = (doubts: Finding[]) =>
    doubts.forEach(doubt => log.warn(doubt, 'A doubt about the network pack'));
  tell(tableDoubts(read, editions));
  // The tests hold the sample free of doubts.
  if (resolve(settings.network) === resolve(SAMPLE_NETWORK_DIR)) {
    return;
  }
  const closing = new AbortController();
  onClose(() => closing.abort());
  routeDoubts(read, editions, closing.signal).then(tell, err =>
    log.error({ err }, 'Proofreading the network pack failed'),
  );
}

export function createNetworkModule(context: Context) {
  const read = readPack(context.settings.network);
  const network = networkOf(read);
  mountNetworkRoutes(context, network);
  logDoubts(context, read, network.editions);
  watchOtherPacks(
    context,
    read.editions.map(({ pack }) => editionDigest(pack)),
    () => localDate(context.clock.now(), network.zone),
  );
  return network;
}
