import { addDays, disruptionRefundEnd } from '@railticket/rules';
import * as z from 'zod';
import type { Db } from '../../../core/database/tables';
import {
  changeDisruption,
  findDisruption,
  insertDisruption,
  readRecent,
} from '../../disruption/disruption.repository';
import type { Desk, DeskRoute, Fields, Visit } from '../desk.type';
import {
  changeRoutes,
  type ChangeForm,
  type Plan,
} from '../form/change.routes';
import {
  found,
  idOf,
  listOf,
  optionalText,
  parseForm,
  requiredText,
  typedDate,
} from '../form/form.util';
import { disruptionText } from './disruption.text';
import {
  ALL_LINES,
  DISRUPTIONS_PATH as PATH,
  canEnd,
  disruptionFacts,
  disruptionFields,
  disruptionsPage,
} from './disruption.view';

/** A day further off than this is a mistyped year. */
const MAX_DAYS_BACK = 60;
const MAX_DAYS_AHEAD = 300;

function postingSchema(today: string) {
  const day = typedDate.refine(
    date =>
      date >= addDays(today, -MAX_DAYS_BACK) &&
      date <= addDays(today, MAX_DAYS_AHEAD),
    'dateFar',
  );
  return z
    .object({
      lineIds: z.array(z.string()).min(1, 'chooseSome'),
      firstDate: day,
      lastDate: day,
      notice: requiredText,
      noticeEn: optionalText.default(''),
    })
    .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
      path: ['lastDate'],
      message: 'dateOrder',
    });
}

export function disruptionRoutes(desk: Desk): DeskRoute[] {
  const { db, clock, network, disruptions, today } = desk;

  /** The rest of a plan, for `work` on the disruption with these lines and days. */
  const saving = (
    {
      lines,
      firstDate,
      lastDate,
    }: { lines: { name: string }[]; firstDate: string; lastDate: string },
    work: (trx: Db, key: string) => Promise<unknown>,
  ): Pick<Plan, 'entry' | 'run'> => ({
    entry: {
      subject: `${[...new Set(lines.map(({ name }) => name))].join('、')} ${firstDate} – ${lastDate}`,
    },
    async run({ key, once }) {
      await once(trx => work(trx, key));
      await disruptions.refresh();
    },
  });

  function post(visit: Visit): ChangeForm {
    const t = disruptionText[visit.language];
    const allLines = network.at(clock.now()).lines;
    function plan(fields: Fields): Plan {
      const chosen = allLines.filter(({ id }) =>
        listOf(fields.lineIds).some(ticked => [id, ALL_LINES].includes(ticked)),
      );
      const { lineIds: _, ...typed } = parseForm(postingSchema(today()), {
        ...fields,
        lineIds: chosen.map(({ id }) => id),
      });
      const posting = {
        ...typed,
        lines: chosen.map(({ id, name, nameEn, operator }) => ({
          id,
          name,
          nameEn,
          operator,
        })),
        noticeEn: typed.noticeEn || typed.notice,
        refundUntil: disruptionRefundEnd(typed.lastDate, today()),
      };
      return {
        facts: disruptionFacts(visit, posting),
        button: t.post,
        ...saving(posting, (trx, id) =>
          insertDisruption(trx, {
            ...posting,
            id,
            postedAt: clock.now(),
            postedBy: visit.clerk,
            withdrawnAt: null,
          }),
        ),
      };
    }
    return {
      title: t.post,
      back: PATH,
      explanation: t.explanation,
      defaults: { firstDate: today(), lastDate: today() },
      fields: form => disruptionFields(visit, form, allLines),
      plan,
    };
  }

  async function posted(visit: Visit) {
    const one = found(await findDisruption(db, idOf(visit)));
    return {
      t: disruptionText[visit.language],
      one,
      form: { back: PATH, about: disruptionFacts(visit, one) },
    };
  }

  /** Riders were told the last day for refunds, so that stays. */
  async function end(visit: Visit): Promise<ChangeForm> {
    const { t, one, form } = await posted(visit);
    const lastDate = today();
    return {
      ...form,
      title: t.endTitle,
      blocked: !canEnd(one, lastDate) && t.cannotEnd,
      plan: () => ({
        warning: t.endWarning,
        button: t.end,
        ...saving({ ...one, lastDate }, trx =>
          changeDisruption(trx, one.id, { lastDate }),
        ),
      }),
    };
  }

  async function withdraw(visit: Visit): Promise<ChangeForm> {
    const { t, one, form } = await posted(visit);
    return {
      ...form,
      title: t.withdrawTitle,
      blocked: one.withdrawnAt !== null && t.withdrawn,
      plan: () => ({
        warning: t.withdrawWarning,
        button: t.withdraw,
        ...saving(one, trx =>
          changeDisruption(trx, one.id, { withdrawnAt: clock.now() }),
        ),
      }),
    };
  }

  const section = 'disruptions';
  return [
    {
      method: 'GET',
      path: PATH,
      answer: async visit =>
        disruptionsPage(visit, await readRecent(db), today()),
    },
    ...changeRoutes(desk, {
      name: 'postDisruption',
      path: `${PATH}/new`,
      section,
      prepare: post,
    }),
    ...changeRoutes(desk, {
      name: 'endDisruption',
      path: `${PATH}/:id/end`,
      section,
      prepare: end,
    }),
    ...changeRoutes(desk, {
      name: 'withdrawDisruption',
      path: `${PATH}/:id/withdraw`,
      section,
      prepare: withdraw,
    }),
  ];
}
