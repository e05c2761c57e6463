import type { discount as english } from '../en/discount.text';
import type { Translation } from '../translation.type';

export const discount: Translation<typeof english> = {};
