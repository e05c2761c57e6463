import { randomUUID } from 'node:crypto';
import type { Db } from '../../core/database/tables';
import type { Charge } from '../../core/provider/provider.schema';

export const selectCards = (db: Db, userId: string) =>
  db
    .selectFrom('cards')
    .select(['id', 'brand', 'last4', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .execute();

export async function takeCardToken(
  db: Db,
  userId: string,
  id: string,
  now: number,
) {
  const card = await db
    .updateTable('cards')
    .set({ lastUsedAt: now })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('token')
    .executeTakeFirst();
  return card?.token;
}

/** Books the removal of tokens at the provider, which the sweep repeats until it is done. */
export async function releaseTokens(trx: Db, tokens: string[], now: number) {
  if (tokens.length > 0) {
    await trx
      .insertInto('cardRemovals')
      .values(tokens.map(token => ({ token, dueAt: now })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** One card of an account, or all of them. Answers with their tokens. */
export async function deleteCards(
  trx: Db,
  { userId, id }: { userId: string; id?: string },
  now: number,
) {
  const cards = await trx
    .deleteFrom('cards')
    .where('userId', '=', userId)
    .$if(id !== undefined, query => query.where('id', '=', id!))
    .returning('token')
    .execute();
  const tokens = cards.map(({ token }) => token);
  await releaseTokens(trx, tokens, now);
  return tokens;
}

/** The same card again keeps its id and takes the newer token. The caller holds the account. */
export async function saveCard(
  trx: Db,
  userId: string,
  { token, brand, last4, fingerprint = token }: NonNullable<Charge['card']>,
  now: number,
) {
  const same = await trx
    .deleteFrom('cards')
    .where('userId', '=', userId)
    .where(({ or }) => or({ token, fingerprint }))
    .returning(['id', 'token'])
    .execute();
  const id = same[0]?.id ?? randomUUID();
  await trx
    .insertInto('cards')
    .values({ id, userId, token, fingerprint, brand, last4, lastUsedAt: now })
    .execute();
  const older = same.map(card => card.token).filter(each => each !== token);
  await releaseTokens(trx, older, now);
}
