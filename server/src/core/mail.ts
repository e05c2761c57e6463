import { RefusalError } from '@railticket/rules';
import { createTransport } from 'nodemailer';
import type { Log } from './log';
import type { Settings } from './settings';
import { isRemoteUrl } from './settings.util';

/** For each step of the exchange. */
const TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function createMailer(
  smtpUrl: string,
  { mailFrom, publicUrl }: Pick<Settings, 'mailFrom' | 'publicUrl'>,
  log: Log,
) {
  if (!/^smtps?:\/\/./.test(smtpUrl) || !URL.canParse(smtpUrl)) {
    // Not quoted, since it may hold a password.
    throw new Error(
      '--smtp-url takes smtp://USER:PASSWORD@HOST:PORT or smtps://',
    );
  }
  // A code is a password: off this machine, it goes only encrypted, to a verified server.
  const isRemote = isRemoteUrl(smtpUrl);
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: isRemote,
    tls: { rejectUnauthorized: isRemote },
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from =
    mailFrom ||
    `no-reply@${publicUrl ? new URL(publicUrl).hostname : 'localhost'}`;

  return async ({ to, subject, text }: Mail) => {
    try {
      // As an object, the address is not parsed as a list; nodemailer quotes it where RFC 5321 asks.
      const recipient = { name: '', address: to };
      await transport.sendMail({ from, to: recipient, subject, text });
    } catch (error) {
      const { code, command, responseCode, message } = error as Record<
        string,
        unknown
      >;
      // Only a socket's message: a server's quotes the recipient.
      const reason = code === 'ESOCKET' ? message : undefined;
      log.error({ code, command, responseCode, reason }, 'A mail was not sent');
      throw new RefusalError('unavailable');
    }
  };
}
