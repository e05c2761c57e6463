import type { Selection } from '@railticket/contract';
import { addDays } from '../calendar/date.util';
import { isRefusal } from '../refusal.util';
import { known } from './lookup.util';
import type { Network } from './network.type';
import { quoteSelection } from './pricing/quote.util';
import { findRouteById } from './routing/section.util';

// An edition is a pack as it stands between two revisions. Lists of them are oldest first.

type Dated = Pick<Network, 'firstDay'>;

const startsAfter = ({ firstDay }: Dated, date: string) =>
  firstDay !== null && firstDay > date;

/** The edition in force on a day. */
export const editionOn = <Edition extends Dated>(
  editions: readonly Edition[],
  date: string,
) => known(editions.filter(edition => !startsAfter(edition, date)).at(-1));

export const nextRevisionOn = (editions: readonly Dated[], today: string) =>
  editions.find(edition => startsAfter(edition, today))?.firstDay ?? null;

/** How long after a ticket's first day a rise is still worth telling of. */
const RISE_NOTICE_DAYS = 30;

/** The first day from which buying the same thing costs more than today, and its price then. */
export function comingRise(
  editions: readonly Network[],
  selection: Selection,
  today: string,
  findRoute = findRouteById,
) {
  const { validFrom } = selection;
  const priceOn = (date: string) => {
    const network = editionOn(editions, date);
    const context = { today: validFrom };
    const quote = quoteSelection(network, selection, context, findRoute);
    return isRefusal(quote) ? undefined : quote.priceYen;
  };
  const lastDay = addDays(validFrom, RISE_NOTICE_DAYS);
  for (
    let on = nextRevisionOn(editions, today);
    on !== null && on <= lastDay;
    on = nextRevisionOn(editions, on)
  ) {
    const [fromYen, toYen] = [priceOn(today), priceOn(on)];
    if (fromYen !== undefined && toYen !== undefined && toYen > fromYen) {
      return { on, fromYen, toYen };
    }
  }
  return undefined;
}
