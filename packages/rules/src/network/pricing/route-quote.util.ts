import type {
  PassKind,
  PassSelection,
  Quote,
  Refusal,
  Selection,
} from '@railticket/contract';
import { isChildOn } from '../../calendar/age.util';
import { addDays, passEndDate } from '../../calendar/date.util';
import { isRefusal } from '../../refusal.util';
import { isPass } from '../../ticket/status.util';
import type { AllowedRoute, Network } from '../network.type';
import type { RouteChoice } from '../routing/section.util';
import { toKm } from '../routing/span.util';
import { viaOf } from '../routing/via.util';
import { childPrice, expressFare, onewayFare, passFare } from './fare.util';
import { partyPrice, type QuoteContext } from './party.util';
import { TICKET_NAMES, passName } from './product-name.util';
import { dateRefusal } from './sale-date.util';

type RouteSelection = Extract<Selection, { routeId: string }>;

export function passLimitRefusal(
  { settings }: Network,
  route: AllowedRoute,
  kind: PassKind,
): Refusal | undefined {
  const limit = settings.passLimitTenths[kind];
  return route.kmTenths > limit
    ? {
        code: 'passLimitExceeded',
        details: { operatingKm: toKm(route.kmTenths), limitKm: toKm(limit) },
      }
    : undefined;
}

export function passHolderRefusal(
  pass: Pick<
    PassSelection,
    'travellers' | 'childCount' | 'purpose' | 'validFrom'
  >,
  holderBirthDate?: string,
): Refusal | undefined {
  if (pass.travellers !== 1) {
    return { code: 'passIsPersonal' };
  }
  if (pass.childCount === 0) {
    return undefined;
  }
  if (pass.purpose === 'high' || pass.purpose === 'university') {
    return { code: 'schoolLevelMismatch' };
  }
  return holderBirthDate && !isChildOn(holderBirthDate, pass.validFrom)
    ? { code: 'holderNotChild' }
    : undefined;
}

function termsOf(
  network: Network,
  route: AllowedRoute,
  selection: RouteSelection,
  holderBirthDate?: string,
) {
  if (isPass(selection)) {
    const { kind, purpose, termMonths, validFrom } = selection;
    return {
      productId: `${kind}-${purpose}-${termMonths}`,
      named: passName(selection),
      validTo: passEndDate(validFrom, termMonths),
      fare:
        passLimitRefusal(network, route, kind) ??
        passHolderRefusal(selection, holderBirthDate) ??
        passFare(route, selection),
    };
  }
  const { kind, validFrom } = selection;
  const lastsTwoDays =
    kind === 'oneway' && route.kmTenths > network.settings.oneDayLimitTenths;
  return {
    productId: kind,
    named: TICKET_NAMES[kind],
    validTo: addDays(validFrom, lastsTwoDays ? 1 : 0),
    fare: kind === 'oneway' ? onewayFare(route) : expressFare(route),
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
  const offSale = dateRefusal(network, validFrom, today);
  if (offSale) {
    return offSale;
  }
  const terms = termsOf(network, route, selection, holderBirthDate);
  const { fare, named } = terms;
  if (isRefusal(fare)) {
    return fare;
  }
  const { priceYen, breakdown } = partyPrice(selection, {
    parts: fare.parts.map(({ operator, tenths, yen }) => ({
      operator,
      operatorName: network.settings.operators[operator],
      km: toKm(tenths),
      adultYen: yen,
    })),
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
    },
    breakdown,
  };
}
