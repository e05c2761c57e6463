import type {
  Operator,
  Route,
  RouteLeg,
  StationLabel,
} from '@railticket/contract';

type DiagramRow =
  | {
      leg: Pick<RouteLeg, 'line' | 'operator' | 'operatorName' | 'operatingKm'>;
    }
  | {
      station: StationLabel;
      /** It tells this route from the others of its section. */
      via: boolean;
      /** Whose track arrives and leaves; the two ends have one each. */
      before?: Operator;
      after?: Operator;
    };

/** A route from top to bottom: its ends, junctions and via stations, with the distance between each two. */
export function diagramRows(route: Route) {
  const rows: DiagramRow[] = [
    { station: route.origin, via: false, after: route.legs[0]?.operator },
  ];
  route.legs.forEach((leg, index) => {
    const { line, operator, operatorName, to, operatingKm, via } = leg;
    let tenthsSoFar = 0;
    for (const stop of [...via, { station: to, operatingKm }]) {
      const { station } = stop;
      const tenths = Math.round(stop.operatingKm * 10);
      rows.push(
        {
          leg: {
            line,
            operator,
            operatorName,
            operatingKm: (tenths - tenthsSoFar) / 10,
          },
        },
        {
          station,
          via: route.via.some(({ id }) => id === station.id),
          before: operator,
          after: station === to ? route.legs[index + 1]?.operator : operator,
        },
      );
      tenthsSoFar = tenths;
    }
  });
  return rows;
}
