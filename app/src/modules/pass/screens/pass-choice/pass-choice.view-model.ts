import type { PassKind, PassSelection, Route } from '@railticket/contract';
import { addDays, levelsOnOffer, purposeOfLevel } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import { changeDraft, useDraftSteps } from '../../../draft/hooks/draft.hook';
import { useChooseAgain } from '../../../payment/hooks/choose-again.hook';
import { stillOnSale } from '../../../payment/utils/sale-refusal.util';
import { usePassChange } from '../../hooks/pass-change.hook';
import { usePassHolder } from '../../hooks/pass-holder.hook';
import { usePassWishes } from '../../hooks/pass-wishes.hook';
import {
  passOffersQuery,
  usePassOffers,
} from '../../repositories/pass.repository';
import { chosenProduct, priceProducts } from '../../utils/pass-choice.util';

type Missing = 'level' | 'enrolment' | 'freeDays' | 'otherPass' | 'difference';

export function usePassChoiceViewModel() {
  const navigation = useNavigation();
  const { checkOut } = useDraftSteps();
  const { pass, routeId, start, choose, move } = usePassWishes();
  const { termMonths = 1, use = 'work', replacesTicketId } = pass;
  const holder = usePassHolder();
  const change = usePassChange();
  const day = useSaleDate(change?.startsToday ? undefined : start, true);
  const validFrom = day.date;

  const wish = { validFrom, ownerUserId: holder.userId, replacesTicketId };
  const query = usePassOffers(routeId, wish);
  const { offers: all = [], traveller } = stillOnSale(query) ?? {};
  const { passKinds, passLimitKm } = useNetwork().data ?? {};
  const offers = all.filter(({ kind }) => passKinds?.includes(kind) ?? true);

  const levels = levelsOnOffer(traveller === 'child');
  const level = levels.find(open => open === pass.level || levels.length === 1);
  const enrolled = level !== undefined && pass.enrolledAt === level;
  const purpose = use === 'work' ? use : level && purposeOfLevel(level);

  const products = priceProducts(offers, purpose, termMonths);
  const product = chosenProduct(products, pass.kind);
  const term = product?.chosenTerm;
  const selection: PassSelection | undefined =
    routeId && product && term
      ? {
          kind: product.offer.kind,
          routeId,
          validFrom,
          termMonths,
          purpose: term.purpose,
          travellers: 1,
          childCount: Number(traveller === 'child'),
        }
      : undefined;

  const shorterRoute = offers.find(offer => offer.shorterRoute)?.shorterRoute;
  const shorterOffers = useQuery(passOffersQuery(shorterRoute?.id, wish)).data
    ?.offers;

  const held = term?.overlappingPass;
  const afterHeld = useSaleDate(held && addDays(held.validTo, 1), true);

  function whatIsMissing(): Missing | undefined {
    if (use === 'school' && !enrolled) {
      return level ? 'enrolment' : 'level';
    }
    if (held) {
      return change?.startsToday ? 'otherPass' : 'freeDays';
    }
    return selection && change && !change.allows(selection)
      ? 'difference'
      : undefined;
  }
  const missing = whatIsMissing();

  return {
    query,
    holder,
    change,
    choices: { use, levels, level, enrolled, termMonths, choose },
    start: {
      day,
      choose: (date: string) => move({ validFrom: date }),
      afterHeld:
        afterHeld.date === afterHeld.chosen && !change?.startsToday
          ? afterHeld.date
          : undefined,
    },
    offer: {
      products,
      product,
      limitsKm: passLimitKm,
      // Until there are prices to compare, neither product is taken for the rider.
      ticked: term || pass.kind ? product?.offer.kind : undefined,
      shorter: shorterRoute && {
        route: shorterRoute,
        products: priceProducts(shorterOffers ?? [], purpose, termMonths),
      },
      switchRoute: (route: Route, kind?: PassKind) =>
        move({ routeId: route.id }, { kind }),
      buyTickets() {
        changeDraft({ routeId, validFrom });
        navigation.navigate('BuyProduct', undefined, { pop: true });
      },
    },
    chooseAgain: useChooseAgain(),
    next: {
      online: useOnline(),
      missing,
      priceYen: term?.priceYen,
      ready: !!selection && !missing && !query.isPlaceholderData,
      onPress: () =>
        selection &&
        checkOut(pass.holderSettled ? 'Payment' : 'Recipient', {
          selections: [selection],
          ownerUserId: holder.id,
          replacesTicketId,
        }),
    },
  };
}
