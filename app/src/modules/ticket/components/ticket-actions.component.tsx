import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../../shared/components/action-bar.component';
import { Button } from '../../../shared/components/button.component';
import { ConfirmSheet } from '../../../shared/components/sheet.component';
import { Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { MissingTicket } from '../hooks/missing-ticket.hook';
import type { Stamping } from '../hooks/stamping.hook';
import { MissingTicketOffer } from './missing-ticket-offer.component';

export interface RefundAction {
  enabled: boolean;
  open: () => void;
}

export function RefundButton({ enabled, open }: RefundAction) {
  const { t } = useTranslation();
  return (
    <Button
      look="quiet"
      style={styles.refund}
      label={t('ticket.refund.title')}
      disabled={!enabled}
      onPress={open}
    />
  );
}

interface Props {
  stamping: Stamping;
  refund?: RefundAction;
  missing?: MissingTicket;
}

/** Use with its confirmation, Refund beside it, and a ticket that the leg cannot do without. */
export function TicketActions({ stamping, refund, missing }: Props) {
  const { t, list, name, scope } = useWording();
  const { tickets, ask, sheet } = stamping;
  const usable = tickets.length > 0;
  const together = tickets.length > 1;
  return (
    <>
      {(usable || missing) && (
        <ActionBar>
          {missing && <MissingTicketOffer {...missing} />}
          {usable && (
            <Row wrap>
              {refund && <RefundButton {...refund} />}
              <Button
                label={t('ticket.display.use')}
                style={styles.use}
                onPress={ask}
              />
            </Row>
          )}
        </ActionBar>
      )}
      <ConfirmSheet
        {...sheet}
        title={t(
          together
            ? 'ticket.display.useTitleTogether'
            : 'ticket.display.useTitle',
        )}
        text={t(
          together ? 'ticket.display.useTogether' : 'ticket.display.useText',
        )}
        confirmLabel={t('ticket.display.useConfirm')}
      >
        {tickets.map(({ id, item }) => (
          <Text key={id} size="label" bold>
            {list([name(item), scope(item)])}
          </Text>
        ))}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  refund: { flexGrow: 1 },
  use: { flexGrow: 12 },
});
