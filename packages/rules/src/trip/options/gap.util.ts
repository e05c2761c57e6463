import type { Party } from '@railticket/contract';
import { PLAIN_KINDS, type Course, type Cover } from './course.util';
import { linkCount, stretchesWhere, without } from './stretch.util';

/** What one ticket covers of a leg, and for whom. */
export interface Holding {
  cover: Cover;
  party: Party;
  /** For the owner alone, so two such tickets never cover two travellers. */
  personal: boolean;
}

/** One traveller, with what they still need on one leg. */
export interface Gap {
  child: boolean;
  needs: Cover;
}

export const sizeOf = (cover: Cover) =>
  linkCount(cover.oneway) + linkCount(cover.express);

export const remainderOf = (needs: Cover, cover: Cover): Cover => ({
  oneway: without(needs.oneway, cover.oneway),
  express: without(needs.express, cover.express),
});

export const countOf = ({ travellers, childCount }: Party, child: boolean) =>
  child ? childCount : travellers - childCount;

/** By link: how many adults, or children, have it covered. */
function coveredCounts(
  { links }: Course,
  holdings: readonly Holding[],
  kind: keyof Cover,
  child: boolean,
) {
  const counts = new Uint16Array(links.length);
  for (const { cover, party, personal } of holdings) {
    if (personal && countOf(party, child) > 0) {
      cover[kind].forEach(({ from, to }) => counts.fill(1, from, to));
    }
  }
  for (const { cover, party, personal } of holdings) {
    for (const { from, to } of personal ? [] : cover[kind]) {
      for (let link = from; link < to; link += 1) {
        counts[link]! += countOf(party, child);
      }
    }
  }
  return counts;
}

/**
 * Every traveller, adults first. Tickets name no traveller, so they are handed out
 * in turn, and the gaps fall on as few people as they can.
 */
export function gapsOf(course: Course, holdings: readonly Holding[]): Gap[] {
  return [false, true].flatMap(child => {
    const length = countOf(course.leg, child);
    const [fares, expresses] = PLAIN_KINDS.map(kind => {
      const counts = coveredCounts(course, holdings, kind, child);
      return (turn: number) =>
        course.needs[kind].flatMap(needed =>
          stretchesWhere(needed, link => counts[link]! <= turn),
        );
    });
    return Array.from({ length }, (_, turn) => ({
      child,
      needs: { oneway: fares!(turn), express: expresses!(turn) },
    }));
  });
}
