import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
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
import { useReceiptViewModel } from './receipt.view-model';

const SHARE =
  Platform.OS === 'web'
    ? ({ icon: 'download-outline', label: 'ticket.receipt.download' } as const)
    : ({ icon: 'share-outline', label: 'ticket.receipt.share' } as const);

const drawReceipt = ({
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

export default function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { text, pdf } = useReceiptViewModel(route.params.ticketId);
  return (
    <Screen
      footer={
        pdf && (
          <ActionBar>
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
      <Loaded query={text}>{drawReceipt}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'center' } });
