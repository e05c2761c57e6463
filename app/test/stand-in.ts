import { once } from 'node:events';
import { connect } from 'node:net';
import type { Settings } from '../../server/src/core/settings';
import { createClient } from '../../server/test/support/client';
import { API_URL } from '../src/config/environment';

/** A new stand-in server at the app's address, from stand-in-host.mjs. */
export async function startStandIn(settings: Partial<Settings> = {}) {
  const host = connect(Number(process.env.STAND_IN_HOST_PORT), '127.0.0.1');
  const closed = once(host, 'close');
  const port = Number(new URL(API_URL).port);
  host.write(JSON.stringify({ ...settings, port }));
  const [greeting] = await once(host, 'data');
  return {
    ...createClient(API_URL),
    printed: JSON.parse(greeting) as string[],
    kill() {
      host.end();
      return closed;
    },
  };
}
export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
