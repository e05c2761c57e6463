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
    'お名前は定期券とその領収書に表示されます。生年月日は年齢条件の確認に使います。',
  editProfile: 'お客さま情報の変更',
  editProfileIntro: '購入済みの定期券は、購入時のお名前のままです。',
  name: '氏名',
  nameHint: '本人確認書類と同じ表記で入力してください',
  reading: 'フリガナ',
  readingHint: 'ひらがなでもカタカナでも入力できます',
  readingOptional: '漢字やかなを含まないお名前では省略できます',
  birthDate: '生年月日',
  birthDateHint: '西暦で入力してください（例：19900401）',
  start: 'はじめる',
  profileSaved: '保存しました',
  haveCode: '届いたコードを入力する',
  revoked: {
    signedOut:
      'この端末は、ほかの端末または係員の操作でログアウトされました。きっぷはアカウントに残っています。',
    deleted: 'アカウントは削除されました。',
  },
  unnamedPhone: '名前のない端末',
  display: {
    elsewhere: 'きっぷは別の端末「{{name}}」に表示されています',
    notHere: 'この端末にはまだきっぷを表示できません',
    text: 'きっぷを表示できる端末は1台だけです。30日間に3回まで切り替えられます。',
    offline:
      'きっぷを表示できる端末は1台だけです。切り替えには通信が必要です。',
    move: 'この端末にきっぷを表示',
    moved: 'この端末に切り替えました',
    limit:
      '30日間に3回切り替えたため、次は{{date}}から切り替えられます。お急ぎの場合は駅の窓口へご相談ください。',
  },
  phones: {
    title: 'ログイン中の端末',
    intro: '紛失した端末や使わなくなった端末は、ログアウトさせてください。',
    current: 'この端末',
    displays: 'きっぷを表示中',
    lastUsed: '最終利用 {{date}} {{time}}',
    signOut: 'ログアウトさせる',
    signOutNamed: '{{name}}をログアウトさせる',
    confirmTitle: 'ログアウトさせますか？',
    confirmText:
      '「{{name}}」では、購入や登録済みカードの利用ができなくなります。その端末のきっぷは、次に通信したときに消去されます。',
    hadTickets: 'きっぷはアカウントに残り、この端末に表示できます。',
    confirm: 'ログアウトを実行',
    signedOut: '端末をログアウトさせました',
  },
  newEmail: {
    title: 'メールアドレスの変更',
    intro:
      '現在のアドレスは {{email}} です。変更しても、きっぷやログイン中の端末はそのままです。',
    field: '新しいメールアドレス',
    hint: '新しいアドレスに確認コードをお送りします',
    code: '確認コード',
    confirm: '変更する',
    done: 'メールアドレスを変更しました',
  },
};
