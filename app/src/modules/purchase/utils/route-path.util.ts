import type { Route } from '@railticket/contract';

type Stations = Pick<Route, 'originId' | 'viaStationIds' | 'destId'>;

export const pathOf = ({ originId, viaStationIds, destId }: Stations) => [
  originId,
  ...viaStationIds,
  destId,
];

/** The route over exactly these stations, in either direction. */
export function routeAlong<Found extends Stations>(
  routes: Found[],
  path: string[] = [],
) {
  const directions = [path, [...path].reverse()];
  return routes.find(route => {
    const own = pathOf(route);
    return directions.some(
      ids => ids.length === own.length && ids.every((id, at) => id === own[at]),
    );
  });
}
