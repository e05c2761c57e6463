import type { Language } from '@railticket/contract';
import type { Db } from '../../../core/database/tables';
import type { Desk } from '../desk.type';

export type Notice = Record<Language, { title: string; text: string }>;

const SIGN_OFF = {
  ja: 'お心当たりがない場合は、当社までご連絡ください。',
  en: 'If you did not expect this, please tell us.',
};

/** Queued with the change that it tells of, in both languages. A deleted account gets none. */
export async function tellRider(
  { accounts, network, clock }: Desk,
  trx: Db,
  userId: string,
  { ja, en }: Notice,
) {
  const user = await accounts.find(trx, userId);
  const { name, nameEn } = network.at(clock.now()).settings.operators.main;
  if (user) {
    await accounts.notices.queue(trx, userId, {
      to: user.email,
      subject: `【${name}】${ja.title} / ${en.title}`,
      text: `${ja.text}\n${SIGN_OFF.ja}\n\n${en.text}\n${SIGN_OFF.en}\n\n${name} / ${nameEn}\n`,
    });
  }
}
