import { useNavigation } from '@react-navigation/native';
import {
  selectShownElsewhere,
  selectUser,
} from '../../../../core/session.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { useBriefPlaceholder } from '../../../../shared/hooks/brief-placeholder.hook';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { usePassSteps } from '../../hooks/pass-steps.hook';
import { useRenewals } from '../../repositories/pass.repository';
import { selectActivePasses } from '../../store/active-passes.selector';
import { isOnSale, readyQuote } from '../../utils/renewal.util';

export function useRenewalViewModel(ticketId: string) {
  const navigation = useNavigation();
  const userId = useAppSelector(selectUser)?.id;
  const shownElsewhere = useAppSelector(selectShownElsewhere);
  const passes = useAppSelector(selectActivePasses);
  const query = useBriefPlaceholder(useRenewals());
  const online = useOnline();
  const steps = usePassSteps();
  const renewal = query.data?.find(({ pass }) => pass.id === ticketId);
  const own = renewal?.pass.ownerUserId === userId;
  const gap = renewal?.gap;
  const next = passes.find(({ id }) => id === gap?.nextTicketId);
  return {
    query,
    today: useToday(),
    online,
    canBuy: online && !query.isPlaceholderData,
    offer: renewal && {
      renewal,
      held: { pass: renewal.pass, last: renewal.pass, own },
      fits: renewal.refusal?.code !== 'passOverlaps',
      onSale: isOnSale(renewal),
      quote: readyQuote(renewal),
      renew: () => steps.renew(renewal),
      chooseAgain: () => steps.chooseAgain(renewal),
    },
    gap: gap && {
      ...gap,
      // Only its holder can change a pass, on the phone that shows it.
      shownElsewhere,
      startEarlier:
        own && next ? () => steps.startEarlier(next, gap.firstDate) : undefined,
      buyTickets: () => steps.buyTickets(renewal.pass, gap.firstDate),
    },
    openTickets: () =>
      navigation.navigate('Tabs', { screen: 'MyTickets' }, { pop: true }),
    buyNew: steps.buyNew,
  };
}
