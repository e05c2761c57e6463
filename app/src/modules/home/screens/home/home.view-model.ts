import { useQueryClient } from '@tanstack/react-query';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';

export function useHomeViewModel() {
  const { name } = useWording();
  const queries = useQueryClient();
  const online = useOnline();
  const network = useNetwork().data;
  return {
    online,
    railway: network && {
      name: name(network.operators.main),
      sample: network.sample,
    },
    refresh: () => queries.refetchQueries({ type: 'active' }),
  };
}
