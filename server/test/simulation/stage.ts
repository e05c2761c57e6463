import { createQuote, type ZoneOffsets } from '@railticket/contract';
import type { Ledger } from '../../src/test-provider/ledger.service';
import { WORK_PASS, selectionFor, type Order } from '../support/buy-ticket';
import type { Rider } from '../support/client';
import { startTestServer } from '../support/test-server';
import type { Caller, Person } from './caller';
import type { Product } from './payer';
import type { Told } from './told';
import type { World } from './world';

const MIN_FAMILIES = 5;
const ORDERS_PER_FAMILY = 500;
const FARES: Order[] = [{}, { travellers: 2 }, { to: '入明', childCount: 1 }];
const PASSES: Order[] = ['奈半利', '佐川', '後免', '伊野', '須崎'].map(to => ({
  ...WORK_PASS,
  to,
}));

interface Cast {
  /** Linked accounts. */
  families: { parent: Person; child: Person }[];
  fares: Product[];
  passes: Product[];
  zone: ZoneOffsets;
}

/** All that a story needs. */
export interface Stage extends Cast, Caller {
  world: World;
  ledger: Ledger;
  newId(): string;
  newOrder(ticketCount: number): Told;
}

/** Signs riders up on a real server, which is then stopped: the nodes take over its database. */
export async function prepareCast(database: string, orders: number) {
  const server = await startTestServer({ database });
  async function personOf({ user }: Rider): Promise<Person> {
    const { id } = await server.context.db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();
    const session = { id, userId: user.id, displays: true, introduced: true };
    return { user, session };
  }
  const families = [];
  while (families.length < Math.max(MIN_FAMILIES, orders / ORDERS_PER_FAMILY)) {
    const [parent, child] = [await server.signUp(), await server.signUp()];
    await server.link(parent, child);
    families.push({
      parent: await personOf(parent),
      child: await personOf(child),
    });
  }

  const shopper = await server.signUp();
  async function productOf(order: Order): Promise<Product> {
    const body = await selectionFor(shopper, order);
    const { priceYen } = await shopper.call(createQuote, { body });
    return { ...body, expectedPriceYen: priceYen };
  }
  const cast: Cast = {
    families,
    fares: await Promise.all(FARES.map(productOf)),
    passes: await Promise.all(PASSES.map(productOf)),
    zone: server.modules.network.zone,
  };
  await server.close();
  return { server, cast };
}
