/** A fault or a doubt, at its place in a pack. */
export interface Finding {
  file: string;
  /** As a spreadsheet numbers it; absent when it is about the whole file. */
  row?: number;
  cause: string;
}

/** Reading stops here, since a wrong file can have a fault in each of a million rows. */
export const MAX_FAULTS = 100;
const MAX_QUOTED_LENGTH = 60;

/** A cell as a finding shows it: short, and on one line. */
export const quoted = (cell: string) =>
  JSON.stringify(cell.slice(0, MAX_QUOTED_LENGTH));

export const lineOf = ({ file, row, cause }: Finding) =>
  `${file}${row === undefined ? '' : `, row ${row}`}: ${cause}`;

export const inReadingOrder = (a: Finding, b: Finding) =>
  a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0);

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/**
 * Gives a filter for the findings of each edition in turn. It drops those already made,
 * and dates those that a revision causes in a file of an earlier edition.
 */
export function createNewsFilter() {
  const seen = new Set<string>();
  return (findings: Finding[], revisionDir: string) =>
    findings
      .filter(
        finding => !seen.has(lineOf(finding)) && seen.add(lineOf(finding)),
      )
      .map(finding =>
        finding.file.startsWith(revisionDir)
          ? finding
          : { ...finding, cause: `${finding.cause}, with ${revisionDir}` },
      );
}

export class PackError extends Error {
  override readonly name = 'PackError';

  constructor(dir: string, faults: Finding[]) {
    const count =
      faults.length > MAX_FAULTS
        ? `more than ${MAX_FAULTS} faults. The first ${MAX_FAULTS} are`
        : counted(faults.length, 'fault');
    const lines = faults.slice(0, MAX_FAULTS).sort(inReadingOrder).map(lineOf);
    super([`The network pack in ${dir} has ${count}:`, ...lines].join('\n'));
  }
}
