import { readOrder } from '../../order/order.repository';
import { ticketOf } from '../../order/order.type';
import { recordLook } from '../audit/audit.repository';
import type { Desk, Visit } from '../desk.type';
import { found, idOf } from '../form/form.util';
import { riderName, riderPath } from '../rider/rider-name.view';
import { commonText } from '../view/common.text';
import type { Fact } from '../view/parts.view';
import { ticketFacts } from './ticket.view';

/** The ticket that the path names, as the forms about it show and record it. */
export async function ticketSubject(desk: Desk, visit: Visit) {
  const { db, clock, accounts } = desk;
  const { language } = visit;
  const id = idOf(visit);
  const order = found(await readOrder(db, id));
  const ticket = ticketOf(order, id);
  const { ownerUserId, payerUserId, number } = ticket;
  const owner = await accounts.find(db, ownerUserId);
  await recordLook(db, clock.now(), visit.clerk, ownerUserId);
  const about: Fact[] = [
    [commonText[language].rider, riderName(language, owner)],
    ...ticketFacts(desk, visit, ticket),
  ];
  return {
    order,
    ticket,
    about,
    back: riderPath(ownerUserId),
    entry: { userId: ownerUserId, payerUserId, subject: number },
  };
}
