import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useNamedCards, type NamedCard } from '../../hooks/named-cards.hook';
import { forgetCard, useCards } from '../../repositories/card.repository';

export function useCardsViewModel() {
  const [card, setCard] = useState<NamedCard>();
  const forget = useMutation({
    mutationFn: forgetCard,
    onSuccess: () => setCard(undefined),
  });
  const query = useCards();
  return {
    query,
    saved: useNamedCards(query.data?.cards),
    removal: {
      card,
      busy: forget.isPending,
      error: forget.error,
      ask(next?: NamedCard) {
        forget.reset();
        setCard(next);
      },
      confirm: () => card && forget.mutate(card.id),
    },
  };
}
