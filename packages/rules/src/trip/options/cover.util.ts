import type { SoldItem, Ticket } from '@railticket/contract';
import { isChildOn } from '../../calendar/age.util';
import type { Network } from '../../network/network.type';
import { ridesFreelyOn } from '../../network/pricing/unlimited.util';
import { findRoutes } from '../../network/routing/section.util';
import { stationIdsOf } from '../../network/routing/span.util';
import { appended } from '../../network/short-list.util';
import { isRefusal } from '../../refusal.util';
import { isPass, validityOn } from '../../ticket/status.util';
import type { Leg } from '../leg.util';
import type { Course, Cover } from './course.util';
import { countOf, type Holding } from './needs.util';
import {
  NOWHERE,
  inOrder,
  linkCount,
  stretchesWhere,
  without,
} from './stretch.util';
import type { Track } from './track.util';

/** An active ticket of the rider's. */
export type HeldTicket = Pick<
  Ticket,
  'id' | 'selection' | 'item' | 'validFrom' | 'validTo'
> & { stampedOn: string | null };

/** Where a discount ticket is valid: between two stations, or in areas. */
type DiscountReach = Pick<
  SoldItem,
  'areas' | 'partnerLines' | 'coversExpress'
> & {
  section: { origin: { id: string }; dest: { id: string } } | null;
};

/** The links that a leg shares with a path, in the path's direction or against it. */
function shared({ placeOf }: Course, path: readonly string[], step: 1 | -1) {
  let runs = NOWHERE;
  let before: number | undefined;
  for (let at = 0; at < path.length; at += 1) {
    const place = placeOf.get(path[step > 0 ? at : path.length - 1 - at]!);
    if (place !== undefined && before === place - 1) {
      const last = runs.at(-1);
      if (last?.to === before) {
        last.to = place;
      } else {
        runs = appended(runs, { from: before, to: place });
      }
    }
    before = place;
  }
  return inOrder(runs);
}

const BOTH_WAYS = [1, -1] as const;

const pathsByNetwork = new WeakMap<Network, Map<string, string[][]>>();

/** Kept, since every trip asks about the same few bundles. */
function allowedPaths(network: Network, originId: string, destId: string) {
  const kept = pathsByNetwork.get(network) ?? new Map<string, string[][]>();
  pathsByNetwork.set(network, kept);
  const key = `${originId} ${destId}`;
  let paths = kept.get(key);
  if (!paths) {
    const origin = network.stationById.get(originId);
    const dest = network.stationById.get(destId);
    const routes = origin && dest ? findRoutes(network, origin, dest) : [];
    paths = isRefusal(routes) ? [] : routes.map(stationIdsOf);
    kept.set(key, paths);
  }
  return paths;
}

/** A bundle is one ride by any allowed route of its section: the one that shares most with the leg. */
function bundleStretches(
  network: Network,
  course: Course,
  { origin, dest }: NonNullable<DiscountReach['section']>,
) {
  let best = NOWHERE;
  for (const path of allowedPaths(network, origin.id, dest.id)) {
    for (const step of BOTH_WAYS) {
      const runs = shared(course, path, step);
      best = linkCount(runs) > linkCount(best) ? runs : best;
    }
  }
  return best;
}

export function discountCover(
  network: Network,
  course: Course,
  reach: DiscountReach,
): Cover {
  const { links, needs } = course;
  const valid = reach.section
    ? bundleStretches(network, course, reach.section)
    : stretchesWhere({ from: 0, to: links.length }, link =>
        ridesFreelyOn(reach, links[link]!),
      );
  if (reach.coversExpress) {
    return { oneway: valid, express: valid };
  }
  // An unlimited ticket without express is not valid on one, even with an express ticket.
  const oneway = reach.section ? valid : without(valid, needs.express);
  return { oneway, express: NOWHERE };
}

export const isBundle = ({ selection, item }: HeldTicket) =>
  selection.kind === 'discount' && item.section !== null;

/** A stamp spends a ticket for one ride. An express may still be bought on board for that ride. */
function isSpent(ticket: HeldTicket, { day, express }: Leg) {
  const { selection, stampedOn } = ticket;
  if (stampedOn === null) {
    return false;
  }
  return selection.kind === 'oneway'
    ? !(express && stampedOn === day)
    : selection.kind === 'express' || isBundle(ticket);
}

/** A ticket sold by the first release does not list its stations. */
function pathOf({ network, findRoute }: Track, item: SoldItem, id: string) {
  if (item.stationIds) {
    return item.stationIds;
  }
  const choice = findRoute(network, id);
  return isRefusal(choice) ? [] : stationIdsOf(choice.route);
}

function coverOf(track: Track, course: Course, ticket: HeldTicket): Cover {
  const { selection, item } = ticket;
  if (selection.kind === 'discount') {
    return discountCover(track.network, course, item);
  }
  const path = pathOf(track, item, selection.routeId);
  const along = shared(course, path, 1);
  if (selection.kind === 'express') {
    return { oneway: NOWHERE, express: along };
  }
  const oneway = isPass(selection)
    ? inOrder(along.concat(shared(course, path, -1)))
    : along;
  return { oneway, express: NOWHERE };
}

/** A pass is for its holder, who may have grown out of a child's fare since buying it. */
function partyOf({ selection }: HeldTicket, leg: Leg, birthDate?: string) {
  if (!isPass(selection) || !birthDate) {
    return selection;
  }
  const child = isChildOn(birthDate, leg.day);
  return countOf(leg, child) > 0
    ? { travellers: 1, childCount: Number(child) }
    : selection;
}

/** What a held ticket covers of one leg, and for whom; undefined where it is not valid for it. */
export function holdingOf(
  track: Track,
  course: Course,
  ticket: HeldTicket,
  birthDate?: string,
): Holding | undefined {
  const { leg } = course;
  if (validityOn(ticket, leg.day) !== 'valid' || isSpent(ticket, leg)) {
    return undefined;
  }
  return {
    cover: coverOf(track, course, ticket),
    party: partyOf(ticket, leg, birthDate),
    personal: ticket.item.personal,
  };
}
