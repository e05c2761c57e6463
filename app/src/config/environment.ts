// Babel writes these two variables into the bundle: see babel.config.js.
declare const process: { env: Record<string, string | undefined> };

/** A debug build without an address talks to `npm start`; a release build must have one. */
export const API_URL = (
  process.env.RAILTICKET_API_URL || 'http://localhost:8080'
).replace(/\/+$/, '');

/** Empty where crash reports are off. */
export const SENTRY_DSN = process.env.RAILTICKET_SENTRY_DSN ?? '';
