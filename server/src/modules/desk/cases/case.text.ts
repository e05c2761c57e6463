import { bilingual } from '../view/wording.util';

export const caseText = bilingual(
  {
    open: 'Open',
    closed: 'Closed',
    gone: 'A later comparison found no difference.',
    opened: 'Opened',
    matter: 'What happened',
    actions: 'Actions',
    close: 'Close case',
    closeTitle: 'Close a case',
    note: 'Note',
    closedAlready: 'This case is closed already.',
    noneOpen: 'Nothing needs staff',
    noneOpenHint:
      'A refund that cannot be paid, a wrong charge, a stamp after a refund or a difference from the ledger appears here.',
    noneClosed: 'No case has been closed yet',
    first: (count: number) => `These are the first ${count}.`,
    kinds: {
      refundUnpaid: 'Refund not paid',
      wrongAmount: 'Wrong amount charged',
      lateStamp: 'Used after a refund',
      ledgerDifference: 'Ledger differs',
    },
    refundUnpaid: (yen: string, charged: string, returned: string) =>
      `The provider would not return ${yen}. It had charged ${charged} and returned ${returned}.`,
    wrongAmount: (charged: string, total: string) =>
      `The provider charged ${charged} for an order of ${total}. No ticket was issued, so the charge is owed back.`,
    lateStamp: (time: string) =>
      `A phone stamped this ticket at ${time}, but told us only after it was refunded.`,
    ledgerDifference: (ours: string, theirs: string, id: string) =>
      `We have ${ours}. The provider has ${theirs}, under ${id}.`,
    amounts: (charged: string, returned: string) =>
      `${charged} charged and ${returned} returned`,
    noCharge: 'no charge',
    syncs:
      'Closing reads the charge again, and books any money that was returned at the provider.',
    rest: 'What is still unpaid',
    rests: {
      again: 'Send it to the provider again',
      otherwise: 'We have paid it by other means',
    },
    restHints: {
      again: 'If the provider refuses again, a new case opens.',
      otherwise:
        'Such as cash or a transfer. The books show it as a refund paid by other means.',
    },
  },
  {
    open: '未対応',
    closed: '対応済み',
    gone: 'その後の照合で差異が解消しました。',
    opened: '発生日時',
    matter: '内容',
    actions: '操作',
    close: '対応済みにする',
    closeTitle: '対応済みにする',
    note: '対応メモ',
    closedAlready: 'この件はすでに対応済みです。',
    noneOpen: '対応が必要な件はありません',
    noneOpenHint:
      '返金できなかった払い戻し、請求額の相違、払い戻し後の使用、台帳との差異がここに表示されます。',
    noneClosed: '対応済みの件はまだありません',
    first: count => `先頭の${count}件です。`,
    kinds: {
      refundUnpaid: '返金不能',
      wrongAmount: '請求額の相違',
      lateStamp: '払い戻し後の使用',
      ledgerDifference: '台帳との差異',
    },
    refundUnpaid: (yen, charged, returned) =>
      `決済会社が${yen}の返金を受け付けませんでした。請求額は${charged}、返金済みは${returned}です。`,
    wrongAmount: (charged, total) =>
      `${total}の注文に対して${charged}が請求されました。きっぷは発行していないため、請求額の返金が必要です。`,
    lateStamp: time => `${time}の使用開始の記録が、払い戻しの後に届きました。`,
    ledgerDifference: (ours, theirs, id) =>
      `当社の記録は「${ours}」、決済会社の台帳（${id}）は「${theirs}」です。`,
    amounts: (charged, returned) => `請求${charged}・返金${returned}`,
    noCharge: '請求なし',
    syncs:
      '対応済みにすると請求を再確認し、決済会社側で返金された金額を売上に反映します。',
    rest: '未返金の金額の扱い',
    rests: {
      again: '決済会社へもう一度返金を依頼する',
      otherwise: '別の方法で返金した',
    },
    restHints: {
      again: '再び受け付けられなかった場合は、新しい件として表示されます。',
      otherwise: '現金や振込など。売上には別途返金分として計上されます。',
    },
  },
);
