import { hasCode } from '../../../../core/api-error.util';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Loaded } from '../../../../shared/components/state.component';
import { useErrorText } from '../../../../shared/hooks/error-text.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { MethodChoices } from '../../components/method-choices.component';
import { OrderCard } from '../../components/order-card.component';
import { PurchaseProgress } from '../../components/purchase-progress.component';
import { usePaymentViewModel, type Setback } from './payment.view-model';

function SetbackNotice({ setback }: { setback: Setback }) {
  const { t } = useWording();
  const errorText = useErrorText();
  if (setback.stage !== 'refused') {
    const tone = setback.stage === 'declined' ? 'danger' : 'warning';
    return (
      <Notice
        tone={tone}
        title={t(`payment.${setback.stage}Title`)}
        text={t(`payment.${setback.stage}`)}
      />
    );
  }
  return hasCode(setback.error, 'priceChanged') ? (
    <Notice
      tone="warning"
      title={errorText(setback.error)}
      text={t('payment.confirmAgain')}
    />
  ) : (
    <Notice
      tone="danger"
      title={t('payment.notBought')}
      text={errorText(setback.error)}
    />
  );
}

export default function PaymentScreen({
  route: { params },
}: ScreenProps<'Payment'>) {
  const { t, period } = useWording();
  const { tracker, method, order, pay } = usePaymentViewModel(params);

  if (tracker.purchase) {
    const { quote, checkout } = tracker.purchase;
    return (
      <Screen key="progress">
        <OrderCard
          quote={quote}
          selection={checkout.selection}
          riderName={order.riderName}
        />
        <PurchaseProgress tracker={tracker} />
      </Screen>
    );
  }

  const footer = order.quote.data && (
    <ActionBar
      priceYen={order.quote.data.priceYen}
      note={t(pay.online ? 'payment.taxIncluded' : 'common.offline')}
    >
      <Button
        icon="lock-closed"
        label={t(
          pay.setback?.stage === 'declined' ? 'common.retry' : 'payment.pay',
        )}
        disabled={!pay.ready}
        busy={pay.busy}
        onPress={pay.submit}
      />
    </ActionBar>
  );
  return (
    <Screen key="form" footer={footer}>
      {pay.setback && <SetbackNotice setback={pay.setback} />}
      <DateMovedNotice chosen={params.selection.validFrom} />
      <Loaded query={order.quote}>
        {quote => (
          <>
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
            <OrderCard
              quote={quote}
              selection={params.selection}
              riderName={order.riderName}
            />
            {order.quote.isError && (
              <ErrorNotice
                error={order.quote.error}
                onRetry={order.quote.refetch}
              />
            )}
            <MethodChoices method={method} />
            <ErrorNotice error={pay.error} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
