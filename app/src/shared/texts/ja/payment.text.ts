import type { payment as english } from '../en/payment.text';
import type { Translation } from '../translation.type';

export const payment: Translation<typeof english> = {
  title: 'お支払い',
  rider: '利用する方',
  tickets_other: '{{count}}枚',
  totalOf_other: '合計（{{count}}枚）',
  until: '{{date}}まで有効',
  method: 'お支払い方法',
  card: 'クレジットカード',
  anotherCard: '別のカード',
  wallet: 'QRコード決済',
  cardNumber: 'カード番号',
  testCard: 'デモ用：4242 4242 4242 4242（期限は未来の年月、コードは任意）',
  expiry: '有効期限',
  expiryPlaceholder: 'MMYY',
  cvc: 'セキュリティコード',
  saveCard: 'このカードを保存する',
  willSave: 'このカードを保存します',
  cardPage: 'カード情報は次のページで入力します',
  cardPageHint:
    '決済サービスのページです。カード番号が鉄道会社に渡ることはありません。',
  toCardPage: 'カード入力へ',
  cardsNotLoaded:
    'カード情報を読み込めませんでした。QRコード決済はご利用いただけます。',
  usedLast: '最後に使ったカード（{{date}}）',
  usedOn: 'その前に使ったカード（{{date}}）',
  taxIncluded: '税込',
  pay: '支払う',
  processing: 'お支払いを処理しています…',
  checking: 'お支払いの結果を確認しています…',
  checkingSlow:
    'まだ応答がありません。アプリを閉じても確認は続き、二重に請求されることはありません。',
  checkingOffline:
    'オフラインです。接続が戻り次第確認します。二重に請求されることはありません。',
  providerSlow:
    '決済サービスの応答に時間がかかっています。この画面を離れても、結果はホームでお知らせします。',
  enterCardTitle: '決済ページでカードを入力してください',
  enterCard: '15分以内に入力を済ませ、この画面に戻ってください。',
  openCardPage: 'カード入力ページを開く',
  approveTitle: '承認をお待ちしています',
  approve: '15分以内に決済サービスのページで承認し、この画面に戻ってください。',
  openApproval: '承認ページを開く',
  cancel: '購入を取りやめる',
  cancelling: '購入を取り消しています…',
  cancelWaitsTitle: '取り消しは送信待ちです',
  cancelWaits:
    'まだサーバーで確認できていません。アプリを開き直しても自動で送り直します。お支払いがすでに完了していた場合は、きっぷが発行され、払い戻しができます。',
  paidFirst: 'お支払いがすでに完了していたため、取り消されませんでした。',
  unsentTitle: 'お支払いを送信できませんでした',
  unsent: '請求は発生していません。そのままもう一度お試しいただけます。',
  declinedTitle: 'お支払いが承認されませんでした',
  declined:
    '請求は発生していません。内容をご確認いただくか、別のお支払い方法をお選びください。',
  cancelledTitle: '購入は取り消されました',
  cancelled:
    'きっぷは発行されていません。あとから請求が届いた場合は、全額を自動で返金します。',
  lapsedTitle: 'お支払いの期限が過ぎました',
  lapsed:
    '15分以内にお支払いが完了しなかったため、きっぷは発行されていません。あとから請求が届いた場合は、全額を自動で返金します。',
  returnedTitle: 'きっぷは発行されませんでした',
  returned:
    'お支払いは全額返金します。状況はマイきっぷの「履歴」で確認できます。',
  notCharged: '請求は発生していません。',
  priceChangedTitle: '金額が変わりました',
  confirmAgain:
    '請求は発生していません。新しい金額をご確認のうえ、お支払いください。',
  earlierTitle: '前の購入が完了していません',
  earlier: '新しく購入する前に、下の購入を完了するか取りやめてください。',
  earlierEndedTitle: '前の購入は成立しませんでした',
  earlierEnded: '続けて、今回の購入のお支払いができます。',
  earlierPaidTitle: '前の購入は完了しました',
  earlierPaid: 'マイきっぷで確認できます。下の内容はまだお支払い前です。',
  boughtAlreadyTitle: '同じ内容をすでに購入しています',
  boughtAlready:
    '先ほどのお支払いは完了しています。もう一度購入する場合のみ、お支払いください。',
  notOnSale: 'この内容では購入できません',
  chooseAgain: '選び直す',
  notBought: '購入できませんでした',
  unfinished: '完了していない購入があります',
  resume: 'お支払いを確認する',
  done: '購入が完了しました',
  boughtTitle: '購入完了',
  viewPurchase: '購入内容を見る',
  viewTicket: 'きっぷを見る',
  upcomingTitle: '{{date}}からご利用いただけます',
  upcoming:
    'お支払いは完了しました。それまではマイきっぷの「利用予定」に入っています。',
  renewedTitle: '定期券を継続しました',
  renewed:
    '{{date}}に新しい定期券へ自動で切り替わります。\nそれまでは今の定期券をご提示ください。',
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
