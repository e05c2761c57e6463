import type { Ticket, Trip } from '@railticket/contract';
import { ON_SALE } from '../../../core/core-keys.constant';

type Versioned = Pick<Ticket, 'id' | 'version'>;

/** A key that holds a ticket's version makes any change to the ticket a new question. */
export const ticketKeys = {
  all: ['tickets'],
  sync: ['tickets', 'sync'],
  past: ['tickets', 'past'],
  one: (id: string) => ['tickets', 'one', id],
  faces: ['tickets', 'face'],
  storedCopies: ['tickets', 'face', 'stored'],
  face: ({ id, ownerUserId, signed }: Ticket) => [
    ...ticketKeys.faces,
    { id, ownerUserId, signed },
  ],
  key: (keyId?: string) => ['tickets', 'key', keyId],
  options: (trip: Trip | undefined, heldIds: string[]) => [
    ON_SALE,
    'besideHeld',
    { trip, heldIds },
  ],
  refundSum: ({ id, version }: Versioned) => ['tickets', 'refund', id, version],
  receipts: (ids: string[], versions: number[]) => [
    'tickets',
    'receipts',
    { ids, versions },
  ],
} as const;
