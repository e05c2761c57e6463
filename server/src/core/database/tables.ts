import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/account.tables';
import type { DeskTables } from './tables/desk.tables';
import type { MoneyTables } from './tables/money.tables';
import type { NodeTables } from './tables/node.tables';
import type { TimetableTables } from './tables/timetable.tables';

export type Tables = AccountTables &
  MoneyTables &
  TimetableTables &
  DeskTables &
  NodeTables;

/** The database or a transaction on it. Inside a transaction, the outer handle hangs. */
export type Db = Kysely<Tables>;
