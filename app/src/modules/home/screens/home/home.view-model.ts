import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { selectUpdateNeed } from '../../../../core/app-update.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useLapsedSession } from '../../../../shared/hooks/sign-in-again.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { useDisplayMove } from '../../../auth/hooks/display-move.hook';
import { useCurrentDisruptions } from '../../../disruption/hooks/disruptions.hook';
import { useDraftSteps } from '../../../draft/hooks/draft.hook';
import { useLeftPurchase } from '../../../payment/hooks/left-purchase.hook';
import { useLateRefusals } from '../../../ticket/hooks/late-refusals.hook';
import { refreshTickets } from '../../../ticket/services/ticket-sync.service';
import { useHomeLegs } from '../../hooks/home-legs.hook';

/** The first visit needs none: the app has just synced. */
function useRefreshOnReturn() {
  const visited = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (visited.current) {
        refreshTickets();
      }
      visited.current = true;
    }, []),
  );
}

export function useHomeViewModel() {
  const { name } = useWording();
  const { start } = useDraftSteps();
  const queries = useQueryClient();
  const network = useNetwork().data;
  const legs = useHomeLegs();
  const elsewhere = useDisplayMove();
  useRefreshOnReturn();
  return {
    online: useOnline(),
    legs,
    notices: {
      lapsed: useLapsedSession(),
      elsewhere: legs.holdsAny ? elsewhere : undefined,
      updateNeed: useAppSelector(selectUpdateNeed),
      leftPurchase: useLeftPurchase(),
      refused: useLateRefusals(),
      disruptions: useCurrentDisruptions(),
    },
    buy: {
      ticket: () => start('BuySection'),
      sellsExpress: network?.sellsExpress,
      pass:
        network?.passKinds.length === 0
          ? undefined
          : () => start('BuySection', { forPass: true }),
      discount:
        network?.sellsDiscounts === false
          ? undefined
          : () => start('DiscountSearch'),
    },
    railway: network && {
      name: name(network.operators.main),
      sample: network.sample,
    },
    refresh: () => queries.refetchQueries({ type: 'active' }),
  };
}
