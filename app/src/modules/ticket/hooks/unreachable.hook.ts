import { hasCode } from '../../../core/api-error.util';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useSyncQuery } from '../repositories/ticket.repository';

/** No network, or one over which the server did not answer the last sync. */
export function useUnreachable() {
  const online = useOnline();
  const { error } = useSyncQuery({ onlyWatch: true });
  return !online || hasCode(error, 'offline', 'timeout', 'unreachable');
}
