import * as z from 'zod';
import {
  language,
  typedCode,
  typedEmail,
  typedLine,
  user,
} from './account.schema';
import type { Call } from './call.util';
import { done, instant, uuid } from './common.schema';

/** The name of a phone that gave none. */
export const UNNAMED_PHONE = 'Phone';

/** Why a token is refused: `details.reason` of `unauthenticated`. */
export type SessionEnd = 'expired' | 'signedOut' | 'deleted';

/** A secret that a phone makes up once, by which it is known when it signs in again. */
const deviceId = z.string().min(16).max(128);
const device = z.object({ id: deviceId, name: typedLine });
export type Device = z.infer<typeof device>;

/** The caller's own phone. */
export const phone = z.object({
  id: z.string(),
  /** Only the display phone gets signed tickets, and only it stamps and refunds. */
  displays: z.boolean(),
  /** The display phone's name, if another phone is it and is signed in. */
  displayName: z.string().nullable(),
  /** The tickets have moved away, and this phone has not yet said that it dropped them. */
  mustRelease: z.boolean(),
  /** Its device is known, so signing in again on it is not a move. */
  introduced: z.boolean(),
});
export type Phone = z.infer<typeof phone>;

const session = z.object({
  id: z.string(),
  name: z.string(),
  current: z.boolean(),
  displays: z.boolean(),
  /** To within ten minutes. */
  lastUsedAt: instant,
});
export type Session = z.infer<typeof session>;

export const requestCode = {
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a one-time sign-in code',
  open: true,
  body: z.object({
    email: typedEmail,
    language: language.optional(),
    /** A phone that the account knows has caps of its own, which no stranger can use up. */
    deviceId: deviceId.optional(),
  }),
  reply: done,
} as const satisfies Call;

export const verifyCode = {
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade a sign-in code for a session',
  open: true,
  body: z.object({
    email: typedEmail,
    code: typedCode,
    /** Without it, the sign-in is a new phone. */
    device: device.optional(),
    /** A repeat with the same one may use the code again, so a lost reply costs nothing. */
    attemptId: uuid.optional(),
  }),
  reply: z.object({ token: z.string(), user, phone }),
} as const satisfies Call;

export const signOut = {
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session, having sent its stamps and dropped its tickets',
  reply: done,
} as const satisfies Call;

export const getMe = {
  method: 'GET',
  path: '/me',
  summary: 'Read the account, and whether its tickets show on this phone',
  reply: user.extend({ phone }),
} as const satisfies Call;

export const listSessions = {
  method: 'GET',
  path: '/sessions',
  summary: 'List the signed-in phones, the most recently used first',
  reply: z.object({ sessions: z.array(session) }),
} as const satisfies Call;

export const introduceDevice = {
  method: 'PUT',
  path: '/sessions/current/device',
  summary: 'Name the device of a session that was opened without one',
  body: device,
  reply: done,
} as const satisfies Call;

export const signOutSession = {
  method: 'DELETE',
  path: '/sessions/:id',
  summary: 'Sign a phone out; safe to repeat',
  params: z.object({ id: z.string().max(64) }),
  reply: done,
} as const satisfies Call;

export const takeDisplay = {
  method: 'POST',
  path: '/display',
  summary: 'Make this the phone that shows the tickets; safe to repeat',
  reply: phone,
} as const satisfies Call;

const MAX_STAMPS_HANDED_IN = 200;

export const releaseDisplay = {
  method: 'POST',
  path: '/display/release',
  summary:
    'Hand in the last stamps of a phone that has dropped its tickets, also once it was signed out from elsewhere',
  body: z.object({
    stamps: z
      .array(
        z.object({ ticketId: uuid, usedAt: z.iso.datetime({ offset: true }) }),
      )
      .max(MAX_STAMPS_HANDED_IN),
  }),
  reply: done,
} as const satisfies Call;
