import {
  listCards,
  removeCard,
  tokenisedCard,
  type CardDetails,
  type ReplyOf,
} from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { ApiError } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { exchange } from '../../../core/http.service';
import { paymentKeys } from './payment-keys.constant';

const queryKey = paymentKeys.cards;

export const useCards = () =>
  useQuery({ queryKey, queryFn: () => send(listCards) });

export async function forgetCard(id: string) {
  // The list says whether a removal whose reply was lost has happened.
  await send(removeCard, { params: { id } }).catch(async error => {
    const list = await send(listCards).catch(() => undefined);
    if (!list || list.cards.some(card => card.id === id)) {
      throw error;
    }
  });
  queryClient.setQueryData<ReplyOf<typeof listCards>>(
    queryKey,
    list =>
      list && { ...list, cards: list.cards.filter(card => card.id !== id) },
  );
}

/** The card goes to the provider alone, without our session. */
export async function tokeniseCard(tokenUrl: string, card: CardDetails) {
  const { status, data } = await exchange({
    method: 'POST',
    url: tokenUrl,
    data: card,
  });
  const token = tokenisedCard.safeParse(data).data?.token;
  if (!token) {
    throw new ApiError(
      status === 422 || status === 400 ? 'refused' : 'unreachable',
    );
  }
  return token;
}
