import { heldPasses } from '@railticket/rules';
import { useMemo } from 'react';
import { selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useRenewals } from '../repositories/pass.repository';
import { selectActivePasses } from '../store/active-passes.selector';
import { selectHiddenPassIds } from '../store/hidden-passes.slice';

export function useHeldPasses() {
  const userId = useAppSelector(selectUser)?.id;
  const active = useAppSelector(selectActivePasses);
  const hiddenIds = useAppSelector(selectHiddenPassIds);
  const today = useToday();
  const { data, isPlaceholderData } = useRenewals();
  const passes = useMemo(
    () =>
      heldPasses({ active, renewals: data ?? [], hiddenIds, userId }, today),
    [active, data, hiddenIds, userId, today],
  );
  // An earlier answer keeps the cards in place, but nothing is bought or scheduled from it.
  return { passes, renewals: isPlaceholderData ? undefined : data };
}
