import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { selectUnsentAutoShow } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { accountQuery, sendAutoShow } from '../repositories/account.repository';

/**
 * Picks up changes made on another phone whenever the app comes to the front, and sends
 * a choice of auto-display as soon as the server can be reached.
 */
export function useAccountRefresh() {
  const { dataUpdatedAt } = useQuery(accountQuery);
  const unsent = useAppSelector(selectUnsentAutoShow);
  const online = useOnline();
  const { mutate } = useMutation({
    mutationFn: sendAutoShow,
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'autoShowPass' },
  });
  useEffect(() => {
    if (unsent !== null && online) {
      mutate(unsent);
    }
  }, [unsent, online, dataUpdatedAt, mutate]);
}
