import type { settings as english } from '../en/settings.text';
import type { Translation } from '../translation.type';

export const settings: Translation<typeof english> = {
  notificationChannel: 'きっぷと定期券',
};
