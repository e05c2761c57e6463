import { typedEmail } from '@railticket/contract';
import {
  addStaff,
  listStaff,
  removeStaff,
} from '../modules/desk/staff/staff.repository';
import { withServerDatabase } from './database.util';

const print = (line: string) => process.stdout.write(`${line}\n`);

function emailOf(typed: string) {
  const { data } = typedEmail.safeParse(typed);
  if (!data) {
    throw new Error(`${typed} is not an email address.`);
  }
  return data;
}

export const add = (typed: string, database: string) =>
  withServerDatabase(database, async db => {
    const email = emailOf(typed);
    const isNew = await addStaff(db, email, Date.now());
    print(`${email} ${isNew ? 'may now use' : 'may already use'} the desk.`);
  });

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
