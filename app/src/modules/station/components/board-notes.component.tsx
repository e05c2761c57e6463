import { Badge } from '../../../shared/components/badge.component';
import { Row } from '../../../shared/components/stack.component';
import { useWording } from '../../../shared/hooks/wording.hook';

interface Props {
  sample: boolean;
  liveUnavailable: boolean;
  /** The other day whose timetable stands in for the one shown. */
  savedDate?: string;
}

/** Says in what ways the times beside it are not the live, real ones. */
export function BoardNotes({ sample, liveUnavailable, savedDate }: Props) {
  const { t, date } = useWording();
  return sample || liveUnavailable || savedDate ? (
    <Row wrap gap="xs">
      {savedDate && (
        <Badge
          tone="warning"
          label={t('station.savedDay', { date: date(savedDate) })}
        />
      )}
      {liveUnavailable && (
        <Badge
          tone="warning"
          icon="cloud-offline-outline"
          label={t('station.liveUnavailable')}
        />
      )}
      {sample && <Badge label={t('station.sample')} />}
    </Row>
  ) : null;
}
