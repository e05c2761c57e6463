import {
  UNCOVERED_OPTION,
  searchStations,
  type Refusal,
  type Trip,
} from '@railticket/contract';
import { endsOfRouteId } from '@railticket/rules';
import { queryClient } from '../../../config/query-client';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { readToday } from '../../../core/clock.service';
import { select } from '../../../core/store-access.service';
import { tripOptionsQuery } from '../../draft/repositories/trip-options.repository';
import type { Draft } from '../../draft/store/draft.slice';
import { saleRefusalOf } from '../../payment/utils/sale-refusal.util';
import { selectKnownTickets } from '../../ticket/store/ticket-cache.slice';
import { riderPriceQuery } from '../repositories/rider-price.repository';
import {
  holdsProductOn,
  tripToRepeat,
  type RecentTrip,
} from '../utils/recent-trip.util';
import { checkoutOf, chooseAmong } from '../utils/trip-choice.util';
import { ticketsOfTrip } from '../utils/trip-wording.util';

export interface Repeat {
  recent: RecentTrip;
  back: boolean;
  /** The rider, where that is not the payer. */
  ownerUserId?: string;
}

interface Prepared {
  step:
    'Payment' | 'BuyProduct' | 'BuySection' | 'DiscountTrip' | 'DiscountSearch';
  draft: Draft;
}

// The rider is waiting on a button, so a lost connection must fail, not pause.
const AT_ONCE = { networkMode: 'always', staleTime: 0 } as const;

/** An error as the refusal that another choice can mend. Anything else is thrown on. */
function mendable(error: unknown) {
  const refusal = saleRefusalOf(error);
  if (!refusal || hasCode(error, 'linkRequired')) {
    throw error;
  }
  return refusal;
}

async function choicesOf(trip: Trip, ownerUserId?: string): Promise<Draft> {
  const { routeId, validFrom, returnOn, travellers, childCount } = trip;
  const { originId, destId } = endsOfRouteId(routeId);
  const { stations } = await send(searchStations, { query: {} });
  return {
    origin: stations.find(({ id }) => id === originId),
    dest: stations.find(({ id }) => id === destId),
    routeId,
    validFrom,
    returnOn,
    party: { travellers, childCount },
    tickets: ticketsOfTrip(trip),
    ownerUserId,
  };
}

/** Straight to Payment while the same option is still the right one. Otherwise the rider sees what has changed. */
async function repeatTrip(trip: Trip, repeat: Repeat): Promise<Prepared> {
  const { recent, ownerUserId } = repeat;
  let options;
  try {
    options = await queryClient.fetchQuery({
      ...tripOptionsQuery(trip, ownerUserId),
      ...AT_ONCE,
    });
  } catch (error) {
    const refusal = mendable(error);
    const draft = await choicesOf(trip, ownerUserId);
    return { step: 'BuySection', draft: { ...draft, refusal } };
  }
  const taken = recent.tickets[0]?.option;
  const uncovered = options.options.find(({ key }) => key === UNCOVERED_OPTION);
  // With nothing held, the plain tickets are the uncovered ones.
  const optionKey =
    taken === UNCOVERED_OPTION && !uncovered ? undefined : taken;
  const { chosen, plain, covered, savingYen } = chooseAmong(options, optionKey);
  const isSame = chosen.key === (optionKey ?? chosen.key);
  const paysTwice =
    !covered && (uncovered ?? chosen).totalYen < chosen.totalYen;
  const choices = async () => ({
    ...(await choicesOf(trip, ownerUserId)),
    optionKey,
  });
  if (!isSame || paysTwice) {
    return { step: 'BuyProduct', draft: await choices() };
  }
  const savedYen = plain.totalYen - chosen.totalYen;
  return {
    step: 'Payment',
    draft: {
      // Payment then offers to compare, which opens Product.
      ...(savingYen > 0 && (await choices())),
      checkout: checkoutOf(chosen, ownerUserId),
      again: { alreadyHeld: covered, savedYen, savingYen },
    },
  };
}

const needsAnotherDay = ({ code, details }: Refusal) =>
  code === 'notValidThatDay' || details?.reason === 'buyAhead';

async function repeatDiscount({
  recent,
  ownerUserId,
}: Repeat): Promise<Prepared> {
  const selection = { ...recent.selection, validFrom: readToday() };
  try {
    await queryClient.fetchQuery({
      ...riderPriceQuery(selection, recent.ownerUserId),
      ...AT_ONCE,
    });
    const checkout: Draft['checkout'] = {
      selections: [selection],
      ownerUserId,
    };
    const alreadyHeld = holdsProductOn(
      select(selectKnownTickets),
      recent,
      selection.validFrom,
    );
    return { step: 'Payment', draft: { checkout, again: { alreadyHeld } } };
  } catch (error) {
    const refusal = mendable(error);
    if (selection.kind === 'discount' && needsAnotherDay(refusal)) {
      const { productId, travellers, childCount } = selection;
      const party = { travellers, childCount };
      const draft = { productId, party, ownerUserId, refusal };
      return { step: 'DiscountTrip', draft };
    }
    return { step: 'DiscountSearch', draft: { ownerUserId, refusal } };
  }
}

/** The draft that buys an earlier purchase again, and the step that it opens at. */
export function prepareRepeat(repeat: Repeat) {
  const trip = tripToRepeat(repeat.recent, repeat.back, readToday());
  return trip ? repeatTrip(trip, repeat) : repeatDiscount(repeat);
}
