import type {
  Offer,
  PassKind,
  Quote,
  Refusal,
  RouteOffers,
  Selection,
} from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import type { Network } from '../network.type';
import { describeRoute } from '../routing/describe-route.util';
import { longestExpressPart } from '../routing/express-part.util';
import type { RouteChoice } from '../routing/section.util';
import { quoteOnRoute } from './route-quote.util';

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
