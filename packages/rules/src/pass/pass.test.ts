import {
  PASS_TERMS,
  type PassSelection,
  type Ticket,
} from '@railticket/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, daysBetween, passEndDate } from '../calendar/date.util';
import { validityOn } from '../ticket/status.util';
import { passChangeRefusal } from './change.util';
import { autoDisplayPass, passToShow } from './display.util';
import { heldPasses } from './held-pass.util';
import {
  awaitsRenewal,
  gapAfter,
  isRenewalTimely,
  renewalOf,
} from './renewal.util';
import { passRuns } from './run.util';
import { continuesPass, passesOverlap } from './succession.util';

const ADVANCE_DAYS = 30;
const [ROUTE, REVERSED, BY_THE_COAST] = ['a~b~1', 'b~a~1', 'a~b~2'];

function passFrom(validFrom: string, choices: Partial<PassSelection> = {}) {
  const selection: PassSelection = {
    kind: 'commuter',
    routeId: ROUTE,
    validFrom,
    travellers: 1,
    childCount: 0,
    termMonths: 1,
    purpose: 'work',
    ...choices,
  };
  return {
    id: `${selection.routeId} ${validFrom}`,
    kind: selection.kind,
    selection,
    validFrom,
    validTo: passEndDate(validFrom, selection.termMonths),
    status: 'active' as Ticket['status'],
    ownerUserId: 'rider',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

const april = passFrom('2027-04-01');
const may = passFrom('2027-05-01', { routeId: REVERSED });
const mayRefunded = (refundedOn: string) => ({ ...may, refundedOn });

it('continues a pass only for the same holder and route, from the next day', () => {
  const others = [
    april,
    passFrom('2027-04-30'),
    passFrom('2027-05-02'),
    passFrom('2027-05-01', { routeId: BY_THE_COAST }),
    { ...may, ownerUserId: 'someone else' },
    { ...may, selection: { ...may.selection, kind: 'oneway' as const } },
  ];
  expect([may, ...others].filter(one => continuesPass(one, april))).toEqual([
    may,
  ]);
});

it.each([
  ['2027-04-30', REVERSED, true],
  ['2027-03-02', ROUTE, true],
  ['2027-03-01', ROUTE, false],
  ['2027-05-01', ROUTE, false],
  ['2027-04-01', BY_THE_COAST, false],
])('a pass from %s on %s overlaps April’s: %s', (from, routeId, overlaps) => {
  expect(passesOverlap(april, passFrom(from, { routeId }))).toBe(overlaps);
});

describe('renewal', () => {
  it('leaves no gap and no overlap, from every start day of four years', () => {
    for (let day = 0; day < 1461; day += 1) {
      for (const termMonths of PASS_TERMS) {
        const pass = passFrom(addDays('2027-01-01', day), { termMonths });
        const { opensOn } = renewalOf(pass, pass.validFrom, ADVANCE_DAYS);
        const { validFrom } = renewalOf(pass, opensOn, ADVANCE_DAYS).selection;
        const next = passFrom(validFrom, { termMonths });
        expect([
          daysBetween(opensOn, validFrom),
          continuesPass(next, pass),
          passesOverlap(next, pass),
          isRenewalTimely(pass, pass.validFrom),
          isRenewalTimely(pass, addDays(pass.validTo, -14)),
        ]).toEqual([ADVANCE_DAYS, true, false, false, true]);
      }
    }
  });

  it('starts today once the pass has ended, for 30 days', () => {
    expect(renewalOf(april, '2027-05-30', ADVANCE_DAYS).selection).toEqual({
      ...april.selection,
      validFrom: '2027-05-30',
    });
    expect(awaitsRenewal(april, [april], '2027-05-30')).toBe(true);
    expect(awaitsRenewal(april, [april], '2027-05-31')).toBe(false);
  });

  it.each([
    ['high', '2027-03-01', '2027-03-20', true],
    ['high', '2027-03-15', '2027-03-20', true],
    ['high', '2027-02-28', '2027-03-20', false],
    ['high', '2027-02-28', '2027-04-02', true],
    ['high', '2027-04-01', '2027-04-20', false],
    ['work', '2027-03-01', '2027-03-20', false],
  ] as const)(
    '%s from %s, renewed on %s, asks the level: %s',
    (purpose, from, today, asks) => {
      expect(
        renewalOf(passFrom(from, { purpose }), today, ADVANCE_DAYS)
          .asksSchoolLevel,
      ).toBe(asks);
    },
  );

  it.each([
    ['its continuation', may, '2027-04-20', false],
    ['an overlapping pass', passFrom('2027-04-25'), '2027-04-20', false],
    ['a pass after a gap', passFrom('2027-05-02'), '2027-04-20', true],
    ['that pass, once it starts', passFrom('2027-05-02'), '2027-05-02', false],
    [
      'another route',
      passFrom('2027-05-01', { routeId: BY_THE_COAST }),
      '2027-04-20',
      true,
    ],
    ['one refunded in time', mayRefunded('2027-04-30'), '2027-04-30', true],
    ['that one, once ended', mayRefunded('2027-04-30'), '2027-05-01', true],
    ['one refunded later', mayRefunded('2027-05-01'), '2027-05-01', false],
  ])('is still due beside %s', (_, later, today, due) => {
    expect(awaitsRenewal(april, [april, later], today)).toBe(due);
  });

  it.each([
    ['2027-03-01', '2027-02-28', 3, false],
    ['2027-03-07', '2027-03-06', 1, true],
  ])(
    'before a pass from %s, takes a term that fits the missing days',
    (nextFrom, lastDate, termMonths, fits) => {
      const pass = passFrom('2026-11-07', { termMonths: 3 });
      const gap = gapAfter(pass, [pass, passFrom(nextFrom)], '2027-02-05');
      expect(gap).toMatchObject({ firstDate: '2027-02-07', lastDate });
      expect(renewalOf(pass, '2027-02-05', ADVANCE_DAYS, gap)).toMatchObject({
        selection: { validFrom: '2027-02-07', termMonths },
        fits,
      });
    },
  );
});

describe('the runs on Home', () => {
  it('show a duplicate by itself', () => {
    const twin = { ...may, id: 'twin' };
    expect(passRuns([april, may, twin], '2027-04-20')).toMatchObject([
      { pass: april, last: may, doubled: false },
      { pass: twin, doubled: true },
    ]);
  });

  const cardsOf = (userId: string, active: object[], renewable: object[]) =>
    heldPasses(
      {
        active: active as Ticket[],
        renewals: renewable.map(pass => ({ pass: pass as Ticket })),
        hiddenIds: [],
        userId,
      },
      '2027-04-20',
    );

  it('point out a renewal that a change of pass has left behind', () => {
    const beside = (other: object) =>
      cardsOf('rider', [other, may], []).map(card => card.leftBehind);
    const second = passFrom('2027-04-20', { routeId: 'a~c~1' });
    const changed = { ...second, replacesTicketId: april.id };
    const createdAt = '2027-04-20T00:00:00.000Z';
    expect(beside({ ...changed, createdAt })).toEqual([false, true]);
    expect(beside({ ...second, createdAt })).toEqual([false, false]);
    expect(beside(changed)).toEqual([false, false]);
  });

  it('show a payer no gap that the holder has filled', () => {
    const june = passFrom('2027-06-01');
    const gapWith = (renewable: object[]) =>
      cardsOf('payer', [april, june], renewable)[0]?.gap?.firstDate;
    expect(gapWith([april, june])).toBe('2027-05-01');
    expect(gapWith([june])).toBeUndefined();
  });

  it('reach exactly as far as the days that are paid for', () => {
    const today = '2027-04-10';
    const anyPass = fc
      .tuple(fc.constantFrom(-31, -9, 21, 22, 40, 52, 53), fc.boolean())
      .map(([offset, coast]) =>
        passFrom(addDays(today, offset), {
          routeId: coast ? BY_THE_COAST : ROUTE,
        }),
      );
    fc.assert(
      fc.property(fc.array(anyPass, { maxLength: 6 }), passes => {
        for (const { pass, last, gap } of passRuns(passes, today)) {
          const paid = (day: string) =>
            passes.some(
              other =>
                other.selection.routeId === pass.selection.routeId &&
                validityOn(other, day) === 'valid',
            );
          let firstUnpaid = pass.validFrom;
          while (paid(firstUnpaid)) {
            firstUnpaid = addDays(firstUnpaid, 1);
          }
          expect(addDays(last.validTo, 1)).toBe(firstUnpaid);
          expect(gap?.firstDate ?? firstUnpaid).toBe(firstUnpaid);
        }
      }),
      { seed: 14 },
    );
  });
});

describe('the pass to show', () => {
  it('starts first, then was bought first', () => {
    const tickets = [
      passFrom('2027-03-01'),
      passFrom('2027-04-02'),
      { ...april, createdAt: '2027-01-02T00:00:00.000Z' },
      { ...april, selection: { ...april.selection, kind: 'oneway' as const } },
      april,
    ];
    expect(autoDisplayPass(tickets, '2027-04-10')).toBe(april);
    expect(autoDisplayPass(tickets, '2027-02-28')).toBeUndefined();
  });

  it('follows the one on screen to its replacement, its renewal or any other', () => {
    const other = passFrom('2027-03-20', { routeId: 'c~d~1', termMonths: 3 });
    const replacement = {
      ...passFrom('2027-04-10', { routeId: 'a~c~1' }),
      replacesTicketId: april.id,
    };
    expect([
      passToShow(april, [other, april, may], '2027-04-30'),
      passToShow(april, [other, april, may], '2027-05-01'),
      passToShow(april, [other, replacement], '2027-04-10'),
      passToShow(april, [other, april], '2027-05-01'),
      passToShow(april, [april], '2027-05-01'),
    ]).toEqual([april, may, replacement, other, undefined]);
  });
});

it.each([
  ['2027-04-10', '2027-04-10', { routeId: 'a~c~1' }, undefined],
  ['2027-04-10', '2027-04-10', { purpose: 'high' }, undefined],
  ['2027-04-10', '2027-04-11', { routeId: 'a~c~1' }, 'dateOutOfRange'],
  ['2027-04-10', '2027-04-10', { routeId: REVERSED }, 'passOverlaps'],
  ['2027-03-20', '2027-04-05', { routeId: 'a~c~1' }, undefined],
  ['2027-03-20', '2027-03-25', {}, undefined],
  ['2027-03-20', '2027-04-01', {}, 'passOverlaps'],
  ['2027-05-01', '2027-05-01', { routeId: 'a~c~1' }, 'notRefundable'],
] as const)(
  'on %s, April’s pass changed for one from %s with %o is refused: %s',
  (today, from, choices, code) => {
    expect(passChangeRefusal(april, passFrom(from, choices), today)?.code).toBe(
      code,
    );
  },
);
