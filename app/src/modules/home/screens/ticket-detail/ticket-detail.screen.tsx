import type { Ticket } from '@railticket/contract';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Badge } from '../../../../shared/components/badge.component';
import { Button } from '../../../../shared/components/button.component';
import { Card, ListCard } from '../../../../shared/components/card.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import {
  Fact,
  ListRow,
} from '../../../../shared/components/list-row.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Row } from '../../../../shared/components/stack.component';
import { Loaded } from '../../../../shared/components/state.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { DisplayElsewhere } from '../../../auth/components/display-elsewhere.component';
import { PassActions } from '../../../pass/components/pass-actions.component';
import { usePassActionsViewModel } from '../../../pass/components/pass-actions.view-model';
import { MissingTicketOffer } from '../../../ticket/components/missing-ticket-offer.component';
import { MoneyNotes } from '../../../ticket/components/money-notes.component';
import { RefusalNotices } from '../../../ticket/components/refusal-notices.component';
import { StateBadge } from '../../../ticket/components/state-badge.component';
import { useOpenedTicket } from '../../../ticket/screens/opened-ticket.view-model';
import { OtherTickets } from '../../components/other-tickets.component';
import { useTicketDetailViewModel } from './ticket-detail.view-model';

const WaysOn = ({ pass }: { pass: Ticket }) => (
  <PassActions {...usePassActionsViewModel(pass)} />
);

function TicketDetail({ ticket }: { ticket: Ticket }) {
  const { t } = useWording();
  const {
    standing,
    facts,
    refused,
    missing,
    pass,
    trip,
    elsewhere,
    show,
    openReceipt,
    refund,
  } = useTicketDetailViewModel(ticket);
  const { state } = standing;
  return (
    <Screen
      footer={
        show && (
          <ActionBar>
            <Button
              icon="ticket"
              label={t(pass ? 'pass.show' : 'ticket.show')}
              onPress={show}
            />
          </ActionBar>
        )
      }
    >
      {state === 'refunding' && (
        <Notice tone="warning" text={t('ticket.refund.waitingHint')} />
      )}
      {elsewhere && <DisplayElsewhere {...elsewhere} />}
      <RefusalNotices {...refused} />
      {missing?.needed && <MissingTicketOffer {...missing} />}
      <Card>
        <Row wrap>
          <StateBadge state={state} />
          {ticket.demo && <Badge label={t('common.demo')} />}
        </Row>
        <ItemSummary {...ticket} />
        <MoneyNotes standings={[standing]} />
      </Card>
      <OtherTickets
        title={t('ticket.detail.sameLeg')}
        standings={trip.mates}
        onOpen={trip.open}
      />
      {pass && <WaysOn pass={ticket} />}
      {missing && !missing.needed && <MissingTicketOffer {...missing} />}
      {openReceipt && (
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
      )}
      <Card>
        {facts.map(fact => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Card>
      <OtherTickets
        title={t('ticket.detail.sameTrip')}
        standings={trip.others}
        onOpen={trip.open}
      />
    </Screen>
  );
}

export default function TicketDetailScreen({
  route,
}: ScreenProps<'TicketDetail'>) {
  return (
    <Loaded query={useOpenedTicket(route.params.ticketId)}>
      {ticket => <TicketDetail key={ticket.id} ticket={ticket} />}
    </Loaded>
  );
}
