import {
  createTicket,
  getTicket,
  listTickets,
  unlink,
  updateMe,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  orderBody,
  payByCard,
} from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

describeOnDatabases('ordering', kind => {
  const server = serverForSuite(kind);
  let rider: Rider;
  beforeEach(async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp();
  });

  it('makes one ticket of one request, sent many times at once', async () => {
    const body = await orderBody(rider);
    const [ticket, ...repeats] = await Promise.all(
      Array.from({ length: 10 }, () => rider.call(createTicket, { body })),
    );
    expect(ticket).toMatchObject({
      status: 'pendingPayment',
      priceYen: 1410,
      number: expect.stringMatching(/^\d{12}$/),
    });
    expect(repeats).toEqual(repeats.map(() => ticket));
    expect((await rider.call(listTickets)).tickets).toEqual([ticket]);
  });

  it('answers a repeat even once the date and the link no longer hold', async () => {
    const owner = await server.signUp();
    const link = await server.link(rider, owner);
    const body = await orderBody(rider, { ownerUserId: owner.user.id });
    const { number } = await rider.call(createTicket, { body });
    await payByCard(rider, body);
    await rider.call(unlink, { params: { id: link.id } });
    await server.setClock('2030-04-02T00:00+09:00');
    expect(await rider.call(createTicket, { body })).toMatchObject({
      number,
      status: 'used',
    });
  });

  it('refuses another request under the same id', async () => {
    const body = await orderBody(rider);
    await rider.call(createTicket, { body });
    const stranger = await server.signUp();
    for (const clash of [
      rider.refusal(createTicket, {
        body: { ...body, validFrom: '2030-04-02' },
      }),
      rider.refusal(createTicket, { body: { ...body, expectedPriceYen: 1 } }),
      stranger.refusal(createTicket, { body }),
    ]) {
      expect(await clash).toMatchObject({ status: 409 });
    }
  });

  it('refuses a further ticket that names another owner, or a pass to replace', async () => {
    const owner = await server.signUp();
    await server.link(rider, owner);
    const gift = { ownerUserId: owner.user.id };
    const change = { replacesTicketId: (await buyTicket(rider, WORK_PASS)).id };
    const first = await orderBody(rider);
    const pass = await orderBody(rider, { ...WORK_PASS, to: '後免' });
    for (const named of [gift, change]) {
      const body = { ...first, more: [{ ...pass, ...named }] };
      expect(await rider.refusal(createTicket, { body })).toMatchObject({
        status: 400,
        details: { fields: [{ path: 'more' }] },
      });
    }
    const body = { ...first, ...gift, more: [{ ...pass, ...gift }] };
    expect(await rider.call(createTicket, { body })).toMatchObject(gift);
  });

  it('keeps the name that a pass was bought with', async () => {
    const [ticket, pass] = [
      await buyTicket(rider),
      await buyTicket(rider, WORK_PASS),
    ];
    await rider.call(updateMe, { body: { nameKanji: '川田 花子' } });
    const nameOn = async ({ id }: { id: string }) =>
      (await rider.call(getTicket, { params: { id } })).holder?.nameKanji;
    expect([await nameOn(ticket), await nameOn(pass)]).toEqual([
      '川田 花子',
      '山田 花子',
    ]);
  });

  it('tests the price after every other rule', async () => {
    const body = { ...(await orderBody(rider)), expectedPriceYen: 1400 };
    const stranger = await server.signIn();
    expect(await stranger.refusal(createTicket, { body })).toMatchObject({
      code: 'profileRequired',
    });
    expect(
      await rider.refusal(createTicket, {
        body: { ...body, ownerUserId: stranger.user.id },
      }),
    ).toMatchObject({ code: 'linkRequired' });
    expect(
      await rider.refusal(createTicket, {
        body: { ...body, validFrom: '2030-03-31' },
      }),
    ).toMatchObject({ code: 'dateOutOfRange' });
    expect(await rider.refusal(createTicket, { body })).toMatchObject({
      code: 'priceChanged',
      details: { priceYen: 1410 },
    });
    expect((await rider.call(listTickets)).tickets).toEqual([]);
  });

  it("puts the child's name and age on a pass that a parent buys, for the child alone to show", async () => {
    const profile = {
      nameKanji: '山田 太郎',
      nameKana: 'ヤマダ タロウ',
      birthDate: '2020-05-05',
    };
    const child = await server.signUp(profile);
    await server.link(child, rider);
    const pass = await buyTicket(rider, {
      ...WORK_PASS,
      purpose: 'junior',
      childCount: 1,
      ownerUserId: child.user.id,
    });
    expect(pass).toMatchObject({
      status: 'active',
      payerUserId: rider.user.id,
      holder: { nameKanji: '山田 太郎' },
    });
    expect(pass).not.toHaveProperty('signed');
    const { signed } = await child.call(getTicket, { params: { id: pass.id } });
    expect(JSON.parse(signed!.payload).holder).toEqual(profile);
  });
});
