import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/button.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Column } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { DisplayElsewhere } from '../../../auth/components/display-elsewhere.component';
import { FittedPage } from '../../components/face/fitted-page.component';
import { MissingTicketOffer } from '../../components/missing-ticket-offer.component';
import { MoneyNotes } from '../../components/money-notes.component';
import { RefusalNotices } from '../../components/refusal-notices.component';
import {
  ShownTicket,
  type ShownTicketProps,
} from '../../components/shown-ticket.component';
import {
  RefundButton,
  TicketActions,
} from '../../components/ticket-actions.component';
import type { OwnTicketModel } from './own-ticket.view-model';
import { useStyles } from './ticket-display.style';

function NoCopy({
  elsewhere,
  damaged,
  online,
  retry,
}: OwnTicketModel['lacking']) {
  const { t } = useTranslation();
  const styles = useStyles();
  return elsewhere ? (
    <View style={styles.notice}>
      <DisplayElsewhere {...elsewhere} />
    </View>
  ) : (
    <EmptyState
      icon="close-circle-outline"
      title={t('ticket.display.refused')}
      text={t(
        damaged ? 'ticket.display.refusedHint' : 'ticket.display.unsignedHint',
      )}
    >
      <Button
        look="secondary"
        label={t('common.retry')}
        disabled={!online}
        onPress={retry}
      />
    </EmptyState>
  );
}

export function OwnTicket(model: OwnTicketModel) {
  const { t, date } = useWording();
  const { paper, standing, stamping, missing, refund, notes, lacking } = model;

  const draw = (shown: ShownTicketProps) => (
    <>
      <FittedPage
        paper={
          <Column gap="sm">
            <RefusalNotices {...notes.refused} />
            {notes.coveredUntil && (
              <Notice
                tone="success"
                text={t('ticket.display.coveredUntil', {
                  date: date(notes.coveredUntil),
                })}
              />
            )}
            <ShownTicket {...shown} />
          </Column>
        }
      >
        <MoneyNotes standings={[standing]} />
        {missing && !missing.needed && <MissingTicketOffer {...missing} />}
        {refund && stamping.tickets.length === 0 && (
          <RefundButton {...refund} />
        )}
      </FittedPage>
      <TicketActions
        stamping={stamping}
        refund={refund}
        missing={missing?.needed ? missing : undefined}
      />
    </>
  );
  return (
    <Loaded query={paper}>
      {shown => (shown ? draw(shown) : <NoCopy {...lacking} />)}
    </Loaded>
  );
}
