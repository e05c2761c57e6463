import { useTranslation } from 'react-i18next';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { Screen } from '../../../../shared/components/screen.component';
import { OnSale } from '../../../payment/components/on-sale.component';
import { TripAdvice } from '../../components/trip-advice.component';
import { TripBar } from '../../components/trip-bar.component';
import { TripHeading } from '../../components/trip-heading.component';
import type { useTripRecipientViewModel } from './recipient.view-model';
import { LinkAnother, RiderChoices } from './rider-choices.component';

export function TripRecipient(
  model: ReturnType<typeof useTripRecipientViewModel>,
) {
  const { t } = useTranslation();
  const { heading, onSale, riders, links, advice, chooseAgain, next } = model;
  const footer = (
    <TripBar
      choice={advice?.choice}
      note={riders.chosen ? undefined : t('purchase.recipient.needsRider')}
      label={t('purchase.recipient.toPayment')}
      {...next}
    />
  );
  return (
    <Screen footer={footer}>
      <DateMovedNotice
        chosen={heading.wishedDay}
        date={heading.choices.validFrom}
      />
      <TripHeading {...heading} />
      <OnSale query={onSale} onChooseAgain={chooseAgain}>
        {() => (
          <>
            <RiderChoices {...riders} />
            {advice && <TripAdvice titled {...advice} />}
            <LinkAnother {...links} />
          </>
        )}
      </OnSale>
    </Screen>
  );
}
