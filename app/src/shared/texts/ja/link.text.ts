import type { link as english } from '../en/link.text';
import type { Translation } from '../translation.type';

export const link: Translation<typeof english> = {
  title: 'アカウント連携',
  intro:
    'ご家族などと連携すると、お互いのきっぷや定期券を代理で購入できます。きっぷは利用する方のスマートフォンに届きます。',
  linked: '連携中の方',
  none: 'まだ連携していません。招待コードを送るか、受け取ったコードを入力してください。',
  unnamed: '氏名未登録',
  inviteTitle: '招待する',
  invite: '招待コードを発行',
  inviteAnother: '別のコードを発行',
  validUntil: '{{date}} {{time}}まで・1回限り有効',
  share: 'コードを送る',
  shareMessage:
    'きっぷアプリの招待コードは {{code}} です。{{date}} {{time}}までに「設定 > アカウント連携」で入力してください。',
  copied: '招待文をコピーしました。メッセージに貼り付けてください。',
  shareFailed: '送信できませんでした。コードを直接お伝えください。',
  withdraw: 'コードを取り消す',
  enterTitle: 'コードを受け取った方',
  code: '招待コード',
  lookUp: '招待した人を確認',
  requestTitle: 'この方と連携しますか？',
  requestText:
    'お互いのきっぷを購入できるようになります。代金は購入した方が支払い、領収書も確認できます。',
  accept: '連携する',
  decline: '招待を断る',
  accepted: '連携しました',
  declined: '招待を断りました',
  unlink: '連携を解除',
  unlinkPerson: '{{name}}さんとの連携を解除',
  unlinkTitle: '連携を解除しますか？',
  unlinkText:
    '{{name}}さんとの間で代理購入ができなくなります。購入済みのきっぷはそのまま使えます。',
  unlinked: '連携を解除しました',
};
