import type { Selection } from '@railticket/contract';
import {
  changeStartsToday,
  passAfter,
  passChangeRefusal,
} from '@railticket/rules';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { selectActivePasses } from '../store/active-passes.selector';

/** The pass that the one being chosen will replace, if any. */
export function usePassChange(replacesTicketId?: string) {
  const today = useToday();
  const passes = useAppSelector(selectActivePasses);
  const old = passes.find(({ id }) => id === replacesTicketId);
  return (
    old && {
      old,
      startsToday: changeStartsToday(old, today),
      later: passAfter(old, passes),
      allows: (selection: Selection) =>
        !passChangeRefusal(old, { ...old, selection }, today),
    }
  );
}

export type PassChange = NonNullable<ReturnType<typeof usePassChange>>;
