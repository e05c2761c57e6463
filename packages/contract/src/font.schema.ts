import * as z from 'zod';
import type { Call } from './call.util';

export const MAX_FONT_CHARACTERS = 64;

/** A POST, so that the letters of a name stay out of access logs. */
export const findFonts = {
  method: 'POST',
  path: '/fonts',
  summary: 'Get small fonts for characters that the app’s own font lacks',
  body: z.object({
    codePoints: z.array(z.int().min(0).max(0x10ffff)).max(MAX_FONT_CHARACTERS),
  }),
  /** WOFF files in base64. A character that no font has is left out. */
  reply: z.object({ fonts: z.array(z.string()) }),
} as const satisfies Call;
