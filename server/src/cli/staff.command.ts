import { typedEmail } from '@railticket/contract';
import { openDatabase } from '../core/database/database';
import { migrate } from '../core/database/migrate';
import {
  addStaff,
  listStaff,
  removeStaff,
} from '../modules/desk/staff/staff.repository';
import { withServerDatabase } from './database.util';
import { print } from './print.util';

function emailOf(typed: string) {
  const { data } = typedEmail.safeParse(typed);
  if (!data) {
    throw new Error(`${typed} is not an email address.`);
  }
  return data;
}

/** Staff can be named before the first start. Upgrades are left to the server. */
async function setUpIfEmpty(database: string) {
  const db = await openDatabase(database);
  try {
    if ((await db.introspection.getTables()).length === 0) {
      await migrate(db);
      print('Set up a new database. Give the server the same --database.');
    }
  } finally {
    await db.destroy();
  }
}

export async function add(typed: string, database: string) {
  const email = emailOf(typed);
  await setUpIfEmpty(database);
  await withServerDatabase(database, async db => {
    const isNew = await addStaff(db, email, Date.now());
    print(`${email} ${isNew ? 'may now use' : 'may already use'} the desk.`);
  });
}

export const remove = (typed: string, database: string) =>
  withServerDatabase(database, async db => {
    const email = emailOf(typed);
    if (!(await removeStaff(db, email, Date.now()))) {
      throw new Error(`${email} is not on the staff list.`);
    }
    print(`${email} may no longer use the desk.`);
  });

export const list = (database: string) =>
  withServerDatabase(database, async db => {
    for (const email of await listStaff(db)) {
      print(email);
    }
  });
