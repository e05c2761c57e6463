import { toInstant } from '../../core/clock';
import { inPool } from '../../core/due-work';
import { ProviderError } from '../../core/provider/provider.client';
import { deleteCards, selectCards } from './card.repository';
import { retryAt } from './due-time.util';
import type { Till } from './order.type';

const BATCH_SIZE = 1000;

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

  async function retry(removal: { token: string; createdAt: number }) {
    const now = clock.now();
    const { numUpdatedRows } = await db
      .updateTable('cardRemovals')
      .set({ dueAt: retryAt(removal.createdAt, now) })
      .where('token', '=', removal.token)
      .where('dueAt', '<=', now)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows) {
      await removeAtProvider(removal.token);
    }
  }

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

    async sweep(stopping: AbortSignal) {
      const due = await db
        .selectFrom('cardRemovals')
        .selectAll()
        .where('dueAt', '<=', clock.now())
        .orderBy('dueAt')
        .limit(BATCH_SIZE)
        .execute();
      await inPool(due, stopping, retry);
      return due.length === BATCH_SIZE;
    },
  };
}
