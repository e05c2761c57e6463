import type { Device, Emit } from './native-modules';
import settings from './settings.json';

const SENTRY_HOST = new URL(settings.RAILTICKET_SENTRY_DSN).host;

interface Request {
  method: string;
  url: string;
  headers: HeadersInit;
  data: { string?: string };
}

/** The native half of XMLHttpRequest. It reaches the test's server, and nothing else. */
export function networking(device: Device, emit: Emit) {
  async function answer({ method, url, headers, data }: Request) {
    const target = new URL(
      url.replace(settings.RAILTICKET_API_URL, device.serverUrl),
    );
    if (target.host === SENTRY_HOST) {
      device.crashReports.push(data.string ?? '');
    }
    if (!device.online || target.origin !== device.serverUrl) {
      throw new Error(`Cannot reach ${url}`);
    }
    return fetch(target, { method, headers, body: data.string });
  }

  async function send(id: number, request: Request) {
    try {
      const reply = await answer(request);
      const body = await reply.text();
      const headers = Object.fromEntries(reply.headers);
      emit('didReceiveNetworkResponse', [
        id,
        reply.status,
        headers,
        request.url,
      ]);
      emit('didReceiveNetworkData', [id, body]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, String(error), false]);
    }
  }

  let lastId = 0;
  const sendRequest = {
    android: (
      method: string,
      url: string,
      id: number,
      headers: HeadersInit,
      data: Request['data'],
    ) => send(id, { method, url, headers, data }),
    ios(request: Request, onSent: (id: number) => void) {
      onSent(++lastId);
      send(lastId, request);
    },
  }[device.platform];
  return { sendRequest };
}
