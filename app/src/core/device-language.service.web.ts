import type { Language } from '@railticket/contract';

export const deviceLanguage = (): Language =>
  navigator.languages.find(tag => /^(ja|en)\b/.test(tag))?.startsWith('ja')
    ? 'ja'
    : 'en';

export function announceLanguage(language: Language) {
  document.documentElement.lang = language;
}
