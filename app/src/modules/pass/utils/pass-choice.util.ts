import type {
  PassKind,
  PassOffer,
  PassOption,
  Purpose,
  TermMonths,
} from '@railticket/contract';

export interface PricedProduct {
  offer: PassOffer;
  /** The terms at the chosen purpose; empty until that is known. */
  terms: PassOption[];
  chosenTerm?: PassOption;
  /** Set on the cheaper product, where there are two prices to compare. */
  cheaperByYen?: number;
}

export function priceProducts(
  offers: PassOffer[],
  purpose: Purpose | undefined,
  termMonths: TermMonths,
): PricedProduct[] {
  const products = offers.map(offer => {
    const terms = offer.options.filter(option => option.purpose === purpose);
    const chosenTerm = terms.find(term => term.termMonths === termMonths);
    return { offer, terms, chosenTerm };
  });
  const dearestYen = Math.max(
    ...products.map(({ chosenTerm }) => chosenTerm?.priceYen ?? 0),
  );
  return products.map(product => {
    const priceYen = product.chosenTerm?.priceYen ?? dearestYen;
    return { ...product, cheaperByYen: dearestYen - priceYen || undefined };
  });
}

export const isOverLimit = ({ refusal }: PassOffer) =>
  refusal?.code === 'passLimitExceeded';

/**
 * The product that the rider asked for, or else the cheaper one. Undefined while a
 * limit rules out what they came for: another product is then theirs to choose.
 */
export function chosenProduct(products: PricedProduct[], kind?: PassKind) {
  const asked =
    products.find(({ offer }) => offer.kind === kind) ?? products[0];
  if (!asked || isOverLimit(asked.offer)) {
    return undefined;
  }
  if (kind && !asked.offer.refusal) {
    return asked;
  }
  return (
    products.find(product => product.cheaperByYen) ??
    products.find(product => !product.offer.refusal) ??
    asked
  );
}
