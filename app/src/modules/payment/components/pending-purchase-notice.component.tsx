import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { Row } from '../../../shared/components/stack.component';
import type { LeftPurchase } from '../hooks/left-purchase.hook';
import { useOrderName } from '../hooks/order-name.hook';
import { EndingNotice } from './ending-notice.component';

export function PendingPurchaseNotice({ left }: { left?: LeftPurchase }) {
  const { t } = useTranslation();
  const nameOf = useOrderName();
  if (!left) {
    return null;
  }
  const { purchase, ending } = left;
  if (!ending) {
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={t(
          purchase.closing ? 'payment.cancelWaitsTitle' : 'payment.unfinished',
        )}
        text={nameOf(purchase)}
      >
        <Button label={t('payment.resume')} onPress={left.resume} />
      </Notice>
    );
  }
  const close = (
    <Button look="quiet" label={t('common.close')} onPress={left.dismiss} />
  );
  return ending.reason === 'paid' ? (
    <Notice tone="success" title={t('payment.done')} text={nameOf(purchase)}>
      <Row wrap spread>
        <Button
          look="secondary"
          label={t('payment.viewPurchase')}
          onPress={left.showPaid}
        />
        {close}
      </Row>
    </Notice>
  ) : (
    <EndingNotice ending={ending} orderName={nameOf(purchase)}>
      {close}
    </EndingNotice>
  );
}
