import { bilingual } from '../view/wording.util';

export const signInText = bilingual(
  {
    title: 'Staff sign-in',
    email: 'Work email',
    anyone: 'This is a demo on this machine, so any address may sign in.',
    printed: 'The code is printed in the terminal that runs the server.',
    send: 'Send code',
    sent: (email: string) =>
      `If ${email} is on the staff list, a 6-digit code is on its way to it.`,
    code: 'Code',
    lasts: 'You stay signed in for 12 hours.',
    signIn: 'Sign in',
    again: 'Ask for another code',
  },
  {
    title: '係員ログイン',
    email: '業務用メールアドレス',
    anyone: 'このマシン上のデモのため、どのアドレスでもログインできます。',
    printed: 'コードはサーバーを起動したターミナルに表示されます。',
    send: 'コードを送信',
    sent: email =>
      `${email} が係員として登録されていれば、6桁の確認コードが届きます。`,
    code: '確認コード',
    lasts: 'ログインは12時間有効です。',
    signIn: 'ログイン',
    again: 'コードを再送する',
  },
);
