import { isChildOn } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useSaleDate } from '../../../../shared/hooks/sale-date.hook';
import type { Routes } from '../../../../shared/routes/routes.type';
import { useLinks } from '../../../link/repositories/link.repository';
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
  const online = useOnline();
  const links = useLinks();
  const { choices, choose, riderId } = usePassChoices(params);
  const { routeId, termMonths, use } = choices;
  const validFrom = useSaleDate(choices.validFrom).date;

  const isChild = !!user?.birthDate && isChildOn(user.birthDate, validFrom);
  const traveller = choices.traveller ?? (isChild ? 'child' : 'adult');
  const level = LEVELS[traveller].find(open => open === choices.level);
  const enrolled = level !== undefined && choices.enrolledAt === level;
  const purpose = use === 'work' ? use : level && purposeOf(level);

  const wish = { validFrom, traveller };
  const query = usePassOffers(routeId, wish);
  const products = priceProducts(query.data?.offers ?? [], purpose, termMonths);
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

  function next() {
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
    choices: { ...choices, traveller, level, enrolled },
    choose,
    products,
    product,
    shorter: shorterRoute && {
      route: shorterRoute,
      products: priceProducts(shorterOffers ?? [], purpose, termMonths),
    },
    riderName: links.data?.find(
      link => link.other.id === params.renewal?.ownerUserId,
    )?.other.nameKanji,
    checkout: {
      online,
      missing,
      priceYen: term?.priceYen,
      ready: online && !!term && !missing && !query.isPlaceholderData,
      next,
    },
    buyTickets: () => navigation.navigate('BuyProduct', { routeId, validFrom }),
  };
}
