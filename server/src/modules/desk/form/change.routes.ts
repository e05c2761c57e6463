import { randomUUID } from 'node:crypto';
import { uuid } from '@railticket/contract';
import { html } from 'hono/html';
import * as z from 'zod';
import type { Db } from '../../../core/database/tables';
import { sha256 } from '../../../core/hash.util';
import { isRecorded, record, type Entry } from '../audit/audit.repository';
import type { Desk, DeskRoute, Fields, Section, Visit } from '../desk.type';
import { commonText, type Change } from '../view/common.text';
import {
  facts,
  heading,
  linkButton,
  notice,
  pathWith,
  typed,
  type Html,
  type Content,
  type Fact,
} from '../view/parts.view';
import { hiddenField, textArea } from './field.view';
import {
  listOf,
  parseForm,
  refusedForm,
  requiredText,
  textOf,
  type Form,
} from './form.util';

interface Confirmed {
  /** Names this confirmation; the same one may arrive twice. */
  key: string;
  reason: string;
  /** Writes the audit entry, in the transaction of another module. */
  record(trx: Db): Promise<boolean>;
  /** Runs `work` in one transaction with the audit entry, unless that is written already. */
  once(work: (trx: Db) => Promise<unknown>): Promise<unknown>;
}

/** What confirming will do. */
export interface Plan {
  facts?: Fact[];
  warning?: string | false;
  button: string;
  entry?: Pick<Entry, 'userId' | 'payerUserId' | 'subject' | 'yen' | 'detail'>;
  run(confirmed: Confirmed): Promise<unknown>;
}

/** A change, prepared for the rider, ticket or case that the path names. */
export interface ChangeForm {
  title: string;
  /** Where Cancel and success lead. */
  back: string;
  about?: Fact[];
  /** Why it cannot be done now. */
  blocked?: string | false;
  explanation?: string | false;
  reasonLabel?: string;
  defaults?: Fields;
  fields?(form: Form): Content;
  /** Throws a `FormError` for what was typed wrongly. */
  plan(fields: Fields): Plan | Promise<Plan>;
}

interface ChangeSpec {
  name: Change;
  path: string;
  section: Section;
  prepare(visit: Visit): ChangeForm | Promise<ChangeForm>;
}

const STEP_FIELDS = ['step', 'key', 'seen'];
const withReason = z.object({ reason: requiredText });

function formBody({ language }: Visit, change: ChangeForm, form: Form) {
  const t = commonText[language];
  if (change.blocked) {
    return html`${heading(change.title)} ${notice(change.blocked, 'warning')}
      <div class="row">${linkButton(change.back, t.back)}</div>`;
  }
  return html`${heading(change.title)}
    <form method="post" class="card" autocomplete="off" novalidate>
      ${change.about && facts(change.about)}
      ${change.explanation && notice(change.explanation)}
      ${change.fields?.(form)}
      ${textArea(form, { name: 'reason', label: change.reasonLabel ?? t.reason, hint: t.reasonHint })}
      <div class="row">
        <button class="button">${t.review}</button>
        ${linkButton(change.back, t.cancel)}
      </div>
    </form>`;
}

function reviewBody(
  { language, fields }: Visit,
  change: ChangeForm,
  { plan, summary, seen }: Review,
) {
  const t = commonText[language];
  const carried = Object.entries(fields)
    .filter(([name]) => !STEP_FIELDS.includes(name))
    .flatMap(([name, value]) =>
      listOf(value).map(one => hiddenField(name, one)),
    );
  return html`${heading(change.title)}
    ${fields.step === 'confirm' ? notice(t.changed, 'danger') : notice(t.check)}
    <form method="post" class="card">
      ${summary} ${plan.warning && notice(plan.warning, 'warning')} ${carried}
      ${hiddenField('key', randomUUID())} ${hiddenField('seen', seen)}
      <div class="row">
        <button
          class="button ${plan.warning && 'danger'}"
          name="step"
          value="confirm"
        >
          ${plan.button}
        </button>
        <button class="button secondary" name="step" value="edit">
          ${t.edit}
        </button>
      </div>
    </form>`;
}

/** Reports the errors of the change's own fields together with that of the reason. */
async function review(visit: Visit, change: ChangeForm) {
  const errors: Form['errors'] = {};
  async function attempt<Result>(work: () => Result) {
    try {
      return await work();
    } catch (error) {
      Object.assign(errors, refusedForm(visit, error).errors);
      return undefined;
    }
  }
  const plan = await attempt(() => change.plan(visit.fields));
  const { reason } =
    (await attempt(() => parseForm(withReason, visit.fields))) ?? {};
  if (!plan || !reason) {
    return { values: visit.fields, errors };
  }
  const summary = facts([
    ...(change.about ?? []),
    ...(plan.facts ?? []),
    [change.reasonLabel ?? commonText[visit.language].reason, typed(reason)],
  ]);
  return { plan, reason, summary, seen: sha256(`${summary}${plan.warning}`) };
}

interface Review {
  plan: Plan;
  summary: Content;
  /** A digest of what the clerk was shown: a confirmation holds only for that. */
  seen: string;
}

/** The way of every change: a form with a reason, a review, and a confirmation that is safe to repeat. */
export function changeRoutes(
  desk: Desk,
  { name, path, section, prepare }: ChangeSpec,
): DeskRoute[] {
  const pageOf = ({ title }: ChangeForm, body: Html) => ({
    title,
    section,
    narrow: true,
    body,
  });

  async function show(visit: Visit) {
    const change = await prepare(visit);
    const form = { values: change.defaults ?? {}, errors: {} };
    return pageOf(change, formBody(visit, change, form));
  }

  async function submit(visit: Visit) {
    const { clerk, fields, reply } = visit;
    const change = await prepare(visit);
    const finish = () =>
      reply.redirect(pathWith(change.back, { done: name }), 303);
    const key = fields.step === 'confirm' && uuid.safeParse(fields.key).data;
    if (key && (await isRecorded(desk.db, key))) {
      return finish();
    }
    if (change.blocked || fields.step === 'edit') {
      return pageOf(
        change,
        formBody(visit, change, { values: fields, errors: {} }),
      );
    }
    const outcome = await review(visit, change);
    if (outcome.errors) {
      return {
        ...pageOf(change, formBody(visit, change, outcome)),
        status: 422,
      };
    }
    const { plan, reason, seen } = outcome;
    if (!key || textOf(fields.seen) !== seen) {
      return pageOf(change, reviewBody(visit, change, outcome));
    }
    const entry = { ...plan.entry, id: key, clerk, action: name, reason };
    const recordIn = (trx: Db) => record(trx, desk.clock.now(), entry);
    await plan.run({
      key,
      reason,
      record: recordIn,
      once: work =>
        desk.db
          .transaction()
          .execute(async trx => (await recordIn(trx)) && work(trx)),
    });
    return finish();
  }

  return [
    { method: 'GET', path, answer: show },
    { method: 'POST', path, answer: submit },
  ];
}
