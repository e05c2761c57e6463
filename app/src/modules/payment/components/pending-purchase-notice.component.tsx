import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { showToast } from '../../../shared/components/toast.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { usePurchase } from '../hooks/purchase.hook';

/** Keeps following a purchase whose screen the rider has left. */
export function PendingPurchaseNotice() {
  const { t, scope } = useWording();
  const navigation = useNavigation();
  const [unbought, setUnbought] = useState<string>();
  const { purchase } = usePurchase((ending, { quote }) => {
    if (ending.stage === 'paid') {
      showToast(t('payment.done'));
    }
    setUnbought(ending.stage === 'paid' ? undefined : scope(quote.item));
  });

  if (purchase) {
    return (
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={t('payment.unfinished')}
        text={scope(purchase.quote.item)}
      >
        <Button
          label={t('payment.resume')}
          onPress={() => navigation.navigate('Payment', purchase.checkout)}
        />
      </Notice>
    );
  }
  return unbought ? (
    <Notice tone="danger" title={t('payment.notBought')} text={unbought}>
      <Button
        look="secondary"
        label={t('common.close')}
        onPress={() => setUnbought(undefined)}
      />
    </Notice>
  ) : null;
}
