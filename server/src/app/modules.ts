import { readFileSync } from 'node:fs';
import type { Context } from '../core/context';
import { createAuthModule } from '../modules/auth/auth.module';
import type { Sessions } from '../modules/auth/session.service';
import { createLinkModule } from '../modules/link/link.module';

/** Puts the modules together. Each is given the earlier ones that it needs. */
export async function createModules(context: Context, sessions: Sessions) {
  const pack = readFileSync(`${context.settings.network}/network.json`, 'utf8');
  const accounts = await createAuthModule(context, {
    sessions,
    railway: JSON.parse(pack).operators.main,
    today: () => new Date(context.clock.now()).toISOString().slice(0, 10),
  });
  const links = createLinkModule(context, accounts);
  return { accounts, links };
}
