import { bilingual } from './wording.util';

export const commonText = bilingual(
  {
    desk: 'Staff desk',
    demo: 'Demo',
    otherLanguage: '日本語',
    signOut: 'Sign out',
    sections: {
      riders: 'Riders',
      cases: 'Cases',
      disruptions: 'Disruptions',
      books: 'Books',
      audit: 'Audit trail',
    },
    done: {
      refund: 'The refund is recorded, and the rider is told by mail.',
      undoStamp: 'The stamp is undone, and the rider is told by mail.',
      allowMove: 'The rider can now move their tickets to another phone.',
      signOutPhone: 'The phone is signed out.',
      changeEmail: 'The email is changed. Both addresses are told by mail.',
      postDisruption: 'The notice is posted. Riders see it now.',
      endDisruption: 'The notice now ends today.',
      withdrawDisruption: 'The notice is withdrawn.',
      closeCase: 'The case is closed.',
    },
    reason: 'Reason',
    reasonHint: 'Kept in the audit trail. The rider does not see it.',
    review: 'Review',
    cancel: 'Cancel',
    back: 'Back',
    edit: 'Go back and edit',
    check: 'Check this before you confirm. Nothing has changed yet.',
    changed:
      'Something changed while you were checking. Nothing was done; check it again.',
    older: 'Older',
    rider: 'Rider',
    noName: 'No name yet',
    deleted: 'Deleted account',
    errors: {
      required: 'Fill this in.',
      choose: 'Choose one.',
      chooseSome: 'Choose at least one.',
      tooLong: 'This is too long.',
      emailInvalid: 'This is not an email address.',
      emailTaken:
        'Another account has this address. If the rider has just made that account, ask them to delete it in the app’s Settings first.',
      emailSame: 'The account has this address already.',
      codeInvalid: 'This code is wrong or has expired.',
      dateInvalid: 'Give a date.',
      dateOrder: 'The last day is before the first.',
      dateFar: 'This is too far from today. Check the year.',
      yenInvalid: 'Give a whole number of yen, above 0.',
      yenOverLeft: 'This is more than is left of the ticket.',
    },
    failures: {
      notFound: 'There is no such page, or what it showed is gone.',
      forbidden:
        'This request came from another site, so the desk did nothing.',
      invalidRequest: 'The desk could not read this request.',
      tooManyRequests: 'There were too many tries. Wait a while.',
      unavailable:
        'The service is not answering. Try again: nothing is done twice.',
      paymentInProgress:
        'Money is on its way for this order. Try again in a moment.',
      refused: 'This can no longer be done. Open the page again to see why.',
      internal: 'Something went wrong. Try again: nothing is done twice.',
    },
    failed: 'That did not work',
    home: 'Open the desk',
  },
  {
    desk: '係員デスク',
    demo: 'デモ',
    otherLanguage: 'English',
    signOut: 'ログアウト',
    sections: {
      riders: 'お客さま',
      cases: '要対応',
      disruptions: '運行情報',
      books: '売上',
      audit: '操作記録',
    },
    done: {
      refund: '払い戻しを記録しました。お客さまにメールでお知らせします。',
      undoStamp: '使用開始を取り消しました。お客さまにメールでお知らせします。',
      allowMove: 'お客さまは表示端末をもう一度変更できます。',
      signOutPhone: '端末をログアウトさせました。',
      changeEmail:
        'メールアドレスを変更しました。新旧両方のアドレスにお知らせします。',
      postDisruption: '運行情報を掲載しました。アプリに表示されます。',
      endDisruption: '運行情報を本日までとしました。',
      withdrawDisruption: '運行情報を取り下げました。',
      closeCase: '対応済みにしました。',
    },
    reason: '理由',
    reasonHint: '操作記録に残ります。お客さまには表示されません。',
    review: '確認へ',
    cancel: 'キャンセル',
    back: '戻る',
    edit: '戻って修正',
    check: '内容を確認してください。まだ何も変更されていません。',
    changed:
      '確認中に内容が変わったため、実行していません。もう一度確認してください。',
    older: '以前の記録',
    rider: 'お客さま',
    noName: '氏名未登録',
    deleted: '退会済み',
    errors: {
      required: '入力してください。',
      choose: '選択してください。',
      chooseSome: '1つ以上選択してください。',
      tooLong: '長すぎます。',
      emailInvalid: 'メールアドレスの形式が正しくありません。',
      emailTaken:
        'このアドレスは別のアカウントで使われています。お客さまが新しく作ったアカウントであれば、先にアプリの設定から削除していただいてください。',
      emailSame: '現在のアドレスと同じです。',
      codeInvalid: 'コードが違うか、有効期限が切れています。',
      dateInvalid: '日付を入力してください。',
      dateOrder: '終了日が開始日より前です。',
      dateFar: '本日から離れすぎています。年を確認してください。',
      yenInvalid: '1円以上の整数で入力してください。',
      yenOverLeft: 'きっぷの残額を超えています。',
    },
    failures: {
      notFound: 'ページが見つかりません。',
      forbidden: '別のサイトからの要求のため、処理しませんでした。',
      invalidRequest: '要求を読み取れませんでした。',
      tooManyRequests: '試行回数が多すぎます。しばらくお待ちください。',
      unavailable:
        'サービスが応答しません。もう一度お試しください。二重に処理されることはありません。',
      paymentInProgress:
        'お金の処理が進行中です。少し待ってからもう一度お試しください。',
      refused:
        'この操作は現在できません。ページを開き直して状態を確認してください。',
      internal:
        'エラーが発生しました。もう一度お試しください。二重に処理されることはありません。',
    },
    failed: '処理できませんでした',
    home: 'デスクを開く',
  },
);

export type Change = keyof typeof commonText.en.done;
export type FieldError = keyof typeof commonText.en.errors;
