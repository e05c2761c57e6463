import type { PaymentRequest, RefusalCode } from '@railticket/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { queryClient } from '../../../config/query-client';
import { ApiError, wasRefused } from '../../../core/api-error.util';
import { ON_SALE } from '../../../core/core-keys.constant';
import { reportCrash } from '../../../core/crash-report.service';
import { selectSessionExpired } from '../../../core/session.slice';
import {
  dispatch,
  dispatchDurably,
  onChange,
  saveStore,
  select,
} from '../../../core/store-access.service';
import {
  closeOrder,
  lookUpOrder,
  placeOrder,
  type News,
} from '../repositories/order.repository';
import { paymentKeys } from '../repositories/payment-keys.constant';
import {
  callFailed,
  closingWanted,
  progressMade,
  purchaseEnded,
  purchaseNotStored,
  purchaseStarted,
  selectPendingPurchase,
  selectProgress,
} from '../store/pending-purchase.slice';
import type { Closing, Ending, Purchase } from '../store/purchase.schema';

// Takes the one pending purchase to its end, whatever screen is open. Screens
// send it the rider's commands, and read where it stands from the store.

const FIRST_PAUSE_MS = 700;
const LONGEST_PAUSE_MS = 5000;
const PAUSE_GROWTH = 1.15;

/** Neither a lapsed session nor an order that has moved on says that the order failed. */
const UNDECIDED: ApiError['code'][] = ['unauthenticated', 'conflict'];

/** Each step takes the next turn, and the answer to an earlier turn is dropped. */
let turn = 0;
let pauseMs = FIRST_PAUSE_MS;
let nextLook: ReturnType<typeof setTimeout> | undefined;

const stage = () => select(selectProgress).stage;

function takeTurn() {
  clearTimeout(nextLook);
  const taken = ++turn;
  const id = select(selectPendingPurchase)?.ticketIds[0];
  return () =>
    taken === turn && id === select(selectPendingPurchase)?.ticketIds[0];
}

function end(ending: Ending) {
  dispatch(purchaseEnded(ending));
  if (ending.reason === 'refused') {
    // Something on screen no longer holds, and it may be a price, a link or a held pass.
    queryClient.invalidateQueries();
    return;
  }
  // A screen loads these again when it next opens.
  for (const queryKey of [[ON_SALE], paymentKeys.cards]) {
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

function lookAgainLater(atLeastSeconds = 0) {
  nextLook = setTimeout(look, Math.max(pauseMs, atLeastSeconds * 1000));
  pauseMs = Math.min(pauseMs * PAUSE_GROWTH, LONGEST_PAUSE_MS);
}

function noteFailure(error: unknown) {
  if (!(error instanceof ApiError)) {
    reportCrash(error);
  }
  const { code, details } =
    error instanceof ApiError ? error : new ApiError('internal');
  dispatch(callFailed({ code, details }));
  lookAgainLater(details?.retryAfterSeconds);
}

async function step(
  work: (purchase: Purchase) => Promise<News>,
  onFailure: (error: unknown) => unknown = noteFailure,
) {
  const purchase = select(selectPendingPurchase);
  const isCurrent = takeTurn();
  if (!purchase) {
    return;
  }
  const [answer] = await Promise.allSettled([work(purchase)]);
  if (!isCurrent()) {
    return;
  }
  if (answer.status === 'rejected') {
    await onFailure(answer.reason);
  } else if ('reason' in answer.value) {
    end(answer.value);
  } else {
    dispatch(progressMade(answer.value));
    lookAgainLater();
  }
}

const lookUpOrClose = (purchase: Purchase) =>
  purchase.closing
    ? closeOrder(purchase, purchase.closing)
    : lookUpOrder(purchase);

/** Rests while asking is pointless; `followPurchases` wakes it. */
function look() {
  if (
    onlineManager.isOnline() &&
    focusManager.isFocused() &&
    !select(selectSessionExpired)
  ) {
    step(lookUpOrClose);
  }
}

/** The wish is stored, so it outlasts a failed call, a tunnel and a restart. */
function close(closing: Closing) {
  dispatch(closingWanted(closing));
  saveStore().catch(reportCrash);
  pauseMs = FIRST_PAUSE_MS;
  return step(lookUpOrClose);
}

function sendOrder() {
  pauseMs = FIRST_PAUSE_MS;
  dispatch(progressMade({ stage: 'sending' }));
  return step(placeOrder, error => {
    if (!wasRefused(error) || UNDECIDED.includes(error.code)) {
      return noteFailure(error);
    }
    // An earlier try may have got through, so this order is closed before another is made.
    const refusal = { code: error.code as RefusalCode, details: error.details };
    return close({ reason: 'refused', refusal });
  });
}

/**
 * Buys the order, and resolves at the server's first answer or silence. It
 * rejects only when nothing was sent. `prepare` gives undefined to call it off.
 */
export async function pay(
  { checkout, quotes }: Pick<Purchase, 'checkout' | 'quotes'>,
  prepare: () => Promise<PaymentRequest | undefined>,
) {
  if (stage() !== 'idle') {
    return;
  }
  dispatch(progressMade({ stage: 'preparing' }));
  const isCurrent = takeTurn();
  const [prepared] = await Promise.allSettled([prepare()]);
  if (!isCurrent() || stage() !== 'preparing') {
    return;
  }
  if (prepared.status === 'rejected' || !prepared.value) {
    abandon();
    return prepared.status === 'rejected'
      ? Promise.reject(prepared.reason)
      : undefined;
  }
  const ticketIds = quotes.map(() => uuid.v4()) as Purchase['ticketIds'];
  await dispatchDurably(
    purchaseStarted({ ticketIds, checkout, quotes, payment: prepared.value }),
    purchaseNotStored(),
  );
  return sendOrder();
}

/** Calls off a payment that is still being prepared. One that is further on goes on. */
export function abandon() {
  if (stage() === 'preparing') {
    takeTurn();
    dispatch(progressMade({ stage: 'idle' }));
  }
}

export async function retry() {
  if (stage() === 'unsent') {
    await sendOrder();
  }
}

export async function cancel() {
  if (['checking', 'approving', 'waiting', 'unsent'].includes(stage())) {
    await close({ reason: 'cancelled' });
  }
}

function wake() {
  if (select(selectPendingPurchase) && stage() !== 'sending') {
    pauseMs = FIRST_PAUSE_MS;
    look();
  }
}

/** Takes up a stored purchase, and looks at once whenever news is likely. Gives back a function that stops it. */
export function followPurchases() {
  const stops = [
    onlineManager.subscribe(wake),
    focusManager.subscribe(wake),
    onChange(selectSessionExpired, wake),
    onChange(state => selectPendingPurchase(state)?.ticketIds[0], wake),
    takeTurn,
  ];
  wake();
  return () => stops.forEach(stop => stop());
}
