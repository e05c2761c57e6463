import { existsSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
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

/** Serves the app's browser build, where there is one. */
export async function mountWebBuild({ http, settings, log }: Context) {
  const root = resolve(settings.web);
  if (!existsSync(join(root, 'index.html'))) {
    log.info({ web: root }, 'No browser build; serving the API alone');
    return;
  }
  const hashedFiles = join(root, 'assets') + sep;
  const policy = contentSecurityPolicy([
    settings.providerUrl,
    settings.sentryDsn,
  ]);
  await http.register(import('@fastify/static'), {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, file) {
      response.setHeader('content-security-policy', policy);
      response.setHeader(
        'cache-control',
        file.startsWith(hashedFiles)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
}
