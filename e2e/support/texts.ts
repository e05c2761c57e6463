import { createRequire } from 'node:module';
import type { Language } from '@railticket/contract';
import { createInstance } from 'i18next';

// Playwright compiles the app's files as CommonJS, whose names an import cannot see.
const requireFromApp = createRequire(
  new URL('../../app/src/', import.meta.url),
);

export type Translate = (
  key: string,
  values?: Record<string, unknown>,
) => string;

/** The app's own wording, so that one test serves both languages. */
export function textsIn(language: Language): Translate {
  const translation = requireFromApp(`./shared/texts/${language}`)[language];
  const i18n = createInstance();
  i18n.init({
    resources: { [language]: { translation } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The app has no ${language} text for ${key}`);
    },
  });
  return (key, values = {}) => i18n.t(key, values);
}
