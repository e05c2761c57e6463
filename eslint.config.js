import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'app/test/**', 'packages/*/test/**'];
const BROWSER_TWINS = '**/*.web.{ts,tsx}';

// Node and Chromium have all of these, so no test here would notice a use.
const notInHermes = 'Hermes, the JavaScript engine on the phones, lacks this.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'crypto',
      'Buffer',
      'window',
      'document',
      'localStorage',
      'FinalizationRegistry',
    ].map(name => ({ name, message: notInHermes })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'globalThis', property: 'crypto' },
      ...[
        'DisplayNames',
        'ListFormat',
        'Locale',
        'RelativeTimeFormat',
        'Segmenter',
      ].map(property => ({ object: 'Intl', property })),
    ].map(entry => ({ ...entry, message: notInHermes })),
  ],
  'no-restricted-imports': [
    'error',
    {
      patterns: [{ group: ['node:*', '@date-fns/tz'], message: notInHermes }],
      paths: [
        {
          name: 'date-fns',
          message:
            'Metro would ship and run the whole library; import date-fns/NAME.',
        },
      ],
    },
  ],
};
const intlTimeZone = {
  selector:
    ':matches(NewExpression, CallExpression)[callee.property.name=/^(DateTimeFormat|toLocale)/] Property[key.name="timeZone"]',
  message:
    'Intl time zones differ between phones; use the offsets that the server sends.',
};

const COLOUR = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;
const colourLiterals = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  ':matches(Property[key.name=/[cC]olor$/], JSXAttribute[name.name=/[cC]olor$/]) > Literal[value=/^(white|black|red|green|blue|gr[ae]y|orange|yellow)$/]',
].map(selector => ({ selector, message: 'Take colours from the theme.' }));

export default defineConfig(
  globalIgnores([
    'dist',
    'test-results',
    'app/android',
    'app/ios',
    '**/*.scratch.*',
  ]),
  js.configs.recommended,
  { files: ['app/{src,test}/**/*.{ts,tsx}'], extends: [reactNative] },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-console': 'error',
      // Japanese text uses the full-width space.
      'no-irregular-whitespace': [
        'error',
        { skipRegExps: true, skipTemplates: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      // Libraries are typed by augmenting their global namespaces and interfaces.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['app/src/**', 'packages/*/src/**'],
    ignores: [...TESTS, BROWSER_TWINS],
    rules: { ...hermesRules, 'no-restricted-syntax': ['error', intlTimeZone] },
  },
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/shared/theme{.*,/**}'],
    rules: {
      'no-restricted-syntax': ['error', intlTimeZone, ...colourLiterals],
    },
  },
);
