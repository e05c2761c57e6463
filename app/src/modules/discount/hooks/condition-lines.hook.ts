import type { DiscountProduct } from '@railticket/contract';
import type { IconName } from '../../../shared/components/icon.component';
import { useTicketConditions } from '../../../shared/components/ticket-conditions.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { periodsOf } from '../utils/period.util';

export interface ConditionLine {
  icon: IconName;
  text: string;
  /** The reason under which the server closes days for it. */
  closes?: string;
}

/** Words the calendar and the partner lines of a product. */
export function useConditionLines() {
  const wording = useWording();
  const { t } = wording;
  const ticketConditions = useTicketConditions();
  const thisYear = useToday().slice(0, 4);

  // Unlike a ticket's days, these can be more than a year away.
  const date = (day: string) =>
    wording.date(day, day.startsWith(thisYear) ? 'day' : 'full');
  const period = (from: string, to: string) =>
    from === to
      ? date(from)
      : t('common.period', { from: date(from), to: date(to) });

  function travelText({ travelFrom, travelTo }: DiscountProduct['conditions']) {
    if (travelFrom && travelTo) {
      return t('discount.conditions.travelBetween', {
        period: period(travelFrom, travelTo),
      });
    }
    return travelFrom
      ? t('discount.conditions.travelFrom', { date: date(travelFrom) })
      : travelTo && t('discount.conditions.travelTo', { date: date(travelTo) });
  }

  return ({ conditions }: DiscountProduct): ConditionLine[] => {
    const { daysOfUse, partnerLines, blackout, buyDaysAhead, saleTo } =
      conditions;
    const days = periodsOf(blackout)
      .map(({ from, to }) => period(from, to))
      .join(t('common.nameSeparator'));
    const line = (
      icon: IconName,
      text: string | false | null | undefined,
      closes?: string,
    ) => (text ? [{ icon, text, closes }] : []);
    return [
      line('train-outline', ticketConditions({ partnerLines })[0]),
      line(
        'today-outline',
        ticketConditions({ daysOfUse })[0],
        `${daysOfUse}Only`,
      ),
      line('calendar-outline', travelText(conditions), 'outsideTravelPeriod'),
      line(
        'ban-outline',
        days && t('discount.conditions.blackout', { days }),
        'blackout',
      ),
      line(
        'time-outline',
        buyDaysAhead > 0 &&
          t(
            `discount.conditions.${buyDaysAhead > 1 ? 'buyAhead' : 'buyDayBefore'}`,
            { days: buyDaysAhead },
          ),
        'buyAhead',
      ),
      line(
        'pricetag-outline',
        saleTo && t('discount.conditions.saleTo', { date: date(saleTo) }),
      ),
    ].flat();
  };
}
