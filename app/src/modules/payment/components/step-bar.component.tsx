import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../shared/components/action-bar.component';
import { Button } from '../../../shared/components/button.component';
import type { IconName } from '../../../shared/components/icon.component';

export interface StepBarProps {
  priceYen?: number;
  note?: string;
  /** "Next" unless given. */
  label?: string;
  icon?: IconName;
  online: boolean;
  ready: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** The way on from a step of a purchase. Offline there is none. */
export function StepBar({
  priceYen,
  note,
  label,
  online,
  ready,
  ...button
}: StepBarProps) {
  const { t } = useTranslation();
  return (
    <ActionBar priceYen={priceYen} note={online ? note : t('common.offline')}>
      <Button
        label={label ?? t('common.next')}
        disabled={!online || !ready}
        {...button}
      />
    </ActionBar>
  );
}
