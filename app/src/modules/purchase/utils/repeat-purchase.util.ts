import type { Ticket } from '@railticket/contract';
import { isPass } from '@railticket/rules';

const MAX_SHOWN = 3;

/** The same for a trip and its return, which one card offers together. */
function tripKey({
  productId,
  item,
  travellers,
  childCount,
  ownerUserId,
}: Ticket) {
  const { section } = item;
  const ends = [section?.origin.id, section?.dest.id].sort();
  const via = section?.via.map(({ id }) => id).sort();
  return JSON.stringify([
    productId,
    ends,
    via,
    travellers,
    childCount,
    ownerUserId,
  ]);
}

/** The latest different trips that were paid and kept, for the riders given. Passes renew instead. */
export function ticketsToRepeat(newestFirst: Ticket[], riderIds: string[]) {
  const byTrip = new Map<string, Ticket>();
  for (const ticket of newestFirst) {
    const kept = ['active', 'used', 'expired'].includes(ticket.status);
    if (kept && !isPass(ticket.kind) && riderIds.includes(ticket.ownerUserId)) {
      const key = tripKey(ticket);
      byTrip.set(key, byTrip.get(key) ?? ticket);
    }
  }
  return [...byTrip.values()].slice(0, MAX_SHOWN);
}
