import { useTranslation } from 'react-i18next';
import { useWithinDoubleTap } from '../../../shared/hooks/double-tap.hook';
import { StepBar, type StepBarProps } from './step-bar.component';

/** Pay appears under the thumb that led here, so it sits out the second half of a double tap. */
export function PayBar({ ready, ...step }: StepBarProps) {
  const { t } = useTranslation();
  const early = useWithinDoubleTap();
  return (
    <StepBar
      icon="lock-closed"
      note={t('payment.taxIncluded')}
      ready={ready && !early}
      {...step}
    />
  );
}
