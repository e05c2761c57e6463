import type { DiscountProduct } from '@railticket/contract';
import type { ClosedDays } from '../../../shared/components/date-field/calendar.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { useConditionLines } from './condition-lines.hook';

/** The days on which a product cannot start, in words for its calendar. */
export function useClosedDays(product: DiscountProduct): ClosedDays {
  const { t } = useWording();
  const errorText = useErrorText();
  const lines = useConditionLines()(product);
  const { closedDays, validDays } = product;
  const details = closedDays.map(({ refusal }) => refusal.details);
  const legend = lines.filter(
    ({ closes }) => closes && details.some(one => one?.reason === closes),
  );
  const runsIntoClosedDay = closedDays.some(
    ({ date, refusal }) =>
      refusal.code === 'notValidThatDay' && refusal.details?.date !== date,
  );
  return {
    reasons: new Map(
      closedDays.map(({ date, refusal }) => [date, errorText(refusal)]),
    ),
    legend: runsIntoClosedDay
      ? [
          ...legend,
          {
            icon: 'information-circle-outline',
            text: t('discount.conditions.everyDay', { days: validDays }),
          },
        ]
      : legend,
  };
}
