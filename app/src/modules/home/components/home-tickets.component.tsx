import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { ListCard } from '../../../shared/components/card.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { ErrorNotice } from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { LegCard } from '../../ticket/components/leg-card.component';
import type { HomeLegs } from '../hooks/home-legs.hook';

function NoTickets({ error, checking, retry }: HomeLegs['sync']) {
  const { t } = useTranslation();
  return error ? (
    <ErrorNotice error={error} onRetry={retry} />
  ) : (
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

/** One card a leg, the next one needed first. Passes have cards of their own. */
export function HomeTickets({ cards, total, empty, sync, seeAll }: HomeLegs) {
  const { t } = useTranslation();
  if (total === 0) {
    return empty ? <NoTickets {...sync} /> : null;
  }
  return (
    <Group title={t('ticket.home.title')}>
      {cards.map(({ key, ...card }) => (
        <LegCard key={key} {...card} />
      ))}
      {total > cards.length && (
        <Button
          look="quiet"
          label={t('ticket.home.seeAll', { total })}
          onPress={seeAll}
        />
      )}
    </Group>
  );
}
