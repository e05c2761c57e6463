import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../hooks/discard-guard.hook';
import { ConfirmSheet } from './sheet.component';

/** Asks before the screen closes on typed text. */
export function DiscardSheet(guard: DiscardGuard) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      confirmLabel={t('common.discard')}
      {...guard}
    />
  );
}
