import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { formatYen } from '../../../shared/utils/format.util';
import type { Again } from '../../draft/store/draft.slice';

/** Buy again skips the product screen, which would have said this. */
export function AgainNotice({
  alreadyHeld,
  savedYen = 0,
  savingYen = 0,
  onCompare,
}: Again & { onCompare: () => void }) {
  const { t } = useTranslation();
  if (alreadyHeld) {
    return (
      <Notice
        tone="warning"
        title={t('purchase.held.whole')}
        text={t('purchase.held.again')}
      />
    );
  }
  if (savingYen > 0) {
    return (
      <Notice
        icon="pricetag"
        text={t('purchase.option.cheaper', { saving: formatYen(savingYen) })}
      >
        <Button
          look="secondary"
          label={t('purchase.again.compare')}
          onPress={onCompare}
        />
      </Notice>
    );
  }
  return savedYen > 0 ? (
    <Notice
      tone="success"
      icon="pricetag"
      text={t('purchase.again.saved', { saving: formatYen(savedYen) })}
    />
  ) : null;
}
