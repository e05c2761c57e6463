import { createQuote, listRoutes, type Selection } from '@railticket/contract';
import { daysBetween } from '@railticket/rules';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  PROCESS_ZONES,
  readExamples,
} from '../../../../packages/rules/test/examples';
import type { Rider } from '../../../test/support/client';
import { serverForSuite } from '../../../test/support/server';

const rows = readExamples<string>('sections');
const TODAY = '2031-01-31';

describe.each(PROCESS_ZONES)('a server in %s', timeZone => {
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());
  const server = serverForSuite('sqlite');
  let rider: Rider;
  beforeAll(async () => {
    // Still the day before in UTC and in Los Angeles.
    await server.setClock(`${TODAY}T00:30:00+09:00`);
    rider = await server.signIn();
  });

  async function answerTo(choices: object) {
    const body = {
      validFrom: TODAY,
      travellers: 1,
      childCount: 0,
      ...choices,
    } as Selection;
    const { status } = await rider.attempt(createQuote, { body });
    if (status >= 400) {
      return { price: (await rider.refusal(createQuote, { body })).code };
    }
    const { priceYen, validTo } = await rider.call(createQuote, { body });
    return { price: `${priceYen}`, days: `${daysBetween(TODAY, validTo) + 1}` };
  }

  it.each(rows)(
    'answers $origin_id to $dest_id, $route_or_refusal',
    async row => {
      const query = { originId: row.origin_id!, destId: row.dest_id! };
      if (!row.operating_km) {
        expect((await rider.refusal(listRoutes, { query })).code).toBe(
          row.route_or_refusal,
        );
        return;
      }
      const { routes } = await rider.call(listRoutes, { query });
      expect(routes).toHaveLength(
        rows.filter(
          other =>
            other.origin_id === row.origin_id && other.dest_id === row.dest_id,
        ).length,
      );
      const { id: routeId, operatingKm } =
        routes[Number(row.route_or_refusal) - 1]!;
      const priceOf = async (choices: object) =>
        (await answerTo({ routeId, ...choices })).price;
      const pass = (kind: string, purpose: string, termMonths: number) =>
        priceOf({ kind, purpose, termMonths });
      expect(row).toMatchObject({
        operating_km: operatingKm.toFixed(1),
        oneway_adult: await priceOf({ kind: 'oneway' }),
        oneway_child: await priceOf({ kind: 'oneway', childCount: 1 }),
        oneway_days: (await answerTo({ routeId, kind: 'oneway' })).days,
        express_adult: await priceOf({ kind: 'express' }),
        commuter_work_1: await pass('commuter', 'work', 1),
        commuter_high_6: await pass('commuter', 'high', 6),
        commuterPlus_university_3: await pass('commuterPlus', 'university', 3),
      });
    },
  );

  it('dates a pass by the railway’s calendar', async () => {
    const query = { originId: 'takamatsu', destId: 'kozai' };
    const routeId = (await rider.call(listRoutes, { query })).routes[0]?.id;
    const pass = { kind: 'commuter', routeId, purpose: 'work', termMonths: 1 };
    expect(await answerTo(pass)).toEqual({ price: '7460', days: '29' });
    expect(await answerTo({ ...pass, validFrom: '2031-01-30' })).toEqual({
      price: 'dateOutOfRange',
    });
  });
});
