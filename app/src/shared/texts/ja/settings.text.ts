import type { settings as english } from '../en/settings.text';
import type { Translation } from '../translation.type';

export const settings: Translation<typeof english> = {
  app: 'アプリ',
  account: 'アカウント',
  autoShow: '定期券の自動表示',
  autoShowHint: 'アプリを開くとすぐに有効な定期券を表示します',
  notifications: '通知',
  notificationsHint:
    '定期券の期限をお知らせします。届いたきっぷは、アプリを開いているときにお知らせします',
  notificationsBlocked: '端末の設定で、このアプリの通知がオフになっています。',
  openSystemSettings: '端末の設定を開く',
  notificationChannel: 'きっぷと定期券',
  language: '言語',
  languages: { device: '端末の設定に合わせる', ja: '日本語', en: 'English' },
  cards: 'お支払い方法',
  checkPayment: 'お支払いを確認',
  version: 'バージョン {{version}}',
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    text: 'きっぷはアカウントに残りますが、もう一度ログインするまでこの端末では表示できません。',
    offline: '現在オフラインです。再ログインには通信が必要です。',
    unsent:
      'この端末での使用開始または払い戻しが、まだ送信されていません。接続してからログアウトしてください。',
    unfinished:
      '結果を確認できていないお支払いがあります。完了していればきっぷはアカウントに届きますので、重ねて購入しないでください。',
  },
  deletion: {
    action: 'アカウントを削除',
    intro:
      '氏名、生年月日、メールアドレス、登録済みのカード、連携、マイ駅を消去します。お支払いの記録は保管されます。削除は取り消せません。',
    checking: 'お持ちのきっぷを確認しています…',
    blocked: '今は削除できません',
    passes: '有効な定期券',
    tickets: '使えなくなるきっぷ',
    ticketsText: '自動では払い戻されません。先に払い戻してください。',
    refund: '払い戻す',
    more: 'さらに表示（残り{{left}}枚）',
    confirmTitle: 'アカウントを削除しますか？',
    confirmText: '{{email}} のアカウントを完全に削除します。',
    losing_other: '有効なきっぷ{{count}}枚は、払い戻しなしで使えなくなります。',
    confirm: '完全に削除する',
  },
};
