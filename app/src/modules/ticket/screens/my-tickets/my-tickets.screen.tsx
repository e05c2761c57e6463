import type { Ticket } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../../shared/components/button.component';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import { Pills } from '../../../../shared/components/pills.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { space } from '../../../../shared/theme/theme';
import { SessionNotice } from '../../../auth/components/session-notice.component';
import { OfflineBadge } from '../../components/offline-badge.component';
import { TicketCard } from '../../components/ticket-card.component';
import type { usePastTickets } from '../../repositories/ticket.repository';
import { useMyTicketsViewModel } from './my-tickets.view-model';

const drawTicket = ({ item }: { item: Ticket }) => <TicketCard ticket={item} />;

function OlderTickets({ pages }: { pages: ReturnType<typeof usePastTickets> }) {
  const { t } = useTranslation();
  return (
    <Loaded query={pages}>
      {() =>
        pages.hasNextPage && (
          <Column>
            <ErrorNotice error={pages.error} />
            <Button
              look="secondary"
              label={t('ticket.list.more')}
              disabled={pages.isPaused}
              busy={pages.isFetchingNextPage}
              onPress={() => pages.fetchNextPage()}
            />
          </Column>
        )
      }
    </Loaded>
  );
}

export default function MyTicketsScreen() {
  const { t } = useTranslation();
  const { tabs, list, older, buy } = useMyTicketsViewModel();
  const empty = () => (
    <EmptyState
      icon="ticket-outline"
      title={t(`ticket.list.empty.${tabs.value}`)}
      text={t(`ticket.list.emptyHint.${tabs.value}`)}
    >
      {tabs.value !== 'past' && (
        <Button
          label={t('ticket.list.buy')}
          disabled={!buy.enabled}
          onPress={buy.open}
        />
      )}
    </EmptyState>
  );
  return (
    <Screen
      unscrolled
      title={t('common.tabs.MyTickets')}
      besideTitle={<OfflineBadge />}
    >
      <FlatList
        data={list.tickets}
        renderItem={drawTicket}
        initialNumToRender={5}
        refreshing={list.refreshing}
        onRefresh={list.refresh}
        onEndReached={list.reachEnd}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column>
            <Pills
              tabs
              label={t('common.tabs.MyTickets')}
              value={tabs.value}
              onChange={tabs.change}
              options={tabs.options.map(option => ({
                ...option,
                label: t(`ticket.list.${option.value}`),
              }))}
            />
            <SessionNotice />
          </Column>
        }
        ListEmptyComponent={
          <Loaded<unknown> query={list.source}>{empty}</Loaded>
        }
        ListFooterComponent={older ? <OlderTickets pages={older} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingTop: space.xs, gap: space.lg },
});
