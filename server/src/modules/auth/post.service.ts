import { RefusalError } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { Mail } from '../../core/mail';
import { isLocalOnly } from '../../core/settings.util';

/** Sends a mail. A demo without SMTP prints `line` in its place. */
export type Post = (mail: Mail, line: string) => Promise<void>;

/** By mail where there is SMTP; else in the terminal, but only for a demo on this machine. */
export async function createPost({
  settings,
  demo,
  log,
  print,
}: Context): Promise<Post> {
  if (settings.smtpUrl) {
    const { createMailer } = await import('../../core/mail');
    return createMailer(settings.smtpUrl, settings, log);
  }
  if (demo && isLocalOnly(settings)) {
    return async (_mail, line) => print(line);
  }
  log.warn('Nobody can sign in: off loopback, codes go out only by --smtp-url');
  return () => Promise.reject(new RefusalError('unavailable'));
}
