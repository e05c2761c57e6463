import { localDate, startOfMinute } from '@railticket/rules';
import { readClock } from '../../../core/clock.service';
import { selectZone } from '../../../core/clock.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useClockValue } from '../../../shared/hooks/clock.hook';

/** The railway's time, to the minute. */
export function useBoardClock() {
  const zone = useAppSelector(selectZone);
  const minuteMs = useClockValue(() => startOfMinute(readClock().nowMs));
  return { zone, minuteMs, today: localDate(minuteMs, zone) };
}
