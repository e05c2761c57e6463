import {
  listSessions,
  signOutSession,
  takeDisplay,
  type TicketFace,
} from '@railticket/contract';
import { addDays, colourOn, localDate } from '@railticket/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS, toInstant } from '../../src/core/clock';
import { WORK_PASS, buyTicket } from '../support/buy-ticket';
import { describeOnDatabases } from '../support/databases';
import { serverForSuite } from '../support/server';
import type { TestServer } from '../support/test-server';
import { createPhone, refusalIn, type Phone } from './phone';

const WEIGHTS = {
  buy: 5,
  ride: 4,
  refund: 2,
  sync: 3,
  move: 4,
  tunnel: 3,
  signOut: 1,
  signOutOther: 1,
  wait: 2,
};
type Act = keyof typeof WEIGHTS;

const story = fc.array(
  fc.record({
    act: fc.oneof(
      ...Object.entries(WEIGHTS).map(([act, weight]) => ({
        arbitrary: fc.constant(act as Act),
        weight,
      })),
    ),
    who: fc.nat(1),
    choice: fc.nat(99),
  }),
  { minLength: 50, maxLength: 50 },
);

/** One account with a pass on two phones. `seen` gathers what happened, over all stories. */
async function createAccount(server: TestServer, seen: Set<string>) {
  const now = () => server.context.clock.now();
  const today = () => localDate(now(), server.modules.network.zone);
  const founder = await server.signUp();
  const phones = [0, 1].map(() => createPhone(server, founder.user.email));
  await phones[0]!.signIn();
  const bought = [(await buyTicket(phones[0]!.rider!, WORK_PASS)).id];
  const [ridden, refunded] = [new Set<string>(), new Set<string>()];
  /** The phones that have been online since the display last could have moved. */
  const informed = new Set<Phone>();

  const inColour = (face: TicketFace) =>
    colourOn(face, today() > face.validFrom ? today() : face.validFrom) !==
    undefined;

  function ride(phone: Phone, choice: number) {
    const usable = phone.faces.filter(
      face =>
        face.selection.kind === 'oneway' &&
        !face.usedAt &&
        colourOn(face, today()) !== undefined,
    );
    const face = usable[choice % usable.length];
    if (face) {
      phone.stamp(face, toInstant(now()));
      ridden.add(face.id);
      seen.add(phone.inTunnel ? 'rode in a tunnel' : 'rode');
    }
  }

  async function refund(phone: Phone, other: Phone, choice: number) {
    const id = bought.at(-1 - (choice % Math.min(2, bought.length)))!;
    const refusal = await phone.refund(phone.rider!, id);
    seen.add(refusal ?? 'refunded');
    if (!refusal) {
      refunded.add(id);
      const copies = other.faces.filter(face => face.id === id);
      expect(copies.filter(inColour)).toEqual([]);
    }
  }

  async function useOnline(act: Act, phone: Phone, choice: number) {
    const other = phones.find(each => each !== phone)!;
    const rider = phone.rider!;
    if (act === 'refund') {
      await refund(phone, other, choice);
    } else if (act === 'move') {
      seen.add(refusalIn(await rider.attempt(takeDisplay))?.code ?? 'moved');
      informed.clear();
      // What a cheat would try next.
      await refund(phone, other, choice);
    } else if (!refusalIn(await rider.attempt(listSessions))) {
      if (act === 'buy') {
        const validFrom = addDays(today(), choice % 4 === 0 ? 9 : 0);
        bought.push((await buyTicket(rider, { validFrom })).id);
        informed.clear();
      } else if (act === 'signOutOther' && other.rider) {
        const params = { id: other.rider.phoneId! };
        await rider.call(signOutSession, { params });
      }
    }
    await phone.sync(rider);
    informed.add(phone);
    expect(phone.faces.every(inColour)).toBe(true);
  }

  return async function step(act: Act, who: number, choice: number) {
    const phone = phones[who]!;
    if (act === 'wait') {
      await server.setClock(now() + (choice % 5 ? 1 : 90) * HOUR_MS);
    } else if (act === 'tunnel') {
      phone.inTunnel = choice % 3 === 0;
    } else if (act === 'ride') {
      phone.inTunnel ||= choice % 3 === 0;
      ride(phone, choice);
    } else if (act === 'signOut') {
      await (phone.rider && phone.signOut(phone.rider));
    } else if (!phone.inTunnel) {
      if (!phone.rider) {
        await phone.signIn();
        informed.clear();
      }
      await useOnline(act, phone, choice);
    }

    expect([...ridden].filter(id => refunded.has(id))).toEqual([]);
    if (phones.every(({ faces }) => faces.length > 0)) {
      seen.add('showed on both');
      expect(informed.size).toBeLessThan(2);
    }
  };
}

describeOnDatabases('two phones of one account', kind => {
  const server = serverForSuite(kind);

  it('never both ride and refund a ticket, nor both show it once the old one has been online', async () => {
    await server.setClock('2030-04-01T09:00:00+09:00');
    const seen = new Set<string>();
    await fc.assert(
      fc.asyncProperty(story, async steps => {
        const step = await createAccount(server, seen);
        for (const { act, who, choice } of steps) {
          await step(act, who, choice);
        }
      }),
      { seed: 15, numRuns: 12, endOnFailure: true },
    );
    expect([...seen]).toEqual(
      expect.arrayContaining([
        'rode in a tunnel',
        'refunded',
        'showed on both',
        'notDisplayPhone',
        'otherPhoneMayShow',
        'ticketInUse',
      ]),
    );
  }, 120_000);
});
