import { editionOn, type Pack } from '@railticket/rules/network';
import { sha256 } from '../../../core/hash.util';

const DIGEST_LENGTH = 12;

export const digestOf = (text: string) => sha256(text).slice(0, DIGEST_LENGTH);

export interface EditionDigest {
  firstDay: string | null;
  digest: string;
}

/** Editions share the tables that did not change, and the large ones are slow to write out. */
const tableDigests = new WeakMap<object, string>();

function tableDigest(table: object) {
  const digest = tableDigests.get(table) ?? digestOf(JSON.stringify(table));
  tableDigests.set(table, digest);
  return digest;
}

/** Of what the files say, so that the same tables saved in another way have the same digest. */
export const editionDigest = ({
  firstDay,
  fareTables,
  ...rest
}: Pack): EditionDigest => ({
  firstDay,
  digest: digestOf(
    [...Object.values(rest), [...fareTables]].map(tableDigest).join(),
  ),
});

export const packDigest = (editions: EditionDigest[]) =>
  digestOf(JSON.stringify(editions));

/** The first day, from `today` on, on which two packs would sell differently. */
export const firstDifference = (
  ours: EditionDigest[],
  theirs: EditionDigest[],
  today: string,
) =>
  [...ours, ...theirs]
    .map(({ firstDay }) => (firstDay && firstDay > today ? firstDay : today))
    .sort()
    .find(day => editionOn(ours, day).digest !== editionOn(theirs, day).digest);
