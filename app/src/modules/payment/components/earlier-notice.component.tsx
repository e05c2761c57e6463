import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Outcome } from '../store/purchase.schema';
import { orderName } from '../utils/order.util';

interface Props {
  outcome: Outcome;
  /** It bought just what is now on screen. */
  same: boolean;
  onShow: () => void;
}

/** Above the form for a new purchase: how the one before it ended. */
export function EarlierNotice({ outcome, same, onShow }: Props) {
  const wording = useWording();
  const { t } = wording;
  const order = orderName(wording, outcome.purchase);
  const { reason } = outcome.ending;
  if (reason !== 'paid') {
    const money = reason === 'returned' ? 'returned' : 'earlierEnded';
    return (
      <Notice
        tone="warning"
        title={t('payment.earlierEndedTitle')}
        text={`${order}\n${t(`payment.${money}`)}`}
      />
    );
  }
  return same ? (
    <Notice
      tone="warning"
      title={t('payment.boughtAlreadyTitle')}
      text={t('payment.boughtAlready')}
    >
      <Button
        look="secondary"
        label={t('payment.viewPurchase')}
        onPress={onShow}
      />
    </Notice>
  ) : (
    <Notice
      tone="success"
      title={t('payment.earlierPaidTitle')}
      text={`${order}\n${t('payment.earlierPaid')}`}
    />
  );
}
