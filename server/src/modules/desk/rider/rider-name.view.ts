import type { Language } from '@railticket/contract';
import { commonText } from '../view/common.text';
import { link } from '../view/parts.view';

/** All null, or missing, for a deleted account. */
type Rider = { nameKanji: string | null; email: string | null } | undefined;

export const riderPath = (userId: string) => `/riders/${userId}`;

export function riderName(language: Language, rider: Rider) {
  const { noName, deleted } = commonText[language];
  return rider?.nameKanji ?? (rider?.email ? noName : deleted);
}

export const riderLink = (language: Language, userId: string, rider: Rider) =>
  link(riderPath(userId), riderName(language, rider));
