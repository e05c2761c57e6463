import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepBar, type StepBarProps } from './step-bar.component';

const DOUBLE_TAP_MS = 500;

/** Pay appears under the thumb that led here, so it sits out the second half of a double tap. */
export function PayBar({ ready, ...step }: StepBarProps) {
  const { t } = useTranslation();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <StepBar
      icon="lock-closed"
      note={t('payment.taxIncluded')}
      ready={ready && armed}
      {...step}
    />
  );
}
