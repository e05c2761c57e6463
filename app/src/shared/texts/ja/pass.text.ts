import type { pass as english } from '../en/pass.text';
import type { Translation } from '../translation.type';

export const pass: Translation<typeof english> = {};
