import { generateKeyPairSync } from 'node:crypto';
import { DAY_COLOURS } from '@railticket/contract';
import { expect, it } from 'vitest';
import { createDayColours } from './day-colour.service';

const newKey = () => generateKeyPairSync('ed25519').privateKey;
const YEARS = ['2030-01-01', '2039-12-31'] as const;

it('uses every colour, and none two days running', () => {
  const colours = createDayColours(newKey())(...YEARS);
  expect(colours).toHaveLength(3652);
  expect(new Set(colours)).toEqual(new Set(DAY_COLOURS.keys()));
  expect(colours.filter((colour, day) => colour === colours[day + 1])).toEqual(
    [],
  );
});

it('depends on the key and the date alone', () => {
  const key = newKey();
  const colours = createDayColours(key)(...YEARS);
  expect(createDayColours(key)('2030-01-02', '2030-01-31')).toEqual(
    colours.slice(1, 31),
  );
  expect(createDayColours(newKey())(...YEARS)).not.toEqual(colours);
});
