import type { Selection, SoldItem } from '@railticket/contract';
import { isRefusal } from '@railticket/rules';
import { findRoutes, type Network } from '@railticket/rules/network';

/** A ticket of the first release names no lines, so they are read from the track. */
export function lineIdsOf(
  network: Network,
  { section }: SoldItem,
  selection: Selection,
) {
  const origin = section && network.stationById.get(section.origin.id);
  const dest = section && network.stationById.get(section.dest.id);
  const routes = origin && dest ? findRoutes(network, origin, dest) : [];
  return (isRefusal(routes) ? [] : routes)
    .filter(({ id }) => !('routeId' in selection) || id === selection.routeId)
    .flatMap(({ spans }) => spans.map(({ from }) => from.line.id));
}
