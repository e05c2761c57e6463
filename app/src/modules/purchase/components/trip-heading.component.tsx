import type { Named, Route, Trip } from '@railticket/contract';
import { Notice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm } from '../../../shared/utils/format.util';
import { daysWords } from '../../payment/utils/order.util';

interface Props {
  origin?: Named;
  dest?: Named;
  route?: Route;
  choices: Omit<Trip, 'routeId'>;
  /** The day of return that the rider chose, which the way out may since have passed. */
  wishedReturn?: string;
}

export function TripHeading({
  origin,
  dest,
  route,
  choices,
  wishedReturn,
}: Props) {
  const wording = useWording();
  const { returnOn } = choices;
  return (
    <Column>
      <Column gap="none" testID="route-heading">
        <Text size="heading" maxScale={1.6}>
          {origin && dest && wording.section(origin, dest, !!returnOn)}
        </Text>
        <Text size="label" ink="muted">
          {wording.list([
            daysWords(wording, choices),
            route && wording.via(route.via),
            route && formatKm(route.operatingKm),
          ])}
        </Text>
      </Column>
      {returnOn && wishedReturn !== returnOn && (
        <Notice
          tone="warning"
          text={wording.t('purchase.trip.returnMoved', {
            date: wording.date(returnOn),
          })}
        />
      )}
    </Column>
  );
}
