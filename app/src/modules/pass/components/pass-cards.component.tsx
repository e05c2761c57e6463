import { useTranslation } from 'react-i18next';
import { Group } from '../../../shared/components/screen.component';
import { PassCard } from './pass-card.component';
import type { PassCardProps } from './pass-cards.view-model';

export function PassCards({ cards }: { cards: PassCardProps[] }) {
  const { t } = useTranslation();
  return cards.length > 0 ? (
    <Group title={t('pass.passes')}>
      {cards.map(card => (
        <PassCard key={card.held.pass.id} {...card} />
      ))}
    </Group>
  ) : null;
}
