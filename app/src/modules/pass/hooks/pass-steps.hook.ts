import type { Renewal, Selection, Ticket } from '@railticket/contract';
import {
  addDays,
  changeStartsToday,
  inOneSchoolYear,
  isPass,
} from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useDraftSteps } from '../../draft/hooks/draft.hook';
import { needsNewRoute, readyQuote, wishesOf } from '../utils/renewal.util';

/** The purchases that start from a pass. */
export function usePassSteps() {
  const navigation = useNavigation();
  const { start } = useDraftSteps();
  const userId = useAppSelector(selectUser)?.id;

  const sectionOf = ({ item, routeId, ownerUserId }: Ticket) => ({
    origin: item.section?.origin,
    dest: item.section?.dest,
    routeId: routeId ?? undefined,
    ownerUserId: ownerUserId === userId ? undefined : ownerUserId,
  });

  const pay = (pass: Ticket, selection: Selection, replacesTicketId?: string) =>
    start('Payment', {
      checkout: {
        selections: [selection],
        ownerUserId: sectionOf(pass).ownerUserId,
        replacesTicketId,
      },
    });

  /** Opens the choices, with those that still hold filled in. */
  function chooseAgain(
    renewal: Renewal,
    validFrom = renewal.selection.validFrom,
  ) {
    const { pass, selection, asksSchoolLevel, suggestedLevel } = renewal;
    if (!isPass(selection)) {
      return;
    }
    const newYear = { level: suggestedLevel, enrolledAt: undefined };
    start(needsNewRoute(renewal) ? 'BuySection' : 'PassChoice', {
      ...sectionOf(pass),
      forPass: true,
      validFrom,
      pass: { ...wishesOf(selection), ...(asksSchoolLevel && newYear) },
    });
  }

  function renew(renewal: Renewal) {
    if (readyQuote(renewal)) {
      pay(renewal.pass, renewal.selection);
    } else {
      chooseAgain(renewal);
    }
  }

  function renewFromNextDay(renewal: Renewal) {
    const { pass, selection } = renewal;
    const validFrom = addDays(selection.validFrom, 1);
    if (inOneSchoolYear(validFrom, selection.validFrom)) {
      pay(pass, { ...selection, validFrom });
    } else {
      chooseAgain({ ...renewal, asksSchoolLevel: true }, validFrom);
    }
  }

  function change(
    step: 'BuySection' | 'PassChoice',
    pass: Ticket,
    validFrom?: string,
  ) {
    if (isPass(pass.selection)) {
      start(step, {
        ...sectionOf(pass),
        forPass: true,
        validFrom,
        pass: { ...wishesOf(pass.selection), replacesTicketId: pass.id },
      });
    }
  }

  return {
    renew,
    renewFromNextDay,
    chooseAgain,
    openRenewal: ({ id }: Ticket) =>
      navigation.navigate('Renewal', { ticketId: id }),
    change: (pass: Ticket, today: string) =>
      change(
        'BuySection',
        pass,
        changeStartsToday(pass, today) ? undefined : pass.validFrom,
      ),
    startEarlier: (pass: Ticket, validFrom: string) =>
      inOneSchoolYear(validFrom, pass.validFrom)
        ? pay(pass, { ...pass.selection, validFrom }, pass.id)
        : change('PassChoice', pass, validFrom),
    buyTickets: (pass: Ticket, validFrom: string) =>
      start('BuySection', { ...sectionOf(pass), validFrom }),
    buyNew: () => start('BuySection', { forPass: true }),
  };
}
