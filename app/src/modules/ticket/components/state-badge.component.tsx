import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../../shared/components/badge.component';
import type { ListedState } from '../hooks/ticket-standing.hook';

const TONES: Partial<Record<ListedState, Tone>> = {
  valid: 'success',
  stamped: 'success',
  unstamped: 'warning',
  upcoming: 'accent',
  refunding: 'danger',
  refunded: 'danger',
  unverified: 'danger',
};

export function StateBadge({ state }: { state: ListedState }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[state]} label={t(`ticket.state.${state}`)} />;
}
