import { setTimeout as sleep } from 'node:timers/promises';
import { typedEmail } from '@railticket/contract';
import type { Client } from './client';
import { lastPrintedCode } from './process';

export const CLERK = 'clerk@railway.example';

type Form = Record<string, string | string[]>;
type HeaderMap = Record<string, string>;

/** What a reader sees of a page, on one line. */
const textOf = (page: string) =>
  page.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

/** Calls the desk as an English browser on one of its own pages would. */
export function deskCaller(url: string, usual: HeaderMap = {}) {
  async function send(
    method: string,
    path: string,
    form?: Form,
    extra?: HeaderMap,
  ) {
    const pairs = Object.entries(form ?? {}).flatMap(([name, value]) =>
      [value].flat().map((one): [string, string] => [name, one]),
    );
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: { 'accept-language': 'en', origin: url, ...usual, ...extra },
      // The app's tests see React Native's `fetch` type, which knows no such body.
      body:
        method === 'POST' ? (new URLSearchParams(pairs) as never) : undefined,
    });
    const { status, headers } = response;
    // Not `text()`, which would drop a byte order mark.
    const body = Buffer.from(await response.arrayBuffer()).toString();
    return {
      status,
      headers,
      body,
      text: textOf(body),
      location: headers.get('location'),
    };
  }
  const post = (path: string, form?: Form) => send('POST', path, form);

  /** Fills a change's form in, and gives the review page and the form that confirms it. */
  async function review(path: string, fields: Form = {}) {
    const typed = { reason: 'The rider called', ...fields };
    const page = await post(path, typed);
    const hidden = (name: string) => {
      const value = new RegExp(`name="${name}" value="([^"]+)"`).exec(
        page.body,
      )?.[1];
      if (!value) {
        throw new Error(`${path} gave no review: ${page.text}`);
      }
      return value;
    };
    return {
      ...page,
      form: {
        ...typed,
        step: 'confirm',
        key: hidden('key'),
        seen: hidden('seen'),
      },
    };
  }

  return {
    headers: usual,
    send,
    get: (path: string) => send('GET', path),
    post,
    review,
    async confirm(path: string, fields?: Form) {
      const { location, text } = await post(
        path,
        (await review(path, fields)).form,
      );
      if (!location?.includes('done=')) {
        throw new Error(`${path} was not done: ${text}`);
      }
    },
  };
}
export type Clerk = ReturnType<typeof deskCaller>;

export async function signInToDesk(
  url: string,
  email: string,
  lastCode: () => string | Promise<string>,
) {
  const guest = deskCaller(url);
  await guest.post('/sign-in', { email });
  const { headers } = await guest.post('/sign-in', {
    email,
    code: await lastCode(),
  });
  return deskCaller(url, { cookie: headers.getSetCookie()[0]!.split(';')[0]! });
}

/** Signs in to the desk of a demo, which prints its codes. */
export const clerkOf = (
  { desk, printed }: { desk?: { url: string }; printed: string[] },
  email = CLERK,
) =>
  signInToDesk(desk!.url, email, () =>
    lastPrintedCode(printed, typedEmail.parse(email)),
  );

/** A spawned server prints its desk's address just after its own. */
export async function deskUrlOf({ printed }: { printed: string[] }) {
  for (;;) {
    const [, url] = /^Staff desk at (\S+)/m.exec(printed.join('\n')) ?? [];
    if (url) {
      return url;
    }
    await sleep(10);
  }
}

export const clerkAt = async (server: Client & { printed: string[] }) =>
  signInToDesk(await deskUrlOf(server), CLERK, () => server.mailedCode(CLERK));
