import { execFile } from 'node:child_process';
import { devNull } from 'node:os';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { openDatabase } from '../database';
import type { Db } from '../tables';
import {
  IN_USE,
  replacedName,
  unusable,
  writePrivately,
} from './backup-file.util';
import type { BackupFormat } from './backup.type';
import { connectionTo } from './postgres-connection.util';

class MissingProgram extends Error {}

async function run(program: string, args: string[], database?: string) {
  const connection = database ? connectionTo(database) : { args: [], env: {} };
  try {
    const { stdout } = await promisify(execFile)(
      program,
      [...connection.args, ...args],
      {
        env: { ...process.env, ...connection.env },
      },
    );
    return stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code?: string; stderr?: string };
    throw code === 'ENOENT'
      ? new MissingProgram(
          `${program} is not on the PATH. Install PostgreSQL's client programs, at the server's version.`,
        )
      : new Error(stderr?.trim() || `${program} failed.`, { cause });
  }
}

async function write(database: string, file: string) {
  await run('pg_dump', ['--format=custom', `--file=${file}`], database);
}

async function isWhole(archive: string) {
  try {
    await run('pg_restore', [`--file=${devNull}`, archive]);
    return / TABLE DATA \S+ tickets /.test(
      await run('pg_restore', ['--list', archive]),
    );
  } catch (error) {
    if (error instanceof MissingProgram) {
      throw error;
    }
    return false;
  }
}

/** Drops every table, since a backup of an earlier release does not name the later ones. */
async function setAside(db: Db, database: string, kept: string) {
  const others = await sql`
    select 1 from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and usename is not null`.execute(
    db,
  );
  if (others.rows.length > 0) {
    throw new Error(IN_USE);
  }
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`.execute(
    db,
  );
  const tables = rows.map(({ name }) => name);
  if (tables.length === 0) {
    return undefined;
  }
  if (!tables.includes('tickets')) {
    throw new Error(
      'This database holds other tables and no tickets. Give the --database that the server uses, or an empty one.',
    );
  }
  await writePrivately(kept, draft => write(database, draft));
  await sql`drop table ${sql.join(tables.map(name => sql.id(name)))}`.execute(
    db,
  );
  return kept;
}

export const postgresBackup: BackupFormat = {
  write,

  async restore(database, file) {
    const archive = resolve(file);
    if (!(await isWhole(archive))) {
      throw unusable(file, 'PostgreSQL');
    }
    const db = await openDatabase(database);
    const kept = await setAside(db, database, replacedName(file)).finally(() =>
      db.destroy(),
    );
    const flags = ['--single-transaction', '--no-owner', '--no-privileges'];
    await run('pg_restore', [...flags, archive], database).catch(
      (error: Error) => {
        error.message += kept
          ? `\nThe database is now empty. What it held is in ${kept}.`
          : '';
        throw error;
      },
    );
    return kept;
  },
};
