import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import { ConfirmSheet } from '../../../../shared/components/sheet.component';
import { ErrorState } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import { HoldingList } from '../../components/holding-list.component';
import { useDeleteAccountViewModel } from './delete-account.view-model';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const {
    sync,
    waitingFor,
    obstacle,
    checkPayment,
    passes,
    tickets,
    deletion,
  } = useDeleteAccountViewModel();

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
          <HoldingList holdings={passes} />
        </Group>
      )}
      {tickets.length > 0 && (
        <Group title={t('settings.deletion.tickets')}>
          <Text size="label" ink="muted">
            {t('settings.deletion.ticketsText')}
          </Text>
          <HoldingList holdings={tickets} />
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
