import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { request, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import {
  acceptInvite,
  createInvite,
  failure,
  requestCode,
  updateMe,
  verifyCode,
  type Call,
  type Device,
  type Phone,
  type Profile,
  type ReplyOf,
  type User,
} from '@railticket/contract';
import type * as z from 'zod';

type Part<Schema> = Schema extends z.ZodType ? z.input<Schema> : never;

export interface Args<C extends Call = Call> {
  params?: Part<C['params']>;
  query?: Part<C['query']>;
  body?: Part<C['body']>;
}

type HeaderMap = Record<string, string>;

export function pathOf(call: Call, { params, query }: Args) {
  const path = call.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name]!),
  );
  const pairs = Object.entries(query ?? {}).filter(([, v]) => v !== undefined);
  return pairs.length > 0 ? `${path}?${new URLSearchParams(pairs)}` : path;
}

/** Makes calls with the given headers, and holds every reply against the contract. */
export function createCaller(url: string, headers: HeaderMap = {}) {
  async function send(method: string, path: string, body?: unknown) {
    // `fetch` would take several times the work that the server does.
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const json = JSON.stringify(body) as string | undefined;
      const described = json && {
        'content-type': 'application/json',
        'content-length': Buffer.byteLength(json),
      };
      request(
        url + path,
        { method, headers: { ...headers, ...described } },
        resolve,
      )
        .on('error', reject)
        .end(json);
    });
    const text = await readText(response);
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode!,
      headers: response.headers,
      body: (isJson ? JSON.parse(text) : text) as unknown,
    };
  }

  const attempt = (call: Call, args: Args = {}) =>
    send(call.method, pathOf(call, args), args.body);

  const unexpected = (call: Call, status: number, body: unknown) =>
    new Error(
      `${call.method} ${call.path} answered ${status} ${JSON.stringify(body)}`,
    );

  return {
    send,
    attempt,

    async call<C extends Call>(call: C, args?: Args<C>) {
      const { status, body } = await attempt(call, args);
      if (status >= 300) {
        throw unexpected(call, status, body);
      }
      // Parsing drops what the contract doesn't name, so a stray field differs.
      deepStrictEqual(body, call.reply.parse(body));
      return body as ReplyOf<C>;
    },

    async refusal<C extends Call>(call: C, args?: Args<C>) {
      const { status, body } = await attempt(call, args);
      if (status < 400) {
        throw unexpected(call, status, body);
      }
      return { status, ...failure.parse(body).error };
    },
  };
}
export type Caller = ReturnType<typeof createCaller>;
export type Rider = Caller & { token: string; user: User; phoneId?: string };

export const newEmail = () => `${randomUUID()}@example.com`;

export const newDevice = (name = 'Pixel 9'): Device => ({
  id: randomUUID(),
  name,
});

export const riderAt = (
  url: string,
  { token, user, phone }: { token: string; user: User; phone?: Phone },
): Rider => ({
  ...createCaller(url, { authorization: `Bearer ${token}` }),
  token,
  user,
  phoneId: phone?.id,
});

const ADULT: Profile = {
  nameKanji: '山田 花子',
  nameKana: 'ヤマダ ハナコ',
  birthDate: '1985-06-15',
};

/** `lastCode` reads a sign-in code the way that this server hands it out. */
export function createClient(
  url: string,
  lastCode?: (email: string) => string | Promise<string>,
) {
  const guest = createCaller(url);

  /** From the test controls. */
  async function mailedCode(email: string) {
    const query = new URLSearchParams({ email });
    const { body } = await guest.send('GET', `/_test/mail?${query}`);
    return (body as { code: string }).code;
  }

  async function askCode(email: string) {
    await guest.call(requestCode, { body: { email } });
    return (lastCode ?? mailedCode)(email);
  }

  /** Without `device`, each sign-in is a new phone. */
  async function signIn(email = newEmail(), device?: Device) {
    const body = { email, code: await askCode(email), device };
    return riderAt(url, await guest.call(verifyCode, { body }));
  }

  async function control(name: string, body: object) {
    const { status } = await guest.send('POST', `/_test/${name}`, body);
    deepStrictEqual(status, 200);
  }

  return {
    url,
    guest,
    mailedCode,
    askCode,
    signIn,
    async signUp(
      profile: Partial<Profile> = {},
      device?: Device,
    ): Promise<Rider> {
      const rider = await signIn(newEmail(), device);
      const body = { ...ADULT, ...profile };
      return { ...rider, user: await rider.call(updateMe, { body }) };
    },
    async link(inviter: Rider, invited: Rider) {
      const { code } = await inviter.call(createInvite);
      return invited.call(acceptInvite, { body: { code } });
    },
    setClock: (now: string | number) =>
      control('clock', { now: new Date(now).toISOString() }),
    addFault: (fault: object) => control('faults', fault),
  };
}
export type Client = ReturnType<typeof createClient>;
