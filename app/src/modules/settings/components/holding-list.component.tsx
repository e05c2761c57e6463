import type { Refusal, Ticket } from '@railticket/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Notice } from '../../../shared/components/notice.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';

/** A hundred cards at once would hold the screen up for seconds. */
const CARDS_AT_A_TIME = 10;

interface Holding {
  ticket: Ticket;
  refusal?: Refusal;
  /** Absent while offline. */
  refund?: () => void;
}

/** Tickets, each with Refund or the reason why there is none. */
export function HoldingList({ holdings }: { holdings: Holding[] }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [shown, setShown] = useState(CARDS_AT_A_TIME);

  function drawCard({ ticket, refusal, refund }: Holding) {
    return (
      <Card key={ticket.id} testID="holding">
        <ItemSummary {...ticket} />
        {refusal ? (
          <Notice tone="muted" text={errorText(refusal)} />
        ) : (
          <Button
            look="secondary"
            label={t('settings.deletion.refund')}
            disabled={!refund}
            onPress={() => refund?.()}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      {holdings.slice(0, shown).map(drawCard)}
      {holdings.length > shown && (
        <Button
          look="quiet"
          label={t('settings.deletion.more', { left: holdings.length - shown })}
          onPress={() => setShown(shown + CARDS_AT_A_TIME)}
        />
      )}
    </>
  );
}
