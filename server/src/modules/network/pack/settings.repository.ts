import type { Settings } from '@railticket/rules/network';
import * as z from 'zod';
import { ignoredName } from './ignored-name.util';
import { readText, type PackFolder } from './pack-file.repository';
import { settingsFile } from './settings.schema';

export const SETTINGS_FILE = 'network.json';

const rowAt = (text: string, position: number) =>
  position < 0 ? undefined : text.slice(0, position).split('\n').length;

const positionOf = (text: string, path: PropertyKey[]) =>
  path.reduce<number>(
    (from, key) => (from < 0 ? from : text.indexOf(`"${String(key)}"`, from)),
    0,
  );

/** The keys of a value that its schema has read and left out, with those that it knows there. */
function unknownKeys(
  schema: z.core.$ZodType,
  value: unknown,
  path: string[] = [],
): { path: string[]; known: string[] }[] {
  const inner = schema instanceof z.ZodPrefault ? schema.unwrap() : schema;
  if (!(inner instanceof z.ZodObject)) {
    return [];
  }
  const known = Object.keys(inner.shape);
  return Object.entries(value ?? {}).flatMap(([key, child]) => {
    const childSchema = known.includes(key)
      ? inner.shape[key]
      : inner.def.catchall;
    return childSchema
      ? unknownKeys(childSchema, child, [...path, key])
      : { path: [...path, key], known };
  });
}

export function readSettings(
  folder: PackFolder,
  file: string,
): Settings | undefined {
  const text = readText(folder, file);
  if (text === undefined) {
    return undefined;
  }
  const fault = (position: number, cause: string) =>
    folder.faults.push({ file, row: rowAt(text, position), cause });

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    const { message } = error as SyntaxError;
    const position = Number(/position (\d+)/.exec(message)?.[1] ?? -1);
    fault(position, `not JSON: ${message.replace(/\s+/g, ' ')}`);
    return undefined;
  }

  const { data, error } = settingsFile.safeParse(json, {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (error) {
    for (const { path, message } of error.issues) {
      fault(positionOf(text, path), `${path.join('.') || 'file'}: ${message}`);
    }
    return undefined;
  }
  for (const { path, known } of unknownKeys(settingsFile, json)) {
    const siblings = known.map(key => [...path.slice(0, -1), key].join('.'));
    folder.ignored.push({
      file,
      row: rowAt(text, positionOf(text, path)),
      cause: ignoredName('setting', path.join('.'), siblings),
    });
  }
  const { passLimitKm, oneDayLimitKm, ...rest } = data;
  return {
    ...rest,
    passAdvanceDays: data.passAdvanceDays ?? data.advanceDays,
    passLimitTenths: passLimitKm,
    oneDayLimitTenths: oneDayLimitKm,
  };
}
