import { InvalidArgumentError, Option } from 'commander';
import { SAMPLE_NETWORK_DIR } from '../core/paths';
import { isPostgresUrl, isRemoteUrl } from '../core/settings.util';

/** A flag that also reads the environment: `--provider-url` from RAILTICKET_PROVIDER_URL. */
export function setting(flags: string, description: string) {
  const option = new Option(flags, description);
  const name = option.name().replaceAll('-', '_').toUpperCase();
  return option.env(`RAILTICKET_${name}`);
}

export function parsePort(text: string) {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('Give a whole number from 0 to 65535.');
  }
  return Number(text);
}

export function parseHttpUrl(text: string) {
  if (!URL.canParse(text) || !/^https?:$/.test(new URL(text).protocol)) {
    throw new InvalidArgumentError('Give an http:// or https:// address.');
  }
  return new URL(text).href.replace(/\/+$/, '');
}

/** For an address that secrets or session tokens are sent to. */
export function parseSecureUrl(text: string) {
  const url = parseHttpUrl(text);
  if (url.startsWith('http:') && isRemoteUrl(url)) {
    throw new InvalidArgumentError('Off loopback, give an https:// address.');
  }
  return url;
}

export function parseNonEmpty(text: string) {
  if (text.trim() === '') {
    throw new InvalidArgumentError('It cannot be empty.');
  }
  return text;
}

export const portOption = (port: number) =>
  setting('--port <number>', 'port to listen on; 0 picks a free one')
    .argParser(parsePort)
    .default(port);

export const networkOption = () =>
  setting('--network <dir>', 'the network pack')
    .argParser(parseNonEmpty)
    .default(SAMPLE_NETWORK_DIR, 'the sample network');

/** A mistyped connection string must not become a new SQLite file with a password in its name. */
export function parseDatabase(text: string) {
  const isSound = isPostgresUrl(text)
    ? // A URL for a Unix socket has no host.
      URL.canParse(text.replace('@/', '@localhost/'))
    : !/:\/\/|^\s*["']?postgres(ql)?:|(^|\s)(host|dbname)=/i.test(text);
  if (!isSound) {
    // Not an InvalidArgumentError, whose report quotes the value.
    throw new Error(
      '--database takes a SQLite file, :memory: or postgres://USER:PASSWORD@HOST/NAME, with the password percent-encoded.',
    );
  }
  return parseNonEmpty(text);
}

export const databaseOption = () =>
  setting('--database <target>', 'a SQLite file, :memory: or a postgres:// URL')
    .argParser(parseDatabase)
    .default('data/railticket.db');

export const providerUrlOption = () =>
  setting(
    '--provider-url <url>',
    'the payment provider (default: the test provider, at /test-provider)',
  ).argParser(parseSecureUrl);

export const providerSecretOption = () =>
  setting('--provider-secret <secret>', 'bearer token for the provider');

const MIN_SECRET_LENGTH = 32;

export function parseSecret(text: string) {
  if (text.length < MIN_SECRET_LENGTH) {
    // Not an InvalidArgumentError, whose report quotes the value.
    throw new Error(
      `A key secret takes ${MIN_SECRET_LENGTH} random characters or more, as from \`openssl rand -hex 32\`.`,
    );
  }
  return text;
}

export const keySecretOption = () =>
  setting(
    '--key-secret <secret>',
    'encrypts the signing keys in the database; a real provider needs it',
  ).argParser(parseSecret);
