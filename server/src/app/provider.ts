import { randomUUID } from 'node:crypto';
import { RefusalError } from '@railticket/rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { bearerToken } from '../core/http/mount';
import { createProviderClient } from '../core/provider/provider.client';
import { isLocalOnly } from '../core/settings.util';
import { ledgerTablesOf } from '../test-provider/ledger.repository';
import { testProvider } from '../test-provider/test-provider.routes';

const MOUNT_PATH = '/test-provider';

/** Its ledger is in the server's database, so it outlives a restart and is the same on every node. */
async function mountTestProvider(context: Context) {
  const secret = randomUUID();
  const isPublished = !isLocalOnly(context.settings);

  async function admit(request: FastifyRequest) {
    if (bearerToken(request) === secret) {
      return;
    }
    await context.admitGuest(request);
    // Else anyone could fill the database with charges, or return their own.
    const route = request.routeOptions.url ?? '';
    if (isPublished && /\/(charges|cards)\//.test(route)) {
      throw new RefusalError('notFound');
    }
  }

  await context.http.register(async scope => {
    scope.addHook('onRequest', admit);
    await scope.register(testProvider, {
      prefix: MOUNT_PATH,
      db: ledgerTablesOf(context.db),
      cardEntry: context.settings.testCardEntry,
    });
  });
  return { url: () => context.ownUrl() + MOUNT_PATH, secret };
}

/** The provider at --provider-url, or else the test provider, mounted here. */
export async function connectProvider(context: Context) {
  const { providerUrl, providerSecret } = context.settings;
  const provider = createProviderClient(
    providerUrl
      ? { url: () => providerUrl, secret: providerSecret }
      : await mountTestProvider(context),
  );
  context.onClose(provider.close);
  return provider;
}
