import { t } from './phone.steps';
import {
  allById,
  allByRole,
  byId,
  eventually,
  only,
  openTab,
  press,
  tap,
  textOf,
} from './screen.steps';

export const expectLiveTicket = () => eventually(() => byId('ticket-band'));

export async function showTicket() {
  await press(t('ticket.show'));
  await expectLiveTicket();
}

export async function openMyTickets(
  tab: 'active' | 'upcoming' | 'past' = 'active',
) {
  await openTab(t('common.tabs.MyTickets'));
  await openTab(t(`ticket.list.${tab}`));
}

export const cardWith = (id: 'ticket-card' | 'pass-card', text: string) =>
  only(
    allById(id).filter(card => textOf(card).includes(text)),
    text,
  );

export const openDetail = (id: 'ticket-card' | 'pass-card' = 'ticket-card') =>
  tap(() => allByRole('button', undefined, byId(id))[0]);
