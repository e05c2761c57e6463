import * as z from 'zod';
import type { Call } from './call.util';

export const NODE_FAULTS = ['cannotWrite', 'clockOff'] as const;
export type NodeFault = (typeof NODE_FAULTS)[number];

export const getHealth = {
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 while this node can read its database',
  open: true,
  /** A node with `faults` still shows riders their tickets, so it stays in service. */
  reply: z.object({
    status: z.enum(['ok', 'degraded']),
    faults: z.array(z.enum(NODE_FAULTS)).optional(),
  }),
} as const satisfies Call;
