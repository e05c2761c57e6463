import { useNavigation } from '@react-navigation/native';
import { hasCode } from '../../../core/api-error.util';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useBoards } from '../hooks/boards.hook';

export function useMyStationCardViewModel() {
  const navigation = useNavigation();
  const boards = useBoards({ detailed: false });
  return {
    boards,
    // Home already asks the rider to sign in again.
    hidden: !boards.data && hasCode(boards.error, 'unauthenticated'),
    online: useOnline(),
    add: () => navigation.navigate('AddStation'),
  };
}
