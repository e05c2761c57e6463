// Outside clients rely on these paths, fields and statuses. They are spelled out here,
// not taken from the contract, so that renaming one in the contract fails a test.
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createCaller, type Caller } from './support/client';
import { serverForSuite } from './support/server';

const DAY = '2030-04-01';
const EMAIL = 'ann@example.com';
const text = expect.any(String);
const refused = (status: number, code: string) => ({
  status,
  body: { error: { code, message: text } },
});

describe('the published API', () => {
  const server = serverForSuite('sqlite');
  let rider: Caller;
  let section: { originId: string; destId: string };
  let selection: object;

  const send = (line: string, body?: unknown, caller = rider) =>
    caller.send(...(line.split(' ') as [string, string]), body);

  async function ok<Reply>(line: string, body?: unknown, caller = rider) {
    const reply = await send(line, body, caller);
    expect(reply, line).toMatchObject({ status: 200 });
    return reply.body as Reply;
  }

  type List = Record<string, { id: string; blocked?: string }[]>;
  const stations = async (query: string) =>
    (await ok<List>(`GET /stations?${query}`)).stations!;

  async function order() {
    const body = { ...selection, id: randomUUID(), expectedPriceYen: 1410 };
    await ok('POST /tickets', body);
    return { body, path: `/tickets/${body.id}` };
  }
  const pay = (path: string, cardToken: string) =>
    ok<{ approvalUrl: string }>(`POST ${path}/payment`, {
      method: 'card',
      cardToken,
    });

  beforeAll(async () => {
    const { guest } = server;
    await ok('POST /_test/clock', { now: `${DAY}T09:00:00+09:00` }, guest);
    await ok('POST /auth/code', { email: EMAIL }, guest);
    const mail = await ok<object>(
      `GET /_test/mail?email=${EMAIL}`,
      undefined,
      guest,
    );
    const { token } = await ok<{ token: string }>(
      'POST /auth/verify',
      { email: EMAIL, ...mail },
      guest,
    );
    rider = createCaller(server.url, { authorization: `Bearer ${token}` });
    await ok('PATCH /me', { nameKanji: 'Ann Lee', birthDate: '1990-01-01' });
    section = {
      originId: (await stations('q=高知'))[0]!.id,
      destId: (await stations('q=なはり'))[0]!.id,
    };
    const { routes } = await ok<List>(
      `GET /routes?${new URLSearchParams(section)}`,
    );
    const party = { validFrom: DAY, travellers: 1, childCount: 0 };
    selection = { kind: 'oneway', routeId: routes![0]!.id, ...party };
  });

  it('finds stations, routes, discounts and prices', async () => {
    expect((await stations('q=')).length).toBeGreaterThan(200);
    expect(await stations('q=%25_.')).toEqual([]);
    expect((await stations('q=児島'))[0]).toMatchObject({
      saleable: false,
      blocked: 'stationNotSaleable',
    });
    expect(
      (await stations(`q=安芸&originId=${section.destId}`))[0],
    ).toMatchObject({
      operator: 'partner',
      blocked: 'operatorStationRequired',
    });
    expect(
      await ok(`GET /routes?${new URLSearchParams(section)}`),
    ).toMatchObject({
      routes: [
        {
          ...section,
          viaStationIds: expect.any(Array),
          operatingKm: expect.any(Number),
          allowed: true,
        },
      ],
    });
    const { products } = await ok<List>('GET /discounts?days=3&express=true');
    expect(products![0]).toMatchObject({
      kind: 'discount',
      validDays: 3,
      name: text,
    });
    expect(await ok('POST /quotes', selection)).toMatchObject({
      priceYen: 1410,
      validFrom: DAY,
      validTo: DAY,
    });
    expect(
      await send('POST /quotes', { ...selection, validFrom: '2030-04-31' }),
    ).toMatchObject(refused(400, 'invalidRequest'));
  });

  it('sells a ticket once for one id, and only to a profile or a link', async () => {
    const { body, path } = await order();
    expect(await ok('POST /tickets', body)).toEqual(await ok(`GET ${path}`));
    const other = { ...body, travellers: 2, expectedPriceYen: 2820 };
    expect(await send('POST /tickets', other)).toMatchObject(
      refused(409, 'conflict'),
    );
    const next = { ...body, id: randomUUID() };
    expect(
      await send('POST /tickets', next, await server.signIn()),
    ).toMatchObject(refused(422, 'profileRequired'));
    expect(
      await send('POST /tickets', { ...next, ownerUserId: randomUUID() }),
    ).toMatchObject(refused(422, 'linkRequired'));
    expect(await send(`GET ${path}/payment`)).toMatchObject(
      refused(404, 'notFound'),
    );
  });

  it('pays, shows, refunds and gives a receipt', async () => {
    const { body, path } = await order();
    const payment = await pay(path, 'tok_ok');
    expect(payment).toMatchObject({
      ticketId: body.id,
      method: 'card',
      amountYen: 1410,
      state: 'succeeded',
    });
    expect(await pay(path, 'tok_ok')).toEqual(payment);
    expect(await ok('GET /tickets?limit=1')).toMatchObject({
      tickets: [
        {
          id: body.id,
          number: expect.stringMatching(/^.{12}$/),
          status: 'active',
          signed: {},
        },
      ],
    });

    const sum = { feeYen: 220, returnedYen: 1190 };
    expect(await ok(`GET ${path}/refund`)).toMatchObject(sum);
    expect(await ok(`POST ${path}/refund`)).toEqual(
      await ok(`POST ${path}/refund`),
    );
    expect(await ok(`GET ${path}`)).toMatchObject({ status: 'refunded' });
    expect(await ok(`GET ${path}/receipt`)).toMatchObject({
      amountYen: 1410,
      purchaseDate: DAY,
      refunded: true,
      returnedYen: 1190,
    });
    expect(
      (await ok<List>('GET /test-provider/ledger')).charges,
    ).toContainEqual(
      expect.objectContaining({
        ticketId: body.id,
        amountYen: 1410,
        refundedYen: 1190,
      }),
    );
  });

  it('waits for an approval, and takes a stamp', async () => {
    const { path } = await order();
    const { approvalUrl } = await pay(path, 'tok_approval');
    await createCaller(approvalUrl).send('POST', '', { approve: true });
    expect(await ok(`GET ${path}/payment`)).toMatchObject({
      state: 'succeeded',
    });
    expect(await ok(`POST ${path}/use`)).toMatchObject({
      status: 'active',
      usedAt: text,
    });
    expect(await send(`POST ${path}/refund`)).toMatchObject(
      refused(422, 'ticketInUse'),
    );
  });

  it('links and unlinks accounts', async () => {
    const friend = await server.signUp();
    const { id, code } = await ok<{ id: string; code: string }>('POST /links');
    await ok('POST /links/accept', { code }, friend);
    expect(await send('POST /links/decline', { code }, friend)).toMatchObject(
      refused(422, 'inviteInvalid'),
    );
    expect(await ok('GET /links')).toMatchObject({
      links: [{ id, userB: friend.user.id, state: 'active', expiresAt: text }],
    });
    expect(await ok(`DELETE /links/${id}`)).toMatchObject({ state: 'revoked' });
  });

  it('keeps five stations, with their departures and trains', async () => {
    const six = (await stations('')).slice(0, 6).map(({ id }) => id);
    const five = { stationIds: six.slice(1) };
    await ok('PUT /my-stations', five);
    expect(await send('PUT /my-stations', { stationIds: six })).toMatchObject(
      refused(422, 'tooManyStations'),
    );
    expect(await ok('GET /my-stations')).toMatchObject(five);

    const stationId = section.originId;
    const { departures } = await ok<List>(
      `GET /stations/${stationId}/departures?date=${DAY}`,
    );
    expect(departures![0]).toMatchObject({
      stationId,
      tripId: text,
      time: text,
      destination: text,
      trainType: text,
    });
    const { positions } = await ok<List>(
      `GET /stations/${stationId}/positions`,
    );
    expect(Object.keys(positions![0]!)).toEqual(
      expect.arrayContaining([
        'tripId',
        'lat',
        'lon',
        'stopSeq',
        'delayMin',
        'observedAt',
      ]),
    );
  });

  it.each(['POST /auth/sign-out', 'DELETE /me'])(
    'ends the session on %s',
    async line => {
      const leaver = await server.signIn();
      await ok(line, undefined, leaver);
      expect(await send('GET /me', undefined, leaver)).toMatchObject({
        status: 401,
      });
    },
  );

  it('has returned a late charge when the test clock answers', async () => {
    const { body, path } = await order();
    const { approvalUrl } = await pay(path, 'tok_approval');
    await ok('POST /_test/clock', { now: `${DAY}T09:30:00+09:00` });
    expect(await ok(`GET ${path}`)).toMatchObject({ status: 'cancelled' });
    await createCaller(approvalUrl).send('POST', '', { approve: true });
    await ok('POST /_test/clock', { now: `${DAY}T09:46:00+09:00` });
    expect(
      (await ok<List>('GET /test-provider/ledger')).charges,
    ).toContainEqual(
      expect.objectContaining({ ticketId: body.id, refundedYen: 1410 }),
    );
  });
});
