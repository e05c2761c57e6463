import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import {
  createDatabase,
  type DatabaseKind,
} from '../../../test/support/database';
import { describeOnDatabases } from '../../../test/support/databases';
import { openDatabase } from './database';
import { applyMigrations } from './migrate';
import { prepared } from './prepared';

interface Schema {
  notes: { id: number; text: string | null };
}
type NotesDb = Kysely<Schema>;

const createNotes = {
  async up(db: NotesDb) {
    await sql`create table notes (id bigint primary key, text text)`.execute(
      db,
    );
  },
};

const add = prepared((db: NotesDb, note: Schema['notes']) =>
  db.insertInto('notes').values(note).returningAll(),
);
const note = (id: number, text: string | null = null) => ({ id, text });
const idsIn = async (db: NotesDb) =>
  (await db.selectFrom('notes').select('id').orderBy('id').execute()).map(
    ({ id }) => id,
  );

/** Gives a function that opens one more handle on the same new database. */
async function newDatabase(kind: DatabaseKind) {
  const { target, drop } = await createDatabase(kind);
  onTestFinished(drop);
  return async () => {
    const db = await openDatabase<Schema>(target);
    onTestFinished(() => db.destroy());
    await applyMigrations(db, { '001': createNotes }, 'test');
    return db;
  };
}

it('opens a new SQLite file while another server is setting it up', async () => {
  const { target, drop } = await createDatabase('sqlite');
  onTestFinished(drop);
  const other = new Sqlite(target).exec('begin immediate');
  setTimeout(() => other.close(), 100);
  const db = await openDatabase(target);
  onTestFinished(() => db.destroy());
  const { rows } = await sql`pragma journal_mode`.execute(db);
  expect(rows).toEqual([{ journal_mode: 'wal' }]);
});

describeOnDatabases('the database', kind => {
  it('runs a prepared query with new values each time, and reads big numbers as numbers', async () => {
    const db = await (await newDatabase(kind))();
    for (const row of [note(2 ** 53 - 1, "'); --"), note(0)]) {
      expect(await add(db, row)).toEqual([row]);
    }
  });

  it('fails only the faulty one of writes made together, and has committed the rest', async () => {
    const open = await newDatabase(kind);
    const [db, elsewhere] = [await open(), await open()];
    await add(db, note(2));
    const results = await Promise.allSettled([
      add(db, note(1)),
      db
        .insertInto('notes')
        .values([note(9), note(2)])
        .execute(),
      add(db, note(3)),
    ]);
    expect(results.map(({ status }) => status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
    expect(await idsIn(elsewhere)).toEqual([1, 2, 3]);
  });

  it("neither shows nor undoes others' work in a transaction that rolls back", async () => {
    const db = await (await newDatabase(kind))();
    const before = add(db, note(1));
    let meanwhile: Promise<[number[], unknown]> | undefined;
    const failing = db.transaction().execute(async trx => {
      await add(trx, note(2));
      meanwhile = Promise.all([idsIn(db), add(db, note(3))]);
      await sleep(20);
      throw new Error('undo');
    });
    await expect(failing).rejects.toThrow('undo');
    expect((await meanwhile)![0]).not.toContain(2);
    await before;
    expect(await idsIn(db)).toEqual([1, 3]);
  });

  it('lets transactions on a locked row take turns', async () => {
    const db = await (await newDatabase(kind))();
    await add(db, note(1, ''));
    const append = () =>
      db.transaction().execute(async trx => {
        const [row] = await trx
          .selectFrom('notes')
          .select('text')
          .forUpdate()
          .execute();
        await sleep(1);
        await trx
          .updateTable('notes')
          .set({ text: `${row!.text}x` })
          .execute();
      });
    await Promise.all(Array.from({ length: 20 }, append));
    expect(await db.selectFrom('notes').selectAll().execute()).toEqual([
      note(1, 'x'.repeat(20)),
    ]);
  });

  it('serves an older node through a migration, but does not start one after it', async () => {
    const open = await newDatabase(kind);
    const [older, newer] = [await open(), await open()];
    await add(older, note(1));
    const up = async (trx: NotesDb) => {
      await sql`alter table notes add column extra text`.execute(trx);
    };
    await applyMigrations(newer, { '001': createNotes, '002': { up } }, 'test');

    const retried = add(older, note(2)).catch(() => add(older, note(2)));
    expect(await retried).toMatchObject([note(2)]);
    await expect(open()).rejects.toThrow('A later release');
  });

  it('keeps nothing of a migration that fails', async () => {
    const db = await (await newDatabase(kind))();
    const up = async (trx: NotesDb) => {
      await add(trx, note(1));
      throw new Error('half way');
    };
    const steps = { '001': createNotes, '002': { up } };
    await expect(applyMigrations(db, steps, 'test')).rejects.toThrow(
      'half way',
    );
    expect(await idsIn(db)).toEqual([]);
  });
});

it('acknowledges exactly the writes that it kept when SQLite runs out of room', async () => {
  const db = await (await newDatabase('sqlite'))();
  await sql`pragma max_page_count = 40`.execute(db);
  const notes = [note(1), note(2, 'x'.repeat(500_000)), note(3)];
  const results = await Promise.allSettled(notes.map(row => add(db, row)));
  expect(results[1]).toMatchObject({ reason: { code: 'SQLITE_FULL' } });
  const acknowledged = notes.filter(
    (_, n) => results[n]!.status === 'fulfilled',
  );

  await add(db, note(4));
  expect(await idsIn(db)).toEqual([...acknowledged.map(({ id }) => id), 4]);
});
