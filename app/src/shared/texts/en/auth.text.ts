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
  nameHint: 'As on your ID, in kanji or Latin letters',
  reading: 'Name in kana',
  readingHint: 'Only needed for a name in Japanese',
  readingOptional: 'You can leave this empty',
  birthDate: 'Date of birth',
  birthDateHint: 'Year, month, day, like 19900401',
  start: 'Get started',
  profileSaved: 'Profile saved',
};
