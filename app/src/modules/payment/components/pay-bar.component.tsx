import { useTranslation } from 'react-i18next';
import { StepBar, type StepBarProps } from './step-bar.component';

export function PayBar(step: StepBarProps) {
  const { t } = useTranslation();
  return (
    <StepBar icon="lock-closed" note={t('payment.taxIncluded')} {...step} />
  );
}
