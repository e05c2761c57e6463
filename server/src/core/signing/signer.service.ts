import { sign } from 'node:crypto';
import type { SignedTicket, TicketFace } from '@railticket/contract';
import type { KeyRepository } from './key.repository';

export async function createSigner(keys: KeyRepository, now: number) {
  let key = await keys.ensure('ticket', now);
  return {
    sign(face: TicketFace): SignedTicket {
      const payload = JSON.stringify(face);
      const signature = sign(null, Buffer.from(payload), key.privateKey);
      return { keyId: key.id, payload, signature: signature.toString('hex') };
    },

    /** Picks up a rotation made from the command line. */
    async refresh() {
      if ((await keys.currentId('ticket')) !== key.id) {
        key = await keys.current('ticket');
      }
    },
  };
}

export type Signer = Awaited<ReturnType<typeof createSigner>>;
