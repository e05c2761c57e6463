import { randomUUID } from 'node:crypto';
import {
  createTicket,
  getPassOffers,
  getRouteOffers,
  listRoutes,
  payTicket,
} from '@railticket/contract';
import { describe, expect, it } from 'vitest';
import {
  ALONE,
  TODAY,
  bodyOf,
  quotingForSuite,
} from '../../../test/support/quoting';

const { server, rider, quote, refusal } = quotingForSuite();

const routeIdOf = async (originId: string, destId: string, place = 0) =>
  (await rider.call(listRoutes, { query: { originId, destId } })).routes[place]!
    .id;

const passOn = async (originId = 'takamatsu', destId = 'kozai') => ({
  kind: 'commuter',
  routeId: await routeIdOf(originId, destId),
  purpose: 'work',
  termMonths: 1,
});

describe('a quote', () => {
  it('breaks a party’s through fare down by operator and traveller', async () => {
    const routeId = await routeIdOf('kochi', 'nahari');
    expect(
      await quote({ kind: 'oneway', routeId, travellers: 5, childCount: 3 }),
    ).toMatchObject({
      priceYen: 2 * 1410 + 3 * 700,
      breakdown: {
        parts: [
          { operator: 'main', km: 10.4, adultYen: 330 },
          { operator: 'partner', km: 42.7, adultYen: 1080 },
        ],
        adults: 2,
        children: 3,
        childYen: 700,
      },
    });
  });

  it('is on sale from today to 30 days ahead', async () => {
    const ticket = {
      kind: 'oneway',
      routeId: await routeIdOf('kochi', 'nahari'),
    };
    expect((await quote({ ...ticket, validFrom: '2031-04-19' })).validTo).toBe(
      '2031-04-19',
    );
    for (const validFrom of ['2031-03-19', '2031-04-20']) {
      expect(await refusal({ ...ticket, validFrom })).toMatchObject({
        code: 'dateOutOfRange',
        details: { firstDate: TODAY, lastDate: '2031-04-19' },
      });
    }
  });

  it('refuses any route that is not listed', async () => {
    const listed = await routeIdOf('takamatsu', 'uwajima');
    const forged = [
      '~',
      'x',
      `${listed}~`,
      listed.replace('takamatsu', 'kojima'),
      listed.replace('uwajima', 'kochi'),
    ];
    for (const routeId of forged) {
      expect((await refusal({ kind: 'oneway', routeId })).code).toBe(
        'routeNotAllowed',
      );
    }
  });

  it.each([
    [{ travellers: 7 }, 'invalidRequest'],
    [{ childCount: 2 }, 'invalidRequest'],
    [{ validFrom: '2031-02-30' }, 'invalidRequest'],
    [{ purpose: 'school' }, 'invalidRequest'],
    [{ termMonths: 2 }, 'invalidRequest'],
    [{ travellers: 2 }, 'passIsPersonal'],
    [{ childCount: 1, purpose: 'high' }, 'schoolLevelMismatch'],
    [{ childCount: 1, purpose: 'university' }, 'schoolLevelMismatch'],
  ])('refuses a pass with %j as %s', async (choices, code) => {
    expect((await refusal({ ...(await passOn()), ...choices })).code).toBe(
      code,
    );
  });

  it('sells a child’s school pass at half the junior high price, while they are a child', async () => {
    const pupil = await server.signUp({ birthDate: '2019-04-01' });
    const pass = { ...(await passOn()), purpose: 'junior', childCount: 1 };
    const own = { ...pass, ownerUserId: pupil.user.id };
    expect(
      await quote({ ...own, validFrom: '2031-03-31' }, pupil),
    ).toMatchObject({
      priceYen: 1370,
      item: { name: '通学定期（小学生） 1か月', personal: true },
    });
    expect(
      (await refusal({ ...own, validFrom: '2031-04-01' }, pupil)).code,
    ).toBe('holderNotChild');
    expect((await quote(pass)).priceYen).toBe(1370);

    const purchase = {
      ...bodyOf(pass),
      id: randomUUID(),
      expectedPriceYen: 1370,
    };
    expect((await rider.refusal(createTicket, { body: purchase })).code).toBe(
      'holderNotChild',
    );
  });

  it('names a holder only with a link and a profile', async () => {
    const pass = await passOn();
    const nameless = await server.signIn();
    for (const ownerUserId of [nameless.user.id, randomUUID()]) {
      expect((await refusal({ ...pass, ownerUserId })).code).toBe(
        'linkRequired',
      );
    }
    await server.link(rider, nameless);
    expect(
      (await refusal({ ...pass, ownerUserId: nameless.user.id })).code,
    ).toBe('profileRequired');
  });

  it('warns of a pass that the holder has for the same section', async () => {
    const holder = await server.signUp();
    const id = randomUUID();
    await holder.call(createTicket, {
      body: { ...bodyOf(await passOn()), id, expectedPriceYen: 7460 },
    });
    await holder.call(payTicket, {
      params: { id },
      body: { method: 'card', cardToken: 'tok_ok' },
    });
    const overlapOn = async (originId: string) =>
      (
        await quote(
          {
            ...(await passOn(originId, 'takamatsu')),
            ownerUserId: holder.user.id,
          },
          holder,
        )
      ).overlappingPass;
    expect(await overlapOn('kozai')).toEqual({
      validFrom: TODAY,
      validTo: '2031-04-19',
    });
    expect(await overlapOn('kinashi')).toBeUndefined();
  });
});

