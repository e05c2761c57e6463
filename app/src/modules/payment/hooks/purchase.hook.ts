import { useIsFocused } from '@react-navigation/native';
import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { reportCrash } from '../../../core/crash-report.service';
import {
  StorageError,
  dispatch,
  dispatchDurably,
} from '../../../core/store-access.service';
import {
  cancelPurchase,
  hasEnded,
  lookUpPurchase,
  sendPurchase,
  type Ending,
  type Progress,
} from '../services/purchase.service';
import {
  purchaseSettled,
  purchaseStarted,
  selectPendingPurchase,
  type PendingPurchase,
} from '../store/pending-purchase.slice';

const POLL_MS = 1500;
const IDLE_POLL_MS = 10_000;
const PURCHASE = 'purchase';
const mutationKey = [PURCHASE];
const progressKey = (ticketId?: string) => [PURCHASE, ticketId];

async function storeAndSend(purchase: PendingPurchase) {
  await dispatchDurably(
    purchaseStarted(purchase),
    purchaseSettled(purchase.ticketId),
  );
  return sendPurchase(purchase);
}

function openApproval({ approvalUrl }: { approvalUrl?: string }) {
  if (approvalUrl) {
    Linking.openURL(approvalUrl).catch(reportCrash);
  }
}

const STEPS = {
  start: storeAndSend,
  retry: sendPurchase,
  cancel: ({ ticketId }: PendingPurchase) => cancelPurchase(ticketId),
};

/** Follows the pending purchase to its end, while the screen is in front. */
export function usePurchase(
  onEnd: (ending: Ending, purchase: PendingPurchase) => void,
) {
  const queries = useQueryClient();
  const focused = useIsFocused();
  const purchase = useSelector(selectPendingPurchase);
  const sending = useIsMutating({ mutationKey }) > 0;

  const step = useMutation({
    mutationKey,
    async mutationFn([name, subject]: [keyof typeof STEPS, PendingPurchase]) {
      const queryKey = progressKey(subject.ticketId);
      const progress = await STEPS[name](subject).catch(async error => {
        // What was known before this step no longer counts.
        await queries.resetQueries({ queryKey });
        throw error;
      });
      await queries.cancelQueries({ queryKey });
      queries.setQueryData<Progress>(queryKey, progress);
      if (progress.stage === 'waiting') {
        openApproval(progress);
      }
    },
  });

  const result = useQuery({
    queryKey: progressKey(purchase?.ticketId),
    queryFn: () => lookUpPurchase(purchase?.ticketId ?? ''),
    enabled: purchase !== null && focused && !sending,
    staleTime: POLL_MS,
    refetchInterval: ({ state }) =>
      state.data?.stage === 'unsent' ? IDLE_POLL_MS : POLL_MS,
    retry: false,
  });
  const progress = purchase ? result.data : undefined;

  const end = useEffectEvent((ending: Ending) => {
    if (purchase) {
      dispatch(purchaseSettled(purchase.ticketId));
      // A refusal shows that what was loaded before it, such as a price, no longer holds.
      if (ending.stage === 'paid' || ending.stage === 'refused') {
        queries.invalidateQueries({
          predicate: ({ queryKey }) => queryKey[0] !== PURCHASE,
        });
      }
      onEnd(ending, purchase);
    }
  });
  useEffect(() => {
    if (focused && progress && hasEnded(progress)) {
      end(progress);
    }
  }, [focused, progress]);

  return {
    purchase,
    progress,
    sending,
    /** Why the last step brought no answer. */
    error: step.error,
    // Counted, since each new look-up clears the error of the one before.
    unanswered: result.errorUpdateCount > 0,
    offline: result.isPaused,
    /** Rejects only when nothing was sent; any other failure is followed up here. */
    start: (next: PendingPurchase) =>
      step.mutateAsync(['start', next]).catch(error => {
        if (error instanceof StorageError) {
          throw error;
        }
      }),
    retry: () => purchase && step.mutate(['retry', purchase]),
    approve: () => progress?.stage === 'waiting' && openApproval(progress),
    cancel: () => purchase && step.mutate(['cancel', purchase]),
  };
}

export type PurchaseTracker = ReturnType<typeof usePurchase>;
