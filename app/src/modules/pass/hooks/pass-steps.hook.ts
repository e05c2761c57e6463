import type { Renewal, Selection, Ticket } from '@railticket/contract';
import { addDays, isPass, schoolYearOf } from '@railticket/rules';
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
    if (schoolYearOf(validFrom) === schoolYearOf(selection.validFrom)) {
      pay(pass, { ...selection, validFrom });
    } else {
      chooseAgain({ ...renewal, asksSchoolLevel: true }, validFrom);
    }
  }

  return {
    renew,
    renewFromNextDay,
    chooseAgain,
    openRenewal: ({ id }: Ticket) =>
      navigation.navigate('Renewal', { ticketId: id }),
    change(pass: Ticket, today: string) {
      if (isPass(pass.selection)) {
        start('BuySection', {
          ...sectionOf(pass),
          forPass: true,
          validFrom: pass.validFrom > today ? pass.validFrom : undefined,
          pass: { ...wishesOf(pass.selection), replacesTicketId: pass.id },
        });
      }
    },
    startEarlier: (pass: Ticket, validFrom: string) =>
      pay(pass, { ...pass.selection, validFrom }, pass.id),
    buyTickets: (pass: Ticket, validFrom: string) =>
      start('BuySection', { ...sectionOf(pass), validFrom }),
    buyNew: () => start('BuySection', { forPass: true }),
  };
}
