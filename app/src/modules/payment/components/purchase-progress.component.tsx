import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { hasCode } from '../../../core/api-error.util';
import { selectSessionExpired } from '../../../core/session.slice';
import { Button } from '../../../shared/components/button.component';
import {
  ErrorNotice,
  Notice,
} from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import {
  EmptyState,
  LoadingState,
} from '../../../shared/components/state.component';
import { SessionNotice } from '../../auth/components/session-notice.component';
import type { PurchaseTracker } from '../hooks/purchase.hook';

/** What is known of a payment in flight. A retry is offered only once the server says it has none. */
export function PurchaseProgress({ tracker }: { tracker: PurchaseTracker }) {
  const { t } = useTranslation();
  const sessionExpired = useSelector(selectSessionExpired);
  const { progress, sending, error, unanswered, offline } = tracker;
  const cancel = (
    <Button
      look="quietDanger"
      label={t('payment.cancel')}
      onPress={tracker.cancel}
    />
  );

  if (sending) {
    return <LoadingState text={t('payment.processing')} />;
  }
  if (sessionExpired) {
    return <SessionNotice />;
  }
  if (progress?.stage === 'unsent') {
    return (
      <Column>
        <Notice
          tone="warning"
          title={t('payment.unsentTitle')}
          text={t('payment.unsent')}
        />
        {hasCode(error, 'tooManyRequests') && <ErrorNotice error={error} />}
        <Button label={t('common.retry')} onPress={tracker.retry} />
        {cancel}
      </Column>
    );
  }
  if (progress?.stage === 'waiting' && progress.approvalUrl) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('payment.approveTitle')}
        text={t('payment.approve')}
      >
        <Button
          icon="open-outline"
          label={t('payment.openApproval')}
          onPress={tracker.approve}
        />
        {cancel}
      </EmptyState>
    );
  }
  return (
    <Column>
      <LoadingState text={t('payment.checking')} />
      {(offline || unanswered || progress?.stage === 'waiting') && (
        <Notice
          tone="warning"
          text={t(offline ? 'payment.checkingOffline' : 'payment.checkingSlow')}
        />
      )}
      {progress?.stage === 'waiting' && cancel}
    </Column>
  );
}
