import type { Ticket } from '@railticket/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { stamp } from '../services/ticket-outbox.service';

/** Use, for the tickets of a leg that are still without a stamp. One confirmation stamps them all. */
export function useStamping(tickets: Ticket[]) {
  const [asking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: stamp,
    onSuccess: () => setAsking(false),
  });
  return {
    tickets,
    ask() {
      reset();
      setAsking(true);
    },
    sheet: {
      open: asking && (tickets.length > 0 || isPending),
      busy: isPending,
      error,
      onConfirm: () => mutate(tickets.map(({ id }) => id)),
      onClose: () => setAsking(false),
    },
  };
}

export type Stamping = ReturnType<typeof useStamping>;
