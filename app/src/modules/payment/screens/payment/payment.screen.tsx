import { useTranslation } from 'react-i18next';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { DiscardSheet } from '../../../../shared/components/discard-sheet.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { PassNotes } from '../../../../shared/components/pass-notes.component';
import { RailwayPages } from '../../../../shared/components/railway-pages.component';
import { Screen } from '../../../../shared/components/screen.component';
import { UpdateNotice } from '../../../../shared/components/update-notice.component';
import { useErrorText } from '../../../../shared/hooks/error-text.hook';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { SessionNotice } from '../../../auth/components/session-notice.component';
import { DisruptionNotices } from '../../../disruption/components/disruption-notices.component';
import type { Checkout } from '../../../draft/store/draft.slice';
import { AgainNotice } from '../../components/again-notice.component';
import { EarlierNotice } from '../../components/earlier-notice.component';
import { EndingNotice } from '../../components/ending-notice.component';
import { MethodChoices } from '../../components/method-choices.component';
import { OnSale } from '../../components/on-sale.component';
import { OrderCard } from '../../components/order-card.component';
import { PurchaseProgress } from '../../components/purchase-progress.component';
import { StepBar } from '../../components/step-bar.component';
import {
  useCheckoutToPay,
  usePaymentViewModel,
  type PaymentViewModel,
} from './payment.view-model';

function PayBar({ pay, notes, order }: PaymentViewModel) {
  const { t, list, party } = useWording();
  if (!pay) {
    return null;
  }
  const { savesCard, opensCardPage, ...step } = pay;
  const [first] = order.selections;
  const again = notes.ending?.reason === 'declined';
  return (
    <StepBar
      icon="lock-closed"
      label={t(
        opensCardPage
          ? 'payment.toCardPage'
          : again
            ? 'common.retry'
            : 'payment.pay',
      )}
      note={list([
        party(first.forTrip ?? first),
        t('payment.taxIncluded'),
        savesCard && t('payment.willSave'),
      ])}
      {...step}
    />
  );
}

function PaymentForm(model: PaymentViewModel) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { notes, order, method, riderName, pay } = model;
  const { query, selections, chooseAgain } = order;
  const explainedBelow = notes.ending?.reason === 'refused' && !pay;
  return (
    <Screen key={notes.key} footer={<PayBar {...model} />}>
      <UpdateNotice need={notes.updateNeed} />
      {notes.earlier && <EarlierNotice {...notes.earlier} />}
      {notes.ending && !explainedBelow && (
        <EndingNotice ending={notes.ending} />
      )}
      {notes.error ? (
        <Notice
          tone="danger"
          title={t('payment.notBought')}
          text={errorText(notes.error)}
        />
      ) : null}
      <DateMovedNotice {...notes.day} />
      <OnSale query={query} onChooseAgain={chooseAgain}>
        {quotes => (
          <>
            <ErrorNotice error={query.error} onRetry={query.refetch} />
            <DisruptionNotices buying disruptions={notes.disruptions} />
            {notes.again && <AgainNotice {...notes.again} />}
            <OrderCard
              folds
              selections={selections}
              quotes={quotes}
              riderName={riderName}
            />
            {quotes.map((quote, index) => (
              <PassNotes key={index} quote={quote} />
            ))}
            <MethodChoices method={method} />
            <RailwayPages compact support={model.support} />
            <DiscardSheet {...model.discard} />
          </>
        )}
      </OnSale>
    </Screen>
  );
}

function Payment(props: { checkout: Checkout; resumedId?: string }) {
  const { t } = useTranslation();
  const model = usePaymentViewModel(props.checkout, props.resumedId);
  if (!model.underWay) {
    return <PaymentForm {...model} />;
  }
  const { purchase, isEarlier, progress } = model.underWay;
  return (
    <Screen>
      {isEarlier && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('payment.earlierTitle')}
          text={t('payment.earlier')}
        />
      )}
      {model.lapsed ? (
        <SessionNotice {...model.lapsed} />
      ) : (
        <PurchaseProgress {...progress} />
      )}
      <OrderCard
        selections={purchase.checkout.selections}
        quotes={purchase.quotes}
        riderName={model.riderName}
      />
    </Screen>
  );
}

export default function PaymentScreen({
  route: { params },
}: ScreenProps<'Payment'>) {
  const subject = useCheckoutToPay(params?.ticketId);
  return subject ? <Payment {...subject} /> : null;
}
