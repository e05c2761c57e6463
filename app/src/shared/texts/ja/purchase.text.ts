import type { purchase as english } from '../en/purchase.text';
import type { Translation } from '../translation.type';

export const purchase: Translation<typeof english> = {};
