import { stampTicket } from '@railticket/contract';
import { expect, it } from 'vitest';
import { buyTicket, byId } from '../../../test/support/buy-ticket';
import { serverForSuite } from '../../../test/support/server';

const server = serverForSuite('sqlite');

it.each(['1970-01-01', '2030-03-31', '2031-01-01'])(
  "stamps at the server's time when the phone's clock says %s",
  async day => {
    await server.setClock('2030-04-01T09:00+09:00');
    const rider = await server.signUp();
    const { usedAt } = await rider.call(stampTicket, {
      ...byId(await buyTicket(rider)),
      body: { usedAt: `${day}T00:05:00+09:00` },
    });
    expect(usedAt).toMatch(/^2030-04-01T00:/);
  },
);
