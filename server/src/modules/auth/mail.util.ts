import type { Language, Named } from '@railticket/contract';
import type { Mail } from '../../core/mail';

export const CODE_MINUTES = 10;

const PURPOSES = {
  signIn: { ja: '確認コード', en: 'sign-in code', place: 'app' },
  newEmail: {
    ja: 'メールアドレス変更の確認コード',
    en: 'code to change your email',
    place: 'app',
  },
  desk: { ja: '係員用の確認コード', en: 'staff sign-in code', place: 'desk' },
} as const;
export type CodeScope = keyof typeof PURPOSES;

const PLACES = {
  app: { ja: 'アプリに', en: 'in the app' },
  desk: { ja: '係員用の画面に', en: 'at the desk' },
};

/** The wording of every mail about an account. */
export function createMails({ name, nameEn }: Named) {
  /** In both languages, since the rider did not ask for it in either. */
  const notice = (
    to: string,
    title: Record<Language, string>,
    text: Record<Language, string>,
  ): Mail => ({
    to,
    subject: `【${name}】${title.ja} / ${title.en}`,
    text: `${text.ja}\n\n${text.en}\n\n${name} / ${nameEn}\n`,
  });

  return {
    code(to: string, code: string, scope: CodeScope, language: Language): Mail {
      const { [language]: what, place } = PURPOSES[scope];
      const where = PLACES[place][language];
      return language === 'ja'
        ? {
            to,
            subject: `【${name}】${what} ${code}`,
            text:
              `${what}: ${code}\n\n` +
              `${CODE_MINUTES}分以内に${where}入力してください。このコードは誰にも教えないでください。\n` +
              'お心当たりがない場合は、このメールを破棄してください。\n',
          }
        : {
            to,
            subject: `${code} is your ${what} for ${nameEn}`,
            text:
              `Your ${what}: ${code}\n\n` +
              `Enter it ${where} within ${CODE_MINUTES} minutes, and tell it to no one.\n` +
              'If you did not ask for it, you can ignore this mail.\n',
          };
    },

    displayMoved: (to: string, phoneName: string) =>
      notice(
        to,
        {
          ja: 'きっぷを表示する端末が変わりました',
          en: 'Your tickets now show on another phone',
        },
        {
          ja:
            `きっぷを表示する端末が「${phoneName}」に変わりました。\n` +
            'お心当たりがない場合は、アプリの「設定」の「ログイン中の端末」でその端末をログアウトさせてください。',
          en:
            `Your tickets now show on "${phoneName}".\n` +
            'If that was not you, open Settings in the app, then Signed-in phones, and sign that phone out.',
        },
      ),

    emailChanged: (to: string, newEmail: string) =>
      notice(
        to,
        {
          ja: 'メールアドレスが変更されました',
          en: 'Your email address was changed',
        },
        {
          ja:
            `アカウントのメールアドレスが ${newEmail} に変更されました。\n` +
            'お心当たりがない場合は、すぐに駅の窓口へご連絡ください。',
          en:
            `Your account's email address is now ${newEmail}.\n` +
            'If that was not you, tell the railway at once.',
        },
      ),
  };
}
export type Mails = ReturnType<typeof createMails>;
