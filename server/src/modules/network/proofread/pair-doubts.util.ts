import { isRefusal } from '@railticket/rules';
import {
  findRoutes,
  stationsBetween,
  ticketFare,
  type Network,
  type NetworkStation,
  type TicketKind,
} from '@railticket/rules/network';
import { yenText } from '../../../core/yen.util';
import { MAX_FAULTS, type Finding } from '../pack/pack-error.util';
import type { Table, Values } from '../pack/table.repository';
import { sectionName, type Section } from './section.util';

function firstFare(network: Network, ends: Section, kind: TicketKind) {
  const among = findRoutes(network, ...ends);
  if (isRefusal(among)) {
    return among;
  }
  const route = among[0]!;
  const fare = ticketFare(network, { route, among }, kind);
  return isRefusal(fare) ? fare : { ...fare, route };
}

function doubtAbout(network: Network, pair: Values<'pair_fares'>) {
  const { kind, adult_yen, partner_yen } = pair;
  const origin = network.stationById.get(pair.origin_id)!;
  const dest = network.stationById.get(pair.dest_id)!;
  const fare = firstFare(network, [origin, dest], kind);
  if (isRefusal(fare)) {
    return `this fare is never used, since the section is refused with ${fare.code}`;
  }
  const { spans } = fare.route;
  const onPartner = spans.some(span => span.from.line.operator === 'partner');
  if (onPartner ? partner_yen === null : partner_yen) {
    return onPartner
      ? 'partner_yen is empty, so the partner gets nothing for its track'
      : 'partner_yen is given, but the route uses no partner track';
  }
  const isEnd = ({ saleable, isExpressStop }: NetworkStation) =>
    saleable && (kind === 'oneway' || isExpressStop);
  const inner = stationsBetween(spans).filter(isEnd);
  const shorter: Section[] = inner[0]
    ? [
        [origin, inner.at(-1)!],
        [inner[0], dest],
      ]
    : [];
  for (const part of shorter) {
    const partFare = firstFare(network, part, kind);
    if (!isRefusal(partFare) && partFare.adultYen > adult_yen) {
      return `adult_yen falls with distance, from ${yenText(partFare.adultYen)} for ${sectionName(part)} to ${yenText(adult_yen)}`;
    }
  }
  return undefined;
}

/** Holds each pair fare against its route. Yields between rows, to let a server breathe. */
export function* pairDoubts(
  { file, rows = [] }: Table<'pair_fares'>,
  network: Network,
) {
  const doubts: Finding[] = [];
  for (const { number, values } of rows) {
    const cause = doubtAbout(network, values!);
    if (cause && doubts.push({ file, row: number, cause }) > MAX_FAULTS) {
      break;
    }
    yield;
  }
  return doubts;
}
