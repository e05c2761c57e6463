import type { Ticket } from '@railticket/contract';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Badge } from '../../../../shared/components/badge.component';
import { Button } from '../../../../shared/components/button.component';
import { Card, Divider } from '../../../../shared/components/card.component';
import { Fact } from '../../../../shared/components/list-row.component';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Loaded } from '../../../../shared/components/state.component';
import { Text } from '../../../../shared/components/text.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import type { ReceiptText } from '../../utils/receipt-text.util';
import { useOpenedTicket } from '../opened-ticket.view-model';
import { styles } from './receipt.style';
import { useReceiptViewModel } from './receipt.view-model';

const SHARE =
  Platform.OS === 'web'
    ? ({ icon: 'download-outline', label: 'ticket.receipt.download' } as const)
    : ({ icon: 'share-outline', label: 'ticket.receipt.share' } as const);

const ReceiptCard = ({
  amount,
  tax,
  refunded,
  demo,
  sections,
}: ReceiptText) => (
  <Card testID="receipt">
    <Column gap="xs" style={styles.amount}>
      {refunded && <Badge tone="danger" label={refunded} />}
      <Text size="display" maxScale={1.2}>
        {amount}
      </Text>
      <Text size="label" ink="muted" centred>
        {tax}
      </Text>
      {demo && <Badge label={demo} />}
    </Column>
    {sections.map((lines, index) => (
      <Fragment key={index}>
        <Divider />
        {lines.map(line => (
          <Fact key={line.label} {...line} />
        ))}
      </Fragment>
    ))}
  </Card>
);

function Receipts({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { texts, pdf } = useReceiptViewModel(ticket);
  const several = pdf && pdf.count > 1;
  return (
    <Screen
      footer={
        pdf && (
          <ActionBar
            note={
              several
                ? t('ticket.receipt.wholeTrip', { receipts: pdf.count })
                : undefined
            }
          >
            <ErrorNotice error={pdf.error} />
            <Button
              icon={SHARE.icon}
              label={t(SHARE.label)}
              busy={pdf.busy}
              onPress={pdf.share}
            />
          </ActionBar>
        )
      }
    >
      <Loaded query={texts}>
        {all => all.map((text, at) => <ReceiptCard key={at} {...text} />)}
      </Loaded>
    </Screen>
  );
}

export default function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  return (
    <Loaded query={useOpenedTicket(route.params.ticketId)}>
      {ticket => <Receipts ticket={ticket} />}
    </Loaded>
  );
}
