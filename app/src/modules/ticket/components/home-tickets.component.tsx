import { isPass } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { ListCard } from '../../../shared/components/card.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { ErrorNotice } from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { hasCode } from '../../../core/api-error.util';
import { useOwnTickets } from '../hooks/own-tickets.hook';
import { useSyncQuery } from '../repositories/ticket.repository';
import { bySoonestStart } from '../utils/ticket-order.util';
import { TicketCard } from './ticket-card.component';

const MOST_ON_HOME = 3;

/** An empty cache proves nothing until the server has answered. */
function NoTickets() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useSyncQuery();
  const unknown = data === undefined;
  if (unknown && error) {
    return hasCode(error, 'unauthenticated') ? null : (
      <ErrorNotice error={error} onRetry={refetch} />
    );
  }
  const checking = unknown && isFetching;
  return (
    <ListCard>
      <ListRow
        icon="ticket-outline"
        disabled
        label={t(checking ? 'ticket.home.checking' : 'ticket.home.empty')}
        hint={t('ticket.home.emptyHint')}
      />
    </ListCard>
  );
}

/** The rider's tickets, soonest first. Their passes have cards of their own. */
export function HomeTickets() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = useOwnTickets();
  const tickets = own.filter(ticket => !isPass(ticket)).sort(bySoonestStart);
  if (tickets.length === 0) {
    return own.length === 0 ? <NoTickets /> : null;
  }
  return (
    <Group title={t('ticket.home.title')}>
      {tickets.slice(0, MOST_ON_HOME).map(ticket => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
      {tickets.length > MOST_ON_HOME && (
        <Button
          look="quiet"
          label={t('ticket.home.seeAll', { total: tickets.length })}
          onPress={() => navigation.navigate('Tabs', { screen: 'MyTickets' })}
        />
      )}
    </Group>
  );
}
