import { findFonts } from '@railticket/contract';
import type { Context } from '../../core/context';
import { readFontsFor } from './font.service';

export function createFontModule({ mount }: Context) {
  mount(findFonts, async ({ body }) => ({
    fonts: await readFontsFor(body.codePoints),
  }));
}
