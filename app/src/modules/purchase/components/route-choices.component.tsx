import type { Route } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { ChoiceCard } from '../../../shared/components/card.component';
import { RouteDiagram } from '../../../shared/components/route-diagram/route-diagram.component';
import { Group } from '../../../shared/components/screen.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatKm } from '../../../shared/utils/format.util';
import { PricedTitle } from './priced-title.component';
import { RouteBadges } from './route-badges.component';

interface Props {
  routes: Route[];
  chosen?: Route;
  /** Set when a pass is being bought: the limit of each product on sale. */
  passLimitsKm?: number[];
  sellsExpress: boolean;
  onChoose: (route: Route) => void;
}

export function RouteChoices({
  routes,
  chosen,
  passLimitsKm,
  sellsExpress,
  onChoose,
}: Props) {
  const { t, section, via } = useWording();
  const several = routes.length > 1;
  const title = several
    ? t('purchase.route.several', { number: routes.length })
    : t('purchase.route.one');
  const titleOf = (route: Route) =>
    via(route.via) || section(route.origin, route.dest, !!passLimitsKm);
  return (
    <Group
      title={title}
      beside={
        !passLimitsKm && (
          <Text size="caption" ink="muted">
            {t('purchase.route.fareBasis')}
          </Text>
        )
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
                {passLimitsKm ? (
                  <Text bold>{titleOf(route)}</Text>
                ) : (
                  <PricedTitle
                    title={titleOf(route)}
                    priceYen={route.fareYen}
                    unpriced={t('purchase.route.noFare')}
                  />
                )}
                <Text size="label" ink="muted">
                  {t('purchase.route.operatingKm', {
                    km: formatKm(route.operatingKm),
                  })}
                </Text>
              </Column>
              <RouteDiagram route={route} />
              <RouteBadges
                route={route}
                routes={routes}
                passLimitsKm={passLimitsKm}
                sellsExpress={sellsExpress}
              />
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
