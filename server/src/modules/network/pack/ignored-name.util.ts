import { distance } from 'fastest-levenshtein';
import { quoted } from './pack-error.util';

/** From 0 for equal names to 1 for names that share nothing, so that short names are not favoured. */
const difference = (one: string, other: string) =>
  distance(one.toLowerCase(), other.toLowerCase()) /
  Math.max(one.length, other.length);

export function ignoredName(what: string, name: string, known: string[]) {
  const [nearest] = known
    .filter(one => difference(name, one) < 1)
    .sort((a, b) => difference(name, a) - difference(name, b));
  const hint = nearest
    ? `the nearest known name is ${nearest}`
    : 'no known name is like it';
  return `${what} ${quoted(name)} is ignored; ${hint}`;
}
