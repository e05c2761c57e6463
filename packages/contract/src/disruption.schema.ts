import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, named, uuid } from './common.schema';
import { operator } from './network.schema';

export const disruption = z.object({
  id: uuid,
  lines: z.array(named.extend({ id: z.string(), operator })),
  /** Both included. */
  firstDate: calendarDate,
  lastDate: calendarDate,
  notice: z.string(),
  /** The Japanese notice, where staff wrote no English one. */
  noticeEn: z.string(),
  /** The last day on which a ticket that it covers refunds in full. */
  refundUntil: calendarDate,
});
export type Disruption = z.infer<typeof disruption>;

export const listDisruptions = {
  method: 'GET',
  path: '/disruptions',
  summary: 'List the disruptions of today and later, earliest first',
  open: true,
  reply: z.object({ disruptions: z.array(disruption) }),
} as const satisfies Call;
