import type { Ticket } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { space } from '../../../shared/theme/theme';
import { useTicketStanding } from '../hooks/ticket-standing.hook';
import { isRideable } from '../utils/ticket-state.util';
import { Perforation } from './perforation.component';
import { StateBadge } from './state-badge.component';

/** A ticket in a list. It opens the ticket's details, and its stub leads to the gate or the receipt. */
export function TicketCard({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { own, state } = useTicketStanding(ticket);
  const params = { ticketId: ticket.id };
  return (
    <Card testID="ticket-card" style={styles.card}>
      <Tappable
        style={styles.body}
        onPress={() => navigation.navigate('TicketDetail', params)}
      >
        <Column grow>
          <ItemSummary {...ticket} />
        </Column>
        <Icon name="chevron-forward" size={18} ink="muted" />
      </Tappable>
      <Perforation />
      <Row wrap spread style={styles.stub}>
        <Row wrap style={styles.badges}>
          <StateBadge state={state} />
          {!own && (
            <Badge
              icon="person"
              label={
                ticket.holder
                  ? t('ticket.forRider', { name: ticket.holder.nameKanji })
                  : t('ticket.forDeletedRider')
              }
            />
          )}
          {own && ticket.payerUserId !== ticket.ownerUserId && (
            <Badge icon="gift" label={t('ticket.gift')} />
          )}
        </Row>
        {own && isRideable(state) ? (
          <Button
            icon="ticket"
            label={t('ticket.show')}
            onPress={() => navigation.navigate('TicketDisplay', params)}
          />
        ) : (
          <Button
            look="quiet"
            icon="receipt-outline"
            label={t('ticket.receipt.title')}
            style={styles.flush}
            onPress={() => navigation.navigate('Receipt', params)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  stub: { paddingVertical: space.md, paddingHorizontal: space.lg },
  badges: { flexShrink: 1 },
  flush: { paddingHorizontal: 0 },
});
