/** The database is out of reach; the same call may work later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database is unavailable: ${message || code}`, { cause });
  }
}

/** Locked by another process, or on a disk that is full, failing or read-only. */
const SQLITE_OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN)/;

export const isDatabaseOutage = (error: NodeJS.ErrnoException) =>
  error instanceof DatabaseUnavailableError ||
  SQLITE_OUTAGE.test(error.code ?? '');
