import { closest } from 'fastest-levenshtein';
import { quoted } from './pack-error.util';

export const ignoredName = (what: string, name: string, known: string[]) =>
  `${what} ${quoted(name)} is ignored; the nearest known name is ${closest(name, known)}`;
