import { useTranslation } from 'react-i18next';
import { Group } from '../../../shared/components/screen.component';
import { usePassCards } from '../hooks/pass-cards.hook';
import { PassCard } from './pass-card.component';

export function RenewalCards() {
  const { t } = useTranslation();
  const cards = usePassCards();
  return cards.length > 0 ? (
    <Group title={t('pass.passes')}>
      {cards.map(card => (
        <PassCard key={card.held.pass.id} {...card} />
      ))}
    </Group>
  ) : null;
}
