import {
  chownSync,
  createReadStream,
  createWriteStream,
  existsSync,
  realpathSync,
  renameSync,
  statSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import {
  IN_USE,
  replacedName,
  unusable,
  writePrivately,
} from './backup-file.util';
import type { BackupFormat } from './backup.type';

function withFile<Result>(
  file: string,
  work: (sqlite: Sqlite.Database) => Result,
) {
  const sqlite = new Sqlite(file, { fileMustExist: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}

function isWhole(file: string) {
  try {
    return withFile(file, sqlite => {
      sqlite.prepare('select 1 from tickets, keys');
      return sqlite.pragma('quick_check', { simple: true }) === 'ok';
    });
  } catch {
    return false;
  }
}

/** Only a database's last connection may leave WAL mode. A damaged file fails in other ways. */
function isInUse(database: string) {
  try {
    withFile(database, sqlite => sqlite.pragma('journal_mode = DELETE'));
    return false;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY';
  }
}

/** The side files go too, or SQLite would play the old log over the restored file. */
function setAside(database: string) {
  if (isInUse(database)) {
    throw new Error(IN_USE);
  }
  const kept = replacedName(database);
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(database + suffix)) {
      renameSync(database + suffix, kept + suffix);
    }
  }
  return existsSync(kept) ? kept : undefined;
}

/** The file that a link leads to, which is where the server's data is. */
function fileOf(database: string) {
  if (!existsSync(database)) {
    return database;
  }
  if (!statSync(database).isFile()) {
    throw new Error(
      `${database} is not a file. Give the --database that the server uses.`,
    );
  }
  return realpathSync(database);
}

/** Only its owner can open the file, so a restore by root must leave it to the server's user. */
function keepOwner(database: string, draft: string) {
  if (process.getuid?.() === 0) {
    const { uid, gid } = statSync(
      existsSync(database) ? database : dirname(database),
    );
    chownSync(draft, uid, gid);
  }
}

export const sqliteBackup: BackupFormat = {
  async write(database, file) {
    withFile(database, sqlite => sqlite.prepare('vacuum into ?').run(file));
  },

  async restore(target, file) {
    const database = fileOf(target);
    let kept;
    await writePrivately(database, async draft => {
      // Unlike copyFile, this keeps the draft's mode.
      await pipeline(createReadStream(file), createWriteStream(draft));
      if (!isWhole(draft)) {
        throw unusable(file, 'SQLite');
      }
      keepOwner(database, draft);
      kept = setAside(database);
    });
    return kept;
  },
};
