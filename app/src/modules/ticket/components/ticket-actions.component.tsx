import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../shared/components/action-bar.component';
import { Button } from '../../../shared/components/button.component';
import { ConfirmSheet } from '../../../shared/components/sheet.component';
import { useOnline } from '../../../shared/hooks/online.hook';
import { stamp } from '../services/ticket-outbox.service';
import type { Companion } from '../utils/companion.util';
import { CompanionOffer } from './companion-offer.component';
import type { TicketState } from '../utils/ticket-state.util';

/** Beneath the ticket and out of the action bar, where a thumb at the gate would hit it. */
export function RefundButton({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      look="quiet"
      label={t('ticket.refund.title')}
      disabled={!useOnline()}
      onPress={() => navigation.navigate('Refund', { ticketId })}
    />
  );
}

interface Props {
  ticketId: string;
  state: TicketState;
  companion: Companion | undefined;
}

/** Use, with its confirmation, and the offer of the other ticket. */
export function TicketActions({ ticketId, state, companion }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const stamping = useMutation({
    mutationFn: () => stamp(ticketId),
    onSuccess: () => setAsking(false),
  });
  const usable = state === 'unstamped';

  return (
    <>
      {(usable || companion) && (
        <ActionBar>
          {companion && <CompanionOffer {...companion} />}
          {usable && (
            <Button
              label={t('ticket.display.use')}
              onPress={() => setAsking(true)}
            />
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
