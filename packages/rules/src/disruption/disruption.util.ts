import type { Disruption, Ticket } from '@railticket/contract';
import { addDays } from '../calendar/date.util';
import { isPass, type Period } from '../ticket/status.util';

export const DISRUPTION_REFUND_DAYS = 30;

type Extent = Pick<Disruption, 'lines' | 'firstDate' | 'lastDate'>;

/** A ticket or a quote. */
export interface Travel extends Period {
  item: {
    section: object | null;
    lineIds?: string[];
    partnerLines?: { id: string }[];
  };
}

/** Counted from its last day, or from the notice where that came later. */
export const disruptionRefundEnd = (lastDate: string, noticeDate: string) =>
  addDays(
    noticeDate > lastDate ? noticeDate : lastDate,
    DISRUPTION_REFUND_DAYS,
  );

export const sharesDays = (disruption: Extent, period: Period) =>
  period.validFrom <= disruption.lastDate &&
  period.validTo >= disruption.firstDate;

function runsOver({ item }: Travel, line: Extent['lines'][number]) {
  if (item.section) {
    return item.lineIds?.includes(line.id) ?? false;
  }
  return (
    line.operator === 'main' ||
    (item.partnerLines?.some(({ id }) => id === line.id) ?? false)
  );
}

/** Valid on one of its days, on one of its lines. */
export const isDisrupted = (travel: Travel, disruption: Extent) =>
  sharesDays(disruption, travel) &&
  disruption.lines.some(line => runsOver(travel, line));

export interface PostedDisruption extends Disruption {
  postedAt: number;
}

type Bought = Travel &
  Pick<Ticket, 'kind'> & { usedAt: number | null; createdAt: number };

/** The last day on which a paid ticket refunds in full, if a disruption covers it today. */
export function disruptionCover(
  ticket: Bought,
  disruptions: PostedDisruption[],
  today: string,
) {
  if (isPass(ticket) || ticket.usedAt !== null) {
    return undefined;
  }
  return disruptions
    .filter(
      disruption =>
        ticket.createdAt <= disruption.postedAt &&
        today <= disruption.refundUntil &&
        isDisrupted(ticket, disruption),
    )
    .map(({ refundUntil }) => refundUntil)
    .sort()
    .at(-1);
}
