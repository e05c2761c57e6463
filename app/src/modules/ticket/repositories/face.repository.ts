import type { Ticket } from '@railticket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../config/query-client';
import { readAutoDisplayPass } from '../services/auto-display.service';
import { checkCopy, checkStoredCopies } from '../services/stored-copy.service';
import { mendKey } from '../services/verifying-key.service';
import { ticketKeys } from './ticket-keys.constant';

const onDeviceOnce = { networkMode: 'always', staleTime: Infinity } as const;

/** Once in a run, whichever screen asks first. */
export const useStoredCopyCheck = (enabled = true) =>
  useQuery({
    ...onDeviceOnce,
    queryKey: ticketKeys.storedCopies,
    queryFn: checkStoredCopies,
    enabled,
  });

const faceQuery = (ticket: Ticket) => ({
  ...onDeviceOnce,
  queryKey: ticketKeys.face(ticket),
  queryFn: () => checkCopy(ticket),
});

/** Starts before the first render, so that the pass need not be drawn twice. */
export function verifyOpeningPass() {
  const pass = readAutoDisplayPass();
  if (pass) {
    queryClient.prefetchQuery(faceQuery(pass));
  }
}

/** The verified face of one of the rider's own tickets; null when its copy is refused. */
export function useFace(ticket: Ticket) {
  const face = useQuery({
    ...faceQuery(ticket),
    enabled: ticket.signed !== undefined,
    // Each sync signs the ticket afresh, and the screen must not blink.
    placeholderData: keepPreviousData,
  });
  // The ticket being shown comes first, then those behind its tabs.
  useStoredCopyCheck(face.data !== undefined);

  // A sync replaces a damaged copy, but the damage may be in the key.
  const keyId = ticket.signed?.keyId;
  useQuery({
    queryKey: ticketKeys.key(keyId),
    async queryFn({ client }) {
      const mended = await mendKey(keyId!);
      if (mended) {
        await client.invalidateQueries({ queryKey: ticketKeys.faces });
      }
      return mended;
    },
    enabled: keyId !== undefined && face.data === null,
  });
  return face;
}
