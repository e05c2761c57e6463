import { InvalidArgumentError } from 'commander';
import ipaddr from 'ipaddr.js';
import { WEB_BUILD_DIR } from '../core/paths';
import {
  databaseOption,
  keySecretOption,
  networkOption,
  parseHttpUrl,
  parseNonEmpty,
  parsePort,
  parseSecureUrl,
  portOption,
  providerSecretOption,
  providerUrlOption,
  setting,
} from './options';

const LOOPBACK = '127.0.0.1';

// A plain flag would take any value of its variable as "on", even `false`.
function parseSwitch(text: string) {
  if (!/^(true|false|1|0|)$/i.test(text)) {
    throw new InvalidArgumentError('Give true or false.');
  }
  return /^(true|1)$/i.test(text);
}

function parseVersion(text: string) {
  if (!/^(\d+\.\d+\.\d+)?$/.test(text)) {
    throw new InvalidArgumentError('Give a version such as 2.1.0.');
  }
  return text;
}

/** A range of /0 would believe every sender. */
const isProxyRange = (text: string) =>
  ipaddr.isValid(text) || (ipaddr.isValidCIDR(text) && !text.endsWith('/0'));

/** An empty variable is no choice. */
export function parseProxies(text: string) {
  if (/^(true|false|1|0)$/i.test(text)) {
    return parseSwitch(text);
  }
  if (!text.split(',').every(range => isProxyRange(range.trim()))) {
    throw new InvalidArgumentError(
      "Give true, false, or the proxies' addresses and ranges, such as 10.0.0.0/8.",
    );
  }
  return text;
}

export const serveOptions = () => [
  portOption(8080),
  setting('--host <host>', 'address to listen on')
    .argParser(parseNonEmpty)
    .default(LOOPBACK),
  databaseOption(),
  networkOption(),
  setting('--web <dir>', 'the browser build, which only a demo serves').default(
    WEB_BUILD_DIR,
    'the packaged one',
  ),
  setting('--gtfs <location>', 'the GTFS timetable: a zip file, folder or URL'),
  setting('--gtfs-positions <location>', 'GTFS-Realtime vehicle positions'),
  setting('--gtfs-trip-updates <location>', 'GTFS-Realtime trip updates'),
  providerUrlOption(),
  providerSecretOption(),
  setting(
    '--test-card-entry <where>',
    "where a demo's riders type a card: in the app, or on the test provider's page",
  )
    .choices(['token', 'page'])
    .default('token'),
  keySecretOption(),
  setting('--public-url <url>', 'the address that riders use').argParser(
    parseSecureUrl,
  ),
  setting(
    '--trust-proxy [addresses]',
    'believe X-Forwarded-For from these comma-separated addresses or ranges (alone: from one proxy on a private network; false: from nobody)',
  )
    .preset('true')
    .argParser(parseProxies),
  setting(
    '--min-app-version <version>',
    'ask older apps to update before they buy',
  ).argParser(parseVersion),
  setting('--smtp-url <url>', 'smtp:// or smtps:// server for sign-in codes'),
  setting(
    '--mail-from <address>',
    'sender of mails (default: no-reply at the public host)',
  ),
  setting(
    '--sentry-dsn <url>',
    'where the browser build may send crash reports',
  ).argParser(text => text && parseHttpUrl(text)),
  setting(
    '--metrics-port <number>',
    'serve Prometheus metrics on this port',
  ).argParser(parsePort),
  setting('--metrics-host <host>', 'address for the metrics port')
    .argParser(parseNonEmpty)
    .default(LOOPBACK),
  setting(
    '--desk-port <number>',
    'serve the staff desk on this port',
  ).argParser(parsePort),
  setting('--desk-host <host>', 'address for the desk port')
    .argParser(parseNonEmpty)
    .default(LOOPBACK),
  setting('--log-level <level>', 'least severe level to log')
    .choices(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  setting('--test-controls [on]', 'mount /_test; only for a demo on loopback')
    .preset('true')
    .argParser(parseSwitch)
    .default(false),
];
