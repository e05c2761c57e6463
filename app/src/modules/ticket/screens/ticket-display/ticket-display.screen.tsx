import type { Ticket } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../../../shared/components/badge.component';
import { IconButton } from '../../../../shared/components/button.component';
import { Row } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { OfflineBadge } from '../../components/offline-badge.component';
import { TicketSwitcher } from '../../components/ticket-switcher.component';
import { OwnTicket } from './own-ticket.component';
import {
  useOwnTicketViewModel,
  type OwnTicketProps,
} from './own-ticket.view-model';
import { useStyles } from './ticket-display.style';
import { useTicketDisplayViewModel } from './ticket-display.view-model';

const Own = (props: OwnTicketProps) => (
  <OwnTicket {...useOwnTicketViewModel(props)} />
);

export default function TicketDisplayScreen({
  route: { params },
}: ScreenProps<'TicketDisplay'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { shown, online, switcher, close, openDetail } =
    useTicketDisplayViewModel(params);

  const draw = (ticket: Ticket) =>
    shown.isOwn(ticket) ? (
      <Own
        key={ticket.id}
        ticket={ticket}
        leg={shown.leg}
        justBought={shown.justBought}
      />
    ) : (
      <EmptyState
        icon="person-outline"
        title={t('ticket.display.notYours')}
        text={t('ticket.display.notYoursHint')}
      />
    );

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Row style={styles.bar}>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
        <Row grow wrap style={styles.badges}>
          {shown.justBought && (
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={t('ticket.display.bought')}
            />
          )}
          {!online && <OfflineBadge />}
        </Row>
        <IconButton
          icon="information-circle-outline"
          label={t('ticket.detail.title')}
          onPress={openDetail}
        />
      </Row>
      <TicketSwitcher {...switcher} />
      <Loaded query={shown.query}>{draw}</Loaded>
    </View>
  );
}
