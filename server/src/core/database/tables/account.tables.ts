import type { Link } from '@railticket/contract';

export interface UserRow {
  id: string;
  email: string;
  nameKanji: string | null;
  nameKana: string | null;
  birthDate: string | null;
  autoShowPass: number;
  createdAt: number;
  /** The display phone. It stays so after signing out, until another takes over. */
  displaySessionId: string | null;
  /** JSON: the days of the moves that count against the limit, oldest first. */
  displayMoves: string | null;
  /** What the desk searches. Null asks the desk to work it out again. */
  nameKey: string | null;
}

/** One phone of an account. Signing in again on it keeps the row and replaces the token. */
export interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
  id: string;
  deviceHash: string | null;
  name: string | null;
  /** Null while it was last used under the first release. */
  usedAt: number | null;
  /** `revoked`: signed out from elsewhere, and may still hold tickets. `left`: it holds none. */
  ended: 'revoked' | 'left' | null;
}

/** A signed ticket that a former display phone may still show, in colour until `lastDay`. */
export interface TicketCopyRow {
  userId: string;
  sessionId: string;
  ticketId: string;
  lastDay: string;
}

export interface NoticeRow {
  id: string;
  userId: string;
  /** JSON of the `Mail`. */
  mail: string;
  dueAt: number;
  expiresAt: number;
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
  /** The attempt that used it, which alone may repeat. */
  usedBy: string | null;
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
  sessions: SessionRow;
  /** Lets the phones of a deleted account hear why they are refused. */
  deletedSessions: { tokenHash: string; expiresAt: number };
  ticketCopies: TicketCopyRow;
  notices: NoticeRow;
  signInCodes: SignInCodeRow;
  links: LinkRow;
}
