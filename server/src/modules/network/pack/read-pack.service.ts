import type { Settings } from '@railticket/rules/network';
import { checkTables } from './check-tables.util';
import {
  MAX_FAULTS,
  PackError,
  createNewsFilter,
  type Finding,
} from './pack-error.util';
import type { PackFolder } from './pack-file.repository';
import { readLayers, type Layer } from './pack-layout.repository';
import { editionOf, type Edition } from './pack-of-tables.util';
import { OPTIONAL_TABLES, ROWS } from './row.schema';
import { SETTINGS_FILE, readSettings } from './settings.repository';
import { readTable, type TableName, type Tables } from './table.repository';

export interface ReadPack {
  /** The pack as it first stands, then after each revision. */
  editions: Edition[];
  ignored: Finding[];
}

function tablesOf(folder: PackFolder, layer: Layer, before?: Tables) {
  const tableOf = (name: TableName) => {
    const file = `${layer.path}${name}.csv`;
    if (layer.files.includes(`${name}.csv`)) {
      return readTable(folder, name, file);
    }
    if (before) {
      return before[name];
    }
    return OPTIONAL_TABLES.includes(name)
      ? { file, rows: [] }
      : readTable(folder, name, file);
  };
  const names = Object.keys(ROWS) as TableName[];
  return Object.fromEntries(names.map(name => [name, tableOf(name)])) as Tables;
}

function settingsOf(folder: PackFolder, layer: Layer, before?: Settings) {
  if (layer.firstDay && !layer.files.includes(SETTINGS_FILE)) {
    return before;
  }
  const file = layer.path + SETTINGS_FILE;
  const settings = readSettings(folder, file);
  if (before && settings && settings.timeZone !== before.timeZone) {
    folder.faults.push({ file, cause: 'a revision cannot change timeZone' });
  }
  return settings;
}

/** Reads and checks a pack with its revisions. Throws a `PackError` that lists its faults. */
export function readPack(dir: string): ReadPack {
  const folder: PackFolder = { dir, faults: [], ignored: [] };
  const newOf = createNewsFilter();
  const editions: Edition[] = [];
  let settings: Settings | undefined;
  let tables: Tables | undefined;
  for (const layer of readLayers(folder)) {
    settings = settingsOf(folder, layer, settings);
    tables = tablesOf(folder, layer, tables);
    folder.faults.push(...newOf(checkTables(tables, settings), layer.path));
    if (folder.faults.length > MAX_FAULTS) {
      break;
    }
    if (settings && folder.faults.length === 0) {
      const { firstDay, path } = layer;
      const source = { firstDay, path, settings, tables };
      editions.push(editionOf(source, editions.at(-1)));
    }
  }
  if (folder.faults.length > 0) {
    throw new PackError(dir, folder.faults);
  }
  return { editions, ignored: folder.ignored };
}
