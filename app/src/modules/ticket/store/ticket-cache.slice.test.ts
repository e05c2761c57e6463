import type { Ticket } from '@railticket/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { sampleId, sampleTicket } from '../../../../test/ticket-samples';
import {
  activeListed,
  ticketCacheSlice,
  ticketsHeard,
} from './ticket-cache.slice';

const TODAY = '2030-04-01';
const { reducer } = ticketCacheSlice;
const { selectKnownTickets, selectTicket } = ticketCacheSlice.getSelectors();
type Cache = ReturnType<typeof reducer>;

const after = (...actions: UnknownAction[]) =>
  actions.reduce(reducer, ticketCacheSlice.getInitialState());

const listAskedIn = (cache: Cache, tickets: Ticket[], today = TODAY) =>
  activeListed({
    tickets,
    today,
    versionsBefore: Object.fromEntries(
      selectKnownTickets(cache).map(({ id, version }) => [id, version]),
    ),
  });

it('never goes back a version, nor loses an active ticket, however replies overtake each other', () => {
  const step = fc.record({
    act: fc.constantFrom(
      'change',
      'refund',
      'read',
      'list',
      'arrive',
      'arrive',
    ),
    which: fc.nat(2),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), steps => {
      const onServer = new Map<number, Ticket>();
      const onTheWay: UnknownAction[] = [];
      const active = () =>
        [...onServer.values()].filter(({ status }) => status === 'active');
      let cache = after();
      for (const { act, which } of steps) {
        const now = onServer.get(which);
        if (act === 'list') {
          onTheWay.push(listAskedIn(cache, active()));
        } else if (act === 'read' && now) {
          onTheWay.push(ticketsHeard([now]));
        } else if (act === 'arrive' && onTheWay.length > 0) {
          const before = selectKnownTickets(cache);
          cache = reducer(
            cache,
            onTheWay.splice(which % onTheWay.length, 1)[0]!,
          );
          for (const { id, version } of before) {
            const stillActive = active().some(ticket => ticket.id === id);
            const kept = selectTicket(cache, id)?.version;
            expect(kept ?? (stillActive ? -1 : version)).toBeGreaterThanOrEqual(
              version,
            );
          }
        } else if (
          ['change', 'refund'].includes(act) &&
          now?.status !== 'refunded'
        ) {
          const status = act === 'refund' && now ? 'refunded' : 'active';
          onServer.set(
            which,
            sampleTicket(which, { status, version: (now?.version ?? 0) + 1 }),
          );
        }
      }
      cache = reducer(cache, listAskedIn(cache, active()));
      expect(cache.tickets).toEqual(
        Object.fromEntries(active().map(ticket => [ticket.id, ticket])),
      );
    }),
    { seed: 1, numRuns: 150 },
  );
});

it('takes the list over a version that the server no longer knows', () => {
  const cache = after(ticketsHeard([sampleTicket(1, { version: 99 })]));
  const restored = sampleTicket(1, { version: 2 });
  expect(
    selectKnownTickets(reducer(cache, listAskedIn(cache, [restored]))),
  ).toEqual([restored]);
});

it('takes a stamp that staff undid, and a full refund that comes with no new version', () => {
  const cache = after(
    ticketsHeard([
      sampleTicket(1, { version: 2, usedAt: '2030-04-01T00:00:00Z' }),
    ]),
    ticketsHeard([sampleTicket(1, { version: 3 })]),
    ticketsHeard([
      sampleTicket(1, { version: 3, fullRefundUntil: '2030-05-01' }),
    ]),
  );
  expect(selectTicket(cache, sampleId(1))).toMatchObject({
    usedAt: null,
    fullRefundUntil: '2030-05-01',
  });
});

it('moves a ticket off the disk once the server has left it out after its last day', () => {
  const before = after(ticketsHeard([sampleTicket(1)]));
  const cache = reducer(before, listAskedIn(before, [], '2030-04-02'));
  expect(cache.tickets).toEqual({});
  expect(selectTicket(cache, sampleId(1))?.status).toBe('used');
});

it('drops an ended ticket’s full refund once the list no longer offers it', () => {
  const ended = sampleTicket(1, {
    status: 'used',
    fullRefundUntil: '2030-05-01',
  });
  const before = after(ticketsHeard([ended]));
  const offerAfter = (listed: Ticket[]) =>
    selectTicket(reducer(before, listAskedIn(before, listed)), ended.id)!
      .fullRefundUntil;
  expect(offerAfter([ended])).toBe('2030-05-01');
  expect(offerAfter([])).toBeUndefined();
});
