import { createSelector } from '@reduxjs/toolkit';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { reportCrash } from '../../../core/crash-report.service';
import { showToast } from '../../../shared/components/toast.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useSyncQuery } from '../repositories/ticket.repository';
import { releaseKeys } from '../services/ticket-cache.service';
import { sendWaiting } from '../services/ticket-outbox.service';
import { keyIdsOf } from '../services/verifying-key.service';
import { selectCachedTickets } from '../store/ticket-cache.slice';
import { selectWaiting } from '../store/ticket-outbox.slice';

const RESEND_MS = 5000;

const selectKeyIds = createSelector(selectCachedTickets, keyIdsOf);

function useOutboxDelivery() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  useQuery({
    queryKey: ['tickets', 'outbox'],
    async queryFn() {
      const refusals = await sendWaiting();
      for (const refusal of refusals) {
        const reason = errorText(refusal);
        showToast(t('ticket.refund.refusedLater', { reason }), 'danger');
      }
      return refusals.length;
    },
    enabled: useSelector(selectWaiting).length > 0,
    staleTime: 0,
    refetchInterval: RESEND_MS,
  });
}

/** A key goes when its last ticket has gone, by sync or by sign-out. */
function useKeyRelease() {
  const keyIds = useSelector(selectKeyIds, shallowEqual);
  const store = useStore<Parameters<typeof selectKeyIds>[0]>();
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

/** Keeps the cache, the outbox and the keychain in step with the server. */
export function useTicketSync() {
  useSyncQuery();
  useOutboxDelivery();
  useKeyRelease();
}
