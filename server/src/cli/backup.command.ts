import { existsSync } from 'node:fs';
import { writePrivately } from '../core/database/backup/backup-file.util';
import { RESTORED_AT, writeFact } from '../core/database/facts';
import { migrate } from '../core/database/migrate';
import type { Settings } from '../core/settings';
import { isPostgresUrl } from '../core/settings.util';
import { createKeyRepository } from '../core/signing/key.repository';
import { withDatabaseOfAnyRelease } from './database.util';
import { printDifferences, type LedgerOptions } from './reconcile.command';
import { print } from './print.util';

async function formatOf(database: string) {
  if (isPostgresUrl(database)) {
    return (await import('../core/database/backup/postgres.backup'))
      .postgresBackup;
  }
  if (database === ':memory:') {
    throw new Error('Give a SQLite file or a postgres:// URL as --database.');
  }
  return (await import('../core/database/backup/sqlite.backup')).sqliteBackup;
}

export async function backupCommand(
  file: string,
  { database }: Pick<Settings, 'database'>,
) {
  if (existsSync(file)) {
    throw new Error(`${file} exists already. Give the backup a new name.`);
  }
  const { write } = await formatOf(database);
  await withDatabaseOfAnyRelease(database, () =>
    writePrivately(file, draft => write(database, draft)),
  );
  print(`The backup is in ${file}.`);
}

/** By now the data is back, so a failure must say what is left to do. */
const orLeaveToDo = (commands: string) => (cause: Error) => {
  throw new Error(
    `${cause.message}\nThe restore is not finished. Put that right, then run ${commands}.`,
    { cause },
  );
};

export async function restoreCommand(
  file: string,
  options: LedgerOptions & Pick<Settings, 'keySecret'>,
) {
  const { database, keySecret } = options;
  if (!existsSync(file)) {
    throw new Error(`There is no backup at ${file}.`);
  }
  const kept = await (await formatOf(database)).restore(database, file);
  print(`The data of ${file} is restored.`);
  if (kept) {
    print(
      `What it replaced is in ${kept}. That holds personal data, so delete it once it is not needed.`,
    );
  }

  await withDatabaseOfAnyRelease(database, async db => {
    await migrate(db);
    await writeFact(db, RESTORED_AT, `${Date.now()}`);
    // The backup's key may since have been replaced because it leaked.
    await createKeyRepository(db, keySecret).rotate(Date.now());
  }).catch(orLeaveToDo('`railticket restore` again'));
  print('A new key signs the tickets.');

  await printDifferences(options).catch(orLeaveToDo('`railticket reconcile`'));
}
