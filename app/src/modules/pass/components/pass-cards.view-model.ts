import type { Renewal } from '@railticket/contract';
import {
  REMINDER_DAYS,
  daysBetween,
  isRenewalTimely,
  validityOn,
  type HeldPass,
} from '@railticket/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { offerNotifications } from '../../../core/push-permission.service';
import { selectShownElsewhere } from '../../../core/session.slice';
import { useAppDispatch, useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { passHidden } from '../store/hidden-passes.slice';
import { isOnSale, readyQuote } from '../utils/renewal.util';
import { useHeldPasses } from '../hooks/held-passes.hook';
import { usePassSteps } from '../hooks/pass-steps.hook';

interface Renewing {
  /** Unknown until the server has answered; Renew then leads to the Renewal screen. */
  renewal?: Renewal;
  renew: () => void;
  chooseAgain?: () => void;
  fromTomorrow?: () => void;
}

/** Home's cards, each with what can be done from it today. */
export function usePassCardsViewModel() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const online = useOnline();
  const steps = usePassSteps();
  const elsewhere = useAppSelector(selectShownElsewhere);
  const { passes, renewals } = useHeldPasses();

  // Asked beside the pass that the reminders are for, and never over a ticket at the gate.
  const inView = useIsFocused() && passes.length > 0;
  useEffect(() => {
    if (inView) {
      offerNotifications();
    }
  }, [inView]);

  function waysToRenew(
    { last, gap }: HeldPass,
    renewal?: Renewal,
  ): Renewing | undefined {
    const viaScreen = { renew: () => steps.openRenewal(last) };
    if (!renewal) {
      const nearEnd = daysBetween(today, last.validTo) <= REMINDER_DAYS[0];
      return !renewals && (nearEnd || gap) ? viaScreen : undefined;
    }
    if (renewal.gap) {
      return viaScreen;
    }
    const timely = isRenewalTimely(last, today) || renewal.priceRise;
    if (!isOnSale(renewal) || !timely) {
      return undefined;
    }
    const ready = readyQuote(renewal);
    const lapsed = validityOn(last, today) === 'past';
    return {
      renewal,
      renew: () => steps.renew(renewal),
      chooseAgain: ready && (() => steps.chooseAgain(renewal)),
      fromTomorrow:
        ready && lapsed ? () => steps.renewFromNextDay(renewal) : undefined,
    };
  }

  return passes.map(held => {
    const { pass, last, own } = held;
    const params = { ticketId: pass.id };
    const validity = validityOn(pass, today);
    const rideable = own && validity === 'valid';
    return {
      held,
      today,
      online,
      renewing: waysToRenew(
        held,
        renewals?.find(renewal => renewal.pass.id === last.id),
      ),
      onOpen: () => navigation.navigate('TicketDetail', params),
      elsewhere: rideable && elsewhere,
      onShow:
        rideable && !elsewhere
          ? () => navigation.navigate('TicketDisplay', params)
          : undefined,
      onHide:
        validity === 'past' ? () => dispatch(passHidden(pass.id)) : undefined,
    };
  });
}

export type PassCardProps = ReturnType<typeof usePassCardsViewModel>[number];
