import { changeDraft, useDraft } from '../../draft/hooks/draft.hook';
import type { PassWishes } from '../../draft/store/draft.slice';

/** A rider who came from the tickets keeps their day and route while looking at passes. */
export function usePassWishes() {
  const { forPass, pass = {}, ...draft } = useDraft();
  const choose = (change: PassWishes) =>
    changeDraft({ pass: { ...pass, ...change } });
  const own = forPass ? {} : pass.apart;
  return {
    pass,
    choose,
    routeId: own?.routeId ?? draft.routeId,
    start: own?.validFrom ?? draft.validFrom,
    move(trip: NonNullable<PassWishes['apart']>, change?: PassWishes) {
      changeDraft(
        forPass
          ? { ...trip, pass: { ...pass, ...change } }
          : { pass: { ...pass, ...change, apart: { ...own, ...trip } } },
      );
    },
  };
}
