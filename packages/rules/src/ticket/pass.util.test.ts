import {
  PASS_TERMS,
  type PassSelection,
  type SoldItem,
} from '@railticket/contract';
import { describe, expect, it } from 'vitest';
import { addDays, daysBetween, passEndDate } from '../calendar/date.util';
import {
  autoDisplayPass,
  isSuccessorOf,
  overlappingPass,
  renewalOf,
} from './pass.util';

const ADVANCE_DAYS = 30;

const between = (originId: string, destId: string) =>
  ({ section: { origin: { id: originId }, dest: { id: destId } } }) as SoldItem;

function passFrom(validFrom: string, choices: Partial<PassSelection> = {}) {
  const selection: PassSelection = {
    kind: 'commuter',
    routeId: 'route',
    validFrom,
    travellers: 1,
    childCount: 0,
    termMonths: 1,
    purpose: 'work',
    ...choices,
  };
  return {
    selection,
    validFrom,
    validTo: passEndDate(validFrom, selection.termMonths),
    item: between('a', 'b'),
    status: 'active' as const,
    ownerUserId: 'rider',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

describe('renewal', () => {
  it('leaves no gap and no overlap, from every start day of four years', () => {
    for (let day = 0; day < 1461; day += 1) {
      for (const termMonths of PASS_TERMS) {
        const pass = passFrom(addDays('2027-01-01', day), { termMonths });
        const { opensOn } = renewalOf(pass, pass.validFrom, ADVANCE_DAYS)!;
        const starts = [opensOn, pass.validTo].map(
          today => renewalOf(pass, today, ADVANCE_DAYS)!.selection.validFrom,
        );
        const next = passFrom(starts[0]!, { termMonths });
        expect([
          ...starts.map(start => daysBetween(pass.validTo, start)),
          daysBetween(opensOn, next.validFrom),
          isSuccessorOf(next, pass),
          overlappingPass([pass], next),
        ]).toEqual([1, 1, ADVANCE_DAYS, true, undefined]);
      }
    }
  });

  it('starts today once the pass has ended, for 30 days', () => {
    const pass = passFrom('2027-04-01');
    expect(renewalOf(pass, '2027-05-30', ADVANCE_DAYS)?.selection).toEqual({
      ...pass.selection,
      validFrom: '2027-05-30',
    });
    expect(renewalOf(pass, '2027-05-31', ADVANCE_DAYS)).toBeUndefined();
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
          ?.asksSchoolLevel,
      ).toBe(asks);
    },
  );

  it('is done by a later pass of the same holder and section, in either direction', () => {
    const pass = passFrom('2027-04-01');
    const next = { ...passFrom('2027-05-01'), item: between('b', 'a') };
    const others = [
      pass,
      { ...next, status: 'refunded' as const },
      { ...next, ownerUserId: 'someone else' },
      { ...next, item: between('a', 'c') },
    ];
    expect([next, ...others].filter(one => isSuccessorOf(one, pass))).toEqual([
      next,
    ]);
  });
});

it('warns of a pass that shares a single day', () => {
  const held = passFrom('2027-04-01');
  expect(overlappingPass([held], passFrom('2027-04-30'))).toBe(held);
  expect(overlappingPass([held], passFrom('2027-03-02'))).toBe(held);
  expect(overlappingPass([held], passFrom('2027-03-01'))).toBeUndefined();
});

it('auto-displays the valid pass with the earliest start, then the earliest purchase', () => {
  const first = passFrom('2027-04-01');
  const tickets = [
    passFrom('2027-03-01'),
    passFrom('2027-04-02'),
    { ...first, createdAt: '2027-01-02T00:00:00.000Z' },
    { ...first, selection: { ...first.selection, kind: 'oneway' as const } },
    first,
  ];
  expect(autoDisplayPass(tickets, '2027-04-10')).toBe(first);
  expect(autoDisplayPass(tickets, '2027-02-28')).toBeUndefined();
});
