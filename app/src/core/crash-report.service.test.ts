import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const USER_ID = '0b9f6c1e-5a0d-4c55-9d57-3f1b6f0a7c21';
const NAME = '髙橋 花子';
const LATIN_NAME = 'Takahashi';
const EMAIL = 'hanako@example.com';
const TICKET_NUMBER = '482913570066';

let receiver: Server;
let received: string[];
let behaviour: 'answer' | 'dropConnection' | 'hang';

beforeEach(async () => {
  received = [];
  behaviour = 'answer';
  receiver = createServer(async (request, reply) => {
    received.push(
      `${request.url} ${request.rawHeaders}\n${await text(request)}`,
    );
    if (behaviour === 'answer') {
      reply.end('{}');
    } else if (behaviour === 'dropConnection') {
      request.socket.destroy();
    }
    receiver.emit('received');
  }).listen(0, '127.0.0.1');
  await once(receiver, 'listening');
});

afterEach(() => {
  receiver.closeAllConnections();
  receiver.close();
});

/** The service as a newly started app has it. */
async function start({ withDsn = true } = {}) {
  const { port } = receiver.address() as AddressInfo;
  process.env.RAILTICKET_SENTRY_DSN = withDsn
    ? `http://key@127.0.0.1:${port}/1`
    : '';
  jest.resetModules();
  const service = await import('./crash-report.service');
  service.startCrashReports();
  return service;
}

const eventIn = (envelope = '') => JSON.parse(envelope.split('\n').at(-1)!);

it('sends the error type, its place in the code and the user id, and nothing personal', async () => {
  const { setCrashReportUser, reportCrash } = await start();
  const sentry = await import('@sentry/react-native');
  const url = `https://tickets.example:8443/tickets/${TICKET_NUMBER}?email=${EMAIL}`;
  setCrashReportUser(USER_ID);
  await sleep(0);
  sentry.addBreadcrumb({
    message: `Opened the pass of ${NAME}`,
    data: { url },
  });
  sentry.setTag('holder', LATIN_NAME);
  sentry.setExtra('ticket', TICKET_NUMBER);
  sentry.setContext('request', { url });

  function drawTicket() {
    return new TypeError(
      `No face for ${NAME}\n${LATIN_NAME}@${url}\n  at ${url}`,
      {
        cause: new Error(`${EMAIL} holds ${TICKET_NUMBER}`),
      },
    );
  }
  reportCrash(drawTicket());
  await once(receiver, 'received');
  reportCrash({ [EMAIL]: NAME, number: TICKET_NUMBER });
  await once(receiver, 'received');
  sentry.captureMessage(`${LATIN_NAME} ${TICKET_NUMBER}`);
  await once(receiver, 'received');

  const event = eventIn(received[0]);
  expect(event.user).toEqual({ id: USER_ID });
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames.at(-1).function).toBe(
    'drawTicket',
  );
  for (const secret of [
    NAME,
    LATIN_NAME,
    'hanako',
    TICKET_NUMBER,
    'tickets.example',
  ]) {
    expect(received.join('\n')).not.toContain(secret);
  }
});

it('forgets the user id on sign-out', async () => {
  const { setCrashReportUser, reportCrash } = await start();
  setCrashReportUser(USER_ID);
  setCrashReportUser(null);
  reportCrash(new Error());
  await once(receiver, 'received');
  expect(received[0]).not.toContain(USER_ID);
});

it.each(['dropConnection', 'hang'] as const)(
  'drops an event, and goes on, when Sentry fails by %s',
  async fault => {
    const { reportCrash } = await start();
    behaviour = fault;
    expect(reportCrash(new RangeError())).toBeUndefined();
    await once(receiver, 'received');

    behaviour = 'answer';
    reportCrash(new SyntaxError());
    await once(receiver, 'received');
    await sleep(300);
    expect(
      received.map(envelope => eventIn(envelope).exception.values[0].type),
    ).toEqual(['RangeError', 'SyntaxError']);
  },
);

it('never loads Sentry without a DSN', async () => {
  const load = jest.fn();
  jest.doMock('@sentry/react-native', load);
  const { setCrashReportUser, reportCrash } = await start({ withDsn: false });
  setCrashReportUser(USER_ID);
  reportCrash(new Error());
  await sleep(50);
  jest.dontMock('@sentry/react-native');
  expect(load).not.toHaveBeenCalled();
  expect(received).toEqual([]);
});
