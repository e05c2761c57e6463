import { isDisrupted, type Travel } from '@railticket/rules';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useDisruptions } from '../repositories/disruption.repository';

/** Those of today and later; given tickets or quotes, only on the lines that those run over. */
export function useCurrentDisruptions(touching?: Travel[]) {
  const today = useToday();
  const { data = [] } = useDisruptions();
  return data
    .filter(({ lastDate }) => lastDate >= today)
    .flatMap(disruption => {
      const lines = disruption.lines.filter(
        line =>
          touching?.some(travel =>
            isDisrupted(travel, { ...disruption, lines: [line] }),
          ) ?? true,
      );
      return lines.length > 0 ? { ...disruption, lines } : [];
    });
}
