import type { Context } from '../../core/context';
import type { Mail } from '../../core/mail';

/** Sends a mail. A demo without SMTP prints `line` in its place. */
export type Post = (mail: Mail, line: string) => Promise<void>;

/** Only a demo on loopback starts without SMTP. */
export async function createPost({
  settings,
  log,
  print,
}: Context): Promise<Post> {
  if (settings.smtpUrl) {
    const { createMailer } = await import('../../core/mail');
    return createMailer(settings.smtpUrl, settings, log);
  }
  return async (_mail, line) => print(line);
}
