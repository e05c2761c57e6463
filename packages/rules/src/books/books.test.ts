import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { refundParts, saleParts, type BookPart } from './book-part.util';
import { mistakenPassRefund } from './mistaken-pass.util';

const NOTHING = { yen: 0, feeYen: 0 };
const sumOf = (parts: BookPart[], field: 'yen' | 'taxYen') =>
  parts.reduce((sum, part) => sum + part[field], 0);

describe('the parts of the books', () => {
  const sold = {
    shares: [
      { company: 'main', yen: 280 },
      { company: 'partner', yen: 1080 },
    ],
    taxPercent: 10,
  };

  it('divide a sale, with the tax of the receipt', () => {
    expect(saleParts(sold)).toEqual([
      { event: 'sale', company: 'main', yen: 280, taxYen: 25 },
      { event: 'sale', company: 'partner', yen: 1080, taxYen: 98 },
    ]);
  });

  it('take back the money and the fee in proportion, and give the fee to the operator', () => {
    // 1080 × 720 / 1360 is 571.8.
    expect(refundParts(sold, { yen: 500, feeYen: 220 }, NOTHING)).toEqual([
      { event: 'refund', company: 'main', yen: -149, taxYen: -14 },
      { event: 'refund', company: 'partner', yen: -571, taxYen: -51 },
      { event: 'fee', company: 'main', yen: 220, taxYen: 20 },
    ]);
  });

  it('leave the shares alone when only a fee is handed back', () => {
    expect(
      refundParts(sold, { yen: 220, feeYen: -220 }, { yen: 1140, feeYen: 220 }),
    ).toEqual([{ event: 'fee', company: 'main', yen: -220, taxYen: -20 }]);
  });

  it('move what the provider moved, and leave nothing once all has gone back in pieces', () => {
    const yen = fc.integer({ min: 1, max: 200_000 });
    const property = fc.property(
      fc.tuple(yen, yen, yen),
      fc.array(yen, { maxLength: 5 }),
      (amounts, pieces) => {
        const companies = ['main', 'east', 'west'];
        const shares = companies.map((company, index) => ({
          company,
          yen: amounts[index]!,
        }));
        const ticket = { shares, taxPercent: 10 };
        const parts = saleParts(ticket);
        const price = sumOf(parts, 'yen');
        let returned = 0;
        for (const piece of [...pieces, price]) {
          const refund = { yen: Math.min(piece, price - returned), feeYen: 0 };
          const taken = refundParts(ticket, refund, {
            yen: returned,
            feeYen: 0,
          });
          expect(sumOf(taken, 'yen') + refund.yen).toBe(0);
          parts.push(...taken);
          returned += refund.yen;
        }
        for (const company of companies) {
          const own = parts.filter(part => part.company === company);
          expect([sumOf(own, 'yen'), sumOf(own, 'taxYen')]).toEqual([0, 0]);
        }
      },
    );
    fc.assert(property, { seed: 17, numRuns: 200 });
  });
});

describe('a pass bought by mistake', () => {
  const pass = {
    validFrom: '2027-04-01',
    leftYen: 9000,
    onewayYen: 460,
    feeYen: 220,
  };

  it.each([
    ['2027-03-31', undefined],
    ['2027-04-01', 9000 - 920 - 220],
    ['2027-04-07', 9000 - 7 * 920 - 220],
    ['2027-04-08', undefined],
  ])('on %s returns %s', (today, yen) => {
    expect(mistakenPassRefund(pass, today)?.yen).toBe(yen);
  });

  it('keeps no more of the fee than is left', () => {
    expect(
      mistakenPassRefund({ ...pass, leftYen: 1000 }, '2027-04-01'),
    ).toMatchObject({ yen: 0, feeYen: 80 });
  });
});
