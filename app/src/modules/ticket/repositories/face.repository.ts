import type { Ticket } from '@railticket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { verifyFace } from '../services/ticket-face.service';

/** The verified face of one of the rider's own tickets; null when its copy is refused. */
export const useFace = ({ id, ownerUserId, signed }: Ticket) =>
  useQuery({
    queryKey: ['face', id, ownerUserId, signed],
    queryFn: () => (signed ? verifyFace(signed, { id, ownerUserId }) : null),
    networkMode: 'always',
    staleTime: Infinity,
    // Each sync signs the ticket afresh, and the screen must not blink.
    placeholderData: keepPreviousData,
  });
