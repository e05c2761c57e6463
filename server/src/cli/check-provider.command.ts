import {
  checkProvider,
  type CheckTokens,
} from '../core/provider/provider-check.service';
import { createProviderClient } from '../core/provider/provider.client';

interface Options extends CheckTokens {
  providerSecret?: string;
}

export async function checkProviderCommand(url: string, options: Options) {
  const secret = options.providerSecret;
  const provider = createProviderClient({ url: () => url, secret });
  try {
    for await (const { name, failure } of checkProvider(provider, options)) {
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
