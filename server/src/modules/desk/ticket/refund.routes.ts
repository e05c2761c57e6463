import type { Language } from '@railticket/contract';
import { html } from 'hono/html';
import * as z from 'zod';
import type { Db } from '../../../core/database/tables';
import { yenText } from '../../../core/yen.util';
import { readCopies } from '../../auth/display.repository';
import type { Desk, Fields, Visit } from '../desk.type';
import { changeRoutes, type ChangeForm } from '../form/change.routes';
import { choiceField, textField } from '../form/field.view';
import {
  FormError,
  parseForm,
  textOf,
  typedYen,
  type Form,
} from '../form/form.util';
import { tellRider } from '../rider/rider-mail.service';
import { riderName } from '../rider/rider-name.view';
import { aside } from '../view/parts.view';
import { refundWays, type RefundWay } from './refund-ways.service';
import { ticketSubject } from './ticket-subject.service';
import { ticketText } from './ticket.text';
import { ticketLabel } from './ticket.view';

const statedAmount = z.object({ yen: typedYen });

function amountFields(
  { language, words }: Visit,
  form: Form,
  ways: RefundWay[],
  isActive: boolean,
) {
  const t = ticketText[language].refund;
  return html`${choiceField(form, { name: 'way', label: t.how }, [
      ...ways.map(({ way, yen, hint }) => ({
        value: way,
        label: html`<strong>${words.yen(yen)}</strong> ${t.ways[way]}`,
        hint,
      })),
      { value: 'stated', label: t.ways.stated },
    ])}
    <div class="stack stated">
      ${textField(form, { name: 'yen', label: t.statedField, attributes: html`inputmode="numeric"` })}
      ${isActive && choiceField(form, { name: 'keep', label: t.keep, many: true }, [{ value: 'valid', label: t.keepValid }])}
    </div>`;
}

function chosenSum(fields: Fields, ways: RefundWay[], leftYen: number) {
  if (fields.way === 'stated') {
    const { yen } = parseForm(statedAmount, fields);
    if (yen > leftYen) {
      throw new FormError({ yen: 'yenOverLeft' });
    }
    return { way: 'stated', yen, feeYen: 0, hint: '' } as const;
  }
  const chosen = ways.find(({ way }) => way === fields.way);
  if (!chosen) {
    throw new FormError({ way: 'choose' });
  }
  return chosen;
}

export function refundRoutes(desk: Desk) {
  async function prepare(visit: Visit): Promise<ChangeForm> {
    const { clerk, language, words } = visit;
    const { order, ticket, about, back, entry } = await ticketSubject(
      desk,
      visit,
    );
    const { refund: t, left, methods } = ticketText[language];
    const isPaid = order.status === 'paid';
    const isActive = ticket.status === 'active';
    const { leftYen, ways } = isPaid
      ? await refundWays(desk, visit, ticket)
      : { leftYen: 0, ways: [] };
    const payer = await desk.accounts.find(desk.db, ticket.payerUserId);
    const mayShow = (await readCopies(desk.db, ticket.ownerUserId)).some(
      copy => copy.ticketId === ticket.id && copy.lastDay >= desk.today(),
    );

    async function tellOwnerAndPayer(trx: Db, yen: number, ends: boolean) {
      const mailIn = (one: Language) =>
        ticketText[one].refund.mail(
          ticketLabel(one, ticket),
          yenText(yen),
          ends,
        );
      for (const userId of new Set([ticket.ownerUserId, ticket.payerUserId])) {
        await tellRider(desk, trx, userId, {
          ja: mailIn('ja'),
          en: mailIn('en'),
        });
      }
    }

    return {
      title: t.title,
      back,
      about: [
        ...about,
        [left, leftYen < ticket.priceYen && words.yen(leftYen)],
      ],
      blocked: isPaid ? leftYen === 0 && !isActive && t.nothingLeft : t.unpaid,
      explanation: isActive && mayShow && t.mayShow,
      fields: form => amountFields(visit, form, ways, isActive),
      plan(fields) {
        const { way, yen, feeYen, hint } = chosenSum(fields, ways, leftYen);
        const endsTicket =
          isActive && !(way === 'stated' && textOf(fields.keep));
        return {
          facts: [
            [
              t.returned,
              html`<strong>${words.yen(yen)}</strong>
                ${t.ways[way]}${aside(hint)}`,
            ],
            [
              t.to,
              `${methods[order.method ?? 'card']} · ${riderName(language, payer)}`,
            ],
          ],
          warning: endsTicket ? t.ends : t.stays,
          button: t.button(words.yen(yen)),
          entry: { ...entry, yen },
          run: ({ key, reason, record }) =>
            desk.orders.staffRefund(
              {
                key,
                ticketId: ticket.id,
                yen,
                feeYen,
                endsTicket,
                seenLeftYen: leftYen,
                note: reason,
                staffId: clerk,
              },
              async trx => {
                await record(trx);
                await tellOwnerAndPayer(trx, yen, endsTicket);
              },
            ),
        };
      },
    };
  }
  return changeRoutes(desk, {
    name: 'refund',
    path: '/tickets/:id/refund',
    section: 'riders',
    prepare,
  });
}
