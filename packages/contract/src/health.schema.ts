import * as z from 'zod';
import type { Call } from './call.util';

export const getHealth = {
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 while this node can reach its database',
  open: true,
  reply: z.object({ status: z.literal('ok') }),
} as const satisfies Call;
