import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

export const readExamples = <Column extends string>(name: string) =>
  Papa.parse<Record<Column, string>>(
    readFileSync(new URL(`examples/${name}.csv`, import.meta.url), 'utf8'),
    { header: true, skipEmptyLines: true },
  ).data;

export const PROCESS_ZONES = ['Asia/Tokyo', 'UTC', 'America/Los_Angeles'];
