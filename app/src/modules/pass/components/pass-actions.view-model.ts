import type { Ticket } from '@railticket/contract';
import { lastWithoutGap, statusOn } from '@railticket/rules';
import { selectShownElsewhere, selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { selectActivePasses } from '../store/active-passes.selector';
import { isOnSale, readyQuote } from '../utils/renewal.util';
import { useHeldPasses } from '../hooks/held-passes.hook';
import { usePassSteps } from '../hooks/pass-steps.hook';

export function usePassActionsViewModel(pass: Ticket) {
  const today = useToday();
  const userId = useAppSelector(selectUser)?.id;
  const active = useAppSelector(selectActivePasses);
  const steps = usePassSteps();
  const last = pass.status === 'active' ? lastWithoutGap(pass, active) : pass;
  const renewal = useHeldPasses().renewals?.find(
    each => each.pass.id === last.id,
  );
  const onSale = renewal && isOnSale(renewal) ? renewal : undefined;
  const changeable =
    pass.ownerUserId === userId &&
    statusOn(pass, today) === 'active' &&
    active.some(({ id }) => id === pass.id);
  return {
    online: useOnline(),
    shownElsewhere: useAppSelector(selectShownElsewhere),
    opensOn: onSale ? undefined : renewal?.opensOn,
    renew:
      onSale &&
      (() => (onSale.gap ? steps.openRenewal(last) : steps.renew(onSale))),
    chooseAgain:
      onSale && readyQuote(onSale) && (() => steps.chooseAgain(onSale)),
    change: changeable ? () => steps.change(pass, today) : undefined,
  };
}
