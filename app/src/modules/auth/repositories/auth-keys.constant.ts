export const authKeys = {
  account: ['auth', 'account'],
  phones: ['auth', 'phones'],
} as const;
