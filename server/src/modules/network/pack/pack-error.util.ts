export interface Fault {
  file: string;
  /** As a spreadsheet numbers it; absent when the whole file is at fault. */
  row?: number;
  cause: string;
}

const MAX_QUOTED_LENGTH = 60;

/** A cell as a fault shows it: short, and on one line. */
export const quoted = (cell: string) =>
  JSON.stringify(cell.slice(0, MAX_QUOTED_LENGTH));

const lineOf = ({ file, row, cause }: Fault) =>
  `${file}${row === undefined ? '' : `, row ${row}`}: ${cause}`;

const inReadingOrder = (a: Fault, b: Fault) =>
  a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0);

export class PackError extends Error {
  override readonly name = 'PackError';
  readonly faults: Fault[];

  constructor(dir: string, faults: Fault[]) {
    const sorted = faults.slice().sort(inReadingOrder);
    const count = faults.length === 1 ? '1 fault' : `${faults.length} faults`;
    const heading = `The network pack in ${dir} has ${count}:`;
    super([heading, ...sorted.map(lineOf)].join('\n'));
    this.faults = sorted;
  }
}
