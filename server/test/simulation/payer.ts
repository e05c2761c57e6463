import {
  cancelTicket,
  createTicket,
  getPayment,
  listCards,
  payTicket,
  removeCard,
  type Payment,
  type PaymentRequest,
  type Selection,
} from '@railticket/contract';
import { localDate } from '@railticket/rules';
import { MINUTE_MS } from '../../src/core/clock';
import { awaitsCard } from '../../src/test-provider/ledger.service';
import type { Person } from './caller';
import type { Stage } from './stage';
import type { Told } from './told';

const POLL_MS = 30_000;
const MAX_POLLS = 8;

const WAYS_TO_PAY: PaymentRequest[] = [
  { method: 'card', cardToken: 'tok_ok' },
  { method: 'card', cardToken: 'tok_ok_jcb' },
  { method: 'card', cardToken: 'tok_ok', saveCard: true },
  { method: 'card', cardToken: 'tok_decline' },
  { method: 'card', cardToken: 'tok_approval', saveCard: true },
  // The card is entered on the provider's page.
  { method: 'card', saveCard: true },
  { method: 'qr' },
];

export type Product = Selection & { expectedPriceYen: number };

export interface Wish {
  payer: Person;
  owner: Person;
  products: Product[];
  replacesTicketId?: string;
}

function hear(told: Told, payment: Payment | undefined) {
  told.paid ||= payment?.state === 'succeeded' || undefined;
  told.declined ||= payment?.state === 'failed' || undefined;
  told.cancelled ||= payment?.ticketStatus === 'cancelled' || undefined;
  return payment;
}

async function answerPage(
  { world, ledger }: Stage,
  key: string,
  approve: boolean,
) {
  const charge = (await ledger.find(key))!;
  if (charge.state === 'pending') {
    world.count(awaitsCard(charge) ? 'card pages' : 'approval pages');
    await ledger.decide(key, approve);
  }
}

/** One order by a payer who retries, taps twice, approves late and walks away. */
export async function playOrder(stage: Stage, wish: Wish) {
  const { world, asRider } = stage;
  const { payer, owner, products, replacesTicketId } = wish;
  const told = stage.newOrder(products.length);
  const anyTicket = () => ({ id: world.pick(told.tickets).id });

  /** A saved card is now and then removed while it pays. */
  async function savedCard(): Promise<PaymentRequest | undefined> {
    const { cards = [] } = (await asRider(payer, listCards, {})) ?? {};
    // By its digits, since the ids are not seeded.
    const card = cards.find(({ last4 }) => last4 === '4242');
    if (card && world.chance(0.3)) {
      asRider(payer, removeCard, { params: card });
    }
    return card && { method: 'card', cardId: card.id };
  }

  async function pay() {
    const body =
      (world.chance(0.1) && (await savedCard())) || world.pick(WAYS_TO_PAY);
    const params = anyTicket();
    let payment = hear(told, await asRider(payer, payTicket, { params, body }));
    let decided = false;
    for (let polls = 0; polls < MAX_POLLS; polls++) {
      if (told.paid || told.declined || told.cancelled) {
        return;
      }
      const key = payment?.approvalUrl?.split('/').at(-1);
      if (key && !decided) {
        decided = true;
        const wait = world.chance(0.2) ? 30 * MINUTE_MS : POLL_MS;
        const approve = world.chance(0.8);
        world.after(world.upTo(wait), () => answerPage(stage, key, approve));
      }
      await world.sleep(POLL_MS);
      payment = hear(told, await asRider(payer, getPayment, { params }));
    }
  }

  async function giveUp() {
    await world.sleep(world.upTo(world.chance(0.5) ? 1000 : POLL_MS));
    const reply = await asRider(payer, cancelTicket, { params: anyTicket() });
    told.cancelled ||= reply?.status === 'cancelled' || undefined;
  }

  const validFrom = localDate(world.now(), stage.zone);
  const [first, ...more] = products.map((product, index) => ({
    ...product,
    validFrom,
    id: told.tickets[index]!.id,
  }));
  const ticket = await asRider(payer, createTicket, {
    body: { ...first!, more, ownerUserId: owner.user.id, replacesTicketId },
  });
  told.number = ticket?.number;
  if (ticket && world.chance(0.97)) {
    if (world.chance(0.05)) {
      await world.sleep(14 * MINUTE_MS + world.upTo(2 * MINUTE_MS));
    }
    await Promise.all([
      pay(),
      world.chance(0.2) && pay(),
      world.chance(0.08) && giveUp(),
    ]);
  }
  return told;
}
