import { useNetwork } from '../../../shared/hooks/network.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Answer, Step } from '../utils/wizard.util';

/** Any other traveller type shows as the pack writes it. */
const WORDED_TRAVELLERS = [
  'general',
  'youth',
  'student',
  'senior',
  'family',
] as const;

export function useAnswerLabel() {
  const { t, name } = useWording();
  const areas = useNetwork().data?.areas;
  return (step: Step, answer: Answer): string => {
    switch (step) {
      case 'area': {
        const area = areas?.find(({ id }) => id === answer);
        return area ? name(area) : String(answer);
      }
      case 'days':
        return t('common.days', { count: Number(answer) });
      case 'express':
        return t(answer ? 'discount.withExpress' : 'discount.withoutExpress');
      case 'traveller': {
        const worded = WORDED_TRAVELLERS.find(type => type === answer);
        return worded ? t(`discount.travellers.${worded}`) : String(answer);
      }
    }
  };
}
