import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../core/api-error.util';
import { showToast } from '../../../shared/components/toast.component';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useNetwork } from '../../../shared/hooks/network.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useDraftSteps } from '../../draft/hooks/draft.hook';
import { linksQuery } from '../../link/repositories/link.repository';
import { prepareRepeat } from '../services/repeat-purchase.service';
import { returnDayOf, type RecentTrip } from '../utils/recent-trip.util';
import { useRecentTrips } from '../hooks/recent-trips.hook';

export function useBuyAgainViewModel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queries = useQueryClient();
  const { start } = useDraftSteps();
  const errorText = useErrorText();
  const online = useOnline();
  const today = useToday();
  // Until the railway's zone is known, today may be another day than the device's.
  const railway = useNetwork();
  const { userId, trips, failure, retry } = useRecentTrips();

  const repeat = useMutation({
    mutationFn: prepareRepeat,
    onSuccess({ step, draft }) {
      if (!navigation.isFocused()) {
        return;
      }
      if (step === 'DiscountSearch' || step === 'DiscountTrip') {
        const gone = draft.refusal?.code === 'notFound';
        showToast(
          gone ? t('purchase.again.refused') : errorText(draft.refusal),
          'warning',
        );
      }
      start(step, draft);
    },
    onError(error) {
      if (hasCode(error, 'linkRequired')) {
        showToast(t('purchase.recipient.unlinked'), 'warning');
        queries.prefetchQuery(linksQuery);
      }
    },
  });

  const errorOf = (tapped: boolean) =>
    (!railway.data && railway.error) || (tapped ? repeat.error : null);

  function offerOf(recent: RecentTrip) {
    const own = recent.ownerUserId === userId;
    const tapped = repeat.variables?.recent.key === recent.key;
    const action = (back: boolean) => ({
      disabled: !online || !railway.data,
      busy: tapped && repeat.isPending && repeat.variables.back === back,
      onPress() {
        if (!repeat.isPending) {
          const ownerUserId = own ? undefined : recent.ownerUserId;
          repeat.mutate({ recent, back, ownerUserId });
        }
      },
    });
    const trip = recent.selection.forTrip;
    const returnDay = returnDayOf(recent, today);
    return {
      recent,
      riderName: own ? undefined : recent.riderName,
      error: online ? errorOf(tapped) : null,
      same: action(false),
      back: trip && trip.returnOn === undefined ? action(true) : undefined,
      /** Set where the way back is not for today. */
      backOn: returnDay === today ? undefined : returnDay,
    };
  }

  return {
    offers: trips.map(offerOf),
    failure: online ? failure : null,
    retry,
  };
}

export type BuyAgainModel = ReturnType<typeof useBuyAgainViewModel>;
export type RepeatOffer = BuyAgainModel['offers'][number];
