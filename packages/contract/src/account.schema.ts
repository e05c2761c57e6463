import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, done, instant, uuid } from './common.schema';

// The messages of typed fields are keys, which the app words in the rider's language.

// Dots may be doubled or stand just before the @, as they do in Japanese carriers' old addresses.
const EMAIL =
  /^(?!\.)[\w.!#$%&'*+/=?^`{|}~-]{1,64}@(?:[a-z\d][a-z\d-]*\.)+[a-z][a-z\d-]+$/;

export const typedEmail = z
  .string()
  .max(254, 'tooLong')
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite(text => text.replace(/^"(.+)"@/, '$1@'))
  .regex(EMAIL, 'emailInvalid');

/** A code as typed: full-width characters, case, spaces and hyphens don't matter. */
export const typedCode = z
  .string()
  .max(32, 'tooLong')
  .normalize('NFKC')
  .toUpperCase()
  .overwrite(text => text.replace(/[\s-]/g, ''));

const NAME_MAX_LENGTH = 60;

/** One line of text as typed. Not normalised: that would swap some kanji for look-alikes. */
export const typedLine = z
  .string()
  .trim()
  .min(1, { error: 'required', abort: true })
  .max(NAME_MAX_LENGTH, 'tooLong')
  .regex(/^[^\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]*$/u, 'nameInvalid');

// The Hangul fillers count as letters, but draw nothing.
const typedName = typedLine.regex(
  /(?![\u115f\u1160\u3164\uffa0])\p{L}/u,
  'nameInvalid',
);

const HIRAGANA_TO_KATAKANA = 0x60;
const typedReading = z
  .string()
  .max(NAME_MAX_LENGTH * 2, 'tooLong')
  .normalize('NFKC')
  .trim()
  .overwrite(text =>
    text.replace(/[ぁ-ゖゝゞ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
    ),
  )
  .regex(/^[ァ-ヾ= ]*$/, 'kanaOnly');

export const needsReading = (name: string) =>
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u.test(name);

const profileFields = z.object({
  nameKanji: typedName,
  nameKana: typedReading,
  birthDate: z.iso
    .date('dateInvalid')
    .refine(date => date >= '1900', 'dateInvalid'),
});

/** A whole profile: what the form sends, and what a patched profile must still be. */
export const profile = profileFields.refine(
  ({ nameKanji, nameKana }) => nameKana !== '' || !needsReading(nameKanji),
  { path: ['nameKana'], message: 'required' },
);
export type Profile = z.infer<typeof profile>;

export const personName = z.object({
  nameKanji: z.string(),
  nameKana: z.string(),
});
export type PersonName = z.infer<typeof personName>;

/** The names and date of birth are null until the profile is filled in. */
export const user = z.object({
  id: uuid,
  authSubject: z.string(),
  email: z.string(),
  nameKanji: z.string().nullable(),
  nameKana: z.string().nullable(),
  birthDate: calendarDate.nullable(),
  autoShowPass: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const language = z.enum(['ja', 'en']);
export type Language = z.infer<typeof language>;

export const updateMe = {
  method: 'PATCH',
  path: '/me',
  summary: 'Change the profile or the auto-display setting',
  body: profileFields.extend({ autoShowPass: z.boolean() }).partial(),
  reply: user,
} as const satisfies Call;

export const deleteMe = {
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the account; the money records stay',
  reply: user,
} as const satisfies Call;

export const requestEmailChange = {
  method: 'POST',
  path: '/me/email/code',
  summary: 'Mail a one-time code to a new address',
  body: z.object({ email: typedEmail, language: language.optional() }),
  reply: done,
} as const satisfies Call;

export const changeEmail = {
  method: 'PUT',
  path: '/me/email',
  summary: 'Change the address, with the code sent to it; safe to repeat',
  body: z.object({ email: typedEmail, code: typedCode }),
  reply: user,
} as const satisfies Call;
