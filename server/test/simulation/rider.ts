import {
  cancelTicket,
  createTicket,
  getPayment,
  payTicket,
  refundTicket,
  stampTicket,
  type Call,
  type Payment,
  type PaymentRequest,
  type Selection,
  type User,
} from '@railticket/contract';
import { MINUTE_MS } from '../../src/core/clock';
import type { Ledger } from '../../src/test-provider/ledger.service';
import type { Args } from '../support/client';
import type { Answer, Node } from './node';
import { transmit } from './wire';
import type { World } from './world';

const LINK = { name: 'app', timeoutMs: 20_000 };
const POLL_MS = 30_000;
const MAX_POLLS = 8;

const WAYS_TO_PAY: PaymentRequest[] = [
  { method: 'card', cardToken: 'tok_ok' },
  { method: 'card', cardToken: 'tok_ok_jcb' },
  { method: 'card', cardToken: 'tok_ok', saveCard: true },
  { method: 'card', cardToken: 'tok_decline' },
  { method: 'card', cardToken: 'tok_approval', saveCard: true },
  { method: 'qr' },
];

/** What the server told a rider about one ticket, all of which must stay true. */
export interface Told {
  id: string;
  number?: string;
  paid?: true;
  declined?: true;
  cancelled?: true;
  askedRefund?: true;
  returnedYen?: number;
  stamped?: true;
}

export interface Trip {
  user: User;
  selection: Selection;
  priceYen: number;
}

/** One purchase by a rider who retries, taps twice, approves late and walks away. */
export async function playPurchase(
  world: World,
  { nodes, ledger }: { nodes: Node[]; ledger: Ledger },
  { user, selection, priceYen }: Trip,
  told: Told,
) {
  const params = { id: told.id };

  const once = <C extends Call>(call: C, args: Args<C>) =>
    transmit<Answer<C>>(world, LINK, reply => {
      // Not awaited: the node's steps are events of their own.
      world
        .pick(nodes)
        .handle(call, user, args)
        .then(answer => answer && reply(answer));
    });

  /** Undefined on a refusal, or when the rider gives up. */
  async function ask<C extends Call>(call: C, args: Args<C>) {
    let answer;
    do {
      answer = await once(call, args);
    } while (!answer && world.chance(0.85));
    return answer && 'reply' in answer ? answer.reply : undefined;
  }

  function hear(payment: Payment | undefined) {
    told.paid ||= payment?.state === 'succeeded' || undefined;
    told.declined ||= payment?.state === 'failed' || undefined;
    told.cancelled ||= payment?.ticketStatus === 'cancelled' || undefined;
    return payment;
  }

  async function pay() {
    const body = world.pick(WAYS_TO_PAY);
    let payment = hear(await ask(payTicket, { params, body }));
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
        world.after(world.upTo(wait), () => ledger.decide(key, approve));
      }
      await world.sleep(POLL_MS);
      payment = hear(await ask(getPayment, { params }));
    }
  }

  async function giveUp() {
    await world.sleep(world.upTo(1000));
    const reply = await ask(cancelTicket, { params });
    told.cancelled ||= reply?.status === 'cancelled' || undefined;
  }

  async function refund() {
    told.askedRefund = true;
    const reply = await ask(refundTicket, { params });
    told.returnedYen ??= reply?.returnedYen;
  }

  async function stamp() {
    if (await ask(stampTicket, { params })) {
      told.stamped = true;
    }
  }

  const ticket = await ask(createTicket, {
    body: { ...selection, id: told.id, expectedPriceYen: priceYen },
  });
  told.number = ticket?.number;
  if (!ticket || world.chance(0.03)) {
    return;
  }
  if (world.chance(0.05)) {
    await world.sleep(14 * MINUTE_MS + world.upTo(2 * MINUTE_MS));
  }
  await Promise.all([
    pay(),
    world.chance(0.2) && pay(),
    world.chance(0.05) && giveUp(),
  ]);
  if (told.paid) {
    await Promise.all([
      world.chance(0.3) && refund(),
      world.chance(0.1) && refund(),
      world.chance(0.2) && stamp(),
    ]);
  }
}
