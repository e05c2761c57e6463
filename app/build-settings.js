/** The environment variables that are written into a phone bundle. */
const BUILD_SETTINGS = ['RAILTICKET_API_URL', 'RAILTICKET_SENTRY_DSN'];

function checkReleaseSettings() {
  if (!/^https:\/\/[^/\s]+/.test(process.env.RAILTICKET_API_URL ?? '')) {
    throw new Error(
      'A release build needs RAILTICKET_API_URL, the https:// address of the server.',
    );
  }
}

module.exports = { BUILD_SETTINGS, checkReleaseSettings };
