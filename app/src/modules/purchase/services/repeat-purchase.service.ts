import type { Refusal, Selection, Ticket } from '@railticket/contract';
import { queryClient } from '../../../config/query-client';
import { ApiError } from '../../../core/api-error.util';
import { readToday } from '../../../core/clock.service';
import type { SectionParams } from '../../../shared/routes/purchase-routes.type';
import type { Checkout } from '../../../shared/routes/routes.type';
import { quoteQuery } from '../../payment/repositories/quote.repository';
import { saleRefusalOf } from '../../payment/utils/sale-refusal.util';
import { routesQuery } from '../repositories/sale.repository';
import { pathOf, routeAlong } from '../utils/route-path.util';

interface Repeat {
  ticket: Ticket;
  /** The return trip. */
  back: boolean;
  ownerUserId?: string;
}

// The rider is waiting on a button, so a lost connection must fail, not pause.
const AT_ONCE = { networkMode: 'always', staleTime: 0 } as const;

async function returnRouteId(
  originId: string,
  destId: string,
  routeId: string,
) {
  const [out, home] = await Promise.all([
    queryClient.fetchQuery({ ...routesQuery(originId, destId), ...AT_ONCE }),
    queryClient.fetchQuery({ ...routesQuery(destId, originId), ...AT_ONCE }),
  ]);
  const taken = out.routes.find(({ id }) => id === routeId);
  const reverse = taken && routeAlong(home.routes, pathOf(taken));
  if (!reverse) {
    throw new ApiError('routeNotAllowed');
  }
  return reverse.id;
}

async function selectionForToday({ ticket, back }: Repeat): Promise<Selection> {
  const { selection, item } = ticket;
  if (!back || selection.kind === 'discount' || !item.section) {
    return { ...selection, validFrom: readToday() };
  }
  const { origin, dest } = item.section;
  const routeId = await returnRouteId(origin.id, dest.id, selection.routeId);
  return { ...selection, routeId, validFrom: readToday() };
}

/** The earlier ticket for today, already priced for Payment; or why it is no longer sold. */
export async function prepareRepeat(
  repeat: Repeat,
): Promise<{ checkout: Checkout } | { refusal: Refusal }> {
  try {
    const selection = await selectionForToday(repeat);
    const checkout = { selection, ownerUserId: repeat.ownerUserId };
    await queryClient.fetchQuery({ ...quoteQuery(checkout), ...AT_ONCE });
    return { checkout };
  } catch (error) {
    const refusal = saleRefusalOf(error);
    if (!refusal) {
      throw error;
    }
    return { refusal };
  }
}

/** The choices of an earlier route ticket, to open Buy: section with. */
export function choicesOf({
  ticket,
  back,
  ownerUserId,
}: Repeat): SectionParams {
  const { kind, travellers, childCount, item } = ticket;
  const ends = [item.section?.origin, item.section?.dest];
  const [origin, dest] = back ? ends.reverse() : ends;
  return {
    origin,
    dest,
    ownerUserId,
    party: { travellers, childCount },
    ticket: kind === 'express' ? 'express' : 'oneway',
  };
}
