import type { link as english } from '../en/link.text';
import type { Translation } from '../translation.type';

export const link: Translation<typeof english> = {};
