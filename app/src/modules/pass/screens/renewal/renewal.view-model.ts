import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../../core/session.slice';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useRenew } from '../../hooks/renew.hook';
import { useRenewals } from '../../repositories/pass.repository';
import { isOnSale, isUnchanged } from '../../utils/renewal.util';

export function useRenewalViewModel(ticketId: string) {
  const navigation = useNavigation();
  const userId = useSelector(selectUser)?.id;
  const query = useRenewals();
  const { renew, chooseAgain } = useRenew();
  const renewal = query.data?.find(({ pass }) => pass.id === ticketId);
  return {
    query,
    online: useOnline(),
    offer: renewal && {
      renewal,
      own: renewal.pass.ownerUserId === userId,
      onSale: isOnSale(renewal),
      quote: isUnchanged(renewal) ? renewal.quote : undefined,
      renew: () => renew(renewal),
      change: () => chooseAgain(renewal),
    },
    openTickets: () =>
      navigation.navigate('Tabs', { screen: 'MyTickets' }, { pop: true }),
    buyNew: () => navigation.navigate('BuySection', { forPass: true }),
  };
}
