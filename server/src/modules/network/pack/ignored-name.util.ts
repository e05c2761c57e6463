import { quoted } from './pack-error.util';

export const ignoredName = (what: string, name: string, known: string[]) =>
  `${what} ${quoted(name)} is ignored; the known names are ${known.join(', ')}`;
