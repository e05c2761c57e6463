import type { Selection } from '@railticket/contract';
import {
  changeStartsToday,
  passAfter,
  passChangeRefusal,
} from '@railticket/rules';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectActivePasses } from '../store/active-passes.selector';
import { usePassWishes } from './pass-wishes.hook';

/** The pass that the one being chosen will replace, if any. */
export function usePassChange() {
  const { pass, move } = usePassWishes();
  const today = useToday();
  const passes = useAppSelector(selectActivePasses);
  const old = passes.find(({ id }) => id === pass.replacesTicketId);
  const later = old && passAfter(old, passes);
  return (
    old && {
      old,
      startsToday: changeStartsToday(old, today),
      later: later && {
        validFrom: later.validFrom,
        changeInstead: () =>
          move({ validFrom: later.validFrom }, { replacesTicketId: later.id }),
      },
      keepOld: () => move({}, { replacesTicketId: undefined }),
      allows: (selection: Selection) =>
        !passChangeRefusal(old, { ...old, selection }, today),
    }
  );
}

export type PassChange = NonNullable<ReturnType<typeof usePassChange>>;
