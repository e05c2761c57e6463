import { PASS_KINDS, type Refusal } from '@railticket/contract';
import { isRefusal } from '@railticket/rules';
import {
  passFare,
  passLimitRefusal,
  ticketFare,
  type Network,
  type NetworkStation,
  type RouteChoice,
} from '@railticket/rules/network';
import { PASS_COLUMNS } from '../pack/row.schema';

export type Section = [NetworkStation, NetworkStation];

export const sectionName = ([origin, dest]: Section) =>
  `${origin.name}–${dest.name}`;

export const KINDS = ['oneway', 'express', ...PASS_KINDS] as const;
export type Kind = (typeof KINDS)[number];

/** One adult's price for a ticket, or for a pass in each of the `columns`. */
export function pricesOn(
  network: Network,
  choice: RouteChoice,
  kind: Kind,
  columns = PASS_COLUMNS,
): number[] | Refusal {
  const { route } = choice;
  if (kind === 'oneway' || kind === 'express') {
    const fare = ticketFare(network, choice, kind);
    return isRefusal(fare) ? fare : [fare.adultYen];
  }
  const prices: number[] = [];
  for (const { purpose, termMonths } of columns) {
    const fare =
      passLimitRefusal(network, route, kind) ??
      passFare(network, route, { kind, purpose, termMonths });
    if (isRefusal(fare)) {
      return fare;
    }
    prices.push(fare.adultYen);
  }
  return prices;
}
