import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { ErrorNotice } from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { space } from '../../../shared/theme/theme';
import { useBuyAgain, type RepeatOffer } from '../hooks/buy-again.hook';

function RepeatCard({ ticket, riderName, error, same, back }: RepeatOffer) {
  const { t, name, list, party, scope, section, via } = useWording();
  const { item } = ticket;
  const ends = item.section;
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
        <Text bold>{scope(item)}</Text>
        <Text size="label" ink="muted">
          {list([name(item), via(ends?.via ?? []), party(ticket)])}
        </Text>
      </Column>
      <Row wrap>
        <Button
          look="secondary"
          icon="refresh"
          label={t('purchase.again.same')}
          aria-label={t('purchase.again.sameLabel', { section: scope(item) })}
          style={styles.action}
          {...same}
        />
        {back && ends && (
          <Button
            look="secondary"
            icon="return-down-back"
            label={t('purchase.again.back')}
            aria-label={t('purchase.again.backLabel', {
              section: section(ends.dest, ends.origin),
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
export function BuyAgain() {
  const { t } = useWording();
  const offers = useBuyAgain();
  return offers.length === 0 ? null : (
    <Group title={t('purchase.again.title')}>
      {offers.map(offer => (
        <RepeatCard key={offer.ticket.id} {...offer} />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
