import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import buildFonts from './fonts.mjs';
import { licencesOf } from './licences.mjs';
import { ROOT, whenChanged } from './sources.mjs';

export const DIST = join(ROOT, 'dist');
export const CLI_FILE = join(DIST, 'railticket.js');
const CLI_STAMP = join(DIST, '.cli-stamp');

export const SHARED_SOURCES = [
  'packages/contract/src',
  'packages/rules/src',
  'package-lock.json',
  'scripts/builds.mjs',
];

const REQUIRE_FOR_COMMONJS =
  "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);";

/** @returns {import('esbuild').BuildOptions} */
export function serverBundleOptions() {
  const { dependencies } = JSON.parse(
    readFileSync(join(ROOT, 'package.json'), 'utf8'),
  );
  return {
    absWorkingDir: ROOT,
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    // Bundled CommonJS packages require Node's own modules.
    banner: { js: REQUIRE_FOR_COMMONJS },
  };
}

/**
 * Bundles the server with all but the root's dependencies, since finding hundreds
 * of small files is most of a command's start. Each command is a chunk of its own.
 */
export const buildCli = () =>
  whenChanged(
    {
      sources: ['server/src', 'scripts/fonts.mjs', ...SHARED_SOURCES],
      stampFile: CLI_STAMP,
    },
    async () => {
      await buildFonts();
      const { build } = await import('esbuild');
      const { outputFiles, metafile } = await build({
        ...serverBundleOptions(),
        entryPoints: { railticket: join(ROOT, 'server/src/cli/main.ts') },
        outdir: DIST,
        splitting: true,
        banner: { js: `#!/usr/bin/env node\n${REQUIRE_FOR_COMMONJS}` },
        metafile: true,
        write: false,
      });
      // Another process may be starting from dist: files appear whole, and the entry last.
      mkdirSync(DIST, { recursive: true });
      writeFileSync(
        join(DIST, 'licences.md'),
        licencesOf(Object.keys(metafile.inputs)),
      );
      const isEntry = file => Number(file.path === CLI_FILE);
      for (const file of outputFiles.toSorted(
        (a, b) => isEntry(a) - isEntry(b),
      )) {
        const draft = `${file.path}.${process.pid}`;
        writeFileSync(draft, file.contents, {
          mode: isEntry(file) ? 0o755 : 0o644,
        });
        renameSync(draft, file.path);
      }
    },
  );

/** A rebuild leaves old chunks for processes that still run; a package must not carry them. */
export function removeCli() {
  mkdirSync(DIST, { recursive: true });
  rmSync(CLI_STAMP, { force: true });
  for (const file of readdirSync(DIST).filter(name => name.endsWith('.js'))) {
    rmSync(join(DIST, file));
  }
}

export const VITE_CONFIG = join(ROOT, 'app/web/vite.config.mts');

/** Builds the app for the browser into `dir`/web. */
export const buildWeb = (dir = DIST) =>
  whenChanged(
    {
      sources: [
        'app/src',
        'app/web',
        'app/assets',
        'app/app.json',
        ...SHARED_SOURCES,
      ],
      settings: process.env.RAILTICKET_SENTRY_DSN,
      stampFile: join(dir, 'web/.stamp'),
    },
    async () => {
      const { build } = await import('vite');
      await build({
        configFile: VITE_CONFIG,
        logLevel: 'warn',
        build: { outDir: join(dir, 'web') },
      });
    },
  );
