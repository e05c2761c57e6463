import type { Link } from '@railticket/contract';

export interface UserRow {
  id: string;
  email: string;
  nameKanji: string | null;
  nameKana: string | null;
  birthDate: string | null;
  autoShowPass: number;
  createdAt: number;
}

export interface SignInCodeRow {
  id: string;
  emailHash: string;
  codeHash: string;
  /** Counts up within an address, where two codes may share a millisecond. */
  serial: number;
  askedBy: string;
  /** JSON: the number of wrong tries by source. */
  wrongTries: string;
  expiresAt: number;
}

export interface LinkRow {
  id: string;
  userA: string;
  userB: string | null;
  code: string;
  state: Link['state'];
  expiresAt: number;
}

export interface AccountTables {
  serviceFacts: { name: string; value: string };
  /** `hits` is a JSON list of times. */
  caps: { key: string; hits: string; expiresAt: number };
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: number };
  signInCodes: SignInCodeRow;
  links: LinkRow;
}
