import { bilingual } from '../view/wording.util';

export const accountText = bilingual(
  {
    email: 'Email',
    born: 'Date of birth',
    phone: 'Phone',
    lastUsed: 'Last used',
    changeEmail: {
      title: 'Change the email',
      explanation:
        'Whoever reads the new address can sign in and take the tickets. Check who is asking first, for example by the date of birth and a recent purchase, and note how in the reason.',
      field: 'New email',
      warning:
        'Phones that are signed in stay signed in. Sign a lost one out as well.',
      mail: {
        title: 'This is now your sign-in address',
        text: 'Our staff have changed your account’s email to this address. Sign in to the app with it.',
      },
    },
    allowMove: {
      title: 'Allow another move',
      explanation:
        'Tickets can move to another phone 3 times in 30 days. If those are used up, this allows one more, which the rider makes with “Show tickets on this phone”.',
      mail: {
        title: 'You can move your tickets again',
        text: 'Our staff have allowed your tickets to move once more. On the phone that should show them, tap “Show tickets on this phone”.',
      },
    },
    signOutPhone: {
      title: 'Sign a phone out',
      gone: 'This phone is not signed in any more.',
      warning:
        'This phone shows the tickets. It drops them when it next reaches the server; until then it can still show them offline.',
      mail: (phone: string) => ({
        title: 'A phone was signed out',
        text: `Our staff have signed “${phone}” out of your account.`,
      }),
    },
  },
  {
    email: 'メールアドレス',
    born: '生年月日',
    phone: '端末',
    lastUsed: '最終利用',
    changeEmail: {
      title: 'メールアドレスを変更',
      explanation:
        '新しいアドレスを受信できる人は、ログインしてきっぷを利用できます。生年月日や最近の購入内容などで本人確認を行い、その方法を理由欄に記入してください。',
      field: '新しいメールアドレス',
      warning:
        'ログイン中の端末はそのまま使えます。紛失した端末は別途ログアウトさせてください。',
      mail: {
        title: 'ログイン用のアドレスを変更しました',
        text: '係員がアカウントのメールアドレスをこのアドレスに変更しました。アプリにはこのアドレスでログインしてください。',
      },
    },
    allowMove: {
      title: '表示端末の変更を許可',
      explanation:
        '表示端末の変更は30日間に3回までです。上限に達している場合に、もう1回の変更を許可します。変更はお客さまが「この端末にきっぷを表示」から行います。',
      mail: {
        title: '表示端末を変更できます',
        text: '係員が表示端末の変更をもう1回許可しました。きっぷを表示したい端末で「この端末にきっぷを表示」を押してください。',
      },
    },
    signOutPhone: {
      title: '端末をログアウト',
      gone: 'この端末はすでにログアウトしています。',
      warning:
        'きっぷを表示している端末です。次にサーバーと通信したときにきっぷが消去されます。それまではオフラインで表示できます。',
      mail: phone => ({
        title: '端末をログアウトしました',
        text: `係員が端末「${phone}」をアカウントからログアウトしました。`,
      }),
    },
  },
);
