import type { Route } from '@railticket/contract';
import { isChildOn } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { Routes } from '../../../../shared/routes/routes.type';
import { useRiderName } from '../../../payment/hooks/rider-name.hook';
import { stillOnSale } from '../../../payment/utils/sale-refusal.util';
import { usePassChoices } from '../../hooks/pass-choices.hook';
import {
  passOffersQuery,
  usePassOffers,
} from '../../repositories/pass.repository';
import {
  LEVELS,
  chosenProduct,
  priceProducts,
  purposeOf,
} from '../../utils/pass-choice.util';

export function usePassChoiceViewModel(params: Routes['PassChoice']) {
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const riderName = useRiderName(params.renewal?.ownerUserId);
  const { choices, choose, switchRoute, riderId } = usePassChoices(params);
  const { routeId, termMonths, use } = choices;
  const validFrom = useSaleDate(choices.validFrom).date;

  const isChild = !!user?.birthDate && isChildOn(user.birthDate, validFrom);
  const traveller = choices.traveller ?? (isChild ? 'child' : 'adult');
  const level = LEVELS[traveller].find(open => open === choices.level);
  const enrolled = level !== undefined && choices.enrolledAt === level;
  const purpose = use === 'work' ? use : level && purposeOf(level);

  const wish = { validFrom, traveller };
  const query = usePassOffers(routeId, wish);
  const offers = stillOnSale(query)?.offers ?? [];
  const products = priceProducts(offers, purpose, termMonths);
  const product = chosenProduct(products, choices.kind);
  const term = product?.chosenTerm;

  const shorterRoute = products.find(({ offer }) => offer.shorterRoute)?.offer
    .shorterRoute;
  const shorterOffers = useQuery(passOffersQuery(shorterRoute?.id, wish)).data
    ?.offers;

  let missing: 'level' | 'enrolment' | undefined;
  if (use === 'school' && !enrolled) {
    missing = level ? 'enrolment' : 'level';
  }

  function proceed() {
    if (!product || !term) {
      return;
    }
    const selection = {
      kind: product.offer.kind,
      routeId,
      validFrom,
      termMonths,
      purpose: term.purpose,
      travellers: 1,
      childCount: traveller === 'child' ? 1 : 0,
    };
    navigation.navigate(params.renewal ? 'Payment' : 'Recipient', {
      selection,
      ownerUserId: riderId(),
    });
  }

  return {
    query,
    riderName,
    choices: { ...choices, traveller, level, enrolled },
    choose,
    offer: {
      products,
      // Until there are prices to compare, neither product is taken for the rider.
      ticked: term || choices.kind ? product?.offer.kind : undefined,
      product,
      shorter: shorterRoute && {
        route: shorterRoute,
        products: priceProducts(shorterOffers ?? [], purpose, termMonths),
      },
      switchRoute,
      buyTickets: (route: Route) =>
        navigation.navigate('BuyProduct', {
          route,
          validFrom,
          ownerUserId: riderId(),
        }),
    },
    missing,
    next: {
      priceYen: term?.priceYen,
      ready: !!term && !missing && !query.isPlaceholderData,
      onPress: proceed,
    },
  };
}
