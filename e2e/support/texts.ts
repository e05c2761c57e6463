import type { Language } from '@railticket/contract';
import { createInstance } from 'i18next';
import { en } from '../../app/src/shared/texts/en';
import { ja } from '../../app/src/shared/texts/ja';

export type Translate = (
  key: string,
  values?: Record<string, unknown>,
) => string;

/** The app's own wording, so that one test serves both languages. */
export function textsIn(language: Language): Translate {
  const i18n = createInstance();
  i18n.init({
    resources: { en: { translation: en }, ja: { translation: ja } },
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`The app has no ${language} text for ${key}`);
    },
  });
  return (key, values = {}) => i18n.t(key, values);
}
