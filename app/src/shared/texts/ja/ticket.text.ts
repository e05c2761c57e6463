import type { ticket as english } from '../en/ticket.text';
import type { Translation } from '../translation.type';

export const ticket: Translation<typeof english> = {};
