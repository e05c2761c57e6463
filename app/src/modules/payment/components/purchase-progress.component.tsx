import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Notice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import {
  EmptyState,
  LoadingState,
} from '../../../shared/components/state.component';
import type { Progress } from '../store/pending-purchase.slice';

export interface ProgressProps extends Progress {
  online: boolean;
  /** The provider's page asks for a card, and not for an approval. */
  entersCard: boolean;
  onRetry: () => void;
  onApprove: () => void;
  onCancel: () => void;
}

/** What is known of a payment in flight. A retry is offered only once the server says it has none. */
export function PurchaseProgress(props: ProgressProps) {
  const { t } = useTranslation();
  const { stage, trouble, online, entersCard } = props;
  const silent = !online || trouble !== undefined;
  const cancel = (
    <Button
      look="quietDanger"
      label={t('payment.cancel')}
      onPress={props.onCancel}
    />
  );
  const silence = silent && (
    <Notice
      tone="warning"
      text={t(online ? 'payment.checkingSlow' : 'payment.checkingOffline')}
    />
  );

  switch (stage) {
    case 'sending':
      return <LoadingState text={t('payment.processing')} />;
    case 'cancelling':
      return silent ? (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('payment.cancelWaitsTitle')}
          text={t('payment.cancelWaits')}
        />
      ) : (
        <LoadingState text={t('payment.cancelling')} />
      );
    case 'unsent':
      return (
        <Column>
          <Notice
            tone="warning"
            title={t('payment.unsentTitle')}
            text={t('payment.unsent')}
          />
          <Button
            label={t('common.retry')}
            disabled={!online}
            onPress={props.onRetry}
          />
          {cancel}
        </Column>
      );
    case 'approving': {
      const words = entersCard ? 'enterCard' : 'approve';
      return (
        <Column>
          <Card>
            <EmptyState
              icon="shield-checkmark-outline"
              title={t(`payment.${words}Title`)}
              text={t(`payment.${words}`)}
            >
              <Button
                icon="open-outline"
                label={t(
                  entersCard ? 'payment.openCardPage' : 'payment.openApproval',
                )}
                onPress={props.onApprove}
              />
              {cancel}
            </EmptyState>
          </Card>
          {silence}
        </Column>
      );
    }
    default:
      return (
        <Column>
          <LoadingState text={t('payment.checking')} />
          {silence}
          {stage === 'waiting' && !silent && (
            <Notice text={t('payment.providerSlow')} />
          )}
          {(silent || stage === 'waiting') && cancel}
        </Column>
      );
  }
}
