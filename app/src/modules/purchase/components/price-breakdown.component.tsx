import type { Quote } from '@railticket/contract';
import { Fragment } from 'react';
import { Card, Divider } from '../../../shared/components/card.component';
import { Fact } from '../../../shared/components/list-row.component';
import { Group } from '../../../shared/components/screen.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm, formatYen } from '../../../shared/utils/format.util';

const pricedKm = ({ breakdown }: Quote) =>
  formatKm(breakdown.parts.reduce((sum, { km }) => sum + km, 0));

const isByFareKm = (quote: Quote) =>
  quote.breakdown.parts.length > 0 &&
  !quote.breakdown.pairFare &&
  pricedKm(quote) !== formatKm(quote.item.section?.operatingKm ?? 0);

/** One ticket: the party's price by traveller, then one adult's by company. */
function TicketPrice({ quote }: { quote: Quote }) {
  const { t, name, list, scope, period } = useWording();
  const { item, breakdown } = quote;
  const groups = [
    { group: 'adults', number: breakdown.adults, yen: breakdown.adultYen },
    {
      group: 'children',
      number: breakdown.children,
      yen: breakdown.childYen ?? 0,
    },
  ] as const;
  const parts = breakdown.parts.map(part =>
    [name(part.operatorName), formatKm(part.km), formatYen(part.adultYen)].join(
      ' ',
    ),
  );
  // One company's fare for the distance shown would only repeat the lines above.
  const explainsParts =
    parts.length > 1 ||
    (parts.length > 0 && breakdown.pairFare) ||
    isByFareKm(quote);
  return (
    <Column gap="xs">
      <Column gap="none">
        <Text size="label" bold>
          {name(item)}
        </Text>
        <Text size="caption" ink="muted">
          {list([scope(item), period(quote.validFrom, quote.validTo)])}
        </Text>
      </Column>
      {groups
        .filter(({ number }) => number > 0)
        .map(({ group, number, yen }) => (
          <Fact
            key={group}
            label={t(`purchase.breakdown.${group}`, {
              number,
              price: formatYen(yen),
            })}
            value={formatYen(number * yen)}
          />
        ))}
      {explainsParts && (
        <Text size="caption" ink="muted">
          {t(
            breakdown.pairFare
              ? 'purchase.breakdown.pairFare'
              : 'purchase.breakdown.oneAdult',
            { parts: parts.join('\n+ ') },
          )}
        </Text>
      )}
    </Column>
  );
}

/** How the price of one or more tickets comes about. */
export function OrderBreakdown({ quotes }: { quotes: Quote[] }) {
  const { t } = useWording();
  const totalYen = quotes.reduce((sum, { priceYen }) => sum + priceYen, 0);
  return (
    <Group title={t('purchase.breakdown.title')}>
      <Card testID="breakdown">
        {quotes.map((quote, index) => (
          <Fragment key={index}>
            <TicketPrice quote={quote} />
            <Divider />
          </Fragment>
        ))}
        <Fact strong label={t('common.total')} value={formatYen(totalYen)} />
        {quotes.some(isByFareKm) && (
          <Text size="caption" ink="muted">
            {t('purchase.breakdown.fareKm')}
          </Text>
        )}
      </Card>
    </Group>
  );
}

export function PriceBreakdown({ quote }: { quote: Quote }) {
  return <OrderBreakdown quotes={[quote]} />;
}
