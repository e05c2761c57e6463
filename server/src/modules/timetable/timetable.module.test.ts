import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  getNetwork,
  listBoards,
  listDepartures,
  listPositions,
  listRoutes,
  searchStations,
  setMyStations,
} from '@railticket/contract';
import { boardTrains, nextTrains } from '@railticket/rules';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  realtimeBytes,
  SMALL_FEED,
  zipFeed,
} from '../../../test/support/gtfs-feed';
import { editedPack } from '../../../test/support/pack-copy';
import { serverForSuite } from '../../../test/support/server';
import { startTestServer } from '../../../test/support/test-server';

const MORNING = '2030-04-01T23:03:00Z';
const kozai = { params: { id: 'kozai' } };
const kozaiToday = { ...kozai, query: {} };

describe('the sample timetable', () => {
  const server = serverForSuite('sqlite');

  it('serves every station in order of time, marked as a sample', async () => {
    const rider = await server.signUp();
    const { stations } = await rider.call(searchStations, { query: {} });
    expect(stations).toHaveLength(299);
    for (const { id } of stations) {
      const day = await rider.call(listDepartures, {
        params: { id },
        query: { date: '2030-04-07' },
      });
      const times = day.departures.map(departure => departure.time);
      expect(day.sample).toBe(true);
      expect(times.length, id).toBeGreaterThan(10);
      expect(times).toEqual(times.toSorted());
      expect(day.departures.map(train => train.destination)).not.toContain(
        day.station.name,
      );
    }
  });

  it("runs trains, some late, on the station's own lines", async () => {
    await server.setClock(MORNING);
    const rider = await server.signUp();
    const { lines } = await rider.call(getNetwork);
    const yosan = lines.find(line => line.id === 'yosan')!.stationIds;
    const { live, sample, positions } = await rider.call(listPositions, kozai);
    expect({ live, sample }).toEqual({ live: true, sample: true });
    expect(positions.some(train => train.delayMin > 0)).toBe(true);
    for (const { fromStationId, toStationId } of positions) {
      expect(
        Math.abs(yosan.indexOf(fromStationId) - yosan.indexOf(toStationId)),
      ).toBe(1);
    }
    expect((await rider.call(listDepartures, kozaiToday)).date).toBe(
      '2030-04-02',
    );
  });

  it.each([MORNING, '2030-04-02T14:55:00Z', '2030-04-02T15:01:00Z'])(
    'gives boards at %s that agree with the whole timetables',
    async now => {
      const rider = await server.signUp();
      const stationIds = ['tadotsu', 'kochi', 'takamatsu', 'gomen', 'kozai'];
      await rider.call(setMyStations, { body: { stationIds } });
      await server.setClock(now);
      const home = await rider.call(listBoards, { query: {} });
      const tab = await rider.call(listBoards, { query: { detailed: 'true' } });
      for (const [index, id] of stationIds.entries()) {
        const params = { id };
        const days = await Promise.all(
          ['2030-04-02', '2030-04-03'].map(date =>
            rider.call(listDepartures, {
              params,
              query: { date, planned: 'true' },
            }),
          ),
        );
        const all = boardTrains(
          days.flatMap(day => day.departures),
          await rider.call(listPositions, { params }),
        );
        expect(home.boards[index]).toMatchObject({
          trains: nextTrains(all, Date.parse(now), 1),
          patterns: { '2030-04-03': days[1]?.pattern },
          positions: [],
        });
        expect(tab.boards[index]?.trains).toEqual(
          nextTrains(all, Date.parse(now), 2),
        );
      }
    },
  );

  it('names one pattern for days with the same trains', async () => {
    const rider = await server.signUp();
    const pattern = async (date: string) =>
      (
        await rider.call(listDepartures, {
          ...kozai,
          query: { date, planned: 'true' },
        })
      ).pattern;
    expect(await pattern('2030-04-02')).toBe(await pattern('2030-04-11'));
    expect(await pattern('2030-04-02')).not.toBe(await pattern('2030-04-06'));
  });

  it('refuses an unknown station and an impossible date', async () => {
    const rider = await server.signUp();
    const status = async (path: string) =>
      (await rider.send('GET', path)).status;
    expect(await status('/stations/nowhere/departures')).toBe(404);
    expect(await status('/stations/nowhere/positions')).toBe(404);
    expect(await status('/stations/kozai/departures?date=2030-02-30')).toBe(
      400,
    );
    expect(await status('/stations/kozai/departures?date=9999-12-31')).toBe(
      200,
    );
    expect(await status('/stations/kozai/departures?date=0000-01-01')).toBe(
      200,
    );
  });
});

