import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../../shared/components/action-bar.component';
import { Button } from '../../../shared/components/button.component';
import { ConfirmSheet } from '../../../shared/components/sheet.component';
import { Row } from '../../../shared/components/stack.component';
import { useOnline } from '../../../shared/hooks/online.hook';
import { stamp } from '../services/ticket-outbox.service';
import type { Companion } from '../utils/companion.util';
import { CompanionOffer } from './companion-offer.component';

export function RefundButton({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      look="quiet"
      style={styles.refund}
      label={t('ticket.refund.title')}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('Refund', { ticketId })}
    />
  );
}

interface Props {
  ticketId: string;
  usable: boolean;
  refundable: boolean;
  companion: Companion | undefined;
}

/** Use with its confirmation, Refund beside it, and the offer of the other ticket. */
export function TicketActions({
  ticketId,
  usable,
  refundable,
  companion,
}: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const stamping = useMutation({
    mutationFn: () => stamp(ticketId),
    onSuccess: () => setAsking(false),
  });

  return (
    <>
      {(usable || companion) && (
        <ActionBar>
          {companion && <CompanionOffer {...companion} />}
          {usable && (
            <Row wrap>
              {refundable && <RefundButton ticketId={ticketId} />}
              <Button
                label={t('ticket.display.use')}
                style={styles.use}
                onPress={() => setAsking(true)}
              />
            </Row>
          )}
        </ActionBar>
      )}
      <ConfirmSheet
        open={asking && (usable || stamping.isPending)}
        title={t('ticket.display.useTitle')}
        text={t('ticket.display.useText')}
        confirmLabel={t('ticket.display.useConfirm')}
        busy={stamping.isPending}
        error={stamping.error}
        onConfirm={stamping.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  refund: { flexGrow: 1 },
  use: { flexGrow: 12 },
});
