import { isPass } from '@railticket/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { space } from '../../../shared/theme/theme';
import type { Standing } from '../hooks/ticket-standing.hook';
import type { HeldLeg } from '../utils/leg-order.util';
import { LegSummary } from './leg-summary.component';
import { MoneyNotes } from './money-notes.component';
import { Perforation } from './perforation.component';
import { StateBadge } from './state-badge.component';

export interface LegCardProps {
  leg: HeldLeg['leg'];
  standings: Standing[];
  onOpen: () => void;
  onShow?: () => void;
  /** Given while a disruption refunds the leg in full. */
  onRefund?: () => void;
  onReceipt?: () => void;
}

function WhoseBadge({ own, ticket }: Standing) {
  const { t } = useTranslation();
  if (own) {
    return ticket.payerUserId === ticket.ownerUserId ? null : (
      <Badge icon="gift" label={t('ticket.gift')} />
    );
  }
  return (
    <Badge
      icon="person"
      label={
        ticket.holder
          ? t('ticket.forRider', { name: ticket.holder.nameKanji })
          : t('ticket.forDeletedRider')
      }
    />
  );
}

function StubAction({ standings, onShow, onRefund, onReceipt }: LegCardProps) {
  const { t } = useTranslation();
  if (onShow) {
    const pass = standings.some(({ ticket }) => isPass(ticket));
    return (
      <Button
        icon="ticket"
        label={t(pass ? 'pass.show' : 'ticket.show')}
        onPress={onShow}
      />
    );
  }
  if (onRefund) {
    return (
      <Button
        look="secondary"
        label={t('ticket.refund.title')}
        onPress={onRefund}
      />
    );
  }
  return (
    onReceipt && (
      <Button
        look="quiet"
        icon="receipt-outline"
        label={t('ticket.receipt.title')}
        style={styles.flush}
        onPress={onReceipt}
      />
    )
  );
}

/** A leg's tickets in a list. It opens their details, and its stub leads to the gate, the refund or the receipt. */
export function LegCard(card: LegCardProps) {
  const { leg, standings, onOpen } = card;
  const states = new Set(standings.map(({ state }) => state));
  // Only a fare ends as used. Its express expires, though they were ridden together.
  if (states.has('used')) {
    states.delete('expired');
  }
  return (
    <Card testID="ticket-card" style={styles.card}>
      <Tappable style={styles.body} onPress={onOpen}>
        <Column grow gap="xs">
          <LegSummary leg={leg} tickets={standings.map(each => each.ticket)} />
          <MoneyNotes standings={standings} />
        </Column>
        <Icon name="chevron-forward" size={18} ink="muted" />
      </Tappable>
      <Perforation />
      <Row wrap spread style={styles.stub}>
        <Row wrap style={styles.badges}>
          {[...states].map(state => (
            <StateBadge key={state} state={state} />
          ))}
          <WhoseBadge {...standings[0]!} />
        </Row>
        <StubAction {...card} />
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
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  stub: { paddingVertical: space.md, paddingHorizontal: space.lg },
  badges: { flexShrink: 1 },
  flush: { paddingHorizontal: 0 },
});
