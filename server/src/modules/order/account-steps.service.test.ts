import {
  createTicket,
  deleteMe,
  getReceipt,
  getTicket,
  payTicket,
  refundTicket,
  updateMe,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  orderBody,
  orderTicket,
  payByCard,
} from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';

describeOnDatabases('an account with tickets', kind => {
  const server = serverForSuite(kind);
  const rowsOf = (table: 'tickets' | 'cards') =>
    server.context.db.selectFrom(table).selectAll().execute();
  let rider: Rider;
  beforeEach(async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp();
  });

  it('stays until its last pass has ended', async () => {
    await buyTicket(rider, { ...WORK_PASS, validFrom: '2030-04-10' });
    expect(await rider.refusal(deleteMe)).toMatchObject({
      code: 'activePassExists',
    });
    await server.setClock('2030-07-10T00:00+09:00');
    await rider.call(deleteMe);
  });

  it('stays while a payment by it or for it is in progress', async () => {
    const owner = await server.signUp();
    await server.link(rider, owner);
    const pass = await orderTicket(rider, {
      ...WORK_PASS,
      ownerUserId: owner.user.id,
    });
    const { approvalUrl } = await payByCard(rider, pass, 'tok_approval');
    for (const party of [rider, owner]) {
      expect(await party.refusal(deleteMe)).toMatchObject({
        code: 'paymentInProgress',
      });
    }
    await decide(approvalUrl, true);
    const params = { id: pass.id };
    await rider.call(getTicket, { params });
    await rider.call(deleteMe);
    expect(await owner.call(getTicket, { params })).toHaveProperty('signed');
  });

  it('loses its personal data and keeps its money records', async () => {
    const owner = await server.signUp({
      nameKanji: '消去 太郎',
      nameKana: 'ショウキョ',
      birthDate: '1961-02-03',
    });
    await server.link(rider, owner);
    const ownerUserId = owner.user.id;
    const params = {
      id: (await buyTicket(rider, { ...WORK_PASS, ownerUserId })).id,
    };
    const unpaid = await orderTicket(rider, { ownerUserId });
    await owner.call(refundTicket, { params });
    await owner.call(payTicket, {
      params: { id: (await orderTicket(owner)).id },
      body: { method: 'card', cardToken: 'tok_ok_jcb', saveCard: true },
    });
    const stored = async () =>
      JSON.stringify([await rowsOf('tickets'), await rowsOf('cards')]);
    const personal = /消去|ショウキョ|1961-02-03|tok_ok_jcb/g;
    expect(new Set((await stored()).match(personal)).size).toBe(4);

    await owner.call(deleteMe);
    expect(await stored()).not.toMatch(personal);
    expect(await rider.call(getReceipt, { params })).toMatchObject({
      holderName: null,
      refunded: true,
    });
    await expect(payByCard(rider, unpaid)).rejects.toThrow('409');
  });

  it('leaves no name behind when a purchase for it races its deletion', async () => {
    for (let round = 0; round < 5; round++) {
      const owner = await server.signUp({ nameKanji: '競争 太郎' });
      await server.link(rider, owner);
      const body = await orderBody(rider, { ownerUserId: owner.user.id });
      const [order] = await Promise.all([
        rider.attempt(createTicket, { body }),
        owner.call(deleteMe),
      ]);
      expect([200, 422]).toContain(order.status);
    }
    expect(JSON.stringify(await rowsOf('tickets'))).not.toContain('競争');
  });

  it.each([
    ['a child pass', { ...WORK_PASS, childCount: 1 }],
    ['a youth ticket', { kind: 'discount', productId: 'all-3-youth' }],
  ] as const)(
    'keeps its date of birth while %s is active',
    async (_, order) => {
      const child = await server.signUp({ birthDate: '2020-05-05' });
      const change = (birthDate: string) => ({ body: { birthDate } });
      await buyTicket(child, { childCount: 1 });
      await child.call(updateMe, change('2020-05-06'));
      const { id } = await buyTicket(child, order);
      expect(await child.refusal(updateMe, change('1990-01-01'))).toMatchObject(
        { code: 'birthDateLocked' },
      );
      await child.call(refundTicket, { params: { id } });
      await child.call(updateMe, change('1990-01-01'));
    },
  );
});
