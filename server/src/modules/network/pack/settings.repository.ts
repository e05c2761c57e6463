import type { Settings } from '@railticket/rules/network';
import * as z from 'zod';
import { tenthsOf } from './cell.schema';
import { readText, type PackFolder } from './pack-file.repository';

const FILE = 'network.json';
const MAX_ROUTES = 50;
const MAX_ADVANCE_DAYS = 366;

const limitTenths = z
  .number()
  .transform(tenthsOf)
  .pipe(z.number('must be a distance in km with at most one decimal'));

const operatorNames = z.object({
  name: z.string().trim().min(1),
  nameEn: z.string().trim().min(1),
});

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const settingsFile = z.object({
  sample: z.boolean().default(false),
  timeZone: z.string().refine(isTimeZone, 'must be a zone such as Asia/Tokyo'),
  operators: z.object({ main: operatorNames, partner: operatorNames }),
  registrationNumber: z
    .string()
    .normalize('NFKC')
    .toUpperCase()
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .regex(/^T\d{13}$/, 'must be T and 13 digits')
    .nullable()
    .default(null),
  maxDetourPercent: z.number().nonnegative(),
  maxRoutes: z.int().min(1).max(MAX_ROUTES),
  passLimitKm: z.object({ commuter: limitTenths, commuterPlus: limitTenths }),
  oneDayLimitKm: limitTenths,
  refundFeeYen: z.int().nonnegative(),
  advanceDays: z.int().min(0).max(MAX_ADVANCE_DAYS),
});

const rowAt = (text: string, position: number) =>
  position < 0 ? undefined : text.slice(0, position).split('\n').length;

const positionOf = (text: string, path: PropertyKey[]) =>
  path.reduce<number>(
    (from, key) => (from < 0 ? from : text.indexOf(`"${String(key)}"`, from)),
    0,
  );

export function readSettings(folder: PackFolder): Settings | undefined {
  const text = readText(folder, FILE);
  if (text === undefined) {
    return undefined;
  }
  const fault = (position: number, cause: string) =>
    folder.faults.push({ file: FILE, row: rowAt(text, position), cause });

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
  const { passLimitKm, oneDayLimitKm, ...rest } = data;
  return {
    ...rest,
    passLimitTenths: passLimitKm,
    oneDayLimitTenths: oneDayLimitKm,
  };
}
