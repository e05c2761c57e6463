import type { payment as english } from '../en/payment.text';
import type { Translation } from '../translation.type';

export const payment: Translation<typeof english> = {};
