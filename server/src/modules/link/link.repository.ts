import { sql } from 'kysely';
import { forgetExpired } from '../../core/database/forget-expired';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type { LinkRow } from '../../core/database/tables/account.tables';

// A literal, so that the planner can tell that a partial index applies.
const stateIs = (state: LinkRow['state']) => sql.lit(state);

const involves = (userId: string) =>
  sql<boolean>`("userA" = ${userId} or "userB" = ${userId})`;

/** Gives no row where the code is taken. */
export const insertInvite = prepared((db, row: LinkRow) =>
  db
    .insertInto('links')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id'),
);

export const readInvite = prepared(
  (db, { code, now }: { code: string; now: number }) =>
    db
      .selectFrom('links')
      .selectAll()
      .where('code', '=', code)
      .where('state', '=', stateIs('invited'))
      .where('expiresAt', '>', now),
);

/** Gives no row where someone else answered the invite first. */
export const answerInvite = prepared(
  (db, { id, userB, state }: Pick<LinkRow, 'id' | 'userB' | 'state'>) =>
    db
      .updateTable('links')
      .set({ userB, state })
      .where('id', '=', id)
      .where('state', '=', stateIs('invited'))
      .returningAll(),
);

export const readActiveLink = prepared(
  (db, { one, other }: { one: string; other: string }) =>
    db
      .selectFrom('links')
      .selectAll()
      .where(({ or, and }) =>
        or([
          and({ userA: one, userB: other }),
          and({ userA: other, userB: one }),
        ]),
      )
      .where('state', '=', stateIs('active')),
);

/** Active links, with the names at the other end, and open invites; oldest first. */
export const readLinks = prepared(
  (db, { userId, now }: { userId: string; now: number }) =>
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
      .orderBy('expiresAt'),
);

export const revokeLink = prepared(
  (db, { id, userId }: { id: string; userId: string }) =>
    db
      .updateTable('links')
      .set({ state: 'revoked' })
      .where('id', '=', id)
      .where(involves(userId))
      .returningAll(),
);

export const forgetEndedLinks = (db: Db, before: number) =>
  forgetExpired(
    db,
    { table: 'links', key: 'id', only: sql<boolean>`"state" <> 'active'` },
    before,
  );
