import type { Route } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { ChoiceCard } from '../../../shared/components/card.component';
import { RouteDiagram } from '../../../shared/components/route-diagram/route-diagram.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm } from '../../../shared/utils/format.util';
import { PricedTitle } from './priced-title.component';

/** Whether `route` has the least of a measure in which the routes differ. */
function hasLeast(
  routes: Route[],
  route: Route,
  measure: 'operatingKm' | 'fareYen',
) {
  const of = (one: Route) => one[measure] ?? Infinity;
  const all = routes.map(of);
  return of(route) === Math.min(...all) && of(route) < Math.max(...all);
}

function RouteBadges({ route, routes }: { route: Route; routes: Route[] }) {
  const { t } = useWording();
  return (
    <Row wrap gap="xs">
      {hasLeast(routes, route, 'fareYen') && (
        <Badge tone="success" label={t('purchase.route.cheapest')} />
      )}
      {hasLeast(routes, route, 'operatingKm') && (
        <Badge tone="success" label={t('purchase.route.shortest')} />
      )}
      <Badge
        icon={route.express === 'none' ? undefined : 'flash'}
        label={t(`purchase.route.express.${route.express}`)}
      />
      {route.partnerKm > 0 && (
        <Badge
          tone="warning"
          label={t('purchase.route.partnerKm', {
            km: formatKm(route.partnerKm),
          })}
        />
      )}
    </Row>
  );
}

interface Props {
  routes: Route[];
  chosen?: Route;
  onChoose: (route: Route) => void;
}

export function RouteChoices({ routes, chosen, onChoose }: Props) {
  const { t, section, via } = useWording();
  const several = routes.length > 1;
  const title = several
    ? t('purchase.route.several', { number: routes.length })
    : t('purchase.route.one');
  return (
    <Group
      title={title}
      beside={
        <Text size="caption" ink="muted">
          {t('purchase.route.fareBasis')}
        </Text>
      }
    >
      <Column role="radiogroup" aria-label={title}>
        {routes.map(route => (
          <ChoiceCard
            key={route.id}
            testID="route"
            chosen={route === chosen}
            style={styles.route}
            onPress={() => onChoose(route)}
          >
            <Column gap="sm">
              <Column gap="none">
                <PricedTitle
                  title={via(route.via) || section(route.origin, route.dest)}
                  priceYen={route.fareYen}
                  unpriced={t('purchase.route.noFare')}
                />
                <Text size="label" ink="muted">
                  {t('purchase.route.operatingKm', {
                    km: formatKm(route.operatingKm),
                  })}
                </Text>
              </Column>
              <RouteDiagram route={route} />
              <RouteBadges route={route} routes={routes} />
            </Column>
          </ChoiceCard>
        ))}
      </Column>
    </Group>
  );
}

const styles = StyleSheet.create({
  // Beside the title, where the tick cannot be taken for a station.
  route: { alignItems: 'flex-start' },
});
