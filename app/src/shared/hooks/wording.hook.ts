import type { Language } from '@railticket/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wordingIn } from '../utils/wording.util';

export function useWording() {
  const language = useTranslation().i18n.language as Language;
  return useMemo(() => wordingIn(language), [language]);
}
