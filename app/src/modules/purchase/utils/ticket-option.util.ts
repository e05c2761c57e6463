import type { Offer, RouteOffers } from '@railticket/contract';
import type { TicketChoice } from '../../../shared/routes/purchase-routes.type';

export interface TicketOption extends Offer {
  choice: TicketChoice;
  kind: 'oneway' | 'express';
  routeId: string;
}

/** The fare ticket, then the express ticket: for the whole route, or else its longest part. */
export function ticketOptions({
  route,
  oneway,
  express,
  expressPart,
}: RouteOffers): TicketOption[] {
  return [
    { choice: 'oneway', kind: 'oneway', routeId: route.id, ...oneway },
    expressPart
      ? {
          choice: 'expressPart',
          kind: 'express',
          routeId: expressPart.route.id,
          quote: expressPart.quote,
        }
      : { choice: 'express', kind: 'express', routeId: route.id, ...express },
  ];
}

/** The rider's choice while it is on sale, else the fare ticket; never an express unasked. */
export function chosenOption(options: TicketOption[], choice?: TicketChoice) {
  const onSale = (wanted?: TicketChoice) =>
    options.find(option => option.choice === wanted && option.quote);
  return onSale(choice) ?? onSale('oneway');
}
