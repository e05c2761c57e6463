import type { Language, Named } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import type { Context } from '../../core/context';
import { isLocalOnly } from '../../core/settings.util';

export const CODE_MINUTES = 10;

export type DeliverCode = (
  email: string,
  code: string,
  language?: Language,
) => Promise<void>;

const MAILS = {
  ja: (code: string, { name }: Named) => ({
    subject: `【${name}】確認コード ${code}`,
    text:
      `確認コード: ${code}\n\n` +
      `${CODE_MINUTES}分以内にアプリに入力してください。このコードは誰にも教えないでください。\n` +
      'お心当たりがない場合は、このメールを破棄してください。\n',
  }),
  en: (code: string, { nameEn }: Named) => ({
    subject: `${code} is your sign-in code for ${nameEn}`,
    text:
      `Your sign-in code: ${code}\n\n` +
      `Enter it in the app within ${CODE_MINUTES} minutes, and tell it to no one.\n` +
      'If you did not ask for it, you can ignore this mail.\n',
  }),
};

/** By mail where there is SMTP; else in the terminal, but only for a demo on this machine. */
export async function createCodeDelivery(
  { settings, demo, log, print }: Context,
  railway: Named,
): Promise<DeliverCode> {
  if (settings.smtpUrl) {
    const { createMailer } = await import('../../core/mail');
    const send = createMailer(settings.smtpUrl, settings, log);
    return (to, code, language = 'ja') =>
      send({ to, ...MAILS[language](code, railway) });
  }
  if (demo && isLocalOnly(settings)) {
    return async (email, code) => print(`Sign-in code for ${email}: ${code}`);
  }
  log.warn('Nobody can sign in: off loopback, codes go out only by --smtp-url');
  return () => Promise.reject(new RefusalError('unavailable'));
}
