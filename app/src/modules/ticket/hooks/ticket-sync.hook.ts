import { createSelector } from '@reduxjs/toolkit';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { reportCrash } from '../../../core/crash-report.service';
import { selectShownElsewhere } from '../../../core/session.slice';
import { onChange } from '../../../core/store-access.service';
import { useAppSelector, useAppStore } from '../../../core/store.hook';
import { useStoredCopyCheck } from '../repositories/face.repository';
import { releaseKeys } from '../services/ticket-cache.service';
import { syncQuery, resyncTickets } from '../services/ticket-sync.service';
import { keyIdsOf } from '../services/verifying-key.service';
import { selectCachedTickets } from '../store/ticket-cache.slice';

/** While the app is in front. There is no push service to tell it of a gift or a refund. */
const SYNC_EVERY_MS = 20_000;

const selectKeyIds = createSelector(selectCachedTickets, keyIdsOf);

/** A key goes when its last ticket has gone, by sync or by sign-out. */
function useKeyRelease() {
  const keyIds = useAppSelector(selectKeyIds, shallowEqual);
  const store = useAppStore();
  useEffect(
    () => () => {
      // This store's word: when Android restarts the app's root, the next is still loading.
      const needed = selectKeyIds(store.getState());
      const unused = keyIds.filter(id => !needed.includes(id));
      if (unused.length > 0) {
        releaseKeys(unused).catch(reportCrash);
      }
    },
    [keyIds, store],
  );
}

const fetchSignedOnMove = () =>
  onChange(selectShownElsewhere, elsewhere => !elsewhere && resyncTickets());

/** Keeps the store and the keychain in step with the server. Each sync also renews the colours. */
export function useTicketSync() {
  useQuery({
    ...syncQuery,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    refetchInterval: SYNC_EVERY_MS,
  });
  useEffect(fetchSignedOnMove, []);
  useStoredCopyCheck();
  useKeyRelease();
}
