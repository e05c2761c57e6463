import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder) => column.notNull();
const ofUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

/** A session of the first release expired 400 days after its last use, which it knew to 10 minutes. */
const EXPIRY_AFTER_LATEST_USE_MS = (400 * 24 * 60 - 10) * 60_000;

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  const index = (table: string, column: string) =>
    schema.createIndex(`${table}_${column}`).on(table).column(column);
  const add = (table: string, column: string, type: 'text' | 'bigint') =>
    schema.alterTable(table).addColumn(column, type);

  const steps = [
    add('users', 'displaySessionId', 'text'),
    add('users', 'displayMoves', 'text'),
    add('sessions', 'id', 'text'),
    add('sessions', 'deviceHash', 'text'),
    add('sessions', 'name', 'text'),
    add('sessions', 'usedAt', 'bigint'),
    add('sessions', 'ended', 'text'),
    add('signInCodes', 'usedBy', 'text'),

    schema
      .createTable('deletedSessions')
      .addColumn('tokenHash', 'text', key)
      .addColumn('expiresAt', 'bigint', required),
    index('deletedSessions', 'expiresAt'),

    schema
      .createTable('ticketCopies')
      .addColumn('userId', 'text', ofUser)
      .addColumn('sessionId', 'text', required)
      .addColumn('ticketId', 'text', required)
      .addColumn('lastDay', 'text', required)
      .addPrimaryKeyConstraint('ticketCopies_key', [
        'userId',
        'sessionId',
        'ticketId',
      ]),
    index('ticketCopies', 'lastDay'),

    schema
      .createTable('notices')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', ofUser)
      .addColumn('mail', 'text', required)
      .addColumn('dueAt', 'bigint', required)
      .addColumn('expiresAt', 'bigint', required),
    index('notices', 'userId'),
    index('notices', 'dueAt'),
  ];
  for (const step of steps) {
    await step.execute();
  }

  await sql`update sessions set id = substr("tokenHash", 1, 22)`.execute(db);
  await sql`
    update users set "displaySessionId" = (
      select id from sessions where "userId" = users.id
      order by "expiresAt" desc, id limit 1
    )`.execute(db);
  // The other phones were given the colour of every day of the tickets that they saw.
  await sql`
    insert into "ticketCopies" ("userId", "sessionId", "ticketId", "lastDay")
    select users.id, sessions.id, tickets.id, tickets."validTo"
    from users
    join sessions on sessions."userId" = users.id
    join tickets on tickets."ownerUserId" = users.id
    where sessions.id <> users."displaySessionId"
      and tickets.status = 'active'
      and tickets."createdAt" <= sessions."expiresAt" - ${sql.lit(EXPIRY_AFTER_LATEST_USE_MS)}
  `.execute(db);
}
