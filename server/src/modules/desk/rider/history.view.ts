import { html } from 'hono/html';
import type {
  OrderRow,
  RefundRow,
  TicketRow,
} from '../../../core/database/tables/order.tables';
import { groupedNumber } from '../../books/ticket-number.util';
import { leftOf } from '../../order/refund-sum.util';
import type { Desk, Visit } from '../desk.type';
import { ticketText } from '../ticket/ticket.text';
import { ticketState, ticketSummary } from '../ticket/ticket.view';
import { commonText } from '../view/common.text';
import { aside, badge, linkButton, table } from '../view/parts.view';
import { riderLink } from './rider-name.view';
import type { History } from './rider.repository';
import { riderText } from './rider.text';

const CHARGE_TONES = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'muted',
  unused: 'danger',
} as const;
const REFUND_TONES = {
  owed: 'warning',
  returned: 'success',
  needsStaff: 'danger',
  settledByStaff: 'muted',
} as const;

/** The tables of a rider's page. */
export function historyTables(
  desk: Desk,
  visit: Visit,
  userId: string,
  history: History,
) {
  const { language, words } = visit;
  const t = riderText[language];
  const labels = ticketText[language];

  function otherParty({ ownerUserId, payerUserId }: TicketRow) {
    const [role, id] =
      ownerUserId === userId
        ? [t.paidBy, payerUserId]
        : [t.boughtFor, ownerUserId];
    const person = history.people.find(one => one.id === id);
    return (
      id !== userId && aside([`${role} `, riderLink(language, id, person)])
    );
  }

  function actions(ticket: TicketRow) {
    const { id, status, usedAt } = ticket;
    const isRefundable =
      status === 'active' ||
      (status === 'refunded' && leftOf(ticket, history.refunds) > 0);
    return html`<div class="row">
      ${status === 'active' && usedAt !== null && linkButton(`/tickets/${id}/undo-stamp`, t.undoStamp)}
      ${isRefundable && linkButton(`/tickets/${id}/refund`, status === 'active' ? t.refund : t.refundRest)}
    </div>`;
  }

  function price(ticket: TicketRow) {
    const refundedYen = ticket.priceYen - leftOf(ticket, history.refunds);
    return [
      words.yen(ticket.priceYen),
      refundedYen > 0 && aside(words.yen(-refundedYen)),
    ];
  }

  const numbersOf = (belongs: (ticket: TicketRow) => boolean) =>
    history.tickets
      .filter(belongs)
      .map(({ number }) => html`<div>${groupedNumber(number)}</div>`);

  function chargeBadge({ chargeState, status }: OrderRow) {
    const state =
      chargeState === 'succeeded' && status === 'cancelled'
        ? 'unused'
        : (chargeState ?? 'pending');
    return badge(t.charges[state], CHARGE_TONES[state]);
  }

  return {
    tickets: (tickets: TicketRow[]) =>
      table<TicketRow>(
        [
          {
            title: labels.number,
            look: 'tight',
            cell: ({ number }) => groupedNumber(number),
          },
          {
            title: labels.ticket,
            look: 'prose',
            cell: ticket => [ticketSummary(visit, ticket), otherParty(ticket)],
          },
          {
            title: labels.valid,
            look: 'phrases',
            cell: ticket => words.period(ticket.validFrom, ticket.validTo),
          },
          {
            title: labels.state,
            look: 'phrases',
            cell: ticket => ticketState(desk, visit, ticket),
          },
          {
            title: labels.price,
            look: 'figure',
            cell: price,
          },
          { title: t.actions, look: 'figure', cell: actions },
        ],
        tickets,
      ),

    payments: () =>
      table<OrderRow>(
        [
          {
            title: t.time,
            look: 'tight',
            cell: order => words.time(order.paidAt ?? order.createdAt),
          },
          {
            title: labels.number,
            look: 'tight',
            cell: ({ id }) => numbersOf(({ orderId }) => orderId === id),
          },
          {
            title: t.method,
            look: 'tight',
            cell: ({ method }) => method && labels.methods[method],
          },
          { title: t.reference, cell: ({ providerRef }) => aside(providerRef) },
          { title: labels.state, cell: chargeBadge },
          {
            title: t.amount,
            look: 'figure',
            cell: order => words.yen(order.chargedYen ?? order.totalYen),
          },
        ],
        history.orders,
      ),

    refunds: () =>
      table<RefundRow>(
        [
          {
            title: t.time,
            look: 'tight',
            cell: ({ createdAt }) => words.time(createdAt),
          },
          {
            title: labels.number,
            look: 'tight',
            cell: ({ ticketId, orderId }) =>
              numbersOf(ticket =>
                ticketId ? ticket.id === ticketId : ticket.orderId === orderId,
              ),
          },
          {
            title: commonText[language].reason,
            cell: ({ reason, staffId }) => [
              t.refundReasons[reason],
              aside(staffId),
            ],
          },
          {
            title: labels.state,
            cell: ({ state }) =>
              badge(t.refundStates[state], REFUND_TONES[state]),
          },
          {
            title: t.fee,
            look: 'figure',
            cell: ({ feeYen }) => words.yen(feeYen),
          },
          {
            title: t.amount,
            look: 'figure',
            cell: ({ yen }) => words.yen(yen),
          },
        ],
        history.refunds.toSorted((a, b) => b.createdAt - a.createdAt),
      ),
  };
}
