import type { RefusalCode, Renewal } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';

/** Any other refusal is about the section or its route. */
const KEEPS_ROUTE: RefusalCode[] = [
  'passLimitExceeded',
  'holderNotChild',
  'schoolLevelMismatch',
  'noPrice',
];

export const isOnSale = ({ quote, refusal }: Renewal) =>
  quote !== undefined || refusal !== undefined;

/** Nothing is left to choose, so only the payment remains. */
export const isUnchanged = ({ quote, asksSchoolLevel }: Renewal) =>
  quote !== undefined && !asksSchoolLevel;

/** The ways on from a pass whose successor is on sale. */
export function useRenew() {
  const navigation = useNavigation();
  const userId = useSelector(selectUser)?.id;
  const riderOf = ({ pass }: Renewal) =>
    pass.ownerUserId === userId ? undefined : pass.ownerUserId;

  /** Opens the choices, with those that still hold filled in. */
  function chooseAgain(renewal: Renewal) {
    const { pass, selection, refusal, asksSchoolLevel } = renewal;
    if (!isPass(selection)) {
      return;
    }
    const { routeId, validFrom, kind, termMonths, purpose } = selection;
    if (refusal && !KEEPS_ROUTE.includes(refusal.code)) {
      navigation.navigate('BuySection', {
        forPass: true,
        origin: pass.item.section?.origin,
        dest: pass.item.section?.dest,
        validFrom,
        ownerUserId: riderOf(renewal),
      });
      return;
    }
    const grownUp = refusal?.code === 'holderNotChild';
    const levelOpen = purpose !== 'work' && (asksSchoolLevel || grownUp);
    navigation.navigate('PassChoice', {
      routeId,
      validFrom,
      kind,
      termMonths,
      purpose: levelOpen ? 'school' : purpose,
      child: selection.childCount > 0 && !grownUp,
      ownerUserId: pass.ownerUserId,
    });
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
