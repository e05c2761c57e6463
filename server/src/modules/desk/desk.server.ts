import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import {
  REFUSAL_STATUS,
  language as languageSchema,
} from '@railticket/contract';
import { localDate } from '@railticket/rules';
import Fastify, {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { html } from 'hono/html';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import type { Context } from '../../core/context';
import { prepareDrain } from '../../core/http/drain';
import { toRefusal } from '../../core/http/failure';
import { trustProxyOf } from '../../core/http/http';
import { countOpenCases } from './cases/case.repository';
import { deskRoutes } from './desk.routes';
import type {
  Desk,
  DeskNeeds,
  DeskRoute,
  Fields,
  Page,
  Visit,
} from './desk.type';
import { isFromElsewhere } from './same-origin.util';
import { keyNewNames } from './search/name-key.service';
import { SIGN_IN_PATH } from './staff/sign-in.routes';
import {
  SESSION_COOKIE,
  createStaffSessions,
} from './staff/staff-session.service';
import { commonText } from './view/common.text';
import { STYLE_PATH, layout } from './view/layout.view';
import { heading, linkButton, notice } from './view/parts.view';
import { STYLE } from './view/style.constant';
import { serveTypeface } from './view/typeface.service';
import { wordingIn } from './view/wording.util';

const MAX_FORM_BYTES = 64_000;
const LANGUAGE_COOKIE = 'desk_language';
const LANGUAGE_KEPT_MS = 400 * DAY_MS;

const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  // With no-referrer, a browser would send `Origin: null` with the desk's own forms.
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

/** The clerk's choice, which is then remembered; or else the browser's. */
function languageOf(request: FastifyRequest, reply: FastifyReply) {
  const { data: chosen } = languageSchema.safeParse(
    (request.query as Fields).language,
  );
  if (chosen) {
    reply.setCookie(LANGUAGE_COOKIE, chosen, {
      maxAge: LANGUAGE_KEPT_MS / 1000,
    });
  }
  const wishes = `${request.cookies[LANGUAGE_COOKIE]},${request.headers['accept-language']}`;
  return chosen ?? (/\b(ja|en)\b/.exec(wishes)?.[1] === 'en' ? 'en' : 'ja');
}

function failurePage({ language }: Visit, code: string, status: number): Page {
  const { failures, failed, home } = commonText[language];
  const text = failures[code as keyof typeof failures] ?? failures.refused;
  return {
    title: failed,
    narrow: true,
    status,
    body: html`${heading(failed)} ${notice(text, 'danger')}
      <div class="row">${linkButton('/', home)}</div>`,
  };
}

/** Serves the staff desk on a port of its own, which the riders' proxy never sees. */
export async function serveDesk(
  context: Context,
  needs: DeskNeeds,
  port: number,
) {
  const { db, clock, demo, dueWork, log, settings } = context;
  const { network } = needs;
  const desk: Desk = {
    ...context,
    ...needs,
    today: () => localDate(clock.now(), network.zone),
  };
  const sessions = createStaffSessions(context);
  const wordings = {
    en: wordingIn('en', network.zone),
    ja: wordingIn('ja', network.zone),
  };

  function visitOf(
    request: FastifyRequest,
    reply: FastifyReply,
    clerk = '',
  ): Visit {
    const language = languageOf(request, reply);
    const params = request.params as Visit['params'];
    const fields = (
      request.method === 'POST' ? (request.body ?? {}) : request.query
    ) as Fields;
    return {
      clerk,
      language,
      words: wordings[language],
      params,
      fields,
      request,
      reply,
    };
  }

  async function send(visit: Visit, page: Page) {
    const railway = visit.words.name(
      network.at(clock.now()).settings.operators.main,
    );
    const openCases = visit.clerk ? await countOpenCases(db) : 0;
    return visit.reply
      .code(page.status ?? 200)
      .type('text/html; charset=utf-8')
      .send(`${layout(visit, page, { railway, demo, openCases, typeface })}`);
  }

  function refuse(
    request: FastifyRequest,
    reply: FastifyReply,
    code: string,
    status: number,
  ) {
    const visit = visitOf(request, reply);
    return send(visit, failurePage(visit, code, status));
  }

  /** Every route passes here, so none can forget a guard. */
  async function serve(
    route: DeskRoute,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    const clerk = route.open
      ? ''
      : await sessions.clerkOf(request.cookies[SESSION_COOKIE]);
    if (!clerk) {
      await context.admitGuest(request);
    }
    if (clerk === undefined) {
      return reply.redirect(SIGN_IN_PATH, 303);
    }
    if ((clerk || request.method === 'POST') && isFromElsewhere(request)) {
      return refuse(request, reply, 'forbidden', 403);
    }
    const visit = visitOf(request, reply, clerk);
    const page = await route.answer(visit);
    return page ? send(visit, page) : reply;
  }

  const http = Fastify({
    bodyLimit: MAX_FORM_BYTES,
    requestTimeout: MINUTE_MS,
    trustProxy: trustProxyOf(settings),
    exposeHeadRoutes: false,
  });
  http.removeAllContentTypeParsers();
  await http.register(formBody);
  await http.register(cookie, {
    parseOptions: { path: '/', httpOnly: true, sameSite: 'strict' },
  });
  http.addHook('onRequest', async (_request, reply) => {
    reply.headers(HEADERS);
  });
  http.setNotFoundHandler((request, reply) =>
    refuse(request, reply, 'notFound', 404),
  );
  http.setErrorHandler((err: FastifyError, request, reply) => {
    const { code } = toRefusal(err);
    if (code === 'internal') {
      log.error(
        { err, call: `desk ${request.method} ${request.routeOptions.url}` },
        'A call failed',
      );
    }
    return refuse(request, reply, code, REFUSAL_STATUS[code]);
  });

  const typeface = await serveTypeface(http, settings.web);
  http.get(STYLE_PATH, (_request, reply) =>
    reply.type('text/css; charset=utf-8').send(STYLE),
  );
  const routes = deskRoutes(desk, sessions);
  for (const route of routes) {
    http.route({
      method: route.method,
      url: route.path,
      handler: (request, reply) => serve(route, request, reply),
    });
  }

  dueWork.register('key new names', () => keyNewNames(db));
  dueWork.register('forget staff sign-ins', sessions.forgetExpired);
  context.onClose(prepareDrain(http));
  return { url: await http.listen({ port, host: settings.deskHost }), routes };
}
