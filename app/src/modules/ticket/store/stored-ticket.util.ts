import {
  ticket as ticketSchema,
  ticketFace,
  type SignedTicket,
  type Ticket,
} from '@railticket/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import * as z from 'zod';
import { unparsedById } from '../../../core/stored-slice.util';

/** What a signed copy says, before its signature is checked. */
export const readPayload = weakMapMemoize(({ payload }: SignedTicket) => {
  try {
    return ticketFace.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
});

/** Where a ticket is signed, every screen says what the signature covers, and not what lies beside it. */
function asSigned(ticket: Ticket): Ticket {
  const face = ticket.signed && readPayload(ticket.signed);
  if (!face) {
    return ticket;
  }
  const { number, selection, item, validFrom, validTo, priceYen } = face;
  return { ...ticket, number, selection, item, validFrom, validTo, priceYen };
}

/** Undefined for a damaged entry. Each is parsed once, so the others stay the same objects when one changes. */
export const readEntry = weakMapMemoize((entry: unknown) => {
  const ticket = ticketSchema.safeParse(entry).data;
  return ticket && asSigned(ticket);
});

const firstFormatTicket = z.looseObject({ id: z.string(), priceYen: z.int() });

/** From format 1, where each ticket was an order of its own and had no version. */
export function withVersions({ tickets, ...others }: Record<string, unknown>) {
  const entries = Object.entries(unparsedById.safeParse(tickets).data ?? {});
  return {
    listed: true,
    ...others,
    tickets: Object.fromEntries(
      entries.map(([id, entry]) => {
        const old = firstFormatTicket.safeParse(entry).data;
        const order = old && { ticketIds: [id], totalYen: old.priceYen };
        return [
          id,
          {
            version: 0,
            order,
            continuesTicketId: null,
            replacesTicketId: null,
            // A damaged format mark sends a newer cache here too.
            ...old,
          },
        ];
      }),
    ),
  };
}
