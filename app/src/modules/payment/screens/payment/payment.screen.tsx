import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { DiscardGuard } from '../../../../shared/components/discard-guard.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { MethodChoices } from '../../components/method-choices.component';
import { OnSale } from '../../components/on-sale.component';
import { OrderCard } from '../../components/order-card.component';
import { PayBar } from '../../components/pay-bar.component';
import { PurchaseProgress } from '../../components/purchase-progress.component';
import { SetbackNotice } from '../../components/setback-notice.component';
import { usePaymentViewModel } from './payment.view-model';

export default function PaymentScreen({
  route: { params },
}: ScreenProps<'Payment'>) {
  const { t, period } = useWording();
  const { tracker, earlier, method, order, setbacks, pay } =
    usePaymentViewModel(params);

  if (tracker.purchase) {
    return (
      <Screen key="progress">
        {earlier && (
          <Notice
            tone="warning"
            icon="hourglass-outline"
            title={t('payment.earlierTitle')}
            text={t('payment.earlier')}
          />
        )}
        <OrderCard {...tracker.purchase} />
        <PurchaseProgress tracker={tracker} />
      </Screen>
    );
  }

  const { query, onSale } = order;
  const { last } = setbacks;
  const explainedBelow = last?.stage === 'refused' && !onSale;
  const footer = onSale && (
    <PayBar
      priceYen={onSale.priceYen}
      label={t(last?.stage === 'declined' ? 'common.retry' : 'payment.pay')}
      {...pay}
    />
  );
  return (
    // Each setback opens the form anew, scrolled to its notice.
    <Screen key={setbacks.count} footer={footer}>
      {last && !explainedBelow && <SetbackNotice setback={last} />}
      <DateMovedNotice chosen={params.selection.validFrom} />
      <OnSale query={query}>
        {quote => (
          <>
            <ErrorNotice error={query.error} onRetry={query.refetch} />
            {quote.overlappingPass && (
              <Notice
                tone="warning"
                title={t('payment.overlapTitle')}
                text={t('payment.overlap', {
                  period: period(
                    quote.overlappingPass.validFrom,
                    quote.overlappingPass.validTo,
                  ),
                })}
              />
            )}
            <OrderCard quote={quote} checkout={params} />
            <MethodChoices method={method} />
            <DiscardGuard active={method.cardUnsent} />
          </>
        )}
      </OnSale>
    </Screen>
  );
}
