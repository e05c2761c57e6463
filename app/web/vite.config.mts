import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { constants } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { worklets } from './worklets.plugin.mts';

const repoRoot = resolve(import.meta.dirname, '../..');
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Every browser that runs the app reads WOFF2, so the WOFF copies are dead weight. */
const dropWoff = (): Plugin => ({
  name: 'drop-woff',
  generateBundle(_, bundle) {
    for (const file of Object.keys(bundle)) {
      if (file.endsWith('.woff')) {
        delete bundle[file];
      }
    }
  },
});

/** The font's licence must travel with it, and Vite lists only those of scripts. */
const fontLicence = (): Plugin => ({
  name: 'font-licence',
  generateBundle() {
    this.emitFile({
      type: 'asset',
      fileName: 'font-licence.txt',
      source: readFileSync(
        resolve(
          repoRoot,
          'node_modules/@expo-google-fonts/noto-sans-jp/LICENSE_FONT',
        ),
      ),
    });
  },
});

const serviceWorker = () =>
  VitePWA({
    injectRegister: false,
    manifest: false,
    workbox: {
      globPatterns: ['**/*.{html,js,css,svg,png}', 'assets/Ionicons-*.ttf'],
      maximumFileSizeToCacheInBytes: 5_000_000,
      ignoreURLParametersMatching: [/./],
      // Other paths belong to the API and the provider's approval page.
      navigateFallback: null,
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
      runtimeCaching: [
        {
          urlPattern: /\/assets\/.*\.(woff2|ttf)$/,
          handler: 'CacheFirst',
          options: { cacheName: 'fonts' },
        },
      ],
    },
  });

const precompress = () =>
  compression({
    include: /\.(html|js|css|svg|ttf)$/,
    // 5 MB that only a receipt needs would double the time of the build.
    exclude: /NotoSansJP/,
    algorithms: [
      'gzip',
      defineAlgorithm('brotliCompress', {
        params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
      }),
    ],
  });

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.RAILTICKET_SENTRY_DSN': JSON.stringify(
      process.env.RAILTICKET_SENTRY_DSN ?? '',
    ),
  };
  return {
    root: import.meta.dirname,
    define,
    resolve: {
      extensions,
      alias: {
        'react-native': 'react-native-web',
        'react-native-linear-gradient': 'react-native-web-linear-gradient',
      },
    },
    plugins: [
      worklets(),
      dropWoff(),
      fontLicence(),
      serviceWorker(),
      precompress(),
    ],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [worklets()],
      },
    },
    build: {
      outDir: resolve(repoRoot, 'dist/web'),
      emptyOutDir: true,
      license: { fileName: 'licences.md' },
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 2500,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
        // One start-up chunk keeps import order, which zod-config.ts relies on.
        output: {
          codeSplitting: { groups: [{ name: 'shell', tags: ['$initial'] }] },
        },
      },
    },
  };
});
