import type { OrderTables } from './order.tables';

export interface CardRow {
  id: string;
  userId: string;
  token: string;
  /** The provider's, or else the token: the same for the same card. */
  fingerprint: string;
  brand: string;
  last4: string;
  lastUsedAt: number;
}

export interface KeyRow {
  purpose: 'ticket' | 'colour';
  generation: number;
  id: string;
  publicKey: string;
  /** PKCS #8, encrypted outside a demo; null once a newer generation signs. */
  privateKey: string | null;
  createdAt: number;
}

export interface MoneyTables extends OrderTables {
  cards: CardRow;
  /** Tokens that the provider has yet to forget. */
  cardRemovals: { token: string; dueAt: number };
  keys: KeyRow;
}
