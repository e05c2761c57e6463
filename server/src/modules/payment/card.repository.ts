import { prepared } from '../../core/database/prepared';
import type { CardRow } from '../../core/database/tables/money.tables';

type OwnCard = Pick<CardRow, 'id' | 'userId'>;

export const selectCards = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('cards')
    .select(['id', 'brand', 'last4', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc'),
);

/** The same card again keeps its place and takes the newer token. */
export const upsertCard = prepared((db, card: CardRow) =>
  db
    .insertInto('cards')
    .values(card)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'brand', 'last4'])
        .doUpdateSet({ token: card.token, lastUsedAt: card.lastUsedAt }),
    ),
);

export const takeCardToken = prepared((db, card: OwnCard & { now: number }) =>
  db
    .updateTable('cards')
    .set({ lastUsedAt: card.now })
    .where('id', '=', card.id)
    .where('userId', '=', card.userId)
    .returning('token'),
);

export const deleteCard = prepared((db, card: OwnCard) =>
  db
    .deleteFrom('cards')
    .where('id', '=', card.id)
    .where('userId', '=', card.userId)
    .returning('id'),
);
