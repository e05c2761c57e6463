import { join } from 'node:path';
import { readTable } from '../../packages/rules/test/example-table';

/** The rules' worked examples. Their own reader needs `import.meta`, which Jest lacks. */
export const readExamples = <Column extends string>(name: string) =>
  readTable<Column>(
    join(__dirname, `../../packages/rules/test/examples/${name}.csv`),
  );
