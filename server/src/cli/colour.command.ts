import { DAY_COLOURS } from '@railticket/contract';
import { addDays, localDate } from '@railticket/rules';
import type { Settings } from '../core/settings';
import { createDayColours } from '../core/signing/day-colour.service';
import { createKeyRepository } from '../core/signing/key.repository';
import { loadNetwork } from '../modules/network/pack/load-network.service';
import { withServerDatabase } from './database.util';

type Options = Pick<Settings, 'database' | 'network' | 'keySecret'>;

const DAYS_AHEAD = 31;

export const colourCommand = (options: Options) =>
  withServerDatabase(options.database, async db => {
    const keys = createKeyRepository(db, options.keySecret);
    const colours = createDayColours((await keys.current('colour')).privateKey);
    const today = localDate(Date.now(), loadNetwork(options.network).zone);
    colours(today, addDays(today, DAYS_AHEAD)).forEach((index, day) => {
      const { name, nameEn } = DAY_COLOURS[index]!;
      process.stdout.write(
        `${addDays(today, day)}  ${nameEn.padEnd(10)}${name}\n`,
      );
    });
  });
