import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { Row } from '../../../shared/components/stack.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { LeftPurchase } from '../hooks/left-purchase.hook';
import { orderName } from '../utils/order.util';
import { EndingNotice } from './ending-notice.component';

export function PendingPurchaseNotice({ left }: { left?: LeftPurchase }) {
  const wording = useWording();
  const { t } = wording;
  if (!left) {
    return null;
  }
  const { purchase, ending } = left;
  const name = orderName(wording, purchase);
  if (!ending) {
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={t(
          purchase.closing ? 'payment.cancelWaitsTitle' : 'payment.unfinished',
        )}
        text={name}
      >
        <Button label={t('payment.resume')} onPress={left.resume} />
      </Notice>
    );
  }
  const close = (
    <Button look="quiet" label={t('common.close')} onPress={left.dismiss} />
  );
  return ending.reason === 'paid' ? (
    <Notice tone="success" title={t('payment.done')} text={name}>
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
    <EndingNotice ending={ending} orderName={name}>
      {close}
    </EndingNotice>
  );
}
