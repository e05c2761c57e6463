import type { errors as english } from '../en/errors.text';
import type { Translation } from '../translation.type';

export const errors: Translation<typeof english> = {
  offline: 'オフラインです。接続してからもう一度お試しください。',
  timeout: 'サーバーから応答がありません。もう一度お試しください。',
  unreachable: 'サーバーに接続できません。少し待ってからお試しください。',
  storage:
    '端末に保存できなかったため、送信していません。空き容量を確保してお試しください。',
  invalidRequest: '入力内容に誤りがあります。ご確認ください。',
  unauthenticated:
    'ログインの有効期限が切れました。もう一度ログインしてください。',
  codeInvalid: 'コードが違うか、有効期限が切れています。',
  notFound: '見つかりませんでした。',
  conflict:
    'ほかの操作で内容が変わりました。ご確認のうえ、もう一度お試しください。',
  bodyTooLarge: '送信する内容が大きすぎます。',
  tooManyRequests: '回数の上限に達しました。{{minutes}}分後にお試しください。',
  internal: 'エラーが発生しました。もう一度お試しください。',
  unavailable: 'ただいま混み合っています。少し待ってからお試しください。',
  stationNotSaleable: 'この駅発着のきっぷはアプリでは発売していません',
  sameStation: '異なる2つの駅を選んでください',
  operatorStationRequired: '区間には当社線の駅を含めてください',
  noAllowedRoute: 'この区間には発売できる経路がありません',
  partnerOnlySection: '連絡線内だけの区間は発売していません',
  routeNotAllowed: 'この経路は現在発売していません。',
  noExpressService: 'この区間を通して利用できる特急はありません。',
  noChildVersion: 'このきっぷに小児用はありません。',
  notEligible: '年齢条件を満たすご本人1名専用のきっぷです。',
  notEligible_from: '{{minAge}}歳以上のご本人1名専用のきっぷです。',
  notEligible_upTo: '{{maxAge}}歳以下のご本人1名専用のきっぷです。',
  notEligible_between: '{{minAge}}〜{{maxAge}}歳のご本人1名専用のきっぷです。',
  noPrice: 'この距離の金額は設定されていません。',
  priceChanged: '金額が{{price}}に変わりました。',
  dateOutOfRange: '利用開始日は{{first}}から{{last}}までの間で選んでください。',
  passLimitExceeded:
    'この経路は{{km}}で、この定期券の上限{{limit}}を超えています。',
  passIsPersonal: '定期券は記名のご本人1名専用です。',
  holderNotChild: '小児用の定期券は小学生以下の方が対象です。',
  schoolLevelMismatch: '小児は高校・大学の通学定期券を利用できません。',
  profileRequired: '利用する方の氏名と生年月日の登録が必要です。',
  linkRequired: 'このアカウントとの連携は解除されています。',
  ticketInUse: '使用を開始したきっぷは払い戻しできません。',
  notUsable: 'このきっぷは今は使用開始できません。',
  notRefundable: 'このきっぷは払い戻しできません。',
  inviteInvalid: '招待コードが違うか、使用済みまたは期限切れです。',
  tooManyStations:
    'マイ駅は最大{{max}}駅です。追加するには、登録済みの駅を削除してください。',
  birthDateLocked:
    '年齢で金額が決まるきっぷが有効な間は、生年月日を変更できません。',
  activePassExists:
    '有効な定期券があります。払い戻すか、期限が過ぎてからお手続きください。',
  paymentInProgress: 'お支払いの処理中です。完了までお待ちください。',
  notOnSale: 'このきっぷは、その日付では現在発売していません。',
  notOnSale_saleNotStarted: 'このきっぷは{{day}}から発売します。',
  notOnSale_saleEnded: 'このきっぷの発売は{{day}}で終了しました。',
  notOnSale_buyAhead:
    '前売り限定のきっぷです。{{day}}以降の日付をお選びください。',
  notValidThatDay: 'このきっぷを利用できない日が含まれています。',
  notValidThatDay_outsideTravelPeriod: '{{day}}はこのきっぷの利用期間外です。',
  notValidThatDay_blackout: '{{day}}はこのきっぷの利用除外日です。',
  notValidThatDay_weekdaysOnly:
    '平日限定のきっぷのため、{{day}}は利用できません。',
  notValidThatDay_holidaysOnly:
    '土・日・祝日限定のきっぷのため、{{day}}は利用できません。',
  holderIsChild: 'この方は小児のため、小児用の定期券をお選びください。',
  passOverlaps: 'この経路の定期券をすでにお持ちで、期間が重なっています。',
  notDisplayPhone: 'この操作は、きっぷを表示している端末でのみ行えます。',
  displayMoveLimit:
    '表示する端末の変更は30日間に3回までです。鉄道会社にお問い合わせください。',
  otherPhoneMayShow:
    '以前の端末にこのきっぷが表示される可能性があります。以前の端末を通信できる状態にして、アプリを開いてください。紛失した場合は、{{day}}以降に払い戻すか、鉄道会社にお問い合わせください。',
  otherPhoneMayShow_untilItEnds:
    '以前の端末にこのきっぷが表示される可能性があります。以前の端末を通信できる状態にして、アプリを開いてください。紛失した場合は、有効期間内に鉄道会社にお問い合わせください。',
  emailTaken: 'このメールアドレスは別のアカウントで使われています。',
  updateRequired:
    'この操作にはアプリの更新が必要です。きっぷは引き続き表示できます。',
  refused: 'この操作は受け付けられませんでした。',
};
