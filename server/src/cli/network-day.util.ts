import { dateIn } from '../modules/network/pack/date-cell.schema';
import { loadNetwork } from '../modules/network/pack/load-network.service';

/** The edition of a pack that is in force on the day given with `--on`, or today. */
export function networkOnDay(dir: string, typedDay?: string) {
  if (typedDay === undefined) {
    return loadNetwork(dir).at(Date.now());
  }
  const day = dateIn(typedDay);
  if (!day) {
    throw new Error(`--on "${typedDay}" is not a date such as 2030-04-01`);
  }
  return loadNetwork(dir).on(day);
}
