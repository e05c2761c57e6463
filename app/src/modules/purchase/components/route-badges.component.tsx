import { PASS_KINDS, type Route } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';
import { Row } from '../../../shared/components/stack.component';
import { formatKm } from '../../../shared/utils/format.util';
import { offersQuery } from '../repositories/sale.repository';

interface Props {
  route: Route;
  routes: Route[];
  /** Set when a pass is being bought: its first day. */
  passFrom?: string;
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

/** Warns of a pass's limit while another route can still be chosen. */
function PassLimitBadge(trip: { routeId: string; validFrom: string }) {
  const { t } = useTranslation();
  const offers = useQuery(
    offersQuery({ ...trip, travellers: 1, childCount: 0 }),
  ).data;
  const limits = PASS_KINDS.flatMap(
    kind => offers?.[kind].refusal?.details?.limitKm ?? [],
  );
  const over = limits.length === PASS_KINDS.length ? 'every' : 'standard';
  return limits.length === 0 ? null : (
    <Badge
      tone="warning"
      label={t(`purchase.route.overLimit.${over}`, {
        limit: Math.max(...limits),
      })}
    />
  );
}

export function RouteBadges(props: Props) {
  const { t } = useTranslation();
  const { route, passFrom } = props;
  return (
    <Row wrap gap="xs">
      {!passFrom && hasLeast(props, 'fareYen') && (
        <Badge tone="success" label={t('purchase.route.cheapest')} />
      )}
      {hasLeast(props, 'operatingKm') && (
        <Badge tone="success" label={t('purchase.route.shortest')} />
      )}
      {passFrom ? (
        <PassLimitBadge routeId={route.id} validFrom={passFrom} />
      ) : (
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
