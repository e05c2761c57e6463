export const link = {
  title: 'Linked accounts',
  intro:
    'Link with family to buy tickets and passes for each other. They arrive on the rider’s own phone.',
  linked: 'Linked',
  none: 'No one yet. Send an invite code, or enter one that you were sent.',
  unnamed: 'No name yet',
  inviteTitle: 'Invite someone',
  invite: 'Create an invite code',
  inviteAnother: 'Create another code',
  validUntil: 'Works once, until {{time}} on {{date}}',
  share: 'Share the code',
  shareMessage:
    'My Rail Ticket invite code is {{code}}. Enter it in Settings > Linked accounts by {{time}} on {{date}}.',
  copied: 'Invite copied. Paste it into a message.',
  shareFailed: 'The code could not be shared. Pass it on by hand.',
  withdraw: 'Withdraw the code',
  enterTitle: 'Were you sent a code?',
  code: 'Invite code',
  lookUp: 'See who sent it',
  requestTitle: 'Link with this account?',
  requestText:
    'You can each buy tickets for the other. Whoever buys pays, and sees the receipt.',
  accept: 'Accept',
  decline: 'Decline',
  accepted: 'Accounts linked',
  declined: 'Invite declined',
  unlink: 'Unlink',
  unlinkPerson: 'Unlink {{name}}',
  unlinkTitle: 'Unlink this account?',
  unlinkText:
    'You and {{name}} will no longer be able to buy for each other. Tickets already bought stay valid.',
  unlinked: 'Account unlinked',
};
