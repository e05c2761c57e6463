import type { Route } from '@railticket/contract';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm } from '../../../shared/utils/format.util';

interface Props {
  route: Route;
  /** The day of a ticket. Without one it heads a pass, which holds both ways. */
  date?: string;
}

export function RouteHeading({ route, date }: Props) {
  const wording = useWording();
  return (
    <Column gap="none" testID="route-heading">
      <Text size="heading" maxScale={1.6}>
        {wording.section(route.origin, route.dest, date === undefined)}
      </Text>
      <Text size="label" ink="muted">
        {wording.list([
          date && wording.date(date),
          wording.via(route.via),
          formatKm(route.operatingKm),
        ])}
      </Text>
    </Column>
  );
}
