import type { Departure, Direction } from '@railticket/contract';
import type { Wording } from '../../../shared/utils/wording.util';

type Train = Pick<
  Departure,
  'destination' | 'destinationEn' | 'trainType' | 'trainTypeEn'
>;

/** A sign that already says where the train is going, as 香西行き and "For Kōzai" do, and 行橋 does not. */
const WORDED_SIGN =
  /行き|ゆき|方面|止ま?り|(行|止|回り|まわり|循環|経由)[)）]?($|[\s(（・、,/])|^(for|to|towards?)\s|bound\b/i;
const BARE_PLATFORM = /^[0-9a-z０-９Ａ-Ｚ-]{1,4}$/i;

/** A feed's text with our word for it added, unless it has its own. */
const signWords = (sign: string, word: 'bound' | 'toward', { t }: Wording) =>
  WORDED_SIGN.test(sign) ? sign : t(`station.${word}`, { station: sign });

export const trainWords = (train: Train, wording: Wording) => ({
  type: wording.name({ name: train.trainType, nameEn: train.trainTypeEn }),
  bound: signWords(
    wording.name({ name: train.destination, nameEn: train.destinationEn }),
    'bound',
    wording,
  ),
});

export const directionWords = ({ toward }: Direction, wording: Wording) =>
  signWords(wording.name(toward), 'toward', wording);

export const platformWords = (platform: string, { t }: Wording) =>
  BARE_PLATFORM.test(platform) ? t('station.platform', { platform }) : platform;
