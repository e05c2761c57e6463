import type { Language } from '@railticket/contract';
import type { Desk, Visit } from '../desk.type';
import { changeRoutes, type ChangeForm } from '../form/change.routes';
import { tellRider } from '../rider/rider-mail.service';
import { ticketSubject } from './ticket-subject.service';
import { ticketText } from './ticket.text';
import { ticketLabel } from './ticket.view';

export function stampRoutes(desk: Desk) {
  async function prepare(visit: Visit): Promise<ChangeForm> {
    const { ticket, about, back, entry } = await ticketSubject(desk, visit);
    const { title, button, none, explanation, ended } =
      ticketText[visit.language].undoStamp;
    const mailIn = (language: Language) =>
      ticketText[language].undoStamp.mail(ticketLabel(language, ticket));
    return {
      title,
      back,
      about,
      explanation,
      blocked: (ticket.usedAt === null || ticket.status !== 'active') && none,
      plan: () => ({
        warning: ticket.validTo < desk.today() && ended,
        button,
        entry,
        run: ({ once }) =>
          once(async trx => {
            await desk.orders.undoStamp(trx, ticket.id);
            await tellRider(desk, trx, ticket.ownerUserId, {
              ja: mailIn('ja'),
              en: mailIn('en'),
            });
          }),
      }),
    };
  }
  return changeRoutes(desk, {
    name: 'undoStamp',
    path: '/tickets/:id/undo-stamp',
    section: 'riders',
    prepare,
  });
}
