import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { selectUpdateNeed } from '../../../../core/app-update.slice';
import { reportCrash } from '../../../../core/crash-report.service';
import { selectUser } from '../../../../core/session.slice';
import { select } from '../../../../core/store-access.service';
import { useAppSelector } from '../../../../core/store.hook';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useDiscardGuard } from '../../../../shared/hooks/discard-guard.hook';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useLapsedSession } from '../../../../shared/hooks/sign-in-again.hook';
import { useCurrentDisruptions } from '../../../disruption/hooks/disruptions.hook';
import { changeDraft, useDraft } from '../../../draft/hooks/draft.hook';
import {
  selectCheckout,
  type Checkout,
} from '../../../draft/store/draft.slice';
import { useChooseAgain } from '../../hooks/choose-again.hook';
import { useFollowedPurchase } from '../../hooks/followed-purchase.hook';
import { usePaymentMethod } from '../../hooks/payment-method.hook';
import { useRiderName } from '../../hooks/rider-name.hook';
import { useOrderQuotes } from '../../repositories/quote.repository';
import * as machine from '../../services/purchase-machine.service';
import {
  selectOutcome,
  selectPendingPurchase,
  selectProgress,
} from '../../store/pending-purchase.slice';
import type { Purchase } from '../../store/purchase.schema';
import { checkoutOn, totalOf } from '../../utils/order.util';
import { NEW_CARD } from '../../utils/payment-method.constant';
import { stillOnSale } from '../../utils/sale-refusal.util';

function openProviderPage() {
  const { approvalUrl } = select(selectProgress);
  if (approvalUrl) {
    Linking.openURL(approvalUrl).catch(reportCrash);
  }
}

const entersCard = ({ payment }: Purchase) =>
  payment.method === 'card' && !payment.cardToken && !payment.cardId;

export function usePaymentViewModel(chosen: Checkout, resumedId?: string) {
  const navigation = useNavigation();
  const checkout = checkoutOn(useToday(), chosen);
  const { pending, own, earlier } = useFollowedPurchase(checkout, resumedId);
  const paid = own?.ending.reason === 'paid';
  const progress = useAppSelector(selectProgress);
  // While an order is under way its pass would overlap itself.
  const query = useOrderQuotes(checkout, !pending && !paid);
  const quotes = stillOnSale(query);
  const method = usePaymentMethod();
  const [failure, setFailure] = useState<{ error: unknown; count: number }>();

  // A rider who turns back before the card has its token buys nothing.
  useEffect(
    () => navigation.addListener('beforeRemove', machine.abandon),
    [navigation],
  );

  const shown = pending?.purchase ?? (paid ? own.purchase : undefined);
  const { ownerUserId } = shown?.checkout ?? checkout;
  const user = useAppSelector(selectUser);
  const linkedName = useRiderName(
    ownerUserId === user?.id ? undefined : ownerUserId,
  );
  // A pass keeps the name that it is bought with, so the payer sees their own too.
  const personal = (shown?.quotes ?? quotes)?.some(({ item }) => item.personal);
  const isOwnRide = (ownerUserId ?? user?.id) === user?.id;

  const openIfInFront = () => navigation.isFocused() && openProviderPage();
  const newCard = method.chosen === NEW_CARD ? method.newCard : undefined;
  const online = useOnline();
  const { again } = useDraft();

  return {
    riderName: isOwnRide
      ? (personal && user?.nameKanji) || undefined
      : linkedName,
    lapsed: useLapsedSession(),
    underWay: shown && {
      purchase: shown,
      isEarlier: pending?.isEarlier ?? false,
      progress: {
        ...progress,
        online,
        entersCard: entersCard(shown),
        onRetry: () => machine.retry().then(openIfInFront),
        onApprove: openProviderPage,
        onCancel: machine.cancel,
      },
    },
    notes: {
      /** Each setback opens the form anew, scrolled to its notice. */
      key: `${own?.purchase.ticketIds[0]} ${failure?.count}`,
      error: failure?.error,
      ending:
        failure?.error || own?.ending.reason === 'paid'
          ? undefined
          : own?.ending,
      earlier,
      updateNeed: useAppSelector(selectUpdateNeed),
      day: {
        chosen: chosen.selections[0].validFrom,
        date: checkout.selections[0].validFrom,
      },
      again: again && {
        ...again,
        onCompare() {
          changeDraft({ again: undefined });
          navigation.dispatch(StackActions.replace('BuyProduct'));
        },
      },
      disruptions: useCurrentDisruptions(quotes ?? []),
    },
    order: {
      query,
      selections: checkout.selections,
      chooseAgain: useChooseAgain(),
    },
    method,
    discard: useDiscardGuard(!shown && !!quotes && method.cardUnsent),
    support: useNetwork().data?.support,
    pay: quotes && {
      online,
      priceYen: totalOf(quotes),
      savesCard: newCard?.saveCard ?? false,
      opensCardPage: newCard?.onProviderPage ?? false,
      ready:
        query.isSuccess &&
        !query.isFetching &&
        method.chosen !== undefined &&
        !quotes.some(quote => quote.overlappingPass),
      busy: progress.stage === 'preparing',
      onPress() {
        setFailure(last => last && { ...last, error: undefined });
        machine
          .pay({ checkout, quotes }, async () => {
            const request = await method.request();
            return (
              request && { ...request, returnToApp: Platform.OS !== 'web' }
            );
          })
          .then(openIfInFront, error =>
            setFailure(last => ({ error, count: (last?.count ?? 0) + 1 })),
          );
      },
    },
  };
}

export type PaymentViewModel = ReturnType<typeof usePaymentViewModel>;

/** What a Payment screen is about: the purchase that it resumes, or else the draft's order. */
export function useCheckoutToPay(resumedId?: string) {
  // Read once, since paying empties the draft while this screen is still closing.
  const [subject] = useState(() => {
    const drafted = select(selectCheckout);
    const last =
      select(selectPendingPurchase) ?? select(selectOutcome)?.purchase;
    return last && (resumedId || !drafted)
      ? { checkout: last.checkout, resumedId: last.ticketIds[0] }
      : drafted && { checkout: drafted };
  });
  return subject;
}
