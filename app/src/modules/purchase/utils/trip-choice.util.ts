import {
  PLAIN_OPTION,
  UNCOVERED_OPTION,
  type Party,
  type TripOption,
  type TripOptions,
} from '@railticket/contract';
import type { Checkout } from '../../draft/store/draft.slice';

const MAX_OFFERED = 3;

const buysSomething = ({ selections }: TripOption) => selections.length > 0;

/** The option that the rider took, while it is on offer, and otherwise the plain one: never another unasked. */
export function chooseAmong(reply: TripOptions, key = PLAIN_OPTION) {
  const { options, held, notOnExpress, ownerIsChild } = reply;
  const plain = options.find(option => option.plain)!;
  const buyable = options.filter(buysSomething);
  const taken = buyable.find(option => option.key === key);
  const chosen = taken ?? plain;
  const covered = buyable.length < options.length;
  // A product that saves less than the rider's own tickets do is no offer.
  const uncovered = options.find(option => option.key === UNCOVERED_OPTION);
  const cheaper = buyable.filter(
    ({ totalYen }) =>
      totalYen < plain.totalYen && totalYen <= (uncovered ?? plain).totalYen,
  );
  const offered = [
    ...new Set([...cheaper.slice(0, MAX_OFFERED), chosen, plain]),
  ];
  return {
    chosen,
    plain,
    /** The cheapest first; empty where there is nothing to choose between. */
    offered: offered.length > 1 ? offered : [],
    /** What the cheapest option would save on the chosen one. */
    savingYen: chosen.totalYen - (offered[0] ?? chosen).totalYen,
    held,
    notOnExpress,
    covered,
    lapsed: !taken && !covered,
    ownerIsChild,
  };
}
export type TripChoice = ReturnType<typeof chooseAmong>;

export const holdsFare = ({ options }: TripOptions) =>
  options.some(
    ({ key, selections }) =>
      key === UNCOVERED_OPTION &&
      selections.every(({ kind }) => kind !== 'oneway'),
  );

export function checkoutOf(
  { selections: [first, ...more] }: TripOption,
  ownerUserId?: string,
): Checkout {
  return { selections: [first!, ...more], ownerUserId };
}

/** The party with its owner at their own fare: for a child among adults only, or an adult alone as a child. */
export function partyForOwner(party: Party, ownerIsChild: boolean) {
  const { travellers, childCount } = party;
  if (ownerIsChild) {
    return childCount === 0 ? { travellers, childCount: 1 } : undefined;
  }
  return travellers === 1 && childCount === 1
    ? { travellers, childCount: 0 }
    : undefined;
}
