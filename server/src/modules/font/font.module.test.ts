import { MAX_FONT_CHARACTERS, findFonts } from '@railticket/contract';
import { expect, it } from 'vitest';
import { serverForSuite } from '../../../test/support/server';

const server = serverForSuite('sqlite');

const bodyFor = (text: string) => ({
  body: { codePoints: [...text].map(letter => letter.codePointAt(0)!) },
});

it('answers with one small font for each script, and none for a character that no font has', async () => {
  const rider = await server.signIn();
  const { fonts } = await rider.call(findFonts, bodyFor('Łł김刘ก\u{10ffff}'));
  expect(fonts).toHaveLength(4);
  for (const bytes of fonts.map(font => Buffer.from(font, 'base64'))) {
    expect(bytes.toString('latin1', 0, 4)).toBe('wOFF');
    expect(bytes.length).toBeLessThan(150_000);
  }
});

it('refuses more characters than a name has', async () => {
  const rider = await server.signIn();
  const tooMany = bodyFor('김'.repeat(MAX_FONT_CHARACTERS + 1));
  expect((await rider.attempt(findFonts, tooMany)).status).toBe(400);
});
