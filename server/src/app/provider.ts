import type { Context } from '../core/context';
import { createProviderClient } from '../core/provider/provider.client';
import { ledgerTablesOf } from '../test-provider/ledger.repository';
import { testProvider } from '../test-provider/test-provider.routes';

const MOUNT_PATH = '/test-provider';

/**
 * The provider at --provider-url, or else the test provider, mounted here. Its ledger is
 * in the server's database, so it outlives a restart and is the same on every node.
 */
export async function connectProvider(context: Context) {
  const { providerUrl, providerSecret } = context.settings;
  if (!providerUrl) {
    await context.http.register(testProvider, {
      prefix: MOUNT_PATH,
      db: ledgerTablesOf(context.db),
    });
  }
  const provider = createProviderClient({
    url: () => providerUrl ?? context.ownUrl() + MOUNT_PATH,
    secret: providerSecret,
  });
  context.onClose(provider.close);
  return provider;
}
