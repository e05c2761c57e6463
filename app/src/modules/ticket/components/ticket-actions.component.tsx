import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../../shared/components/action-bar.component';
import { Button } from '../../../shared/components/button.component';
import { ConfirmSheet } from '../../../shared/components/sheet.component';
import { Row } from '../../../shared/components/stack.component';
import { useOnline } from '../../../shared/hooks/online.hook';
import type { TicketStanding } from '../hooks/ticket-standing.hook';
import { stamp } from '../services/ticket-outbox.service';

interface Props {
  ticketId: string;
  standing: TicketStanding;
  children: ReactNode;
}

/** Use and Refund, beneath the ticket. A stamped ticket has neither. */
export function TicketActions({ ticketId, standing, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const stamping = useMutation({
    mutationFn: () => stamp(ticketId),
    onSuccess: () => setAsking(false),
  });
  const usable = standing.state === 'unstamped';

  return (
    <>
      {standing.refundable && (
        <ActionBar>
          {children}
          <Row wrap>
            <Button
              look="quiet"
              label={t('ticket.refund.title')}
              disabled={!online}
              style={styles.refund}
              onPress={() => navigation.navigate('Refund', { ticketId })}
            />
            {usable && (
              <Button
                label={t('ticket.display.use')}
                style={styles.use}
                onPress={() => setAsking(true)}
              />
            )}
          </Row>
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
  use: { flexGrow: 4 },
});
