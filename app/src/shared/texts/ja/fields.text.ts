import type { fields as english } from '../en/fields.text';
import type { Translation } from '../translation.type';

export const fields: Translation<typeof english> = {
  invalid: '入力内容をご確認ください',
  required: '入力してください',
  tooLong: '文字数が多すぎます',
  emailInvalid: 'name@example.com の形式で入力してください',
  codeLength: '6桁すべてを入力してください',
  codeInvalid: 'コードが違うか、有効期限が切れています',
  codeSpent: 'このコードはもう使えません。新しいコードを送信してください',
  emailUnchanged: '現在のメールアドレスと同じです',
  inviteInvalid: '招待コードが違うか、使用済みまたは期限切れです',
  nameInvalid: '氏名として使える文字で入力してください',
  kanaOnly: 'ひらがなかカタカナで入力してください',
  dateInvalid: '実在する日付を、19900401のように西暦で入力してください',
  dateInFuture: '未来の日付は入力できません',
  cardNumberInvalid: 'カード番号をご確認ください',
  expiryInvalid: '月と年を入力してください（例：04/30）',
  cardExpired: '有効期限が切れています',
  cardRefused: 'このカードはご利用いただけません',
  cvcInvalid: '3桁か4桁で入力してください',
};
