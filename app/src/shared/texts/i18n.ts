import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguage } from '../../core/device-language.service';
import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: deviceLanguage(),
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});
