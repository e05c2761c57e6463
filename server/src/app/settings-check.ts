import type { Settings } from '../core/settings';
import { isLocalOnly, isRemoteUrl } from '../core/settings.util';

export type Mode = 'demo' | 'real';

type Finding = [applies: unknown, text: string];

const textsOf = (findings: Finding[]) =>
  findings.flatMap(([applies, text]) => (applies ? text : []));

/**
 * Refuses settings that would lose money or expose riders, a line for each.
 * Without a `mode`, it tests what holds in both.
 */
export function refuseUnsafe(settings: Settings, mode?: Mode) {
  const real = mode === 'real';
  const { providerUrl, providerSecret, publicUrl, smtpUrl } = settings;
  const published = !isLocalOnly(settings);
  // The server speaks no TLS, so a public address always has a proxy before it.
  const behindProxy = (real && published) || isRemoteUrl(publicUrl);
  const refusals = textsOf([
    [
      settings.testControls && (real || published),
      '--test-controls lets anyone sign in as anyone, so it needs a test provider, and --host and --public-url on loopback.',
    ],
    [
      mode === 'demo' && published && !smtpUrl,
      'A demo off loopback needs --smtp-url, or nobody can sign in: codes are printed only on loopback.',
    ],
    [
      !providerSecret?.trim() &&
        (isRemoteUrl(providerUrl) || (real && published)),
      'Off loopback, the provider needs RAILTICKET_PROVIDER_SECRET (--provider-secret), or anyone who reaches it can move money.',
    ],
    [
      real && settings.networkIsDefault,
      "A real service needs --network, or it would sell at the sample's fares.",
    ],
    [
      real && settings.database === ':memory:',
      'A real service needs a file or PostgreSQL as its --database, or paid tickets are lost when it stops.',
    ],
    [real && !smtpUrl, 'A real service needs --smtp-url, for sign-in codes.'],
    [
      real && !publicUrl,
      'A real service needs --public-url, the address that riders use.',
    ],
    [
      real && !settings.keySecret,
      'A real service needs RAILTICKET_KEY_SECRET, which encrypts the signing keys.',
    ],
    [
      mode && behindProxy && settings.trustProxy === undefined,
      "A published service needs a choice about its proxy: --trust-proxy if it adds X-Forwarded-For, or all riders would share the proxy's limits; --trust-proxy false if connections keep the rider's address.",
    ],
  ]);
  if (refusals.length > 0) {
    throw new Error(refusals.join('\n'));
  }
}
