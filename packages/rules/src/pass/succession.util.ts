import { addDays } from '../calendar/date.util';
import { ROUTE_ID_SEPARATOR } from '../network/routing/route-id.util';
import { isPass } from '../ticket/status.util';
import type { HeldPeriod } from './pass.type';

/** The same for a route and its reverse, whose ids differ only in the order of their ends. */
export function passRouteKey(routeId: string) {
  const [origin, dest, ...digest] = routeId.split(ROUTE_ID_SEPARATOR);
  return [...[origin, dest].sort(), ...digest].join(ROUTE_ID_SEPARATOR);
}

/** Two passes of one holder for one route, in either direction. */
export const sameHolderAndRoute = (a: HeldPeriod, b: HeldPeriod) =>
  isPass(a.selection) &&
  isPass(b.selection) &&
  a.ownerUserId === b.ownerUserId &&
  passRouteKey(a.selection.routeId) === passRouteKey(b.selection.routeId);

/** Whether a day would be paid twice. The caller leaves out unpaid, refunded and replaced passes. */
export const passesOverlap = (a: HeldPeriod, b: HeldPeriod) =>
  a.validFrom <= b.validTo &&
  b.validFrom <= a.validTo &&
  sameHolderAndRoute(a, b);

/** Whether `next` starts the day after `pass` ends. Nothing else is a renewal. */
export const continuesPass = (next: HeldPeriod, pass: HeldPeriod) =>
  sameHolderAndRoute(next, pass) && next.validFrom === addDays(pass.validTo, 1);

/** The holder's next pass for the route that ends later, whether or not it continues `pass`. */
export const passAfter = <Pass extends HeldPeriod>(
  pass: HeldPeriod,
  paid: readonly Pass[],
) =>
  paid
    .filter(
      other => other.validTo > pass.validTo && sameHolderAndRoute(other, pass),
    )
    .sort((a, b) => a.validFrom.localeCompare(b.validFrom))[0];

/**
 * The last pass that the holder reaches from `pass` without a day missing; `pass` itself if none.
 * It steps over overlaps too, since passes sold before `passOverlaps` existed may have them.
 */
export function lastWithoutGap<Pass extends HeldPeriod>(
  pass: Pass,
  paid: readonly Pass[],
): Pass {
  const next = passAfter(pass, paid);
  return next && next.validFrom <= addDays(pass.validTo, 1)
    ? lastWithoutGap(next, paid)
    : pass;
}
