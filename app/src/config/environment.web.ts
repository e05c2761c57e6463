// Vite writes this variable into the build: see web/vite.config.mts.
declare const process: { env: { RAILTICKET_SENTRY_DSN: string } };

/** The server that serves the browser build is its API. */
export const API_URL = window.location.origin;

/** Empty where crash reports are off. */
export const SENTRY_DSN = process.env.RAILTICKET_SENTRY_DSN;
