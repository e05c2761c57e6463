import { profile } from '@railticket/contract';
import * as z from 'zod';
import { readToday } from '../../../core/clock.service';

const TYPED_DATE = /^(\d{4})(?:(\d\d)(\d\d)|\D+(\d\d?)\D+(\d\d?)\D*)$/;

/** Reads 19900401, 1990/4/1, 1990年4月1日 and the like; leaves anything else to be refused. */
function isoDateOf(typed: string) {
  const [, year, ...rest] =
    TYPED_DATE.exec(typed.normalize('NFKC').trim()) ?? [];
  const monthAndDay = rest.filter(Boolean).map(part => part.padStart(2, '0'));
  return year ? [year, ...monthAndDay].join('-') : typed;
}

export const profileForm = z
  .object({
    nameKanji: z.string(),
    nameKana: z.string(),
    birthDate: z.string().overwrite(isoDateOf),
  })
  .pipe(profile)
  .refine(({ birthDate }) => birthDate <= readToday(), {
    path: ['birthDate'],
    message: 'dateInFuture',
  });
