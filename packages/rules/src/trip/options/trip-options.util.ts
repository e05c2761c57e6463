import {
  MAX_ORDER_TICKETS,
  PLAIN_OPTION,
  UNCOVERED_OPTION,
  type ForTrip,
  type Quote,
  type Refusal,
  type Trip,
  type TripOption,
  type TripOptions,
} from '@railticket/contract';
import { isChildOn } from '../../calendar/age.util';
import { saleWindow } from '../../calendar/date.util';
import { known } from '../../network/lookup.util';
import type { Network } from '../../network/network.type';
import { quoteSelection } from '../../network/pricing/quote.util';
import { findRouteById } from '../../network/routing/section.util';
import { isRefusal, orRefuse } from '../../refusal.util';
import { legsOfTrip } from '../leg.util';
import {
  PLAIN_KINDS,
  courseOf,
  routeIdOver,
  type Course,
  type Track,
} from './course.util';
import type { HeldTicket } from './cover.util';
import { discountPlans } from './discount-plan.util';
import { gapsOf } from './gap.util';
import { describeUse, sharingsOf } from './holdings.util';
import { createGapFiller } from './plain-tickets.util';
import { cheapest, joined, plainPlan, type Seller } from './plan.util';
import { keyOf, ticketsOf, type Wanted } from './plan-tickets.util';

export interface TripContext {
  today: string;
  /** The rider's. */
  birthDate?: string;
  /** The rider's active tickets that may count. */
  held: readonly HeldTicket[];
}

/** Options share most of their tickets, so each is priced once. */
function createSeller(
  { network, findRoute }: Track,
  { today, birthDate }: TripContext,
): Seller {
  const quotes = new Map<string, Quote | Refusal>();
  const context = { today, holderBirthDate: birthDate };
  return selection => {
    const { kind, validFrom, travellers, childCount } = selection;
    const what = kind === 'discount' ? selection.productId : selection.routeId;
    const key = `${kind} ${validFrom} ${travellers} ${childCount} ${what}`;
    const quote =
      quotes.get(key) ?? quoteSelection(network, selection, context, findRoute);
    quotes.set(key, quote);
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

function createOptionMaker(trip: Trip, { stations }: Course, sell: Seller) {
  const [origin, dest] = [known(stations[0]), known(stations.at(-1))];
  const bought: Omit<ForTrip, 'leg'> = {
    ...trip,
    origin: { name: origin.name, nameEn: origin.nameEn },
    dest: { name: dest.name, nameEn: dest.nameEn },
  };
  return (key: string, tickets: Wanted[]): TripOption => {
    const quotes = tickets.map(({ selection }) => orRefuse(sell(selection)));
    return {
      key,
      plain: key === PLAIN_OPTION,
      totalYen: quotes.reduce((sum, { priceYen }) => sum + priceYen, 0),
      selections: tickets.map(({ selection, leg }, index) => ({
        ...selection,
        forTrip: { ...bought, leg, option: key },
        expectedPriceYen: known(quotes[index]).priceYen,
      })),
      quotes,
    };
  };
}

const sameTickets = (one: Wanted[], other: Wanted[]) =>
  JSON.stringify(one) === JSON.stringify(other);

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
  const track = { network, findRoute };
  const sell = createSeller(track, context);
  const courses: Course[] = [];
  for (const leg of legsOfTrip(trip)) {
    const course = courseOf(track, leg, trip.fare !== false);
    if (isRefusal(course)) {
      return course;
    }
    courses.push(course);
  }
  const whole = courses.flatMap(wholeTickets);
  const refusal =
    returnRefusal(network, trip, today) ??
    whole.map(({ selection }) => sell(selection)).find(isRefusal);
  if (refusal) {
    return refusal;
  }

  const fillers = courses.map(course => createGapFiller(track, course));
  const sharings = sharingsOf(track, courses, held, birthDate).map(uses => {
    const legs = courses.map((course, leg) => ({
      course,
      gaps: gapsOf(course, known(uses[leg])),
      fill: known(fillers[leg]),
    }));
    return { uses, legs, ...joined(legs.map(plainPlan)) };
  });
  const uncovered = cheapest(sharings);
  const plans = sharings
    .flatMap(({ legs }) =>
      trip.fare === false ? [] : discountPlans({ network, today, sell }, legs),
    )
    .sort((a, b) => a.yen - b.yen);

  const byKey = new Map([[PLAIN_OPTION, whole]]);
  for (const plan of [uncovered, ...plans]) {
    const key = keyOf(plan) ?? UNCOVERED_OPTION;
    const tickets = byKey.has(key) ? whole : ticketsOf(plan);
    if (tickets.length <= MAX_ORDER_TICKETS && !sameTickets(tickets, whole)) {
      byKey.set(key, tickets);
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
    ownerIsChild: !!birthDate && isChildOn(birthDate, trip.validFrom),
  };
}
