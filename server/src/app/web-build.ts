import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Context } from '../core/context';

function contentSecurityPolicy(otherServices: (string | undefined)[]) {
  const origins = otherServices.flatMap(url =>
    url ? new URL(url).origin : [],
  );
  return [
    "default-src 'self'",
    // react-native-web writes its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    ["connect-src 'self'", ...origins].join(' '),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Only the names under /assets change with their content. */
const cachePolicy = (url: string) =>
  url.startsWith('/assets/')
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

/** Serves the app's browser build, where there is one. */
export async function mountWebBuild({ http, settings, log }: Context) {
  const root = resolve(settings.web);
  if (!existsSync(join(root, 'index.html'))) {
    log.info({ web: root }, 'No browser build; serving the API alone');
    return;
  }
  const policy = contentSecurityPolicy([
    settings.providerUrl,
    settings.sentryDsn,
  ]);
  await http.register(async scope => {
    scope.addHook('onSend', async (request, reply) => {
      if (reply.statusCode < 400) {
        reply.header('content-security-policy', policy);
        reply.header('cache-control', cachePolicy(request.url));
        reply.header('vary', 'accept-encoding');
      }
    });
    await scope.register(import('@fastify/static'), {
      root,
      preCompressed: true,
      dotfiles: 'ignore',
    });
  });
}
