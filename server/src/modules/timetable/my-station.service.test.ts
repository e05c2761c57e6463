import {
  editMyStations,
  getMyStations,
  setMyStations,
  type StationsEdit,
} from '@railticket/contract';
import { expect, it } from 'vitest';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

const FIVE = ['kochi', 'takamatsu', 'nahari', 'kojima', 'marugame'];
const saving = (stationIds: string[]) => ({ body: { stationIds } });

describeOnDatabases('My station', kind => {
  const server = serverForSuite(kind);

  it("keeps each rider's stations in their order", async () => {
    const [rider, other] = [await server.signUp(), await server.signUp()];
    for (const stationIds of [FIVE, FIVE.toReversed(), ['kochi'], []]) {
      await rider.call(setMyStations, saving(stationIds));
      const saved = await rider.call(getMyStations);
      expect(saved.stationIds).toEqual(stationIds);
      expect(saved.stations.map(station => station.id)).toEqual(stationIds);
      expect((await other.call(getMyStations)).stationIds).toEqual([]);
    }
  });

  it('refuses a sixth or an unknown station, and changes nothing', async () => {
    const rider = await server.signUp();
    await rider.call(setMyStations, saving(FIVE));
    expect(
      await rider.refusal(setMyStations, saving([...FIVE, 'kozai'])),
    ).toMatchObject({
      status: 422,
      code: 'tooManyStations',
      details: { max: 5 },
    });
    expect(
      await rider.refusal(setMyStations, saving(['nowhere'])),
    ).toMatchObject({ status: 404 });
    expect((await rider.call(getMyStations)).stationIds).toEqual(FIVE);
  });

  it('counts a repeated station once', async () => {
    const rider = await server.signUp();
    expect(
      (await rider.call(setMyStations, saving([...FIVE, 'kochi']))).stationIds,
    ).toEqual(FIVE);
  });

  it('keeps one whole list when two devices save at once', async () => {
    const rider = await server.signUp();
    const lists = [FIVE, ['kozai', 'kinashi'], FIVE.toReversed(), ['utazu']];
    await Promise.all(
      lists.map(list => rider.call(setMyStations, saving(list))),
    );
    expect(lists).toContainEqual((await rider.call(getMyStations)).stationIds);
  });

  it('keeps the edits of two phones, also sent at once or twice', async () => {
    const rider = await server.signUp();
    const edit = async (body: StationsEdit) =>
      (await rider.call(editMyStations, { body })).stationIds;
    await rider.call(setMyStations, saving(['kochi', 'nahari', 'kojima']));
    const edits: StationsEdit[] = [
      { action: 'add', stationId: 'kozai' },
      { action: 'remove', stationId: 'nahari' },
      { action: 'move', stationId: 'kojima', beforeId: 'kochi' },
    ];
    await Promise.all([...edits, ...edits].map(edit));
    expect(
      await edit({ action: 'move', stationId: 'nahari', beforeId: 'kochi' }),
    ).toEqual(['kojima', 'kochi', 'kozai']);
  });

  it('gives the fifth place to only one of two phones', async () => {
    const rider = await server.signUp();
    await rider.call(setMyStations, saving(FIVE.slice(1)));
    const replies = await Promise.all(
      ['kozai', 'kinashi'].map(stationId =>
        rider.attempt(editMyStations, { body: { action: 'add', stationId } }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('erases them with the account', async () => {
    const rider = await server.signUp();
    const rows = () =>
      server.context.db
        .selectFrom('myStations')
        .selectAll()
        .where('userId', '=', rider.user.id)
        .execute();
    await rider.call(setMyStations, saving(FIVE));
    expect(await rows()).toHaveLength(5);
    await rider.send('DELETE', '/me');
    expect(await rows()).toEqual([]);
  });
});
