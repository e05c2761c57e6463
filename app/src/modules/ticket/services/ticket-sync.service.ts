import {
  MAX_TICKET_PAGE,
  listTickets,
  type Language,
  type Ticket,
} from '@railticket/contract';
import { send } from '../../../core/api.service';
import { reportCrash } from '../../../core/crash-report.service';
import { pushChannel } from '../../../core/push-channel.service';
import { i18n } from '../../../shared/texts/i18n';
import { wordingIn } from '../../../shared/utils/wording.util';
import { nextMoment, storeActiveTickets } from './ticket-cache.service';

async function readActiveTickets(cursor?: string): Promise<Ticket[]> {
  const { tickets, nextCursor } = await send(listTickets, {
    query: { view: 'active', limit: MAX_TICKET_PAGE, cursor },
  });
  return nextCursor
    ? [...tickets, ...(await readActiveTickets(nextCursor))]
    : tickets;
}

const isUnusedGift = (ticket: Ticket) =>
  ticket.signed && ticket.payerUserId !== ticket.ownerUserId && !ticket.usedAt;

function announce({ id, item }: Ticket) {
  const { t, list, name, scope } = wordingIn(i18n.language as Language);
  pushChannel
    .show({
      id: `received:${id}`,
      title: t('ticket.received'),
      body: list([name(item), scope(item)]),
      opens: { screen: 'TicketDisplay', ticketId: id },
    })
    .catch(reportCrash);
}

/** Brings the cache up to date, and answers with the number of active tickets. */
export async function syncTickets() {
  const moment = nextMoment();
  const tickets = await readActiveTickets();
  const arrivals = await storeActiveTickets(tickets, moment);
  arrivals.filter(isUnusedGift).forEach(announce);
  return tickets.length;
}
