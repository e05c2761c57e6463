import type { Ticket } from '@railticket/contract';
import type { Rider } from '../../server/test/support/client';
import { MORNING } from '../../server/test/support/rider-story';
import { buyTicket, expect, test as base } from '../support';
import { cards } from './ticket.steps';

/** `test`, with a `holder` whose one ticket is on Home at `MORNING`. */
export const test = base.extend<{ holder: { rider: Rider; ticket: Ticket } }>({
  server: async ({ server }, use) => {
    await server.setClock(MORNING);
    await use(server);
  },
  holder: async ({ server, openApp }, use) => {
    const rider = await server.signUp();
    const ticket = await buyTicket(rider);
    await expect(cards(await openApp(rider))).toHaveCount(1);
    await use({ rider, ticket });
  },
});
