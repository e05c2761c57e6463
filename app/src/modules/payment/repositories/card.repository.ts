import {
  listCards,
  removeCard,
  tokenisedCard,
  type CardDetails,
} from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { ApiError } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import { exchange } from '../../../core/http.service';

const queryKey = ['cards'];

export const useCards = () =>
  useQuery({ queryKey, queryFn: () => send(listCards) });

export async function forgetCard(id: string) {
  await send(removeCard, { params: { id } });
  await queryClient.invalidateQueries({ queryKey });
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
