import {
  listSessions,
  signOutSession,
  takeDisplay,
} from '@railticket/contract';
import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { send } from '../../../core/api.service';
import { phoneConfirmed } from '../../../core/session.slice';
import { dispatch } from '../../../core/store-access.service';
import { dropAccountReads, refreshAccount } from './account.repository';
import { authKeys } from './auth-keys.constant';

export const phonesQuery = queryOptions({
  queryKey: authKeys.phones,
  queryFn: async () => (await send(listSessions)).sessions,
  staleTime: 0,
});

const reloadPhones = () =>
  queryClient.invalidateQueries({ queryKey: authKeys.phones });

export async function showTicketsHere() {
  try {
    const phone = await send(takeDisplay);
    await dropAccountReads();
    dispatch(phoneConfirmed(phone));
  } catch (error) {
    // The move may have happened, and only its reply been lost.
    refreshAccount();
    throw error;
  } finally {
    reloadPhones();
  }
}

export const signOutPhone = (id: string) =>
  send(signOutSession, { params: { id } }).finally(() => {
    refreshAccount();
    return reloadPhones();
  });
