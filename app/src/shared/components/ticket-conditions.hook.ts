import type { SoldItem } from '@railticket/contract';
import { useWording } from '../hooks/wording.hook';

/** Words the days and partner lines of a discount ticket, one line for each. */
export function useTicketConditions() {
  const { t, name } = useWording();
  return ({
    daysOfUse = 'all',
    partnerLines = [],
  }: Pick<SoldItem, 'daysOfUse' | 'partnerLines'>) => {
    const lines = [...new Set(partnerLines.map(name))].join(
      t('common.nameSeparator'),
    );
    return [
      ...(daysOfUse === 'all' ? [] : [t(`discount.conditions.${daysOfUse}`)]),
      ...(lines ? [t('discount.conditions.partnerLines', { lines })] : []),
    ];
  };
}
