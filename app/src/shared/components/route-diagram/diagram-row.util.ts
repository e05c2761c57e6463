import type {
  Operator,
  Route,
  RouteLeg,
  StationLabel,
} from '@railticket/contract';

type DiagramRow =
  | { leg: RouteLeg }
  | {
      station: StationLabel;
      /** It tells this route from the others of its section. */
      via: boolean;
      /** Whose track arrives and leaves; the two ends have one each. */
      before?: Operator;
      after?: Operator;
    };

/** A route from top to bottom: its ends, junctions and via stations, with the lines between. */
export function diagramRows(route: Route) {
  const order = [route.originId, ...route.viaStationIds, route.destId];
  const placeOf = ({ id }: StationLabel) => order.indexOf(id);
  const rows: DiagramRow[] = [
    { station: route.origin, via: false, after: route.legs[0]?.operator },
  ];
  route.legs.forEach((leg, index) => {
    const { operator, from, to } = leg;
    const passed = route.via.filter(
      station =>
        placeOf(station) > placeOf(from) && placeOf(station) < placeOf(to),
    );
    rows.push(
      { leg },
      ...passed.map(station => ({
        station,
        via: true,
        before: operator,
        after: operator,
      })),
      {
        station: to,
        via: route.via.some(({ id }) => id === to.id),
        before: operator,
        after: route.legs[index + 1]?.operator,
      },
    );
  });
  return rows;
}
