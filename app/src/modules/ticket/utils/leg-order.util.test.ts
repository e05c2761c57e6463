import type { ForTrip, Ticket } from '@railticket/contract';
import { sampleId, sampleTicket } from '../../../../test/ticket-samples';
import { legsByNeed, tabsAround, tripIdsOf } from './leg-order.util';

const DAY = '2030-04-01';
const at = (time: string) => `${DAY}T${time}:00+09:00`;
const { selection, item, routeId } = sampleTicket(0);
const { origin, dest } = item.section!;

function forLeg(
  number: number,
  leg: ForTrip['leg'],
  changes: Partial<Ticket> = {},
  returnOn = DAY,
) {
  const party = { travellers: 1, childCount: 0 };
  const trip = { ...party, routeId: routeId!, validFrom: DAY, returnOn };
  const forTrip = { ...trip, express: true, leg, origin, dest };
  return sampleTicket(number, {
    selection: { ...selection, forTrip } as Ticket['selection'],
    order: { ticketIds: [1, 2].map(sampleId), totalYen: 660 },
    ...changes,
  });
}

const order = (tickets: Ticket[], time: string, today = DAY) =>
  legsByNeed(tickets, today, Date.parse(at(time))).map(({ leg }) => leg?.way);

it('puts the way out first until its ride must be over, and the leg being ridden always', () => {
  const [out, back] = [forLeg(1, 'out'), forLeg(2, 'back')];
  const ridden = { ...out, usedAt: at('08:00') };
  expect(order([back, out], '07:00')).toEqual(['out', 'back']);
  expect(order([back, ridden], '09:00')).toEqual(['out', 'back']);
  expect(order([back, ridden], '10:00')).toEqual(['back', 'out']);
  expect(order([{ ...back, usedAt: at('08:40') }, ridden], '08:50')).toEqual([
    'back',
    'out',
  ]);
});

it('shows a ticket for both ways once the day of the way out has passed as the way back alone', () => {
  const both = forLeg(1, 'both', { validTo: '2030-04-03' }, '2030-04-03');
  expect(order([both], '07:00')).toEqual(['out', 'back']);
  expect(order([both], '07:00', '2030-04-02')).toEqual(['back']);
});

it('counts an express that was bought later as part of the trip, from any of its tickets', () => {
  const express = forLeg(3, 'out', {
    item: { ...item, coversFare: false, coversExpress: true },
    order: { ticketIds: [sampleId(3)], totalYen: 330 },
    createdAt: at('09:00'),
  });
  const trip = [forLeg(1, 'out'), express, forLeg(2, 'back')];
  const stranger = sampleTicket(4, { createdAt: at('09:30') });
  for (const ticket of trip) {
    expect(tripIdsOf(ticket, [stranger, ...trip])).toEqual(
      trip.map(({ id }) => id),
    );
  }
});

it('offers the tickets on both sides of the shown one, in eight tabs', () => {
  const tickets = Array.from({ length: 12 }, (_, number) =>
    sampleTicket(number),
  );
  tickets.forEach(({ id }, place) => {
    const tabs = tabsAround(tickets, id);
    expect(tabs.length).toBeLessThanOrEqual(8);
    expect(tabs).toEqual(
      expect.arrayContaining(tickets.slice(Math.max(0, place - 1), place + 2)),
    );
  });
});
