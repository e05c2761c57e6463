import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';

export function OfflineBadge() {
  const { t } = useTranslation();
  return (
    <Badge tone="warning" icon="cloud-offline" label={t('common.offline')} />
  );
}
