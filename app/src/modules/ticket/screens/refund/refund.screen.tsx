import type { Ticket } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../../core/api-error.util';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ConfirmSheet } from '../../../../shared/components/sheet.component';
import { Loaded } from '../../../../shared/components/state.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { formatYen } from '../../../../shared/utils/format.util';
import { RefundLines } from '../../components/refund-lines.component';
import { useTicket } from '../../repositories/ticket.repository';
import { useRefundViewModel } from './refund.view-model';

function Refund({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { sum, outcome, start, confirmation, close, openReceipt } =
    useRefundViewModel(ticket);
  const nothingBack = sum.data?.returnedYen === 0;
  const nothingBackNotice = nothingBack && !outcome.done && (
    <Notice
      tone="warning"
      title={t('ticket.refund.nothingBack')}
      text={t('ticket.refund.nothingBackHint')}
    />
  );

  const footer = outcome.done ? (
    <ActionBar>
      <Button
        look="secondary"
        label={t('ticket.receipt.title')}
        onPress={openReceipt}
      />
      <Button label={t('ticket.refund.finish')} onPress={close} />
    </ActionBar>
  ) : (
    <ActionBar note={start.online ? undefined : t('ticket.refund.offline')}>
      <Button
        look="danger"
        label={t('ticket.refund.start')}
        disabled={!start.enabled}
        onPress={start.ask}
      />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      {outcome.done && (
        <Notice
          tone="success"
          title={t('ticket.refund.done')}
          text={t(
            nothingBack
              ? 'ticket.refund.doneNothing'
              : 'ticket.refund.doneHint',
          )}
        />
      )}
      {outcome.waiting && (
        <Notice
          tone="warning"
          title={t('ticket.refund.waiting')}
          text={t('ticket.refund.waitingHint')}
        />
      )}
      {hasCode(outcome.error, 'priceChanged') ? (
        <Notice tone="warning" text={t('ticket.refund.changed')} />
      ) : (
        <ErrorNotice error={outcome.error} />
      )}
      <Card>
        <ItemSummary {...ticket} />
      </Card>
      {nothingBackNotice}
      <Loaded query={sum}>
        {data => <RefundLines ticket={ticket} sum={data} />}
      </Loaded>
      {confirmation && (
        <ConfirmSheet
          open
          danger
          title={t('ticket.refund.confirmTitle')}
          text={t('ticket.refund.confirmText', {
            amount: formatYen(confirmation.returnedYen),
          })}
          confirmLabel={t('ticket.refund.confirm')}
          busy={confirmation.busy}
          onConfirm={confirmation.confirm}
          onClose={confirmation.cancel}
        >
          {nothingBackNotice}
        </ConfirmSheet>
      )}
    </Screen>
  );
}

export default function RefundScreen({ route }: ScreenProps<'Refund'>) {
  return (
    <Loaded query={useTicket(route.params.ticketId)}>
      {ticket => <Refund ticket={ticket} />}
    </Loaded>
  );
}
