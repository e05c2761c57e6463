import { describe, expect, it } from 'vitest';
import {
  disruptionCover,
  disruptionRefundEnd,
  type PostedDisruption,
} from './disruption.util';

const line = (id: string, operator: 'main' | 'partner' = 'main') => ({
  id,
  operator,
  name: id,
  nameEn: id,
});

const typhoon: PostedDisruption = {
  id: 'typhoon',
  lines: [line('dosan')],
  firstDate: '2027-09-10',
  lastDate: '2027-09-11',
  notice: '',
  noticeEn: '',
  refundUntil: '2027-10-11',
  postedAt: 1000,
};

type Ticket = Parameters<typeof disruptionCover>[0];
const ticket: Ticket = {
  kind: 'oneway',
  validFrom: '2027-09-11',
  validTo: '2027-09-11',
  item: { section: {}, lineIds: ['yosan', 'dosan'] },
  usedAt: null,
  createdAt: 999,
};

describe('the cover of a disruption', () => {
  it.each<[string, Partial<Ticket>, boolean]>([
    ['a ticket over its line', {}, true],
    [
      'one whose second day is its first',
      { validFrom: '2027-09-09', validTo: '2027-09-10' },
      true,
    ],
    ['unlimited rides', { kind: 'discount', item: { section: null } }, true],
    [
      'one for the day after',
      { validFrom: '2027-09-12', validTo: '2027-09-12' },
      false,
    ],
    [
      'one that ended the day before',
      { validFrom: '2027-09-09', validTo: '2027-09-09' },
      false,
    ],
    ['one on other lines', { item: { section: {}, lineIds: ['mugi'] } }, false],
    ['one bought after the notice', { createdAt: 1001 }, false],
    ['a stamped one', { usedAt: 500 }, false],
    ['a pass', { kind: 'commuter' }, false],
  ])('%s', (_, change, covered) => {
    expect(
      disruptionCover({ ...ticket, ...change }, [typhoon], '2027-09-12'),
    ).toBe(covered ? '2027-10-11' : undefined);
  });

  it('reaches unlimited rides on a partner line only where they are valid', () => {
    const onPartner = [{ ...typhoon, lines: [line('sukumo', 'partner')] }];
    const coverWith = (partnerLines: { id: string }[]) =>
      disruptionCover(
        { ...ticket, item: { section: null, partnerLines } },
        onPartner,
        '2027-09-12',
      );
    expect(coverWith([{ id: 'nakamura' }])).toBeUndefined();
    expect(coverWith([{ id: 'sukumo' }])).toBe('2027-10-11');
  });

  it('lasts through its last day, and the longest of several counts', () => {
    const longer = { ...typhoon, refundUntil: '2027-10-13' };
    expect(disruptionCover(ticket, [typhoon], '2027-10-11')).toBe('2027-10-11');
    expect(disruptionCover(ticket, [typhoon], '2027-10-12')).toBeUndefined();
    expect(disruptionCover(ticket, [longer, typhoon], '2027-09-12')).toBe(
      '2027-10-13',
    );
  });

  it('runs 30 days from the last day, or from a later notice', () => {
    expect(disruptionRefundEnd('2027-09-11', '2027-09-09')).toBe('2027-10-11');
    expect(disruptionRefundEnd('2027-09-11', '2027-09-15')).toBe('2027-10-15');
  });
});
