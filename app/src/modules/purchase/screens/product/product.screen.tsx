import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { DisruptionNotices } from '../../../disruption/components/disruption-notices.component';
import { OnSale } from '../../../payment/components/on-sale.component';
import { PartyField } from '../../components/party-field.component';
import { PassLinks } from '../../components/pass-links.component';
import { OrderBreakdown } from '../../components/price-breakdown.component';
import { ReturnRow } from '../../components/return-row.component';
import { TicketChoices } from '../../components/ticket-choices.component';
import { TripAdvice } from '../../components/trip-advice.component';
import { TripBar } from '../../components/trip-bar.component';
import { TripHeading } from '../../components/trip-heading.component';
import { useProductViewModel } from './product.view-model';

export default function ProductScreen() {
  const {
    heading,
    disruptions,
    form,
    offers,
    price,
    passes,
    chooseAgain,
    next,
  } = useProductViewModel();
  const { advice } = price;
  return (
    <Screen footer={<TripBar choice={advice?.choice} {...next} />}>
      <DateMovedNotice
        chosen={heading.wishedDay}
        date={heading.choices.validFrom}
      />
      <Column>
        <TripHeading {...heading} />
        <DisruptionNotices buying disruptions={disruptions} />
        <PartyField
          {...form.party}
          firstRow={<ReturnRow {...form.wayBack} />}
        />
        <OnSale query={offers} onChooseAgain={chooseAgain}>
          {loaded => (
            <>
              <TicketChoices offers={loaded} {...form.tickets} />
              <OnSale query={price.query} onChooseAgain={chooseAgain}>
                {() => advice && <TripAdvice {...advice} />}
              </OnSale>
            </>
          )}
        </OnSale>
      </Column>
      {advice && <OrderBreakdown quotes={advice.choice.chosen.quotes} />}
      {passes.offers && <PassLinks {...passes} offers={passes.offers} />}
    </Screen>
  );
}
