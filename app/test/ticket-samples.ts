import { ticket, type Ticket } from '@railticket/contract';
import { withVersions } from '../src/modules/ticket/store/stored-ticket.util';
import written from './fixtures/device-cache-1.json';

const { tickets } = withVersions({
  tickets: JSON.parse(
    JSON.parse(written.storage['persist:ticketCache']).tickets,
  ),
});

/** 高知 → 後免, 10.4 km, on 1 April 2030. */
const oneway = ticket.parse(Object.values(tickets)[0]);

export const sampleId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** An unsigned ticket that is an order of its own. */
export const sampleTicket = (
  number: number,
  changes: Partial<Ticket> = {},
): Ticket => ({
  ...oneway,
  id: sampleId(number),
  order: { ticketIds: [sampleId(number)], totalYen: oneway.priceYen },
  signed: undefined,
  ...changes,
});
