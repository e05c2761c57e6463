import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../../shared/components/badge.component';
import type { TicketState } from '../utils/ticket-state.util';

const TONES: Partial<Record<TicketState, Tone>> = {
  valid: 'success',
  stamped: 'success',
  unstamped: 'warning',
  upcoming: 'accent',
  refunding: 'danger',
  refunded: 'danger',
};

export function StateBadge({ state }: { state: TicketState }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[state]} label={t(`ticket.state.${state}`)} />;
}
