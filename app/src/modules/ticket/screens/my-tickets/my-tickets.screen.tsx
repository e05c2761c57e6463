import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../../../shared/components/button.component';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import { Pills } from '../../../../shared/components/pills.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { DisplayElsewhere } from '../../../auth/components/display-elsewhere.component';
import { SessionNotice } from '../../../auth/components/session-notice.component';
import { OfflineBadge } from '../../components/offline-badge.component';
import { LegCard } from '../../components/leg-card.component';
import { RefusalNotices } from '../../components/refusal-notices.component';
import type { usePastPages } from '../../repositories/ticket.repository';
import { styles } from './my-tickets.style';
import { useMyTicketsViewModel } from './my-tickets.view-model';

function OlderTickets({ pages }: { pages: ReturnType<typeof usePastPages> }) {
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
  const { online, notices, tabs, list, older, buy } = useMyTicketsViewModel();
  const empty = () => (
    <EmptyState
      icon="ticket-outline"
      title={t(`ticket.list.empty.${tabs.value}`)}
      text={t(`ticket.list.emptyHint.${tabs.value}`)}
    >
      {tabs.value !== 'past' && (
        <Button label={t('ticket.list.buy')} disabled={!online} onPress={buy} />
      )}
    </EmptyState>
  );
  return (
    <Screen
      unscrolled
      title={t('common.tabs.MyTickets')}
      besideTitle={!online && <OfflineBadge />}
    >
      <FlatList
        data={list.legs}
        renderItem={({ item }) => <LegCard {...list.cardOf(item)} />}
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
            {notices.lapsed && <SessionNotice {...notices.lapsed} />}
            {notices.elsewhere && <DisplayElsewhere {...notices.elsewhere} />}
            <RefusalNotices {...notices.refused} />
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
