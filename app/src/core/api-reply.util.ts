import { refusal, refusalCode, type RefusalCode } from '@railticket/contract';
import * as z from 'zod';
import { ApiError } from './api-error.util';

// A phone is updated weeks after its server, so a reply may hold a kind, a
// status or a refusal code that this version has never heard of.

type Path = PropertyKey[];
type Tree = Record<PropertyKey, unknown>;

const at = (tree: unknown, path: Path) =>
  path.reduce((branch, key) => (branch as Tree)[key], tree);

const isUnknownRefusal = (issue: z.core.$ZodIssue) =>
  issue.code === 'invalid_value' &&
  issue.values.length === refusalCode.options.length &&
  issue.values.includes('refused');

/**
 * Reads a reply, leaving out the items of its lists that cannot be read. Only a
 * whole item goes, since one with a part missing would say something false.
 * `value` is undefined when the fault lies outside any list.
 */
export function readReply<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): { value: z.output<Schema> | undefined; whole: boolean } {
  const first = schema.safeParse(data);
  if (first.success) {
    return { value: first.data, whole: true };
  }
  const mended: unknown = JSON.parse(JSON.stringify(data ?? null));
  const unreadable = new Map<PropertyKey, Set<PropertyKey>>();
  for (const issue of first.error.issues) {
    const [list = '', index] = issue.path;
    if (isUnknownRefusal(issue)) {
      (at(mended, issue.path.slice(0, -1)) as Tree)[issue.path.at(-1)!] =
        'refused';
    } else if (typeof index === 'number') {
      unreadable.set(list, (unreadable.get(list) ?? new Set()).add(index));
    }
  }
  for (const [list, indexes] of unreadable) {
    (mended as Tree)[list] = (at(mended, [list]) as unknown[]).filter(
      (_, index) => !indexes.has(index),
    );
  }
  const value = schema.safeParse(mended).data;
  return { value, whole: value !== undefined && unreadable.size === 0 };
}

const anyFailure = z.object({
  error: z.object({
    code: z.string(),
    details: refusal.shape.details.catch(undefined),
  }),
});

function codeByStatus(status: number): RefusalCode {
  if (status >= 500) {
    return 'internal';
  }
  if (status === 429) {
    return 'tooManyRequests';
  }
  return status === 401 ? 'unauthenticated' : 'refused';
}

/** A refusal with an unknown code is still a refusal, named by its status. */
export function readFailure(status: number, data: unknown) {
  const failure = anyFailure.safeParse(data).data?.error;
  if (!failure) {
    return new ApiError('unreachable');
  }
  const code = refusalCode.safeParse(failure.code).data ?? codeByStatus(status);
  return new ApiError(code, failure.details, status);
}
