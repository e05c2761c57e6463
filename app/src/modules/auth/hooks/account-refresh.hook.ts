import { useQuery } from '@tanstack/react-query';
import { accountQuery } from '../repositories/account.repository';

/** Picks up changes made on another device whenever the app comes to the front. */
export function useAccountRefresh() {
  useQuery(accountQuery);
}
