import type { SoldItem } from '@railticket/contract';

export * from '../pass/index';

/** The same two ends, in either direction and by any route. */
export function sameSection(
  { section: a }: Pick<SoldItem, 'section'>,
  { section: b }: Pick<SoldItem, 'section'>,
) {
  if (!a || !b) {
    return false;
  }
  return (
    (a.origin.id === b.origin.id && a.dest.id === b.dest.id) ||
    (a.origin.id === b.dest.id && a.dest.id === b.origin.id)
  );
}
