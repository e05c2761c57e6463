import type { SavedCard } from '@railticket/contract';
import { localDate } from '@railticket/rules';
import { selectZone } from '../../../core/clock.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useWording } from '../../../shared/hooks/wording.hook';

export interface NamedCard {
  id: string;
  name: string;
  /** Only where another card reads the same. */
  hint?: string;
}

const nameOf = ({ brand, last4 }: SavedCard) => `${brand} •••• ${last4}`;

export function useNamedCards(cards: SavedCard[] = []): NamedCard[] {
  const { t, date } = useWording();
  const zone = useAppSelector(selectZone);
  return cards.map(card => {
    const name = nameOf(card);
    const twins = cards.filter(other => nameOf(other) === name);
    const day = date(localDate(Date.parse(card.lastUsedAt), zone), 'full');
    const hint = t(twins[0] === card ? 'payment.usedLast' : 'payment.usedOn', {
      date: day,
    });
    return { id: card.id, name, hint: twins.length > 1 ? hint : undefined };
  });
}
