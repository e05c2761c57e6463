import {
  MAX_ORDER_TICKETS,
  getPayment,
  refundTicket,
  stampTicket,
} from '@railticket/contract';
import { HOUR_MS } from '../../src/core/clock';
import type { Person } from './caller';
import { playOrder, type Wish } from './payer';
import type { Stage } from './stage';
import type { Told, ToldOfTicket } from './told';

async function refund(stage: Stage, owner: Person, ticket: ToldOfTicket) {
  ticket.askedToEnd = true;
  const params = { id: ticket.id };
  const reply = await stage.asRider(owner, refundTicket, { params });
  ticket.returnedYen ??= reply?.returnedYen;
}

async function stamp(stage: Stage, owner: Person, ticket: ToldOfTicket) {
  if (await stage.asRider(owner, stampTicket, { params: { id: ticket.id } })) {
    ticket.stamped = true;
  }
}

async function refundAtDesk(
  stage: Stage,
  ticket: ToldOfTicket,
  { yen, endsTicket }: { yen: number; endsTicket: boolean },
) {
  ticket.askedToEnd ||= endsTicket || undefined;
  const wanted = { key: stage.newId(), ticketId: ticket.id, yen, endsTicket };
  const made = await stage.asStaff('staff refund', orders =>
    orders.staffRefund({ ...wanted, feeYen: 0, note: '', staffId: 'clerk' }),
  );
  if (made) {
    ticket.staffYen.set(wanted.key, yen);
  }
}

async function returnByHand(stage: Stage, payer: Person, told: Told) {
  const params = { id: told.id };
  const payment = await stage.asRider(payer, getPayment, { params });
  if (payment) {
    told.returnedByHand = true;
    const yen = 1 + stage.world.upTo(payment.amountYen);
    stage.world.after(0, () => stage.ledger.refund(payment.id, 'by-hand', yen));
  }
}

/** After the payment, the rider's stamps and refunds race each other and those of staff. */
async function useTickets(stage: Stage, wish: Wish, told: Told) {
  const { world } = stage;
  if (world.chance(0.01)) {
    await returnByHand(stage, wish.payer, told);
  }
  const races = told.tickets.flatMap((ticket, index) => {
    const priceYen = wish.products[index]!.expectedPriceYen;
    return [
      world.chance(0.25) && refund(stage, wish.owner, ticket),
      world.chance(0.1) && refund(stage, wish.owner, ticket),
      world.chance(0.2) && stamp(stage, wish.owner, ticket),
      world.chance(0.08) &&
        refundAtDesk(stage, ticket, { yen: priceYen, endsTicket: true }),
      world.chance(0.08) &&
        refundAtDesk(stage, ticket, {
          yen: world.upTo(priceYen),
          endsTicket: world.chance(0.5),
        }),
    ];
  });
  await Promise.all(races);
}

export async function playTrip(stage: Stage) {
  const { world, families, fares } = stage;
  const { parent, child } = world.pick(families);
  const count = world.chance(0.02)
    ? MAX_ORDER_TICKETS
    : world.pick([1, 1, 1, 2, 2, 4]);
  const wish = {
    payer: parent,
    owner: world.chance(0.2) ? child : parent,
    products: Array.from({ length: count }, () => world.pick(fares)),
  };
  const told = await playOrder(stage, wish);
  if (told.paid) {
    await useTickets(stage, wish, told);
  }
}

/** Parent and child may both buy the pass, and the child may change it twice at once. */
export async function playPass(stage: Stage) {
  const { world, families, passes } = stage;
  const { parent, child: owner } = world.pick(families);
  const products = [world.pick(passes)];
  const payers = world.pick([[owner], [parent], [owner, parent]]);
  const orders = await Promise.all(
    payers.map(payer => playOrder(stage, { payer, owner, products })),
  );

  const held = orders.find(({ paid }) => paid)?.tickets[0];
  if (held) {
    held.askedToEnd = true;
    const change = async () => {
      const wish = { payer: owner, owner, products: [world.pick(passes)] };
      orders.push(
        await playOrder(stage, { ...wish, replacesTicketId: held.id }),
      );
    };
    await Promise.all([
      world.chance(0.8) && change(),
      world.chance(0.2) && change(),
      world.chance(0.15) && refund(stage, owner, held),
      world.chance(0.1) &&
        refundAtDesk(stage, held, { yen: 500, endsTicket: true }),
    ]);
  }

  // Staff end whatever was bought, so that its route is free for later passes.
  for (const wait of [0, HOUR_MS]) {
    await world.sleep(wait);
    const ending = { yen: 0, endsTicket: true };
    await Promise.all(
      orders
        .filter(({ paid, cancelled }) => (wait ? !paid && !cancelled : paid))
        .map(({ tickets }) => refundAtDesk(stage, tickets[0]!, ending)),
    );
  }
}
