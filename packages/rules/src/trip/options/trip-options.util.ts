import {
  MAX_ORDER_TICKETS,
  PLAIN_OPTION,
  UNCOVERED_OPTION,
  type ForTrip,
  type Quote,
  type Refusal,
  type Selection,
  type Trip,
  type TripOption,
  type TripOptions,
} from '@railticket/contract';
import { isChildOn } from '../../calendar/age.util';
import { daysBetween, saleWindow } from '../../calendar/date.util';
import { known } from '../../network/lookup.util';
import type { Network } from '../../network/network.type';
import { quoteSelection } from '../../network/pricing/quote.util';
import { findRouteById } from '../../network/routing/section.util';
import { isRefusal, orRefuse } from '../../refusal.util';
import {
  PLAIN_KINDS,
  coursesOf,
  routeIdOver,
  type Course,
} from './course.util';
import type { HeldTicket } from './cover.util';
import { discountPlans } from './discount-plan.util';
import { describeUse, notOnExpress, sharingsOf } from './holdings.util';
import { LegGaps } from './leg-gaps.util';
import { cheaper, joined, plainPlan, type Seller } from './plan.util';
import { keyOf, ticketsOf, type Wanted } from './plan-tickets.util';
import { createTrack, type Track } from './track.util';

export interface TripContext {
  today: string;
  /** The rider's. */
  birthDate?: string;
  /** The rider's active tickets that may count. */
  held: readonly HeldTicket[];
}

interface Sale {
  selection: Selection;
  quote: Quote | Refusal;
  /** Of the same route or product. */
  earlier: Sale | undefined;
}

const onSameTerms = (one: Selection, other: Selection) =>
  one.kind === other.kind &&
  one.validFrom === other.validFrom &&
  one.travellers === other.travellers &&
  one.childCount === other.childCount;

/** Options share most of their tickets, so each is priced once. */
function createSeller(
  { network, findRoute }: Track,
  { today, birthDate }: TripContext,
): Seller {
  const sales = new Map<string, Sale>();
  const context = { today, holderBirthDate: birthDate };
  return selection => {
    const what =
      selection.kind === 'discount' ? selection.productId : selection.routeId;
    const earlier = sales.get(what);
    for (let sale = earlier; sale; sale = sale.earlier) {
      if (onSameTerms(sale.selection, selection)) {
        return sale.quote;
      }
    }
    const quote = quoteSelection(network, selection, context, findRoute);
    sales.set(what, { selection, quote, earlier });
    return quote;
  };
}

/** A fare and an express ticket for the whole party, whatever they hold. */
function wholeTickets(course: Course): Wanted[] {
  const { way, day, travellers, childCount } = course.leg;
  return PLAIN_KINDS.flatMap(kind =>
    course.needs[kind].map(stretch => ({
      leg: way,
      selection: {
        kind,
        routeId: routeIdOver(course, stretch),
        validFrom: day,
        travellers,
        childCount,
      },
    })),
  );
}

/** Spreading into a literal with further fields is several times slower. */
const merged = <Base extends object, More extends object>(
  base: Base,
  more: More,
) => Object.assign({}, base, more);

function createOptionMaker(trip: Trip, { stations }: Course, sell: Seller) {
  const [origin, dest] = [known(stations[0]), known(stations.at(-1))];
  const bought: Omit<ForTrip, 'leg'> = merged(trip, {
    origin: { name: origin.name, nameEn: origin.nameEn },
    dest: { name: dest.name, nameEn: dest.nameEn },
  });
  return (key: string, tickets: Wanted[]): TripOption => {
    const quotes = tickets.map(({ selection }) => orRefuse(sell(selection)));
    const forLeg: Partial<Record<ForTrip['leg'], ForTrip>> = {};
    return {
      key,
      plain: key === PLAIN_OPTION,
      totalYen: quotes.reduce((sum, { priceYen }) => sum + priceYen, 0),
      selections: tickets.map(({ selection, leg }, index) =>
        merged(selection, {
          forTrip: (forLeg[leg] ??= merged(bought, { leg, option: key })),
          expectedPriceYen: known(quotes[index]).priceYen,
        }),
      ),
      quotes,
    };
  };
}

const sameTickets = (one: Wanted[], other: Wanted[]) =>
  one.length === other.length && JSON.stringify(one) === JSON.stringify(other);

function returnRefusal(
  { settings }: Network,
  { validFrom, returnOn = validFrom }: Trip,
  today: string,
): Refusal | undefined {
  const { lastDate } = saleWindow(today, settings.advanceDays);
  return returnOn < validFrom
    ? { code: 'dateOutOfRange', details: { firstDate: validFrom, lastDate } }
    : undefined;
}

/** The ways to buy a trip, cheapest first; or why its plain tickets cannot be sold. */
export function tripOptions(
  network: Network,
  trip: Trip,
  context: TripContext,
  findRoute = findRouteById,
): TripOptions | Refusal {
  const { today, birthDate, held } = context;
  const track = createTrack(network, findRoute);
  const sell = createSeller(track, context);
  const courses = coursesOf(track, trip);
  if (isRefusal(courses)) {
    return courses;
  }
  const whole = courses.flatMap(wholeTickets);
  const refusal =
    returnRefusal(network, trip, today) ??
    whole.map(({ selection }) => sell(selection)).find(isRefusal);
  if (refusal) {
    return refusal;
  }

  const books = courses.map(course => new LegGaps(track, course));
  const sharings = sharingsOf(track, books, held, birthDate).map(
    ({ uses, legs }) => {
      const rest = joined(legs.map(plainPlan));
      return { uses, legs, rest, yen: rest.yen };
    },
  );
  const uncovered = sharings.reduce(cheaper);
  const daysAway = daysBetween(trip.validFrom, trip.returnOn ?? trip.validFrom);
  const shop = { network, today, daysAway, sell };
  const plans =
    trip.fare === false || uncovered.yen === 0
      ? []
      : discountPlans(shop, sharings);

  const byKey = new Map([[PLAIN_OPTION, whole]]);
  function offer(key: string, tickets: Wanted[]) {
    if (tickets.length <= MAX_ORDER_TICKETS) {
      byKey.set(key, tickets);
    }
  }
  const rest = ticketsOf(uncovered.rest);
  if (!sameTickets(rest, whole)) {
    offer(UNCOVERED_OPTION, rest);
  }
  for (const plan of plans) {
    const key = keyOf(plan);
    if (!byKey.has(key)) {
      offer(key, ticketsOf(plan));
    }
  }
  const optionOf = createOptionMaker(trip, known(courses[0]), sell);
  return {
    options: [...byKey]
      .map(([key, tickets]) => optionOf(key, tickets))
      .sort((a, b) => a.totalYen - b.totalYen),
    held: courses.flatMap((course, leg) =>
      known(uncovered.uses[leg]).map(use => describeUse(course, use)),
    ),
    notOnExpress: notOnExpress(track, courses, held),
    ownerIsChild: !!birthDate && isChildOn(birthDate, trip.validFrom),
  };
}
