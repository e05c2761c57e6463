import {
  lstatSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { packagePath } from '../../paths';
import { sqliteBackup } from './sqlite.backup';

const backup = packagePath('server/test/stored-data/1.0.0/sqlite.db');
const dir = mkdtempSync(join(tmpdir(), 'railticket-restore-'));
afterAll(() => rmSync(dir, { recursive: true }));

it('does not set a folder aside as if it were the database', async () => {
  await expect(sqliteBackup.restore(dir, backup)).rejects.toThrow(
    'is not a file',
  );
});

it('restores the file that a link leads to', async () => {
  const [file, link] = [join(dir, 'file.db'), join(dir, 'link.db')];
  writeFileSync(file, 'damaged');
  symlinkSync(file, link);
  await sqliteBackup.restore(link, backup);
  expect(lstatSync(link).isSymbolicLink()).toBe(true);
  expect(readFileSync(file).equals(readFileSync(backup))).toBe(true);
});
