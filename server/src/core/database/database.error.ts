/** The database is out of reach; the same call may work later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database is unavailable: ${message || code}`, { cause });
  }
}
