import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../core/store.hook';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { Row } from '../../../shared/components/stack.component';
import { useOrderName } from '../hooks/order-name.hook';
import { useShowPaidOrder } from '../hooks/paid-order.hook';
import {
  outcomeTold,
  selectPendingPurchase,
  selectUntoldOutcome,
} from '../store/pending-purchase.slice';
import { EndingNotice } from './ending-notice.component';

/** For Home: a purchase whose screen the rider has left, and then how it ended, until they close it. */
export function PendingPurchaseNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const nameOf = useOrderName();
  const showPaid = useShowPaidOrder();
  const purchase = useAppSelector(selectPendingPurchase);
  const outcome = useAppSelector(selectUntoldOutcome);

  if (purchase) {
    const [ticketId] = purchase.ticketIds;
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={t(
          purchase.closing ? 'payment.cancelWaitsTitle' : 'payment.unfinished',
        )}
        text={nameOf(purchase)}
      >
        <Button
          label={t('payment.resume')}
          onPress={() => navigation.navigate('Payment', { ticketId })}
        />
      </Notice>
    );
  }
  if (!outcome) {
    return null;
  }
  const close = (
    <Button
      look="quiet"
      label={t('common.close')}
      onPress={() => dispatch(outcomeTold())}
    />
  );
  return outcome.ending.reason === 'paid' ? (
    <Notice
      tone="success"
      title={t('payment.done')}
      text={nameOf(outcome.purchase)}
    >
      <Row wrap spread>
        <Button
          look="secondary"
          label={t('payment.viewPurchase')}
          onPress={() => showPaid(outcome.purchase)}
        />
        {close}
      </Row>
    </Notice>
  ) : (
    <EndingNotice ending={outcome.ending} orderName={nameOf(outcome.purchase)}>
      {close}
    </EndingNotice>
  );
}
