import { resolve } from 'node:path';
import { constants } from 'node:zlib';
import { defineConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { compileHint } from './compile-hint.plugin.mts';
import { fonts } from './fonts.plugin.mts';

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
const REACT =
  /node_modules\/(react|react-dom|react-native-web|@react-native-vector-icons)\//;

/** Imports that would be run at every start, and that nothing in a browser uses. */
const UNUSED = [
  // Gesture Handler works without it, and the band has a CSS twin.
  'react-native-reanimated',
  // With these, `Animated` would bring the virtualised lists.
  './components/AnimatedFlatList',
  './components/AnimatedSectionList',
  // A `require` of either would make all of React Native load at the start.
  'react-native-screens',
  ...(process.env.RAILTICKET_SENTRY_DSN ? [] : ['@sentry/react-native']),
];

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
        ...Object.fromEntries(
          UNUSED.map(name => [
            name,
            resolve(import.meta.dirname, 'left-out.ts'),
          ]),
        ),
        // These two stand in for files that `require` the whole of React Native.
        'react-native-linear-gradient': 'react-native-web-linear-gradient/src',
        './asset-registry.js': 'react-native-web/dist/modules/AssetRegistry',
      },
    },
    plugins: [fonts(), compileHint(), serviceWorker(), precompress()],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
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
        output: {
          codeSplitting: {
            groups: [
              // Compiled alongside the shell, on a thread of its own.
              { name: 'react', test: REACT, tags: ['$initial'] },
              // One chunk keeps import order, which zod-config.ts relies on.
              { name: 'shell', tags: ['$initial'] },
              // Each takes its imports with it. Left alone, they would make 80 files of a few KB.
              { name: 'home', test: /app\/src\/navigation\// },
              { name: 'screens', test: /\.screen\.tsx$/ },
            ],
          },
        },
      },
    },
  };
});
