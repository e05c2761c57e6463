import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { dateIn } from './date-cell.schema';
import { ignoredName } from './ignored-name.util';
import type { PackFolder } from './pack-file.repository';
import { ROWS } from './row.schema';
import { SETTINGS_FILE } from './settings.repository';

const REVISIONS = 'revisions';
const FILES = [SETTINGS_FILE, ...Object.keys(ROWS).map(name => `${name}.csv`)];

/** What systems and editors leave in a folder, and notes for people. */
const NO_TABLE = /^[.~]|^(thumbs\.db|desktop\.ini|licen[cs]e)$|\.(md|pdf)$/i;

/** The folder of one edition. */
export interface Layer {
  firstDay: string | null;
  /** From the pack's folder, with its closing slash; empty for the pack's own. */
  path: string;
  files: string[];
}

const namesIn = (dir: string) =>
  readdirSync(dir).filter(name => !NO_TABLE.test(name));

const isFolder = (path: string) =>
  statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;

function layerAt(folder: PackFolder, path: string, firstDay: string | null) {
  const known = firstDay ? FILES : [...FILES, REVISIONS];
  const names = namesIn(join(folder.dir, path));
  for (const name of names.filter(one => !known.includes(one))) {
    const what = isFolder(join(folder.dir, path, name)) ? 'folder' : 'file';
    const cause = ignoredName(what, name, known);
    folder.ignored.push({ file: path + name, cause });
  }
  return { firstDay, path, files: names.filter(name => FILES.includes(name)) };
}

function revisionsOf(folder: PackFolder) {
  const dir = join(folder.dir, REVISIONS);
  const layers = new Map<string, Layer>();
  for (const name of isFolder(dir) ? namesIn(dir) : []) {
    const file = `${REVISIONS}/${name}`;
    const firstDay = dateIn(name);
    const twin = firstDay && layers.get(firstDay);
    if (twin) {
      folder.faults.push({ file, cause: `${twin.path} has the same day` });
    } else if (firstDay && isFolder(join(dir, name))) {
      layers.set(firstDay, layerAt(folder, `${file}/`, firstDay));
    } else {
      // Ignoring a mistyped day would go on selling at the old fares.
      const findings = /^\p{N}/u.test(name) ? folder.faults : folder.ignored;
      const cause = 'this is not a folder named for a day, like 2030-04-01';
      findings.push({ file, cause });
    }
  }
  return [...layers.keys()].sort().map(day => layers.get(day)!);
}

/** The pack's own folder, then those of its revisions, oldest first. */
export function readLayers(folder: PackFolder): Layer[] {
  if (!isFolder(folder.dir)) {
    throw new Error(`There is no network pack at ${folder.dir}`);
  }
  return [layerAt(folder, '', null), ...revisionsOf(folder)];
}
