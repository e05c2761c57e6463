import {
  PASS_KINDS,
  PASS_TERMS,
  PURPOSES,
  type PassKind,
  type PassOffer,
  type PassOption,
  type Refusal,
} from '@railticket/contract';
import { passEndDate } from '../../calendar/date.util';
import { passHolderRefusal } from '../../pass/holder.util';
import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type { Network } from '../network.type';
import { describeRoute } from '../routing/describe-route.util';
import type { RouteChoice } from '../routing/section.util';
import { childPrice, onewayFare, passFare, type Fare } from './fare.util';
import { passLimitRefusal } from './route-quote.util';
import { dateRefusal } from './sale-date.util';

export interface PassWish {
  validFrom: string;
  traveller: 'adult' | 'child';
}

function passOptions(
  network: Network,
  choice: RouteChoice,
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
  const oneWayYen = yenOf(onewayFare(network, choice));
  return PURPOSES.filter(
    purpose =>
      !passHolderRefusal({ validFrom, purpose, travellers: 1, childCount }),
  ).flatMap(purpose => {
    const monthYen = yenOf(
      passFare(network, choice.route, { kind, purpose, termMonths: 1 }),
    );
    if (monthYen === undefined) {
      return [];
    }
    return PASS_TERMS.map(termMonths => {
      const pass = { kind, purpose, termMonths };
      const priceYen = known(yenOf(passFare(network, choice.route, pass)));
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
  const offSale = dateRefusal(
    network.settings.passAdvanceDays,
    wish.validFrom,
    today,
  );
  return PASS_KINDS.map((kind): PassOffer => {
    if (offSale) {
      return { kind, options: [], refusal: offSale };
    }
    const tooLong = passLimitRefusal(network, route, kind);
    if (tooLong) {
      const shorter = among.find(
        other =>
          !passLimitRefusal(network, other, kind) &&
          passOptions(network, { route: other, among }, kind, wish).length > 0,
      );
      const shorterRoute =
        shorter && describeRoute(network, { route: shorter, among });
      return { kind, options: [], refusal: tooLong, shorterRoute };
    }
    const options = passOptions(network, { route, among }, kind, wish);
    return options.length > 0
      ? { kind, options }
      : { kind, options, refusal: { code: 'noPrice' } };
  });
}
