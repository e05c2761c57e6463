import type { listTickets } from '@railticket/contract';
import type * as z from 'zod';
import type { Db } from '../../core/database/tables';
import { invalidFields } from '../../core/http/failure';
import { selectPage } from './ticket-list.repository';

const DEFAULT_PAGE_SIZE = 50;
const CURSOR = /^(\d{1,15})_([\da-f-]{36})$/;

function positionOf(cursor: string | undefined) {
  if (!cursor) {
    return { beforeCreatedAt: Number.MAX_SAFE_INTEGER, beforeId: '' };
  }
  const [, createdAt, id] = CURSOR.exec(cursor) ?? [];
  if (!id) {
    throw invalidFields([
      { path: 'cursor', message: 'Not a nextCursor of this call' },
    ]);
  }
  return { beforeCreatedAt: Number(createdAt), beforeId: id };
}

export async function pageOfTickets(
  db: Db,
  userId: string,
  today: string,
  query: z.output<typeof listTickets.query>,
) {
  const { cursor, view, limit = DEFAULT_PAGE_SIZE } = query;
  const found = await selectPage[view ?? 'all'](db, {
    userId,
    today,
    ...positionOf(cursor),
    limit: limit + 1,
  });
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    rows: found.slice(0, limit),
    nextCursor: last ? `${last.createdAt}_${last.id}` : null,
  };
}
