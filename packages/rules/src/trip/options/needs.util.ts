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
 * What each adult, or each child, still needs. Tickets name no traveller, so they are
 * handed out in turn, and the gaps fall on as few people as they can.
 */
export function needsOf(
  course: Course,
  holdings: readonly Holding[],
  child: boolean,
) {
  const travellers = countOf(course.leg, child);
  if (travellers === 0) {
    return [];
  }
  const [fares, expresses] = PLAIN_KINDS.map(kind => {
    const [needed] = course.needs[kind];
    const counts = needed && coveredCounts(course, holdings, kind, child);
    return (turn: number) =>
      counts ? stretchesWhere(needed, link => counts[link]! <= turn) : [];
  });
  return Array.from({ length: travellers }, (_, turn): Cover => ({
    oneway: fares!(turn),
    express: expresses!(turn),
  }));
}
