import type { station as english } from '../en/station.text';
import type { Translation } from '../translation.type';

export const station: Translation<typeof english> = {};