describe('offers', () => {
  it('give the longest express part where none serves the whole route', async () => {
    const routeId = await routeIdOf('takamatsu', 'iyo-miyoshi');
    const offers = await rider.call(getRouteOffers, {
      query: { ...ALONE, routeId, travellers: 2 },
    });
    expect(offers).toMatchObject({
      oneway: { quote: { priceYen: 5500 } },
      express: { refusal: { code: 'noExpressService' } },
      expressPart: {
        route: { originId: 'takamatsu', destId: 'nyugawa' },
        quote: {
          priceYen: 3720,
          item: { coversFare: false, coversExpress: true },
        },
      },
      commuter: {
        refusal: {
          code: 'passLimitExceeded',
          details: { operatingKm: 130.2, limitKm: 100 },
        },
      },
      commuterPlus: { quote: { validTo: '2031-04-19' } },
    });
  });

  it('never give an express part that is wholly on the partner line', async () => {
    const routeId = await routeIdOf('niida', 'sukumo');
    const offers = await rider.call(getRouteOffers, {
      query: { ...ALONE, routeId },
    });
    expect([offers.route.express, offers.expressPart]).toEqual([
      'none',
      undefined,
    ]);
  });

  it('point from a route over the pass limit to a shorter one', async () => {
    const routeId = await routeIdOf('matsuyama', 'uwajima', 1);
    const query = { routeId, validFrom: TODAY, traveller: 'adult' } as const;
    const [standard, discounted] = (await rider.call(getPassOffers, { query }))
      .offers;
    expect(standard).toMatchObject({
      options: [],
      refusal: { code: 'passLimitExceeded' },
      shorterRoute: { operatingKm: 96.9 },
    });
    expect(discounted?.options).toHaveLength(12);
    expect(discounted?.options).toContainEqual({
      purpose: 'university',
      termMonths: 3,
      priceYen: 93_790,
      validTo: '2031-06-19',
      savingYen: 3 * 32_910 - 93_790,
      roundTripsToPayOff: 21,
    });
  });

  it('list just the child’s passes that a quote sells, at its prices', async () => {
    const routeId = await routeIdOf('kochi', 'nahari');
    const query = { routeId, validFrom: TODAY, traveller: 'child' } as const;
    for (const { kind, options } of (await rider.call(getPassOffers, { query }))
      .offers) {
      expect([...new Set(options.map(option => option.purpose))]).toEqual([
        'work',
        'junior',
      ]);
      for (const { purpose, termMonths, priceYen, validTo } of options) {
        expect(
          await quote({ kind, routeId, purpose, termMonths, childCount: 1 }),
        ).toMatchObject({ priceYen, validTo });
      }
    }
  });
});
