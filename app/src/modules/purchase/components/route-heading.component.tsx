import type { Route } from '@railticket/contract';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm } from '../../../shared/utils/format.util';

/** Heads a pass, which holds both ways. */
export function RouteHeading({ route }: { route: Route }) {
  const wording = useWording();
  return (
    <Column gap="none" testID="route-heading">
      <Text size="heading" maxScale={1.6}>
        {wording.section(route.origin, route.dest, true)}
      </Text>
      <Text size="label" ink="muted">
        {wording.list([wording.via(route.via), formatKm(route.operatingKm)])}
      </Text>
    </Column>
  );
}
