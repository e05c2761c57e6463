import type { Ticket } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import { ConfirmSheet } from '../../../../shared/components/sheet.component';
import { ErrorState } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { useErrorText } from '../../../../shared/hooks/error-text.hook';
import { useDeleteAccountViewModel } from './delete-account.view-model';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const {
    sync,
    online,
    waitingFor,
    obstacle,
    checkPayment,
    holdings,
    deletion,
  } = useDeleteAccountViewModel();
  const { passes, tickets } = holdings;

  function drawHolding(ticket: Ticket) {
    const refusal = holdings.refusalOf(ticket);
    return (
      <Card key={ticket.id} testID="holding">
        <ItemSummary {...ticket} />
        {refusal ? (
          <Notice tone="muted" text={errorText(refusal)} />
        ) : (
          <Button
            look="secondary"
            label={t('settings.deletion.refund')}
            disabled={!online}
            onPress={() => holdings.refund(ticket)}
          />
        )}
      </Card>
    );
  }

  const footer = (
    <ActionBar note={waitingFor && t(waitingFor)}>
      <Button
        look="danger"
        label={t('settings.deletion.action')}
        disabled={!deletion.ready}
        onPress={deletion.ask}
      />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      <Text>{t('settings.deletion.intro')}</Text>
      {sync.error && <ErrorState error={sync.error} onRetry={sync.refetch} />}
      {obstacle && (
        <Notice
          tone="warning"
          title={t('settings.deletion.blocked')}
          text={t(`errors.${obstacle}`)}
        >
          {obstacle === 'paymentInProgress' && (
            <Button
              look="secondary"
              label={t('settings.checkPayment')}
              onPress={checkPayment}
            />
          )}
        </Notice>
      )}
      {passes.length > 0 && (
        <Group title={t('settings.deletion.passes')}>
          {passes.map(drawHolding)}
        </Group>
      )}
      {tickets.length > 0 && (
        <Group title={t('settings.deletion.tickets')}>
          <Text size="label" ink="muted">
            {t('settings.deletion.ticketsText')}
          </Text>
          {tickets.map(drawHolding)}
        </Group>
      )}
      <ConfirmSheet
        open={deletion.confirming}
        danger
        title={t('settings.deletion.confirmTitle')}
        text={t('settings.deletion.confirmText', { email: deletion.email })}
        confirmLabel={t('settings.deletion.confirm')}
        busy={deletion.busy}
        error={deletion.error}
        onConfirm={deletion.confirm}
        onClose={deletion.cancel}
      >
        {tickets.length > 0 && (
          <Notice
            tone="warning"
            text={t('settings.deletion.losing', { count: tickets.length })}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
