import type { PassKind, Quote, Refusal, Selection } from '@railticket/contract';
import { addDays, passEndDate } from '../../calendar/date.util';
import { passHolderRefusal } from '../../pass/holder.util';
import { isRefusal } from '../../refusal.util';
import { isPass } from '../../ticket/status.util';
import { known } from '../lookup.util';
import type { AllowedRoute, Network } from '../network.type';
import type { RouteChoice } from '../routing/section.util';
import { lineIdsOf, stationIdsOf, toKm } from '../routing/span.util';
import { viaOf } from '../routing/via.util';
import { childPrice, passFare, ticketFare } from './fare.util';
import { partyPrice, type QuoteContext } from './party.util';
import { TICKET_NAMES, passName } from './product-name.util';
import { dateRefusal } from './sale-date.util';

type RouteSelection = Extract<Selection, { routeId: string }>;

/** A product without prices has no limit to tell of. */
export function passLimitRefusal(
  { settings, passKinds }: Network,
  route: AllowedRoute,
  kind: PassKind,
): Refusal | undefined {
  if (!passKinds.includes(kind)) {
    return { code: 'noPrice' };
  }
  const limit = settings.passLimitTenths[kind];
  return route.kmTenths > limit
    ? {
        code: 'passLimitExceeded',
        details: { operatingKm: toKm(route.kmTenths), limitKm: toKm(limit) },
      }
    : undefined;
}

function termsOf(
  network: Network,
  choice: RouteChoice,
  selection: RouteSelection,
  holderBirthDate?: string,
) {
  const { route } = choice;
  if (isPass(selection)) {
    const { kind, purpose, termMonths, validFrom } = selection;
    return {
      productId: `${kind}-${purpose}-${termMonths}`,
      named: passName(selection),
      validTo: passEndDate(validFrom, termMonths),
      fare:
        passLimitRefusal(network, route, kind) ??
        passHolderRefusal(selection, holderBirthDate) ??
        passFare(network, route, selection),
    };
  }
  const { kind, validFrom } = selection;
  const lastsTwoDays =
    kind === 'oneway' && route.kmTenths > network.settings.oneDayLimitTenths;
  return {
    productId: kind,
    named: TICKET_NAMES[kind],
    validTo: addDays(validFrom, lastsTwoDays ? 1 : 0),
    fare: ticketFare(network, choice, kind),
  };
}

export function quoteOnRoute(
  network: Network,
  choice: RouteChoice,
  selection: RouteSelection,
  { today, holderBirthDate }: QuoteContext,
): Quote | Refusal {
  const { route } = choice;
  const { validFrom, kind } = selection;
  const { advanceDays, passAdvanceDays, operators } = network.settings;
  const offSale = dateRefusal(
    isPass(kind) ? passAdvanceDays : advanceDays,
    validFrom,
    today,
  );
  if (offSale) {
    return offSale;
  }
  const terms = termsOf(network, choice, selection, holderBirthDate);
  const { fare, named } = terms;
  if (isRefusal(fare)) {
    return fare;
  }
  const { priceYen, breakdown } = partyPrice(selection, {
    parts: fare.parts.map(({ company, tenths, yen }) => ({
      operator: company === 'main' ? 'main' : 'partner',
      operatorName: known(operators[company]),
      km: toKm(tenths),
      adultYen: yen,
    })),
    pairFare: fare.isPairFare,
    adultYen: fare.adultYen,
    childYen: childPrice(fare.adultYen),
  });
  return {
    priceYen,
    validFrom,
    validTo: terms.validTo,
    productId: terms.productId,
    item: {
      name: named.name,
      nameEn: named.nameEn,
      section: {
        origin: route.origin.label,
        dest: route.dest.label,
        via: viaOf(choice).map(station => station.label),
        operatingKm: toKm(route.kmTenths),
        bothWays: isPass(kind),
      },
      areas: [],
      coversFare: kind !== 'express',
      coversExpress: kind === 'express',
      personal: isPass(kind),
      stationIds: stationIdsOf(route),
      lineIds: lineIdsOf(route.spans),
    },
    breakdown,
  };
}
