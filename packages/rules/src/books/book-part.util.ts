import { scaleShares, type Share } from '../network/pricing/shares.util';
import { includedTax } from '../ticket/refund.util';

/** One company's part of one event. Negative where money goes back. */
export interface BookPart extends Share {
  event: 'sale' | 'refund' | 'fee';
  /** The consumption tax inside `yen`. */
  taxYen: number;
}

/** A ticket's shares and tax rate as it was sold. */
export interface Sold {
  shares: Share[];
  taxPercent: number;
}

/** The tax is the whole's, as on the receipt: partners' is rounded down, and the operator has the rest. */
function taxed(shares: Share[], taxPercent: number) {
  let yen = 0;
  let partnersTax = 0;
  const parts = shares.map(share => {
    const taxYen =
      share.company === 'main' ? 0 : includedTax(share.yen, taxPercent);
    yen += share.yen;
    partnersTax += taxYen;
    return { company: share.company, yen: share.yen, taxYen };
  });
  const operator = parts.find(({ company }) => company === 'main');
  if (operator) {
    operator.taxYen = includedTax(yen, taxPercent) - partnersTax;
  }
  return parts;
}

const isSomething = ({ yen, taxYen }: BookPart) => yen !== 0 || taxYen !== 0;

export const saleParts = ({ shares, taxPercent }: Sold) =>
  taxed(shares, taxPercent)
    .map((part): BookPart => ({ event: 'sale', ...part }))
    .filter(isSomething);

export interface Returned {
  yen: number;
  feeYen: number;
}

/**
 * The shares give up the money returned and the fee, which the operator keeps. A part is
 * the step from the `earlier` refunds' total to the new one, so that a ticket refunded in
 * pieces leaves no rounded yen with any company.
 */
export function refundParts(
  { shares, taxPercent }: Sold,
  refund: Returned,
  earlier: Returned,
) {
  const givenUp = (yen: number) => taxed(scaleShares(shares, yen), taxPercent);
  const earlierYen = earlier.yen + earlier.feeYen;
  const before = givenUp(earlierYen);
  const after = givenUp(earlierYen + refund.yen + refund.feeYen);
  const companies = new Set(
    [...after, ...before].map(({ company }) => company),
  );
  const parts = [...companies].map((company): BookPart => {
    const [from, to] = [before, after].map(all =>
      all.find(part => part.company === company),
    );
    return {
      event: 'refund',
      company,
      yen: (from?.yen ?? 0) - (to?.yen ?? 0),
      taxYen: (from?.taxYen ?? 0) - (to?.taxYen ?? 0),
    };
  });
  parts.push({
    event: 'fee',
    company: 'main',
    yen: refund.feeYen,
    taxYen:
      includedTax(earlier.feeYen + refund.feeYen, taxPercent) -
      includedTax(earlier.feeYen, taxPercent),
  });
  return parts.filter(isSomething);
}
