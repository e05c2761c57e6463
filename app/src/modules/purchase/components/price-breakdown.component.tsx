import type { Quote } from '@railticket/contract';
import { Card, Divider } from '../../../shared/components/card.component';
import { Fact } from '../../../shared/components/list-row.component';
import { Group } from '../../../shared/components/screen.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm, formatYen } from '../../../shared/utils/format.util';

/** How a price comes about: one adult's by operator, then the party's by traveller. */
export function PriceBreakdown({ quote }: { quote: Quote }) {
  const { t, name, list } = useWording();
  const { parts, adults, adultYen, children, childYen } = quote.breakdown;
  const pricedKm = formatKm(parts.reduce((sum, { km }) => sum + km, 0));
  const byFareKm = pricedKm !== formatKm(quote.item.section?.operatingKm ?? 0);
  const groups = [
    { group: 'adults', number: adults, yen: adultYen },
    { group: 'children', number: children, yen: childYen ?? 0 },
  ] as const;
  return (
    <Group title={t('purchase.breakdown.title')}>
      <Card testID="breakdown">
        {parts.length > 0 && (
          <>
            <Column gap="xs">
              <Text size="caption" bold ink="muted">
                {t('purchase.breakdown.oneAdult', {
                  product: name(quote.item),
                })}
              </Text>
              {parts.map((part, index) => (
                <Fact
                  key={index}
                  label={list([name(part.operatorName), formatKm(part.km)])}
                  value={formatYen(part.adultYen)}
                />
              ))}
              {byFareKm && (
                <Text size="caption" ink="muted">
                  {t('purchase.breakdown.fareKm')}
                </Text>
              )}
            </Column>
            <Divider />
          </>
        )}
        <Column gap="xs">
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
          <Fact
            strong
            label={t('common.total')}
            value={formatYen(quote.priceYen)}
          />
        </Column>
      </Card>
    </Group>
  );
}
