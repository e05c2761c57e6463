import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Routes } from '../../../shared/routes/routes.type';
import type { PassChoices } from '../utils/pass-choice.util';

type Params = Routes['PassChoice'];

/** Outlasts the screen, so that going back to change the section loses nothing. */
let draft: { purchaseKey?: string; choices: PassChoices } | undefined;

function fromParams(params: Params): PassChoices {
  const { routeId, validFrom, kind, termMonths = 1, child } = params;
  const { purpose = 'work' } = params;
  const level =
    purpose === 'work' || purpose === 'school' ? undefined : purpose;
  return {
    routeId,
    validFrom,
    kind,
    termMonths,
    use: purpose === 'work' ? 'work' : 'school',
    traveller: child === undefined ? undefined : child ? 'child' : 'adult',
    level: level && child ? 'elementary' : level,
  };
}

export function usePassChoices(params: Params) {
  // A purchase lasts as long as its Section screen stays in the stack.
  const purchaseKey = useNavigationState(
    ({ routes }) => routes.find(route => route.name === 'BuySection')?.key,
  );
  const [choices, setChoices] = useState(() => {
    const fresh = fromParams(params);
    if (!purchaseKey || draft?.purchaseKey !== purchaseKey) {
      return fresh;
    }
    const { routeId, validFrom, kind = draft.choices.kind } = fresh;
    return { ...draft.choices, routeId, validFrom, kind };
  });
  useEffect(() => {
    draft = { purchaseKey, choices };
  }, [purchaseKey, choices]);

  const choose = (change: Partial<PassChoices>) =>
    setChoices(before => ({ ...before, ...change }));
  return [choices, choose] as const;
}
