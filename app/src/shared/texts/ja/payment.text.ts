import type { payment as english } from '../en/payment.text';
import type { Translation } from '../translation.type';

export const payment: Translation<typeof english> = {
  title: 'お支払い',
  rider: '利用する方',
  method: 'お支払い方法',
  card: 'クレジットカード',
  anotherCard: '別のカード',
  wallet: 'QRコード決済',
  cardNumber: 'カード番号',
  testCard: 'デモ用：4242 4242 4242 4242（期限は未来の年月、コードは任意）',
  expiry: '有効期限',
  expiryPlaceholder: '月/年',
  cvc: 'セキュリティコード',
  saveCard: 'このカードを保存する',
  taxIncluded: '税込',
  pay: '支払う',
  overlapTitle: 'この区間の定期券をすでにお持ちです',
  overlap: '有効期間は{{period}}です。重なる期間は二重のお支払いになります。',
  processing: 'お支払いを処理しています…',
  checking: 'お支払いの結果を確認しています…',
  checkingSlow:
    'まだ応答がありません。アプリを閉じても確認は続き、二重に請求されることはありません。',
  checkingOffline:
    'オフラインです。接続が戻り次第確認します。二重に請求されることはありません。',
  approveTitle: '承認をお待ちしています',
  approve: '15分以内に決済サービスのページで承認し、この画面に戻ってください。',
  openApproval: '承認ページを開く',
  cancel: '購入を取りやめる',
  unsentTitle: 'お支払いを送信できませんでした',
  unsent: '請求は発生していません。そのままもう一度お試しいただけます。',
  declinedTitle: 'お支払いが承認されませんでした',
  declined:
    '請求は発生していません。内容をご確認いただくか、別のお支払い方法をお選びください。',
  cancelledTitle: '購入は取り消されました',
  cancelled:
    'きっぷは発行されていません。あとから請求が届いた場合は、全額を自動で返金します。',
  confirmAgain:
    '請求は発生していません。新しい金額をご確認のうえ、お支払いください。',
  notBought: '購入できませんでした',
  unfinished: '完了していない購入があります',
  resume: 'お支払いを確認する',
  done: '購入が完了しました',
  sentTitle: '購入完了',
  sentTo: '{{name}}さんに送りました',
  sent: '{{name}}さんのマイきっぷに届いています。表示できるのはご本人だけです。領収書はどちらからも確認できます。',
  finish: '完了',
  receipt: '領収書を見る',
  cardsTitle: 'お支払い方法',
  noCards: '保存したカードはありません',
  addCardHint: 'カードは、お支払いの際に保存できます。',
  remove: '削除する',
  removeNamed: '{{card}} を削除',
  removeText:
    '購入済みのきっぷの払い戻しは、削除後もこのカードに返金されます。',
};
