import { uuid } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import * as z from 'zod';
import type { Fields, Visit } from '../desk.type';
import { commonText, type FieldError } from '../view/common.text';

const MAX_TEXT = 500;

/** Several lines as typed, without the control characters that a paste brings along. */
export const optionalText = z
  .string('required')
  .overwrite(text => text.replace(/[^\P{Cc}\n]/gu, ''))
  .trim()
  .max(MAX_TEXT, 'tooLong');
export const requiredText = optionalText.min(1, 'required');

export const typedDate = z.iso.date('dateInvalid');

/** "1200", "¥1,200" and "１，２００円" are one amount. */
export const typedYen = z
  .string('yenInvalid')
  .normalize('NFKC')
  .overwrite(text => text.replace(/^\s*[¥\\]|,(?=\d{3}\b)|円\s*$/g, '').trim())
  .regex(/^[1-9]\d{0,8}$/, 'yenInvalid')
  .transform(Number);

/** A browser sends one ticked box as a value, and several as a list. */
export const listOf = (value: Fields[string]) => [value ?? []].flat();

export const textOf = (value: Fields[string]) =>
  (listOf(value)[0] ?? '').replaceAll('\0', '');

/** What was typed, and what is wrong with it. */
export interface Form {
  values: Fields;
  errors: Partial<Record<string, string>>;
}

export class FormError extends Error {
  constructor(readonly errors: Record<string, FieldError>) {
    super('A form has errors');
  }
}

export function parseForm<Schema extends z.ZodType>(
  schema: Schema,
  fields: Fields,
) {
  const { data, error } = schema.safeParse(fields);
  if (error) {
    const errors = error.issues
      .toReversed()
      .map(({ path, message }) => [
        path[0],
        message in commonText.en.errors ? message : 'required',
      ]);
    throw new FormError(Object.fromEntries(errors));
  }
  return data;
}

/** The form again, with the errors of a `FormError`. Any other error goes on. */
export function refusedForm({ fields, language }: Visit, error: unknown): Form {
  if (!(error instanceof FormError)) {
    throw error;
  }
  const errors = Object.entries(error.errors).map(([name, key]) => [
    name,
    commonText[language].errors[key],
  ]);
  return { values: fields, errors: Object.fromEntries(errors) };
}

/** The path's id. Anything else names nothing. */
export const idOf = ({ params }: Visit) =>
  found(uuid.safeParse(params.id).data);

export function found<Thing>(thing: Thing | undefined) {
  if (thing === undefined) {
    throw new RefusalError('notFound');
  }
  return thing;
}
