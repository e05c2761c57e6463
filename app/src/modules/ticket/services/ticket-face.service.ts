import { ed25519 } from '@noble/curves/ed25519.js';
import { fromHex } from '@exodus/bytes/hex.js';
import type { SignedTicket, TicketFace } from '@railticket/contract';
import { readPayload } from '../store/stored-ticket.util';
import { readKey } from './verifying-key.service';

// A run checks few signatures, so the library's table of multiples costs more than it saves.
ed25519.Point.BASE.precompute(1);

function isGenuine(signed: SignedTicket, publicKey: string) {
  try {
    return ed25519.verify(
      fromHex(signed.signature),
      new TextEncoder().encode(signed.payload),
      fromHex(publicKey),
    );
  } catch {
    // Not even the right shape.
    return false;
  }
}

/** The face that the server signed for this ticket and owner, or null. Fails only if the keychain does. */
export async function verifyFace(
  signed: SignedTicket,
  expected: Pick<TicketFace, 'id' | 'ownerUserId'>,
): Promise<TicketFace | null> {
  const publicKey = await readKey(signed.keyId);
  const face =
    publicKey !== null && isGenuine(signed, publicKey)
      ? readPayload(signed)
      : undefined;
  return face?.id === expected.id && face.ownerUserId === expected.ownerUserId
    ? face
    : null;
}
