import { typedCode, typedEmail } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { html } from 'hono/html';
import * as z from 'zod';
import { sourceOf } from '../../../core/http/address.util';
import type { Desk, DeskRoute, Page, Visit } from '../desk.type';
import { hiddenField, textField } from '../form/field.view';
import {
  FormError,
  parseForm,
  refusedForm,
  textOf,
  type Form,
} from '../form/form.util';
import { heading, linkButton, notice, type Content } from '../view/parts.view';
import { signInText } from './sign-in.text';
import {
  SESSION_COOKIE,
  WORKING_DAY_MS,
  type StaffSessions,
} from './staff-session.service';

export const SIGN_IN_PATH = '/sign-in';

const address = z.object({ email: typedEmail });
const addressAndCode = address.extend({ code: typedCode });

const signInPage = (
  { language }: Visit,
  form: Form,
  content: Content,
): Page => ({
  title: signInText[language].title,
  narrow: true,
  status: Object.keys(form.errors).length > 0 ? 422 : 200,
  body: html`${heading(signInText[language].title)}
    <form method="post" action="${SIGN_IN_PATH}" class="card" novalidate>
      ${content}
    </form>`,
});

export function signInRoutes(
  { db, accounts, settings }: Desk,
  sessions: StaffSessions,
): DeskRoute[] {
  function askAddress(visit: Visit, form: Form = { values: {}, errors: {} }) {
    const t = signInText[visit.language];
    return signInPage(visit, form, [
      sessions.admitsAnyone && notice(t.anyone),
      textField(form, {
        name: 'email',
        label: t.email,
        attributes: html`inputmode="email" autocomplete="email" autofocus`,
      }),
      html`<button class="button">${t.send}</button>`,
    ]);
  }

  function askCode(visit: Visit, form: Form) {
    const t = signInText[visit.language];
    const email = textOf(form.values.email);
    return signInPage(visit, form, [
      notice(
        sessions.admitsAnyone && !settings.smtpUrl ? t.printed : t.sent(email),
      ),
      hiddenField('email', email),
      textField(form, {
        name: 'code',
        label: t.code,
        hint: t.lasts,
        attributes: html`inputmode="numeric" autocomplete="one-time-code"
        autofocus`,
      }),
      html`<button class="button">${t.signIn}</button>`,
      linkButton(SIGN_IN_PATH, t.again),
    ]);
  }

  /** Answers every address alike, and as fast, so that it does not name the staff. */
  async function sendCode(visit: Visit) {
    const { fields, language, request } = visit;
    const { email } = parseForm(address, fields);
    await accounts.codes.sendSecretlyIf(await sessions.admits(db, email), {
      scope: 'desk',
      email,
      source: sourceOf(request.ip),
      language,
    });
    return askCode(visit, { values: { email }, errors: {} });
  }

  async function redeemCode({ fields, request, reply }: Visit) {
    const { email, code } = parseForm(addressAndCode, fields);
    const token = await accounts.codes
      .redeem(
        { scope: 'desk', email, code, source: sourceOf(request.ip) },
        trx => sessions.open(trx, email),
      )
      .catch(error => {
        const isWrong =
          error instanceof RefusalError && error.code === 'codeInvalid';
        throw isWrong ? new FormError({ code: 'codeInvalid' }) : error;
      });
    return reply
      .setCookie(SESSION_COOKIE, token, {
        maxAge: WORKING_DAY_MS / 1000,
        // The browser knows whether it used TLS, whatever a proxy forwards.
        secure: request.headers.origin?.startsWith('https:'),
      })
      .redirect('/', 303);
  }

  async function submit(visit: Visit) {
    const hasCode = 'code' in visit.fields;
    try {
      return await (hasCode ? redeemCode(visit) : sendCode(visit));
    } catch (error) {
      return (hasCode ? askCode : askAddress)(visit, refusedForm(visit, error));
    }
  }

  async function signOut({ request, reply }: Visit) {
    await sessions.close(request.cookies[SESSION_COOKIE]);
    return reply.clearCookie(SESSION_COOKIE).redirect(SIGN_IN_PATH, 303);
  }

  return [
    { method: 'GET', path: SIGN_IN_PATH, open: true, answer: askAddress },
    { method: 'POST', path: SIGN_IN_PATH, open: true, answer: submit },
    { method: 'POST', path: '/sign-out', answer: signOut },
  ];
}
