import { readFileSync, type PathLike } from 'node:fs';
import Papa from 'papaparse';

export const readTable = <Column extends string>(file: PathLike) =>
  Papa.parse<Record<Column, string>>(readFileSync(file, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
