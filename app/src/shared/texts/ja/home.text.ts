import type { home as english } from '../en/home.text';
import type { Translation } from '../translation.type';

export const home: Translation<typeof english> = {
  buyTicket: 'きっぷを買う',
  buyTicketHint: '片道・往復の乗車券と特急券',
  buyPass: '定期券を買う',
  buyDiscount: 'おトクなきっぷ',
  buyOffline: '購入には通信が必要です。\nお持ちのきっぷは表示できます。',
};
