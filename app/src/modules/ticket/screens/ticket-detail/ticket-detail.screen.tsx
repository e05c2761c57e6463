import type { Ticket } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Badge } from '../../../../shared/components/badge.component';
import { Button } from '../../../../shared/components/button.component';
import {
  Card,
  Divider,
  ListCard,
} from '../../../../shared/components/card.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import {
  Fact,
  ListRow,
} from '../../../../shared/components/list-row.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Row } from '../../../../shared/components/stack.component';
import { Loaded } from '../../../../shared/components/state.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { StateBadge } from '../../components/state-badge.component';
import { useTicket } from '../../repositories/ticket.repository';
import { useTicketDetailViewModel } from './ticket-detail.view-model';

function TicketDetail({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { state, facts, show, openReceipt, refund } =
    useTicketDetailViewModel(ticket);
  return (
    <Screen
      footer={
        show && (
          <ActionBar>
            <Button icon="ticket" label={t('ticket.show')} onPress={show} />
          </ActionBar>
        )
      }
    >
      {state === 'refunding' && (
        <Notice tone="warning" text={t('ticket.refund.waitingHint')} />
      )}
      <Card>
        <Row wrap>
          <StateBadge state={state} />
          {ticket.demo && <Badge label={t('common.demo')} />}
        </Row>
        <ItemSummary {...ticket} />
        <Divider />
        {facts.map(fact => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      <ListCard>
        <ListRow
          icon="receipt-outline"
          label={t('ticket.receipt.title')}
          onPress={openReceipt}
        />
        {refund && (
          <ListRow
            icon="arrow-undo-outline"
            label={t('ticket.refund.title')}
            hint={refund.online ? undefined : t('ticket.refund.offline')}
            disabled={!refund.online}
            onPress={refund.open}
          />
        )}
      </ListCard>
    </Screen>
  );
}

export default function TicketDetailScreen({
  route,
}: ScreenProps<'TicketDetail'>) {
  return (
    <Loaded query={useTicket(route.params.ticketId)}>
      {ticket => <TicketDetail ticket={ticket} />}
    </Loaded>
  );
}
