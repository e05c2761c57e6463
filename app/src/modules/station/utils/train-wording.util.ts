import type { Departure } from '@railticket/contract';
import type { Wording } from '../../../shared/utils/wording.util';

type Train = Pick<
  Departure,
  'destination' | 'destinationEn' | 'trainType' | 'trainTypeEn'
>;

export const trainWords = (train: Train, { t, name }: Wording) => ({
  type: name({ name: train.trainType, nameEn: train.trainTypeEn }),
  bound: t('station.bound', {
    station: name({ name: train.destination, nameEn: train.destinationEn }),
  }),
});
