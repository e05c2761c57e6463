import type { Language } from '@railticket/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import type { Accounts } from '../auth/auth.module';
import type { Disruptions } from '../disruption/disruption.module';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Orders } from '../order/order.module';
import type { Html } from './view/parts.view';
import type { Wording } from './view/wording.util';

export interface DeskNeeds {
  network: LoadedNetwork;
  accounts: Accounts;
  disruptions: Disruptions;
  orders: Orders;
}

/** What every page of the desk is given. */
export interface Desk extends Context, DeskNeeds {
  today(): string;
}

export type Fields = Partial<Record<string, string | string[]>>;

/** One request. `clerk` is an email, and empty on an open page. */
export interface Visit {
  clerk: string;
  language: Language;
  words: Wording;
  params: Record<string, string>;
  /** The query of a GET, or the form of a POST. */
  fields: Fields;
  request: FastifyRequest;
  reply: FastifyReply;
}

export type Section = 'riders' | 'cases' | 'disruptions' | 'books' | 'audit';

export interface Page {
  title: string;
  body: Html;
  section?: Section;
  /** A narrow column, for a form. */
  narrow?: boolean;
  status?: number;
}

export interface DeskRoute {
  method: 'GET' | 'POST';
  path: string;
  /** Answers without a sign-in. */
  open?: true;
  /** Gives a page to lay out, or nothing once it has sent something else. */
  answer(visit: Visit): Promise<Page | void> | Page;
}