describe("a railway's own feeds", () => {
  type Answer = (response: ServerResponse) => void;
  const timetable: Answer = response => response.end(zipFeed(SMALL_FEED));
  const train: Answer = response =>
    response.end(
      realtimeBytes(Date.parse(MORNING), [
        { vehicle: { trip: { tripId: 'morning' }, stopId: '101' } },
      ]),
    );
  const never: Answer = () => {};

  /** A server whose feeds answer as `answers` says at the time. */
  async function serve(answers: { gtfs: Answer; positions: Answer }) {
    const host = createServer((request, response) =>
      answers[request.url === '/gtfs' ? 'gtfs' : 'positions'](response),
    ).listen(0, '127.0.0.1');
    await once(host, 'listening');
    const url = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
    const server = await startTestServer({
      gtfs: `${url}/gtfs`,
      gtfsPositions: `${url}/positions`,
    });
    onTestFinished(async () => {
      await server.close();
      host.close().closeAllConnections();
    });
    await server.setClock(MORNING);
    return { server, rider: await server.signUp() };
  }

  it('keeps the last good timetable when its feed breaks, and lets positions lapse', async () => {
    const answers = { gtfs: timetable, positions: train };
    const { server, rider } = await serve(answers);
    const day = await rider.call(listDepartures, kozaiToday);
    expect(day.sample).toBe(false);
    expect(day.departures.map(({ time }) => time)).toEqual([
      '00:05',
      '07:10',
      '08:05',
    ]);
    expect(await rider.call(listPositions, kozai)).toMatchObject({
      live: true,
      sample: false,
      positions: [{ tripId: 'morning' }],
    });

    answers.gtfs = answers.positions = response =>
      response.end('<html>Maintenance</html>');
    await server.setClock('2030-04-02T01:00:00Z');
    expect(await rider.call(listDepartures, kozaiToday)).toEqual(day);
    expect(await rider.call(listPositions, kozai)).toMatchObject({
      live: false,
      positions: [],
    });
  });

  it('says unavailable, never a sample, until a failing feed recovers', async () => {
    const answers = {
      gtfs: (response: ServerResponse) => void response.writeHead(500).end(),
      positions: train,
    };
    const { server, rider } = await serve(answers);
    expect(await rider.refusal(listDepartures, kozaiToday)).toMatchObject({
      status: 503,
      code: 'unavailable',
    });
    expect(await rider.call(listPositions, kozai)).toMatchObject({
      live: false,
      sample: false,
    });

    answers.gtfs = response => void timetable(response);
    await server.setClock('2030-04-01T23:04:30Z');
    expect(
      (await rider.call(listDepartures, kozaiToday)).departures,
    ).toHaveLength(3);
  });

  it('starts, sells and stops while a feed never answers', async () => {
    const { rider } = await serve({ gtfs: never, positions: never });
    const { routes } = await rider.call(listRoutes, {
      query: { originId: 'takamatsu', destId: 'kozai' },
    });
    expect(routes[0]?.fareYen).toBeGreaterThan(0);
  });

  it('answers without positions while their feed hangs', async () => {
    const { rider } = await serve({ gtfs: timetable, positions: never });
    expect(await rider.call(listPositions, kozai)).toMatchObject({
      live: false,
    });
  });
});

it('has no departures for a real pack without a feed, which is no outage', async () => {
  const server = await startTestServer({
    network: editedPack({
      'network.json': text => text.replace('"sample": true', '"sample": false'),
    }),
  });
  onTestFinished(server.close);
  const rider = await server.signIn();
  expect(await rider.refusal(listDepartures, kozaiToday)).toMatchObject({
    status: 404,
  });
  await rider.call(setMyStations, { body: { stationIds: ['kozai'] } });
  expect((await rider.call(listBoards)).boards).toMatchObject([
    { timetable: 'unpublished', trains: [] },
  ]);
});
