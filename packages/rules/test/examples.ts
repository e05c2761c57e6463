import { readTable } from './example-table';

export const readExamples = <Column extends string>(name: string) =>
  readTable<Column>(new URL(`examples/${name}.csv`, import.meta.url));

export const PROCESS_ZONES = ['Asia/Tokyo', 'UTC', 'America/Los_Angeles'];
