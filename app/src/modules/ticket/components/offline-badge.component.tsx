import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';
import { useUnreachable } from '../hooks/unreachable.hook';

export function OfflineBadge() {
  const { t } = useTranslation();
  return useUnreachable() ? (
    <Badge tone="warning" icon="cloud-offline" label={t('common.offline')} />
  ) : null;
}
