import { HEADLESS_SHELL, findChromium } from './chromium.mjs';
import { installDebianPackages } from './install.mjs';

/** Installs the programs that tests and benchmarks drive, and names those still missing. */
export async function provideTools() {
  const { tsImport } = await import('tsx/esm/api');
  const { findPostgres } = await tsImport(
    '../server/test/support/postgres.ts',
    import.meta.url,
  );
  const finders = {
    chromium: findChromium,
    postgresql: findPostgres,
  };
  const missing = () => Object.keys(finders).filter(name => !finders[name]());
  installDebianPackages(
    missing().flatMap(name =>
      name === 'chromium' ? [name, HEADLESS_SHELL] : name,
    ),
  );
  return missing();
}
