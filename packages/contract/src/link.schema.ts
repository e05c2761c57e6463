import * as z from 'zod';
import { personName, typedCode } from './account.schema';
import type { Call } from './call.util';
import { byUuid, instant, uuid } from './common.schema';

export const INVITE_CODE_LENGTH = 6;

export const link = z.object({
  id: uuid,
  /** Who invited. */
  userA: uuid,
  userB: uuid.nullable(),
  code: z.string(),
  state: z.enum(['invited', 'active', 'revoked']),
  expiresAt: instant,
  /** The account at the other end of an active link; its names are empty without a profile. */
  other: personName.extend({ id: uuid }).optional(),
});
export type Link = z.infer<typeof link>;

const inviteCode = z.object({ code: typedCode });

export const createInvite = {
  method: 'POST',
  path: '/links',
  summary: 'Make an invite code that lasts 24 hours',
  reply: link,
} as const satisfies Call;

export const previewInvite = {
  method: 'POST',
  path: '/links/preview',
  summary: 'See who is asking; a wrong code counts as a guess',
  body: inviteCode,
  reply: z.object({ inviter: personName.extend({ email: z.string() }) }),
} as const satisfies Call;

export const acceptInvite = {
  method: 'POST',
  path: '/links/accept',
  summary: 'Accept an invite',
  body: inviteCode,
  reply: link,
} as const satisfies Call;

export const declineInvite = {
  method: 'POST',
  path: '/links/decline',
  summary: 'Decline an invite',
  body: inviteCode,
  reply: link,
} as const satisfies Call;

export const listLinks = {
  method: 'GET',
  path: '/links',
  summary: 'List active links and the invites still open',
  reply: z.object({ links: z.array(link) }),
} as const satisfies Call;

export const unlink = {
  method: 'DELETE',
  path: '/links/:id',
  summary: 'End a link or withdraw an invite',
  params: byUuid,
  reply: link,
} as const satisfies Call;
