import type { SavedCard } from '@railticket/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { forgetCard, useCards } from '../../repositories/card.repository';

export function useCardsViewModel() {
  const [card, setCard] = useState<SavedCard>();
  const forget = useMutation({
    mutationFn: forgetCard,
    onSuccess: () => setCard(undefined),
  });
  return {
    cards: useCards(),
    removal: {
      card,
      busy: forget.isPending,
      error: forget.error,
      ask(next?: SavedCard) {
        forget.reset();
        setCard(next);
      },
      confirm: () => card && forget.mutate(card.id),
    },
  };
}
