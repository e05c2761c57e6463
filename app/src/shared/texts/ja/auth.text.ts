import type { auth as english } from '../en/auth.text';
import type { Translation } from '../translation.type';

export const auth: Translation<typeof english> = {
  welcome:
    'きっぷも定期券も、その場ですぐに。電波がなくても、画面を見せるだけで乗車できます。',
  email: 'メールアドレス',
  emailHint: '確認コードをお送りします。\nパスワードは不要です。',
  sendCode: 'コードを送信',
  codeSent: '{{email}} にお送りした6桁のコードを、10分以内に入力してください。',
  code: '確認コード',
  codeHint: '届かない場合は迷惑メールもご確認ください',
  signIn: 'ログイン',
  resend: 'コードを再送信',
  codeResent: '新しいコードを送信しました',
  changeEmail: '別のアドレスを使う',
  expired:
    'ログインの有効期限が切れました。きっぷは表示できます。購入や払い戻しには再ログインが必要です。',
  signInAgain: '再ログイン',
  sameAddress:
    '同じアドレスでログインすると、この端末のきっぷをそのまま使えます。',
  profileTitle: 'お客さま情報',
  profileIntro:
    'お名前は定期券とその領収書に表示されます。生年月日は購入できるきっぷの判定に使います。',
  editProfile: 'お客さま情報の変更',
  editProfileIntro: '購入済みの定期券は、購入時のお名前のままです。',
  name: '氏名',
  nameHint: '本人確認書類と同じ漢字またはローマ字',
  reading: 'フリガナ',
  readingHint: 'ひらがなでもカタカナでも入力できます',
  readingOptional: 'ローマ字のお名前では省略できます',
  birthDate: '生年月日',
  birthDateHint: '西暦で入力してください（例：19900401）',
  start: 'はじめる',
  profileSaved: '保存しました',
};
