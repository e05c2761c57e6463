import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listBoards, setMyStations } from '@railticket/contract';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../../test/support/database';
import { describeOnDatabases } from '../../../test/support/databases';
import { noonFeed, zipFeed } from '../../../test/support/gtfs-feed';
import { startTestServer } from '../../../test/support/test-server';
import { listCopies } from './feed-copy.repository';

describeOnDatabases('a change of timetable', kind => {
  it('holds the old feed until the new one starts, across a restart, and says when that ends', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'editions-'));
    const gtfs = join(folder, 'gtfs.zip');
    const database = await createDatabase(kind);
    const publish = (time: string, dates: string) =>
      writeFile(
        gtfs,
        zipFeed(noonFeed([`${time},${time},k1`, '13:00,13:00,kinashi'], dates)),
      );
    const start = () => startTestServer({ gtfs, database: database.target });

    await publish('12:05', '20300301,20301231');
    let server = await start();
    onTestFinished(async () => {
      await server.close();
      await database.drop();
      await rm(folder, { recursive: true });
    });
    async function boardOn(date: string) {
      await server.setClock(`${date}T11:00:00+09:00`);
      const rider = await server.signUp();
      await rider.call(setMyStations, { body: { stationIds: ['kozai'] } });
      // The reading that began at start-up must not be the one that answers.
      await rider.call(listBoards, { query: {} });
      const [board] = (await rider.call(listBoards, { query: {} })).boards;
      return board?.trains[0]?.time ?? board?.timetable;
    }
    const stored = () => listCopies(server.context.db);

    expect(await boardOn('2030-04-01')).toBe('12:05');
    await publish('12:07', '20300408,20300430');
    expect(await boardOn('2030-04-02')).toBe('12:05');

    // The new feed is corrected while the server is down.
    await server.close();
    await publish('12:09', '20300408,20300430');
    server = await start();
    expect(await boardOn('2030-04-07')).toBe('12:05');
    expect(await stored()).toHaveLength(2);

    // The server starts again while the feed cannot be read.
    await server.close();
    await rm(gtfs);
    server = await start();
    expect(await boardOn('2030-04-07')).toBe('12:05');
    await publish('12:09', '20300408,20300430');
    expect(await boardOn('2030-04-08')).toBe('12:09');
    expect(server.logged.join()).not.toMatch(/no current|ends within/);

    expect(await boardOn('2030-04-30')).toBe('12:09');
    expect(await stored()).toHaveLength(1);
    expect(server.logged.join()).toContain('the timetable ends within a week');
    expect(await boardOn('2030-05-01')).toBe('none');
    expect(server.logged.join()).toContain('no current timetable');
  });
});
