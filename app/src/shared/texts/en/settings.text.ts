export const settings = {
  app: 'App',
  account: 'Account',
  autoShow: 'Pass auto-display',
  autoShowHint: 'Shows a valid pass as soon as the app opens',
  notifications: 'Notifications',
  notificationsHint:
    'Reminders before a pass ends. A ticket bought for you is announced while the app is open.',
  notificationsBlocked:
    'Notifications from this app are turned off in the phone’s settings.',
  openSystemSettings: 'Open the phone’s settings',
  notificationChannel: 'Tickets and passes',
  language: 'Language',
  languages: { device: 'Same as the device', ja: '日本語', en: 'English' },
  cards: 'Payment methods',
  checkPayment: 'Check the payment',
  version: 'Version {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'Your tickets stay in your account, but cannot be shown on this device until you sign in again.',
    offline: 'You are offline, and signing in again needs a connection.',
    unsent:
      'A ticket was used or refunded here, and that has not reached the railway yet. Sign out once you are connected.',
    unfinished:
      'A payment has no result yet. If it goes through, the ticket will be in your account; do not buy it again.',
  },
  deletion: {
    action: 'Delete account',
    intro:
      'Deleting erases your name, date of birth, email address, saved cards, links and stations. Records of payments are kept. It cannot be undone.',
    checking: 'Checking your tickets…',
    blocked: 'This account cannot be deleted yet',
    passes: 'Active passes',
    tickets: 'Tickets that you would lose',
    ticketsText: 'They are not refunded automatically. Refund them first.',
    refund: 'Refund',
    more: 'Show more ({{left}} left)',
    confirmTitle: 'Delete this account?',
    confirmText: 'The account of {{email}} will be deleted permanently.',
    losing_one: '{{count}} active ticket will be lost without a refund.',
    losing_other: '{{count}} active tickets will be lost without a refund.',
    confirm: 'Delete permanently',
  },
};
