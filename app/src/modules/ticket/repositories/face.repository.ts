import type { Ticket } from '@railticket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { verifyFace } from '../services/ticket-face.service';
import { mendKey } from '../services/verifying-key.service';

/** The verified face of one of the rider's own tickets; null when its copy is refused. */
export function useFace({ id, ownerUserId, signed }: Ticket) {
  const face = useQuery({
    queryKey: ['face', id, ownerUserId, signed],
    queryFn: () => (signed ? verifyFace(signed, { id, ownerUserId }) : null),
    networkMode: 'always',
    staleTime: Infinity,
    // Each sync signs the ticket afresh, and the screen must not blink.
    placeholderData: keepPreviousData,
  });
  // A sync replaces a damaged copy, but the damage may be in the key.
  useQuery({
    queryKey: ['faceKey', signed],
    async queryFn({ client }) {
      const mended = await mendKey(signed!.keyId);
      if (mended) {
        await client.invalidateQueries({ queryKey: ['face'] });
      }
      return mended;
    },
    enabled: signed !== undefined && face.data === null,
  });
  return face;
}
