import { cancelTicket, createTicket, payTicket } from '@railticket/contract';
import { expect, it, onTestFinished } from 'vitest';
import {
  BY_CARD,
  orderAgain,
  orderLike,
} from '../../../test/support/busy-account';
import { buyTicket, byId } from '../../../test/support/buy-ticket';
import { riderAt, type Rider } from '../../../test/support/client';
import {
  createDatabase,
  type DatabaseKind,
} from '../../../test/support/database';
import { describeOnDatabases } from '../../../test/support/databases';
import { startTestServer } from '../../../test/support/test-server';
import {
  MAX_OPEN_ORDERS,
  UNPAID_TRIES_PER_ACCOUNT,
  UNPAID_TRIES_PER_SOURCE,
} from './caps.service';

const DECLINED = { method: 'card', cardToken: 'tok_decline' } as const;

const times = <Result>(
  count: number,
  work: (index: number) => Promise<Result>,
) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

const countOf = (status: number, answers: { status: number }[]) =>
  answers.filter(answer => answer.status === status).length;

/** With the real limits on, and two nodes where the database allows it. */
async function startNodes(kind: DatabaseKind) {
  const { target: database, drop } = await createDatabase(kind);
  onTestFinished(drop);
  const nodes = await times(kind === 'postgres' ? 2 : 1, () =>
    startTestServer({ database, testControls: false }),
  );
  nodes.forEach(node => onTestFinished(node.close));
  const rider = await nodes[0]!.signUp();
  const onNode = (index: number, session: Rider = rider) =>
    riderAt(nodes[index % nodes.length]!.url, session);
  return { nodes, rider, onNode, like: await buyTicket(rider) };
}

describeOnDatabases('card testing', kind => {
  it('meets a cap on open orders across nodes, which a cancellation frees', async () => {
    const { rider, onNode, like } = await startNodes(kind);
    const bodies = Array.from({ length: MAX_OPEN_ORDERS + 5 }, () =>
      orderLike(like),
    );
    const answers = await times(bodies.length, index =>
      onNode(index).attempt(createTicket, { body: bodies[index] }),
    );
    expect(countOf(200, answers)).toBe(MAX_OPEN_ORDERS);
    expect(countOf(429, answers)).toBe(5);

    const body = bodies[answers.findIndex(({ status }) => status === 200)]!;
    await rider.call(createTicket, { body });
    await rider.call(cancelTicket, byId(body));
    await orderAgain(rider, like);
  });

  it('meets a cap on declines sent at once, which successes do not use up', async () => {
    const { rider, onNode, like } = await startNodes(kind);
    for (let count = 0; count <= UNPAID_TRIES_PER_ACCOUNT; count++) {
      await orderAgain(rider, like, BY_CARD);
    }
    const orders = await times(MAX_OPEN_ORDERS, () => orderAgain(rider, like));
    const answers = await times(orders.length, index =>
      onNode(index).attempt(payTicket, {
        ...byId(orders[index]!),
        body: index % 3 ? DECLINED : { method: 'qr' },
      }),
    );
    expect(countOf(200, answers)).toBe(UNPAID_TRIES_PER_ACCOUNT);
    expect(answers.find(({ status }) => status !== 200)).toMatchObject({
      status: 429,
      body: { error: { details: { retryAfterSeconds: expect.any(Number) } } },
    });
  });

  it('meets a cap on one source, however many accounts it uses', async () => {
    const { nodes, onNode, like } = await startNodes(kind);
    const accounts = Math.ceil(
      UNPAID_TRIES_PER_SOURCE / UNPAID_TRIES_PER_ACCOUNT,
    );
    const answers = [];
    for (let account = 0; account < accounts; account++) {
      const rider = onNode(account, await nodes[0]!.signUp());
      answers.push(
        ...(await times(UNPAID_TRIES_PER_ACCOUNT, async () => {
          const order = await orderAgain(rider, like);
          return rider.attempt(payTicket, { ...byId(order), body: DECLINED });
        })),
      );
    }
    expect(countOf(200, answers)).toBe(UNPAID_TRIES_PER_SOURCE);
  });
});
