import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { formatKm } from '../../../../shared/utils/format.util';
import { OnSale } from '../../components/on-sale.component';
import { PartyField } from '../../components/party-field.component';
import { PassLinks } from '../../components/pass-links.component';
import { PriceBreakdown } from '../../components/price-breakdown.component';
import { TicketChoices } from '../../components/ticket-choices.component';
import { useProductViewModel } from './product.view-model';

export default function ProductScreen({
  route: { params },
}: ScreenProps<'BuyProduct'>) {
  const wording = useWording();
  const { t } = wording;
  const { trip, party, offers, tickets, openPass, next } =
    useProductViewModel(params);
  const { route } = trip;
  const quote = tickets.chosen?.quote;

  // From the quote, so the words and the price change together.
  const priced = quote
    ? wording.party({
        travellers: quote.breakdown.adults + quote.breakdown.children,
        childCount: quote.breakdown.children,
      })
    : undefined;
  const footer = (
    <ActionBar
      priceYen={quote?.priceYen}
      note={next.online ? priced : t('common.offline')}
    >
      <Button
        label={t('common.next')}
        disabled={!next.ready}
        onPress={next.proceed}
      />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      <DateMovedNotice chosen={params.validFrom} />
      {route && (
        <Column>
          <Column gap="none">
            <Text size="heading">
              {wording.section(route.origin, route.dest)}
            </Text>
            <Text size="label" ink="muted">
              {wording.list([
                wording.date(trip.validFrom),
                wording.via(route.via),
                formatKm(route.operatingKm),
              ])}
            </Text>
          </Column>
          <PartyField {...party} />
        </Column>
      )}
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
