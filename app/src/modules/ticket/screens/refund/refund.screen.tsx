import type { Ticket } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ConfirmSheet } from '../../../../shared/components/sheet.component';
import { Loaded } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { formatYen } from '../../../../shared/utils/format.util';
import { DisplayElsewhere } from '../../../auth/components/display-elsewhere.component';
import { RefusalNotices } from '../../components/refusal-notices.component';
import { useOpenedTicket } from '../opened-ticket.view-model';
import { RefundCard } from './refund-card.component';
import { useRefundViewModel } from './refund.view-model';

type Model = ReturnType<typeof useRefundViewModel>;

function Footer({
  list,
  outcome,
  elsewhere,
  start,
  close,
  openReceipt,
}: Model) {
  const { t } = useTranslation();
  if (outcome.done) {
    return (
      <ActionBar>
        <Button
          look="secondary"
          label={t('ticket.receipt.title')}
          onPress={openReceipt}
        />
        <Button label={t('ticket.refund.finish')} onPress={close} />
      </ActionBar>
    );
  }
  const several = list.rows.length > 1;
  const note = several ? t('ticket.refund.total') : undefined;
  return (
    !elsewhere && (
      <ActionBar
        priceYen={several ? (list.totalYen ?? 0) : undefined}
        note={start.online ? note : t('ticket.refund.offline')}
      >
        <Button
          look="danger"
          label={
            start.count > 1
              ? t('ticket.refund.startMany', { tickets: start.count })
              : t('ticket.refund.start')
          }
          disabled={!start.enabled}
          onPress={start.ask}
        />
      </ActionBar>
    )
  );
}

function Refund({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const model = useRefundViewModel(ticket);
  const { list, outcome, elsewhere, confirmation } = model;
  const nothingBack = list.totalYen === 0;
  const nothingBackNotice = nothingBack && !outcome.done && (
    <Notice
      tone="warning"
      title={t('ticket.refund.nothingBack')}
      text={t('ticket.refund.nothingBackHint')}
    />
  );

  return (
    <Screen footer={<Footer {...model} />}>
      {outcome.done ? (
        <Notice
          tone={outcome.withStaff ? 'warning' : 'success'}
          title={t(
            outcome.withStaff ? 'ticket.refund.accepted' : 'ticket.refund.done',
          )}
          text={t(
            nothingBack
              ? 'ticket.refund.doneNothing'
              : outcome.withStaff
                ? 'ticket.refund.withStaffHint'
                : 'ticket.refund.doneHint',
          )}
        />
      ) : (
        elsewhere && <DisplayElsewhere {...elsewhere} />
      )}
      {outcome.waiting && (
        <Notice
          tone="warning"
          title={t('ticket.refund.waiting')}
          text={t('ticket.refund.waitingHint')}
        />
      )}
      <RefusalNotices refusals={outcome.refusals} />
      <ErrorNotice error={outcome.error} />
      {nothingBackNotice}
      {list.chooseAll && (
        <Button
          look="secondary"
          label={t('ticket.refund.wholeTrip', { tickets: list.rows.length })}
          onPress={list.chooseAll}
        />
      )}
      {list.rows.map(row => (
        <RefundCard
          key={row.standing.ticket.id}
          alone={list.rows.length === 1}
          {...row}
        />
      ))}
      {!!list.totalYen && !outcome.withStaff && (
        <Text size="label" ink="muted">
          {t(
            list.gift ? 'ticket.refund.toPayer' : 'ticket.refund.toYourMethod',
          )}
        </Text>
      )}
      {confirmation && (
        <ConfirmSheet
          open
          danger
          title={
            confirmation.count > 1
              ? t('ticket.refund.confirmMany', { tickets: confirmation.count })
              : t('ticket.refund.confirmTitle')
          }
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
    <Loaded query={useOpenedTicket(route.params.ticketId)}>
      {ticket => <Refund ticket={ticket} />}
    </Loaded>
  );
}
