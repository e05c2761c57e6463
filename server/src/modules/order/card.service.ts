import { MINUTE_MS, toInstant } from '../../core/clock';
import type { Backlog } from '../../core/due-work';
import { ProviderError } from '../../core/provider/provider.client';
import { deleteCards, selectCards } from './card.repository';
import type { Till } from './order.type';

const RETRY_MS = MINUTE_MS;

export function createCards({ db, clock, log, provider }: Till) {
  async function removeAtProvider(token: string) {
    // A provider may give the same card the same token when it is saved again.
    const isSaved = await db
      .selectFrom('cards')
      .select('id')
      .where('token', '=', token)
      .executeTakeFirst();
    try {
      if (!isSaved) {
        await provider.removeCard(token);
      }
      await db.deleteFrom('cardRemovals').where('token', '=', token).execute();
    } catch (error) {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      log.warn('A card is still to be removed at the provider');
    }
  }

  const dueRemovals: Backlog = {
    async selectDue(limit) {
      const due = await db
        .selectFrom('cardRemovals')
        .select('token')
        .where('dueAt', '<=', clock.now())
        .orderBy('dueAt')
        .orderBy('token')
        .limit(limit)
        .execute();
      return due.map(({ token }) => token);
    },

    async work(token) {
      const now = clock.now();
      const { numUpdatedRows } = await db
        .updateTable('cardRemovals')
        .set({ dueAt: now + RETRY_MS })
        .where('token', '=', token)
        .where('dueAt', '<=', now)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows) {
        await removeAtProvider(token);
      }
    },
  };

  return {
    list: async (userId: string) =>
      (await selectCards(db, userId)).map(card => ({
        ...card,
        lastUsedAt: toInstant(card.lastUsedAt),
      })),

    async remove(userId: string, id: string) {
      const [token] = await db
        .transaction()
        .execute(trx => deleteCards(trx, { userId, id }, clock.now()));
      if (token) {
        await removeAtProvider(token);
      }
      return token !== undefined;
    },

    dueRemovals,
  };
}
