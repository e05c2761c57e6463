import type { Language } from '@railticket/contract';
import { findBestLanguageTag } from 'react-native-localize';

export const deviceLanguage = (): Language =>
  findBestLanguageTag<Language>(['ja', 'en'])?.languageTag ?? 'en';

/** Phones tell screen readers the language by themselves. */
export function announceLanguage(_language: Language) {}
