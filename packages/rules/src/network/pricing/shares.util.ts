import type { Selection } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import { isPass } from '../../ticket/status.util';
import type { Network, NetworkDiscount } from '../network.type';
import { findRouteById } from '../routing/section.util';
import { operatingTenths } from '../routing/span.util';
import { companiesOn, divideStated } from './company.util';
import { bundleRoutes } from './discount.util';
import { childPrice, passFare, ticketFare, type Fare } from './fare.util';

export interface Share {
  /** A key of the pack's `operators`. */
  company: string;
  yen: number;
}

const totalOf = (shares: readonly Share[]) =>
  shares.reduce((sum, share) => sum + share.yen, 0);

const partnersOf = (shares: readonly Share[]) =>
  shares.filter(share => share.company !== 'main');

/** The operator first, with whatever the partners leave of `yen`. */
const withOperator = (partners: Share[], yen: number): Share[] => [
  { company: 'main', yen: yen - totalOf(partners) },
  ...partners.filter(share => share.yen > 0),
];

/** `yen` in the proportions of `shares`: partners rounded down, and the rest to the operator. */
export function scaleShares(shares: readonly Share[], yen: number) {
  const total = BigInt(totalOf(shares) || 1);
  return withOperator(
    partnersOf(shares).map(({ company, yen: own }) => ({
      company,
      yen: Number((BigInt(own) * BigInt(yen)) / total),
    })),
    yen,
  );
}

type Prices = Fare & { childYen: number };

function discountPrices(network: Network, product: NetworkDiscount): Prices {
  const { adultYen, childYen, partnerYen } = product;
  const routes = bundleRoutes(network, product);
  const ridden = isRefusal(routes) ? undefined : routes[0]?.spans;
  const parts = divideStated(
    companiesOn(ridden ?? product.partnerLinks, operatingTenths),
    { adultYen, partnerYen: partnerYen ?? 0 },
    network.settings,
  );
  return { parts, adultYen, childYen: childYen ?? 0 };
}

function pricesOf(
  network: Network,
  selection: Selection,
  findRoute: typeof findRouteById,
): Prices | undefined {
  if (selection.kind === 'discount') {
    const product = network.discountById.get(selection.productId);
    return product && discountPrices(network, product);
  }
  const choice = findRoute(network, selection.routeId);
  if (isRefusal(choice)) {
    return undefined;
  }
  const fare = isPass(selection)
    ? passFare(network, choice.route, selection)
    : ticketFare(network, choice, selection.kind);
  return isRefusal(fare)
    ? undefined
    : { ...fare, childYen: childPrice(fare.adultYen) };
}

function partyShares(prices: Prices, { travellers, childCount }: Selection) {
  const adults = travellers - childCount;
  const partners = partnersOf(prices.parts);
  const companies = [...new Set(partners.map(part => part.company))].sort();
  // A discount's own child price can be less than the partners' halves.
  let childYenLeft = prices.childYen;
  const shares = companies.map(company => {
    const adultYen = totalOf(partners.filter(part => part.company === company));
    const childYen = Math.min(childPrice(adultYen), childYenLeft);
    childYenLeft -= childYen;
    return { company, yen: adults * adultYen + childCount * childYen };
  });
  const priceYen = adults * prices.adultYen + childCount * prices.childYen;
  return withOperator(shares, priceYen);
}

/**
 * What each company gets of a ticket sold for `priceYen`. A price from another tariff is
 * divided in this one's proportions, and one that this tariff lacks is all the operator's.
 */
export function sharesOf(
  network: Network,
  selection: Selection,
  priceYen: number,
  findRoute = findRouteById,
) {
  const prices = pricesOf(network, selection, findRoute);
  return scaleShares(prices ? partyShares(prices, selection) : [], priceYen);
}
