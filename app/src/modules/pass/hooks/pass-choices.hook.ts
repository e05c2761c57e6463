import type { PassKind, Route } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { SectionParams } from '../../../shared/routes/purchase-routes.type';
import type { Routes } from '../../../shared/routes/routes.type';
import { useKeepChoices } from '../../purchase/hooks/keep-choices.hook';
import { pathOf } from '../../purchase/utils/route-path.util';
import type { PassChoices } from '../utils/pass-choice.util';

/** The earlier steps of the purchase hold the choices too, so going back loses nothing. */
export function usePassChoices(params: Routes['PassChoice']) {
  const navigation = useNavigation();
  const keep = useKeepChoices();
  const earlier = (): SectionParams =>
    params.renewal ??
    navigation.getState()?.routes.find(({ name }) => name === 'BuySection')
      ?.params ??
    {};

  const [choices, setChoices] = useState<PassChoices>(() => {
    const { pass = { termMonths: 1, use: 'work' } } = earlier();
    const { routeId, validFrom, kind = pass.kind } = params;
    return { ...pass, routeId, validFrom, kind };
  });

  function choose(change: Partial<PassChoices>) {
    const { routeId, validFrom, ...pass } = { ...choices, ...change };
    setChoices({ routeId, validFrom, ...pass });
    // A ticket keeps its own day and route while the rider looks at passes.
    keep(earlier().forPass ? { pass, validFrom } : { pass });
  }

  function switchRoute(route: Route, kind?: PassKind) {
    choose({ routeId: route.id, kind });
    if (earlier().forPass) {
      keep({ path: pathOf(route) });
    }
  }

  return { choices, choose, switchRoute, riderId: () => earlier().ownerUserId };
}
