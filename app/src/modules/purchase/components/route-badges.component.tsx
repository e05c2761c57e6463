import type { Route } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';
import { Row } from '../../../shared/components/stack.component';
import { formatKm } from '../../../shared/utils/format.util';

interface Props {
  route: Route;
  routes: Route[];
  /** Set when a pass is being bought: the limit of each product on sale. */
  passLimitsKm?: number[];
  sellsExpress: boolean;
}

/** Whether `route` has the least of a measure in which the routes differ. */
function hasLeast(
  { route, routes }: Props,
  measure: 'operatingKm' | 'fareYen',
) {
  const of = (one: Route) => one[measure] ?? Infinity;
  const all = routes.map(of);
  return of(route) === Math.min(...all) && of(route) < Math.max(...all);
}

/** Warns of a pass's limit while another route can still be chosen. Only priced products count. */
function PassLimitBadge({
  route,
  limitsKm,
}: {
  route: Route;
  limitsKm: number[];
}) {
  const { t } = useTranslation();
  const passed = limitsKm.filter(limit => route.operatingKm > limit);
  const over = passed.length === limitsKm.length ? 'every' : 'standard';
  return passed.length === 0 ? null : (
    <Badge
      tone="warning"
      label={t(`purchase.route.overLimit.${over}`, {
        limit: Math.max(...passed),
      })}
    />
  );
}

export function RouteBadges(props: Props) {
  const { t } = useTranslation();
  const { route, passLimitsKm, sellsExpress } = props;
  return (
    <Row wrap gap="xs">
      {!passLimitsKm && hasLeast(props, 'fareYen') && (
        <Badge tone="success" label={t('purchase.route.cheapest')} />
      )}
      {hasLeast(props, 'operatingKm') && (
        <Badge tone="success" label={t('purchase.route.shortest')} />
      )}
      {passLimitsKm && <PassLimitBadge route={route} limitsKm={passLimitsKm} />}
      {!passLimitsKm && sellsExpress && (
        <Badge
          icon={route.express === 'none' ? undefined : 'flash'}
          label={t(`purchase.route.express.${route.express}`)}
        />
      )}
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
