import type { Party } from '@railticket/contract';
import { appended } from '../../network/short-list.util';
import type { Course, Cover, PlainKind } from './course.util';
import { NOWHERE, linkCount, without, type Stretch } from './stretch.util';

/** What one ticket covers of a leg, and for whom. */
export interface Holding {
  cover: Cover;
  party: Party;
  /** For the owner alone, so two such tickets never cover two travellers. */
  personal: boolean;
}

export const sizeOf = (cover: Cover) =>
  linkCount(cover.oneway) + linkCount(cover.express);

export const remainderOf = (needs: Cover, cover: Cover): Cover => ({
  oneway: without(needs.oneway, cover.oneway),
  express: without(needs.express, cover.express),
});

export const countOf = ({ travellers, childCount }: Party, child: boolean) =>
  child ? childCount : travellers - childCount;

/** How many adults, or children, have a link covered. */
function coveredCount(
  holdings: readonly Holding[],
  kind: PlainKind,
  child: boolean,
  link: number,
) {
  let owner = 0;
  let others = 0;
  for (const { cover, party, personal } of holdings) {
    for (const { from, to } of cover[kind]) {
      const places = from <= link && link < to ? countOf(party, child) : 0;
      if (!personal) {
        others += places;
      } else if (places > 0) {
        owner = 1;
      }
    }
  }
  return owner + others;
}

/** The first station after `place` at which a cover starts or ends, or else `last`. */
function nextChange(
  holdings: readonly Holding[],
  kind: PlainKind,
  place: number,
  last: number,
) {
  let next = last;
  for (const { cover } of holdings) {
    for (const { from, to } of cover[kind]) {
      if (to > place) {
        next = Math.min(next, from > place ? from : to);
      }
    }
  }
  return next;
}

/** By turn among the adults, or the children: where they lack one kind of ticket. */
function uncovered(
  { leg, needs }: Course,
  holdings: readonly Holding[],
  kind: PlainKind,
  child: boolean,
) {
  const turns = new Array<readonly Stretch[]>(countOf(leg, child)).fill(
    NOWHERE,
  );
  for (const needed of needs[kind]) {
    for (let from = needed.from; from < needed.to;) {
      const to = nextChange(holdings, kind, from, needed.to);
      const covered = coveredCount(holdings, kind, child, from);
      for (let turn = covered; turn < turns.length; turn += 1) {
        const last = turns[turn]!.at(-1);
        if (last?.to === from) {
          last.to = to;
        } else {
          turns[turn] = appended(turns[turn]!, { from, to });
        }
      }
      from = to;
    }
  }
  return turns;
}

/**
 * What each adult, or each child, still needs. Tickets name no traveller, so they are
 * handed out in turn, and the gaps fall on as few people as they can.
 */
export function needsOf(
  course: Course,
  holdings: readonly Holding[],
  child: boolean,
): Cover[] {
  if (countOf(course.leg, child) === 0) {
    return [];
  }
  const expresses = uncovered(course, holdings, 'express', child);
  return uncovered(course, holdings, 'oneway', child).map((oneway, turn) => ({
    oneway,
    express: expresses[turn]!,
  }));
}
