import * as z from 'zod';
import { record } from '../audit/audit.repository';
import type { Desk, DeskRoute, Visit } from '../desk.type';
import { changeRoutes, type ChangeForm } from '../form/change.routes';
import { choiceField } from '../form/field.view';
import { found, idOf, parseForm } from '../form/form.util';
import { findCase, readCases } from './case.repository';
import { caseText } from './case.text';
import { CASES_PATH, caseColumns, casesPage } from './case.view';

const RESTS = ['again', 'otherwise'] as const;
const restChoice = z.object({ rest: z.enum(RESTS, 'choose') });

export function caseRoutes(desk: Desk): DeskRoute[] {
  const { db, clock, orders } = desk;

  async function list(visit: Visit) {
    const closed = 'closed' in visit.fields;
    await record(db, clock.now(), { clerk: visit.clerk, action: 'viewCases' });
    return casesPage(visit, await readCases(db, closed), closed);
  }

  async function close(visit: Visit): Promise<ChangeForm> {
    const t = caseText[visit.language];
    const row = found(await findCase(db, idOf(visit)));
    const { id, refundId, ownerUserId, payerUserId, number } = row;
    return {
      title: t.closeTitle,
      back: CASES_PATH,
      about: caseColumns(visit).map(({ title, cell }) => [title, cell(row)]),
      blocked: row.closedAt !== null && t.closedAlready,
      explanation: row.orderId !== null && row.kind !== 'lateStamp' && t.syncs,
      reasonLabel: t.note,
      fields: form =>
        refundId &&
        choiceField(
          form,
          { name: 'rest', label: t.rest },
          RESTS.map(value => ({
            value,
            label: t.rests[value],
            hint: t.restHints[value],
          })),
        ),
      plan(fields) {
        const rest = refundId ? parseForm(restChoice, fields).rest : undefined;
        return {
          facts: [[t.rest, rest && t.rests[rest]]],
          button: t.close,
          entry: { userId: ownerUserId, payerUserId, subject: number },
          run: confirmed =>
            orders.closeCase(
              {
                id,
                staffId: visit.clerk,
                note: confirmed.reason,
                payRest: rest === 'again',
              },
              confirmed.record,
            ),
        };
      },
    };
  }

  return [
    { method: 'GET', path: CASES_PATH, answer: list },
    ...changeRoutes(desk, {
      name: 'closeCase',
      path: `${CASES_PATH}/:id/close`,
      section: 'cases',
      prepare: close,
    }),
  ];
}
