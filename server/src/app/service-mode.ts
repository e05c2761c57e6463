import { readFact } from '../core/database/facts';
import type { Db } from '../core/database/tables';
import { sha256 } from '../core/hash.util';
import type { Log } from '../core/log';
import { createProviderClient } from '../core/provider/provider.client';
import type { Settings } from '../core/settings';
import { refuseUnsafe, type Mode } from './settings-check';

/** The first value stands. */
async function recordFact(db: Db, name: string, value: string) {
  await db
    .insertInto('serviceFacts')
    .values({ name, value })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return readFact(db, name);
}

const providerFact = (url: string) => `provider ${sha256(url)}`;

async function askProvider(db: Db, url: string, settings: Settings, log: Log) {
  const provider = createProviderClient({
    url: () => url,
    secret: settings.providerSecret,
  });
  try {
    return (await provider.describe()).test ? 'demo' : 'real';
  } catch (err) {
    // Riders must still reach their tickets when a node restarts during an outage.
    const known = await readFact(db, providerFact(url));
    if (!known) {
      throw err;
    }
    log.warn({ err }, 'The payment provider is not answering');
    return known as Mode;
  } finally {
    await provider.close();
  }
}

/** Finds out whether this is a demo, and binds the database to the answer for good. */
export async function settleDemo(db: Db, settings: Settings, log: Log) {
  refuseUnsafe(settings);
  const url = settings.providerUrl;
  const mode = url ? await askProvider(db, url, settings, log) : 'demo';
  refuseUnsafe(settings, mode);
  if ((await recordFact(db, 'mode', mode)) !== mode) {
    throw new Error(
      mode === 'real'
        ? 'This database belongs to a demo, whose tickets were not paid for. A real provider needs a new database.'
        : 'This database belongs to a real service. It cannot be used with a test provider.',
    );
  }
  if (url) {
    await recordFact(db, providerFact(url), mode);
  }
  return mode === 'demo';
}
