import type { Ticket } from '@railticket/contract';
import { refundRefusal } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Notice } from '../../../shared/components/notice.component';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useOnline } from '../../../shared/hooks/online.hook';

/** A hundred cards at once would hold the screen up for seconds. */
const CARDS_AT_A_TIME = 10;

/** Tickets, each with Refund or the reason why there is none. */
export function HoldingList({ tickets }: { tickets: Ticket[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const today = useToday();
  const online = useOnline();
  const [shown, setShown] = useState(CARDS_AT_A_TIME);

  function drawCard(ticket: Ticket) {
    const refusal = refundRefusal(ticket, today);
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
            onPress={() =>
              navigation.navigate('Refund', { ticketId: ticket.id })
            }
          />
        )}
      </Card>
    );
  }

  return (
    <>
      {tickets.slice(0, shown).map(drawCard)}
      {tickets.length > shown && (
        <Button
          look="quiet"
          label={t('settings.deletion.more', { left: tickets.length - shown })}
          onPress={() => setShown(shown + CARDS_AT_A_TIME)}
        />
      )}
    </>
  );
}
