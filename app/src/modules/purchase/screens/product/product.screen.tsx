import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { OnSale } from '../../../payment/components/on-sale.component';
import { StepBar } from '../../../payment/components/step-bar.component';
import { PartyField } from '../../components/party-field.component';
import { PassLinks } from '../../components/pass-links.component';
import { PriceBreakdown } from '../../components/price-breakdown.component';
import { RouteHeading } from '../../components/route-heading.component';
import { TicketChoices } from '../../components/ticket-choices.component';
import { useProductViewModel } from './product.view-model';

export default function ProductScreen({
  route: { params },
}: ScreenProps<'BuyProduct'>) {
  const wording = useWording();
  const { validFrom, party, offers, tickets, openPass, next } =
    useProductViewModel(params);
  const quote = tickets.chosen?.quote;

  // From the quote, so the words and the price change together.
  const priced = quote
    ? wording.party({
        travellers: quote.breakdown.adults + quote.breakdown.children,
        childCount: quote.breakdown.children,
      })
    : undefined;

  return (
    <Screen
      footer={<StepBar priceYen={quote?.priceYen} note={priced} {...next} />}
    >
      <DateMovedNotice chosen={params.validFrom} />
      <Column>
        <RouteHeading route={params.route} date={validFrom} />
        <PartyField {...party} />
      </Column>
      <OnSale query={offers}>
        {loaded => (
          <>
            <TicketChoices {...tickets} />
            <PassLinks offers={loaded} onOpen={openPass} />
            {quote && <PriceBreakdown quote={quote} />}
          </>
        )}
      </OnSale>
    </Screen>
  );
}
