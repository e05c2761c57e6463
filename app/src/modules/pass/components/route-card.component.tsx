import type { Route } from '@railticket/contract';
import { Badge } from '../../../shared/components/badge.component';
import { Card } from '../../../shared/components/card.component';
import { RouteDiagram } from '../../../shared/components/route-diagram/route-diagram.component';
import { Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm } from '../../../shared/utils/format.util';

export function RouteCard({ route }: { route: Route }) {
  const { section } = useWording();
  return (
    <Card testID="pass-route">
      <Row wrap spread>
        <Text size="heading">{section(route.origin, route.dest, true)}</Text>
        <Badge label={formatKm(route.operatingKm)} />
      </Row>
      <RouteDiagram route={route} />
    </Card>
  );
}
