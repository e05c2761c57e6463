import { checkProvider } from '../core/provider/provider-check.service';
import type { Sandbox } from '../core/provider/provider-trial.service';
import { createProviderClient } from '../core/provider/provider.client';

interface Options extends Omit<Sandbox, 'provider' | 'info' | 'askPerson'> {
  providerSecret?: string;
}

const askPerson = (url: string, approve: boolean) =>
  process.stdout.write(
    `      Open this page and ${approve ? 'pay' : 'decline'}: ${url}\n`,
  );

export async function checkProviderCommand(url: string, options: Options) {
  const secret = options.providerSecret;
  const provider = createProviderClient({ url: () => url, secret });
  try {
    const checks = checkProvider({ ...options, provider, askPerson });
    for await (const { name, failure } of checks) {
      process.stdout.write(
        failure ? `FAIL  ${name}\n${failure}\n` : `ok    ${name}\n`,
      );
      if (failure) {
        process.exitCode = 1;
      }
    }
  } finally {
    await provider.close();
  }
}
