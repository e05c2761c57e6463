import { isDisrupted, type Travel } from '@railticket/rules';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useDisruptions } from '../repositories/disruption.repository';

/** Those of today and later; given tickets or quotes, only those that touch one of them. */
export function useCurrentDisruptions(touching?: Travel[]) {
  const today = useToday();
  const { data = [] } = useDisruptions();
  return data.filter(
    disruption =>
      disruption.lastDate >= today &&
      (touching?.some(travel => isDisrupted(travel, disruption)) ?? true),
  );
}
