import { sql } from 'kysely';
import { forgetExpired } from '../../core/database/forget-expired';
import type { Db } from '../../core/database/tables';
import type { LinkRow } from '../../core/database/tables/account.tables';

// A literal, so that the planner can tell that a partial index applies.
const stateIs = (state: LinkRow['state']) => sql.lit(state);

const involves = (userId: string) =>
  sql<boolean>`("userA" = ${userId} or "userB" = ${userId})`;

/** Gives no row where the code is taken. */
export const insertInvite = (db: Db, row: LinkRow) =>
  db
    .insertInto('links')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();

export const readInvite = (
  db: Db,
  { code, now }: { code: string; now: number },
) =>
  db
    .selectFrom('links')
    .selectAll()
    .where('code', '=', code)
    .where('state', '=', stateIs('invited'))
    .where('expiresAt', '>', now)
    .execute();

/** Gives no row where someone else answered the invite first. */
export const answerInvite = (
  db: Db,
  { id, userB, state }: Pick<LinkRow, 'id' | 'userB' | 'state'>,
) =>
  db
    .updateTable('links')
    .set({ userB, state })
    .where('id', '=', id)
    .where('state', '=', stateIs('invited'))
    .returningAll()
    .execute();

export const readActiveLink = (
  db: Db,
  { one, other }: { one: string; other: string },
) =>
  db
    .selectFrom('links')
    .selectAll()
    .where(({ or, and }) =>
      or([
        and({ userA: one, userB: other }),
        and({ userA: other, userB: one }),
      ]),
    )
    .where('state', '=', stateIs('active'))
    .execute();

/** Active links, with the names at the other end, and open invites; oldest first. */
export const readLinks = (
  db: Db,
  { userId, now }: { userId: string; now: number },
) =>
  db
    .selectFrom('links')
    .selectAll('links')
    .where(involves(userId))
    .leftJoin('users', join =>
      join.on('users.id', '=', eb =>
        eb
          .case()
          .when('userA', '=', userId)
          .then(eb.ref('userB'))
          .else(eb.ref('userA'))
          .end(),
      ),
    )
    .select(['users.id as otherId', 'nameKanji', 'nameKana'])
    .where(({ or, eb }) =>
      or([
        eb('state', '=', stateIs('active')),
        eb('state', '=', stateIs('invited')).and('expiresAt', '>', now),
      ]),
    )
    .orderBy('expiresAt')
    .execute();

export const revokeLink = (
  db: Db,
  { id, userId }: { id: string; userId: string },
) =>
  db
    .updateTable('links')
    .set({ state: 'revoked' })
    .where('id', '=', id)
    .where(involves(userId))
    .returningAll()
    .execute();

export const forgetEndedLinks = (db: Db, before: number) =>
  forgetExpired(
    db,
    { table: 'links', key: 'id', only: sql<boolean>`"state" <> 'active'` },
    before,
  );
