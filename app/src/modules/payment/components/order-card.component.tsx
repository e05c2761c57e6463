import type { ForTrip, Quote, Selection } from '@railticket/contract';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Fact } from '../../../shared/components/list-row.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useTicketConditions } from '../../../shared/components/ticket-conditions.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import {
  daysWords,
  groupLines,
  legOf,
  totalOf,
  type OrderLine,
} from '../utils/order.util';

/** Tickets for one section, day and party, under one heading. */
function LineGroup({ lines }: { lines: OrderLine[] }) {
  const wording = useWording();
  const { quote, selection } = lines[0]!;
  const leg = legOf(lines[0]!);
  return (
    <Column gap="xs">
      <Text bold>
        {leg ? wording.section(...leg) : wording.scope(quote.item)}
      </Text>
      <Text size="label" ink="muted">
        {wording.list([
          wording.via(quote.item.section?.via ?? []),
          wording.date(quote.validFrom),
          wording.party(selection),
        ])}
      </Text>
      {lines.map(({ quote: { item, priceYen, validFrom, validTo } }, index) => (
        <Row key={index} spread style={styles.line}>
          <Column grow gap="none">
            <Text size="label">{wording.name(item)}</Text>
            {validTo > validFrom && (
              <Text size="caption" ink="muted">
                {wording.t('payment.until', {
                  date: wording.date(validTo, 'short'),
                })}
              </Text>
            )}
          </Column>
          <Text size="label" style={styles.price}>
            {formatYen(priceYen)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** A trip in a few lines, with the way to each of its tickets. */
function TripSummary({
  trip,
  quotes,
  onOpen,
}: {
  trip: ForTrip;
  quotes: Quote[];
  onOpen: () => void;
}) {
  const wording = useWording();
  const { t, name, party, section } = wording;
  const names = new Set(quotes.map(({ item }) => name(item)));
  return (
    <Tappable aria-expanded={false} onPress={onOpen}>
      <Column gap="xs">
        <Text bold>{section(trip.origin, trip.dest, !!trip.returnOn)}</Text>
        <Text size="label">{[...names].join(' + ')}</Text>
        <Text size="label" ink="muted">
          {wording.list([
            wording.via(quotes[0]?.item.section?.via ?? []),
            daysWords(wording, trip),
          ])}
        </Text>
        <Row wrap spread>
          <Text size="label" ink="muted">
            {party(trip)}
          </Text>
          <Row gap="xs">
            <Text size="label" bold ink="accent">
              {t('payment.details')}
            </Text>
            <Icon name="chevron-down" size={16} />
          </Row>
        </Row>
      </Column>
    </Tappable>
  );
}

/** With more tickets listed, the card form no longer fits beneath them. */
const MOST_UNFOLDED = 2;

interface Props {
  selections: Selection[];
  quotes: Quote[];
  riderName?: string;
  /** A long order starts as a summary. */
  folds?: boolean;
}

export function OrderCard({ selections, quotes, riderName, folds }: Props) {
  const { t } = useWording();
  const [opened, setOpened] = useState(false);
  const trip = selections[0]?.forTrip;
  const folded = folds && !opened && quotes.length > MOST_UNFOLDED;
  const conditionsOf = useTicketConditions();
  const conditions = new Set(
    quotes.length > 1 ? quotes.flatMap(({ item }) => conditionsOf(item)) : [],
  );
  const lines = quotes.map((quote, index) => ({
    quote,
    selection: selections[index]!,
  }));
  const firstBack = lines.find(
    ({ selection }) => selection.forTrip?.leg === 'back',
  );
  return (
    <Card testID="order">
      {lines.length === 1 ? (
        <ItemSummary {...quotes[0]!} selection={selections[0]!} />
      ) : folded && trip ? (
        <TripSummary
          trip={trip}
          quotes={quotes}
          onOpen={() => setOpened(true)}
        />
      ) : (
        groupLines(lines).map((group, index) => (
          <Fragment key={index}>
            {index > 0 && group[0] === firstBack && <Divider />}
            <LineGroup lines={group} />
          </Fragment>
        ))
      )}
      {[...conditions].map(condition => (
        <Text key={condition} size="label" ink="warning">
          {condition}
        </Text>
      ))}
      <Divider />
      {riderName ? <Fact label={t('payment.rider')} value={riderName} /> : null}
      <Fact
        strong
        label={
          lines.length > 1
            ? t('payment.totalOf', { count: lines.length })
            : t('common.total')
        }
        value={formatYen(totalOf(quotes))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  price: { flexShrink: 0 },
});
