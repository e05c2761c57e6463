import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import {
  ErrorNotice,
  Notice,
} from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { space } from '../../../shared/theme/theme';
import type { Wording } from '../../../shared/utils/wording.util';
import { daysAway, type RecentTrip } from '../utils/recent-trip.util';
import { ticketsOfTrip } from '../utils/trip-wording.util';
import type { BuyAgainModel, RepeatOffer } from './buy-again.view-model';

/** A trip or a discount ticket in two lines. */
function wordsOf(wording: Wording, recent: RecentTrip) {
  const { t, name, list, party, section, via } = wording;
  const { selection, ends, areas } = recent;
  const trip = selection.forTrip;
  const away = trip && daysAway(trip);
  return {
    title: ends
      ? section(ends.origin, ends.dest, !trip || away !== undefined)
      : areas.map(name).join(t('common.nameSeparator')),
    details: [
      list([
        trip
          ? t(`purchase.trip.tickets.${ticketsOfTrip(trip)}`)
          : name(recent.product),
        via(recent.via),
      ]),
      list([
        party(trip ?? selection),
        away === 0 && t('purchase.again.sameDay'),
        !!away && t('purchase.again.daysLater', { count: away }),
      ]),
    ].join('\n'),
  };
}

function RepeatCard(offer: RepeatOffer) {
  const { recent, riderName, error, same, back, backOn } = offer;
  const wording = useWording();
  const { t } = wording;
  const { ends } = recent;
  const { title, details } = wordsOf(wording, recent);
  const backLabel = backOn
    ? t('purchase.again.backOn', { date: wording.date(backOn, 'short') })
    : t('purchase.again.back');
  return (
    <Card testID="buy-again">
      {riderName ? (
        <Row>
          <Badge
            icon="person"
            label={t('purchase.again.forRider', { name: riderName })}
          />
        </Row>
      ) : null}
      <Column gap="none">
        <Text bold>{title}</Text>
        <Text size="label" ink="muted">
          {details}
        </Text>
      </Column>
      <Row wrap>
        <Button
          look="secondary"
          icon="refresh"
          label={t('purchase.again.same')}
          aria-label={t('purchase.again.sameLabel', { section: title })}
          style={styles.action}
          {...same}
        />
        {back && ends && (
          <Button
            look="secondary"
            icon="return-down-back"
            label={backLabel}
            aria-label={t('purchase.again.backLabel', {
              label: backLabel,
              section: wording.section(ends.dest, ends.origin),
            })}
            style={styles.action}
            {...back}
          />
        )}
      </Row>
      <ErrorNotice error={error} />
    </Card>
  );
}

/** Recent trips, one tap from Payment. Draws nothing until there is one. */
export function BuyAgain({ offers, failure, retry }: BuyAgainModel) {
  const { t } = useWording();
  return offers.length === 0 && !failure ? null : (
    <Group title={t('purchase.again.title')}>
      {offers.map(offer => (
        <RepeatCard key={offer.recent.key} {...offer} />
      ))}
      {failure && (
        <Notice tone="muted" text={t('purchase.again.loadFailed')}>
          <Button look="secondary" label={t('common.retry')} onPress={retry} />
        </Notice>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
