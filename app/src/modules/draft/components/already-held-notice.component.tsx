import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/notice.component';

/** Buy again skips the product screen, which would have said this. */
export function AlreadyHeldNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('purchase.held.whole')}
      text={t('purchase.held.again')}
    />
  );
}
