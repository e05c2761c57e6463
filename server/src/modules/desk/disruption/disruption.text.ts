import { bilingual } from '../view/wording.util';

export const disruptionText = bilingual(
  {
    post: 'Post a disruption',
    explanation:
      'Riders see the notice on Home and before buying on these lines. Unused tickets that were bought before it refund in full from the app for 30 days. Passes are refunded at the desk.',
    lines: 'Lines',
    allLines: 'All lines',
    allLinesHint: 'Partner lines too',
    days: 'Days',
    firstDate: 'First day',
    lastDate: 'Last day',
    notice: 'Notice in Japanese',
    noticeEn: 'Notice in English',
    noticeEnHint: 'Optional. Without it, everyone sees the Japanese.',
    refundUntil: 'Full refunds until',
    posted: 'Posted',
    state: 'State',
    actions: 'Actions',
    states: {
      shown: 'Shown',
      refunding: 'Refunds only',
      over: 'Over',
      withdrawn: 'Withdrawn',
    },
    none: 'No disruption has been posted',
    noneHint:
      'When trains stop, post the lines and days, and riders can refund without a fee.',
    extend: 'If it lasts longer, post another notice for the further days.',
    end: 'End today',
    endTitle: 'End a disruption today',
    endWarning:
      'Tickets for later days lose their full refund. Those up to today keep it.',
    cannotEnd: 'Only a notice that runs today and beyond can be cut short.',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw a disruption',
    withdrawWarning:
      'The notice goes, and no ticket refunds in full under it any more. Refunds already made stand.',
    withdrawn: 'This notice is withdrawn already.',
  },
  {
    post: '運行情報を掲載',
    explanation:
      'アプリのホームと、対象路線のきっぷの購入前に表示されます。掲載前に購入された未使用のきっぷは、30日間アプリから無手数料で払い戻せます。定期券はデスクで対応します。',
    lines: '路線',
    allLines: '全線',
    allLinesHint: '連絡会社線を含む',
    days: '期間',
    firstDate: '開始日',
    lastDate: '終了日',
    notice: 'お知らせ（日本語）',
    noticeEn: 'お知らせ（英語）',
    noticeEnHint: '任意です。空欄の場合は日本語を表示します。',
    refundUntil: '無手数料の期限',
    posted: '掲載',
    state: '状態',
    actions: '操作',
    states: {
      shown: '掲載中',
      refunding: '払い戻し受付中',
      over: '終了',
      withdrawn: '取り下げ',
    },
    none: '運行情報はまだありません',
    noneHint:
      '運休の路線と期間を掲載すると、お客さまは手数料なしで払い戻せます。',
    extend: '期間が延びた場合は、延びた日の分を新たに掲載してください。',
    end: '本日で終了',
    endTitle: '運行情報を本日で終了',
    endWarning:
      '明日以降のきっぷは無手数料の対象から外れます。本日までのきっぷは対象のままです。',
    cannotEnd: '本日を含み、明日以降も続く運行情報だけを短縮できます。',
    withdraw: '取り下げ',
    withdrawTitle: '運行情報を取り下げる',
    withdrawWarning:
      '掲載をやめ、無手数料の払い戻しも終了します。すでに行われた払い戻しはそのままです。',
    withdrawn: 'この運行情報はすでに取り下げられています。',
  },
);
