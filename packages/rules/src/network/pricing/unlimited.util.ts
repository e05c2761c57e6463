import type { Area, SoldItem } from '@railticket/contract';
import { known } from '../lookup.util';
import type { NetworkLine, Span } from '../network.type';
import { linksOf } from '../routing/span.util';

const WHOLE_NETWORK = 'all';

function standsIn(areas: Area[], { station }: Span['from']) {
  for (const { id } of areas) {
    if (id === WHOLE_NETWORK || id === station.areaId) {
      return true;
    }
  }
  return false;
}

const liesIn = (areas: Area[], { from, to }: Span) =>
  standsIn(areas, from) && standsIn(areas, to);

/** Whether unlimited rides, as a product or as a ticket sold, hold between two neighbouring stations. */
export const ridesFreelyOn = (
  { areas, partnerLines }: Pick<SoldItem, 'areas' | 'partnerLines'>,
  link: Span,
) =>
  (link.from.line.operator === 'main' || !!partnerLines?.length) &&
  liesIn(areas, link);

/** The partner track that lies in some areas, and the names of its lines. */
export function partnerReach(lines: NetworkLine[], areas: Area[]) {
  const partnerLinks = linksOf(
    lines
      .filter(line => line.operator === 'partner')
      .map(({ stops }) => ({ from: known(stops[0]), to: known(stops.at(-1)) })),
  ).filter(link => liesIn(areas, link));
  const partnerLines = [...new Set(partnerLinks.map(link => link.from.line))];
  return {
    partnerLinks,
    partnerLines: partnerLines.map(({ id, name, nameEn }) => ({
      id,
      name,
      nameEn,
    })),
  };
}
