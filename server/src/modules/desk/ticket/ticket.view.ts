import type { Language } from '@railticket/contract';
import { statusOn, validityOn } from '@railticket/rules';
import type { TicketRow } from '../../../core/database/tables/order.tables';
import { groupedNumber } from '../../books/ticket-number.util';
import { itemOf, selectionOf } from '../../order/order.type';
import type { Desk, Visit } from '../desk.type';
import {
  aside,
  badge,
  type Content,
  type Fact,
  type Tone,
} from '../view/parts.view';
import { ticketText } from './ticket.text';

const TONES: Record<keyof typeof ticketText.en.statuses, Tone> = {
  pendingPayment: 'warning',
  active: 'success',
  upcoming: 'accent',
  used: 'muted',
  expired: 'muted',
  refunded: 'danger',
  cancelled: 'muted',
};

/** The section or areas, over the product, route and party. */
export function ticketSummary(
  { language, words }: Visit,
  ticket: TicketRow,
): Content {
  const t = ticketText[language];
  const item = itemOf(ticket);
  const { section } = item;
  const { travellers, childCount } = selectionOf(ticket);
  const particulars = [
    words.name(item),
    section?.via.length && t.via(words.names(section.via)),
    travellers > childCount && t.adults(travellers - childCount),
    childCount > 0 && t.children(childCount),
  ];
  return [
    section
      ? `${words.name(section.origin)} ${section.bothWays ? '⇄' : '→'} ${words.name(section.dest)}`
      : words.names(item.areas),
    aside(particulars.filter(Boolean).join(' · ')),
  ];
}

export function ticketState(
  desk: Desk,
  { language, words }: Visit,
  ticket: TicketRow,
): Content {
  const today = desk.today();
  const freeUntil = desk.disruptions.coverOf(ticket);
  const t = ticketText[language];
  const status = statusOn(ticket, today);
  const shown =
    status === 'active' && validityOn(ticket, today) === 'upcoming'
      ? 'upcoming'
      : status;
  return [
    badge(t.statuses[shown], TONES[shown]),
    ticket.usedAt !== null && aside(t.stamped(words.time(ticket.usedAt))),
    freeUntil && aside(t.disrupted(words.date(freeUntil))),
  ];
}

export function ticketFacts(
  desk: Desk,
  visit: Visit,
  ticket: TicketRow,
): Fact[] {
  const t = ticketText[visit.language];
  return [
    [t.number, groupedNumber(ticket.number)],
    [t.ticket, ticketSummary(visit, ticket)],
    [t.valid, visit.words.period(ticket.validFrom, ticket.validTo)],
    [t.state, ticketState(desk, visit, ticket)],
    [t.price, visit.words.yen(ticket.priceYen)],
  ];
}

/** For a mail. */
export function ticketLabel(language: Language, ticket: TicketRow) {
  const { name, nameEn } = itemOf(ticket);
  const number = groupedNumber(ticket.number);
  return language === 'ja'
    ? `${name}（きっぷ番号 ${number}）`
    : `ticket ${number} (${nameEn})`;
}
