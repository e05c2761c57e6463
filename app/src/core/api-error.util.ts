import type { RefusalCode, RefusalDetails } from '@railticket/contract';

/** No usable answer came, so the call may or may not have done its work. */
type NoAnswer = 'offline' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode | NoAnswer,
    readonly details?: RefusalDetails,
    readonly status?: number,
  ) {
    super(code);
  }
}

export const hasCode = (
  error: unknown,
  ...codes: ApiError['code'][]
): error is ApiError => error instanceof ApiError && codes.includes(error.code);

/** The server said no and did nothing. After any other error, the outcome is unknown. */
export const wasRefused = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status !== undefined && error.status < 500;
