import { getNetwork, listRoutes, searchStations } from '@railticket/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { readExamples } from '../../../../packages/rules/test/examples';
import type { Rider } from '../../../test/support/client';
import { serverForSuite } from '../../../test/support/server';

const server = serverForSuite('sqlite');
let rider: Rider;
beforeAll(async () => {
  rider = await server.signIn();
});

const search = async (q?: string, originId?: string) =>
  (await rider.call(searchStations, { query: { q, originId } })).stations;

const routes = async (originId: string, destId: string) =>
  (await rider.call(listRoutes, { query: { originId, destId } })).routes;

it('describes the railway', async () => {
  const network = await rider.call(getNetwork);
  expect(network).toMatchObject({
    sample: true,
    demo: true,
    zone: [{ since: 0, minutes: 540 }],
    passLimitKm: { commuter: 100, commuterPlus: 200 },
  });
  expect(network.lines).toHaveLength(14);
});

describe('station search', () => {
  it.each([
    ...readExamples<'query' | 'first_result'>('station_search').map(row => [
      row.query,
      row.first_result,
    ]),
    ['髙松', 'takamatsu'],
    ['たかまつえき', 'takamatsu'],
    ['Takamatsu Station', 'takamatsu'],
    ['takamatu', 'takamatsu'],
    ['たかｍ', 'takamatsu'],
    ['kohchi', 'kochi'],
    ['Ｙ－１', 'kozai'],
    ['ooboke', 'oboke'],
    ['sanbonmatsu', 'sambommatsu'],
    ['kannonji', 'kanonji'],
    ['うたず', 'utazu'],
    ['おーぼけ', 'oboke'],
    ['ｺﾞﾒﾝ', 'gomen'],
    ['西が方', 'nishigaho'],
    ['多の郷', 'onogo'],
    ['襟野野', 'erinono'],
    ['川の江', 'kawanoe'],
    ['川ノ江', 'kawanoe'],
    ['川江', 'kawanoe'],
    ['卯の町', 'unomachi'],
    ['鳥之木', 'torinoki'],
    ['西方', 'nishigaho'],
    ['伊豫西條', 'iyo-saijo'],
    ['伊予さいじょう', 'iyo-saijo'],
    ['JR高松', 'takamatsu'],
    ['ＪＲ　高松駅', 'takamatsu'],
    ['jrたかま', 'takamatsu'],
    ['JR Kochi Station', 'kochi'],
    ['JR旭', 'asahi'],
    ['JR四国 高松', 'takamatsu'],
    ['徳島線の穴吹駅', 'anabuki'],
    ['高松（香川県）', 'takamatsu'],
    ['Yosan Line Matsuyama', 'matsuyama'],
    ['おれんじ', 'orange-town'],
    ['general hospital', 'aki-general-hospital'],
  ])('finds %s first as %s', async (query, id) => {
    expect((await search(query))[0]?.id).toBe(id);
  });

  it('puts each station first under its own name, reading and English name', async () => {
    for (const station of await search()) {
      for (const field of ['name', 'kana', 'nameEn'] as const) {
        expect((await search(station[field]))[0]?.[field]).toBe(station[field]);
      }
    }
  });

  it('lists all for a blank query, and none for punctuation or a stranger', async () => {
    const counts = ['', '　', '%', '.*', '・', '-', "'", '東京'].map(
      async q => (await search(q)).length,
    );
    expect(await Promise.all(counts)).toEqual([299, 299, 0, 0, 0, 0, 0, 0]);
  });

  it('says why a station cannot be chosen', async () => {
    const blocked = async (originId?: string) =>
      Object.fromEntries(
        (await search('', originId)).map(s => [s.id, s.blocked]),
      );
    expect(await blocked()).toMatchObject({
      kojima: 'stationNotSaleable',
      aki: undefined,
    });
    expect(await blocked('nahari')).toMatchObject({
      kojima: 'stationNotSaleable',
      nahari: 'sameStation',
      nakamura: 'operatorStationRequired',
      gomen: 'partnerOnlySection',
      kochi: undefined,
    });
    expect(await blocked('gomen')).toMatchObject({
      nahari: 'partnerOnlySection',
      nakamura: undefined,
    });
  });
});

describe('routes', () => {
  it('are told apart by the stations that riders know', async () => {
    const told = (await routes('takamatsu', 'uwajima')).map(
      ({ via, express }) => [via.map(station => station.name), express],
    );
    expect(told).toEqual([
      [['内子'], 'whole'],
      [['伊予長浜'], 'part'],
      [['高知'], 'part'],
    ]);
  });

  it('have a via name also where the other route passes all of their stations', async () => {
    const told = (await routes('niiya', 'nahari')).map(({ via }) =>
      via.map(station => station.name),
    );
    expect(told).toEqual([['伊予大洲'], ['内子']]);
  });

  it('say how far into its leg a via station lies', async () => {
    const [, coast] = await routes('matsuyama', 'uwajima');
    expect(coast?.legs).toMatchObject([
      {
        operatingKm: 103.2,
        via: [{ station: { name: '伊予長浜' }, operatingKm: 38.7 }],
      },
    ]);
  });

  it('show their legs and partner track, in travel order', async () => {
    const [route] = await routes('uwajima', 'kochi');
    expect(
      route?.legs.map(leg => [
        leg.line.name,
        leg.operator,
        leg.to.name,
        leg.operatingKm,
      ]),
    ).toEqual([
      ['予讃線', 'main', '北宇和島', 1.5],
      ['予土線', 'main', '若井', 76.3],
      ['中村線', 'partner', '窪川', 4.4],
      ['土讃線', 'main', '高知', 72.1],
    ]);
    expect(route).toMatchObject({ partnerKm: 4.4, fareYen: 3400, via: [] });
    expect(await routes('kinashi', 'takamatsu')).toMatchObject([
      { viaStationIds: ['kozai'], express: 'none' },
    ]);
  });

  it('are refused in words, and unknown stations are not found', async () => {
    const refusal = (originId: string, destId: string) =>
      rider.refusal(listRoutes, { query: { originId, destId } });
    expect(await refusal('nahari', 'aki')).toMatchObject({
      status: 422,
      message: 'Section must include an operator station',
    });
    expect((await refusal('kochi', 'kojima')).details).toEqual({
      stationId: 'kojima',
    });
    expect((await refusal('kochi', 'constructor')).status).toBe(404);
  });
});
