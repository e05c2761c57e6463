import type { Renewal } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import { isUnchanged, needsNewRoute, wishesOf } from '../utils/renewal.util';

/** The ways on from a pass whose successor is on sale. */
export function useRenew() {
  const navigation = useNavigation();
  const userId = useSelector(selectUser)?.id;
  const riderOf = ({ pass }: Renewal) =>
    pass.ownerUserId === userId ? undefined : pass.ownerUserId;

  /** Opens the choices, with those that still hold filled in. */
  function chooseAgain(renewal: Renewal) {
    const { selection } = renewal;
    if (!isPass(selection)) {
      return;
    }
    const { routeId, validFrom } = selection;
    const kept = {
      pass: wishesOf(selection, renewal),
      ownerUserId: riderOf(renewal),
    };
    if (needsNewRoute(renewal)) {
      const { origin, dest } = renewal.pass.item.section ?? {};
      navigation.navigate('BuySection', {
        ...kept,
        forPass: true,
        origin,
        dest,
        validFrom,
      });
    } else {
      navigation.navigate('PassChoice', { routeId, validFrom, renewal: kept });
    }
  }

  function renew(renewal: Renewal) {
    if (isUnchanged(renewal)) {
      navigation.navigate('Payment', {
        selection: renewal.selection,
        ownerUserId: riderOf(renewal),
      });
    } else {
      chooseAgain(renewal);
    }
  }

  return { renew, chooseAgain };
}
