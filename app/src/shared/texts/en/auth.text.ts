export const auth = {
  welcome:
    'Buy tickets and passes in seconds. Show your screen to board, signal or not.',
  email: 'Email address',
  emailHint: 'We will email you a code. No password needed.',
  sendCode: 'Send code',
  codeSent:
    'Enter the 6-digit code that we sent to {{email}}. It lasts 10 minutes.',
  code: 'Sign-in code',
  codeHint: 'No email? Check your spam folder.',
  signIn: 'Sign in',
  resend: 'Send a new code',
  codeResent: 'A new code is on its way',
  changeEmail: 'Use another address',
  expired:
    'Your session has ended. Your tickets still show; sign in again to buy or refund.',
  signInAgain: 'Sign in again',
  sameAddress: 'Use the same address to keep the tickets on this device.',
  profileTitle: 'Your details',
  profileIntro:
    'Your name appears on passes and their receipts. Your date of birth decides which fares you can buy.',
  editProfile: 'Edit profile',
  editProfileIntro:
    'Passes that you already hold keep the name they were bought with.',
  name: 'Full name',
  nameHint: 'As it is written on your ID',
  reading: 'Name in kana',
  readingHint: 'Only needed for a name in kanji or kana',
  readingOptional: 'You can leave this empty',
  birthDate: 'Date of birth',
  birthDateHint: 'Year, month, day, like 19900401',
  start: 'Get started',
  profileSaved: 'Profile saved',
  haveCode: 'I already have a code',
  revoked: {
    signedOut:
      'This phone was signed out from elsewhere. Your tickets are still in your account.',
    deleted: 'Your account has been deleted.',
  },
  unnamedPhone: 'Unnamed phone',
  display: {
    elsewhere: 'Your tickets show on another phone: {{name}}',
    notHere: 'Your tickets do not show on this phone yet',
    text: 'Tickets show on one phone at a time. You can move them 3 times in 30 days.',
    offline: 'Tickets show on one phone at a time. Connect to move them here.',
    move: 'Show tickets on this phone',
    moved: 'Your tickets now show on this phone',
    limit:
      'Your tickets have moved 3 times in 30 days. They can move again on {{date}}, or sooner if you ask the railway.',
  },
  phones: {
    title: 'Signed-in phones',
    intro: 'Sign out any phone that you have lost or no longer use.',
    current: 'This phone',
    displays: 'Shows tickets',
    lastUsed: 'Last used {{date}}, {{time}}',
    signOut: 'Sign out',
    signOutNamed: 'Sign out {{name}}',
    confirmTitle: 'Sign out that phone?',
    confirmText:
      '{{name}} will no longer be able to buy or to use your saved cards. It drops your tickets when it is next online.',
    hadTickets: 'Your tickets stay in your account. You can show them here.',
    confirm: 'Sign it out',
    signedOut: 'That phone is signed out',
  },
  newEmail: {
    title: 'Change email address',
    intro:
      'You sign in with {{email}}. Your tickets and signed-in phones stay as they are.',
    field: 'New email address',
    hint: 'We will email a code to the new address.',
    code: 'Confirmation code',
    confirm: 'Change address',
    done: 'Email address changed',
  },
};
