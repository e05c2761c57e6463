import {
  PASS_KINDS,
  PASS_TERMS,
  PURPOSES,
  type Offer,
  type PassKind,
  type PassOffer,
  type PassOption,
  type Quote,
  type Refusal,
  type RouteOffers,
  type Selection,
} from '@railticket/contract';
import { passEndDate } from '../../calendar/date.util';
import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type { AllowedRoute, Network } from '../network.type';
import { describeRoute } from '../routing/describe-route.util';
import { longestExpressPart } from '../routing/express-part.util';
import type { RouteChoice } from '../routing/section.util';
import { childPrice, onewayFare, passFare, type Fare } from './fare.util';
import {
  passHolderRefusal,
  passLimitRefusal,
  quoteOnRoute,
} from './route-quote.util';
import { dateRefusal } from './sale-date.util';

export type Trip = Pick<Selection, 'validFrom' | 'travellers' | 'childCount'>;

const asOffer = (answer: Quote | Refusal): Offer =>
  isRefusal(answer) ? { refusal: answer } : { quote: answer };

/** Every product on a route, with its price or the reason why it has none. */
export function routeOffers(
  network: Network,
  choice: RouteChoice,
  trip: Trip,
  today: string,
): RouteOffers {
  const ticket = (kind: 'oneway' | 'express', on: RouteChoice) =>
    asOffer(
      quoteOnRoute(
        network,
        on,
        { ...trip, kind, routeId: on.route.id },
        { today },
      ),
    );
  const pass = (kind: PassKind) =>
    asOffer(
      quoteOnRoute(
        network,
        choice,
        {
          kind,
          routeId: choice.route.id,
          validFrom: trip.validFrom,
          travellers: 1,
          childCount: 0,
          purpose: 'work',
          termMonths: 1,
        },
        { today },
      ),
    );
  const express = ticket('express', choice);
  const part = express.refusal && longestExpressPart(network, choice.route);
  const partQuote = part && ticket('express', part).quote;
  return {
    route: describeRoute(network, choice),
    oneway: ticket('oneway', choice),
    express,
    expressPart: partQuote && {
      route: describeRoute(network, part),
      quote: partQuote,
    },
    commuter: pass('commuter'),
    commuterPlus: pass('commuterPlus'),
  };
}

export interface PassWish {
  validFrom: string;
  traveller: 'adult' | 'child';
}

function passOptions(
  route: AllowedRoute,
  kind: PassKind,
  { validFrom, traveller }: PassWish,
): PassOption[] {
  const childCount = traveller === 'child' ? 1 : 0;
  const yenOf = (fare: Fare | Refusal) => {
    if (isRefusal(fare)) {
      return undefined;
    }
    return childCount > 0 ? childPrice(fare.adultYen) : fare.adultYen;
  };
  const oneWayYen = yenOf(onewayFare(route));
  return PURPOSES.filter(
    purpose =>
      !passHolderRefusal({ validFrom, purpose, travellers: 1, childCount }),
  ).flatMap(purpose => {
    const monthYen = yenOf(passFare(route, { kind, purpose, termMonths: 1 }));
    if (monthYen === undefined) {
      return [];
    }
    return PASS_TERMS.map(termMonths => {
      const pass = { kind, purpose, termMonths };
      const priceYen = known(yenOf(passFare(route, pass)));
      return {
        purpose,
        termMonths,
        priceYen,
        validTo: passEndDate(validFrom, termMonths),
        savingYen: termMonths * monthYen - priceYen,
        roundTripsToPayOff: oneWayYen
          ? Math.ceil(priceYen / (2 * oneWayYen))
          : null,
      };
    });
  });
}

/** Both pass products on a route, at every purpose and term open to the traveller. */
export function passOffers(
  network: Network,
  { route, among }: RouteChoice,
  wish: PassWish,
  today: string,
): PassOffer[] {
  const offSale = dateRefusal(network, wish.validFrom, today);
  return PASS_KINDS.map((kind): PassOffer => {
    if (offSale) {
      return { kind, options: [], refusal: offSale };
    }
    const tooLong = passLimitRefusal(network, route, kind);
    if (tooLong) {
      const shorter = among.find(
        other =>
          !passLimitRefusal(network, other, kind) &&
          passOptions(other, kind, wish).length > 0,
      );
      const shorterRoute =
        shorter && describeRoute(network, { route: shorter, among });
      return { kind, options: [], refusal: tooLong, shorterRoute };
    }
    const options = passOptions(route, kind, wish);
    return options.length > 0
      ? { kind, options }
      : { kind, options, refusal: { code: 'noPrice' } };
  });
}
