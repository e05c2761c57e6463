import type { PassSelection, RefusalCode, Renewal } from '@railticket/contract';
import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../core/session.slice';
import type { PassWishes } from '../../../shared/routes/pass-routes.type';
import { levelOf } from '../utils/pass-choice.util';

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

function wishesOf(
  { kind, termMonths, purpose, childCount }: PassSelection,
  { refusal, asksSchoolLevel }: Renewal,
): PassWishes {
  const grownUp = refusal?.code === 'holderNotChild';
  const traveller = childCount > 0 && !grownUp ? 'child' : 'adult';
  const level =
    asksSchoolLevel || grownUp ? undefined : levelOf(purpose, traveller);
  const use = purpose === 'work' ? 'work' : 'school';
  return { kind, termMonths, use, traveller, level, enrolledAt: level };
}

/** The ways on from a pass whose successor is on sale. */
export function useRenew() {
  const navigation = useNavigation();
  const userId = useSelector(selectUser)?.id;
  const riderOf = ({ pass }: Renewal) =>
    pass.ownerUserId === userId ? undefined : pass.ownerUserId;

  /** Opens the choices, with those that still hold filled in. */
  function chooseAgain(renewal: Renewal) {
    const { selection, refusal } = renewal;
    if (!isPass(selection)) {
      return;
    }
    const { routeId, validFrom } = selection;
    const kept = {
      pass: wishesOf(selection, renewal),
      ownerUserId: riderOf(renewal),
    };
    if (refusal && !KEEPS_ROUTE.includes(refusal.code)) {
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
