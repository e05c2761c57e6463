import type { Operator, Route, StationLabel } from '@railticket/contract';
import { diagramRows } from './diagram-row.util';

const station = (id: string) => ({ id }) as StationLabel;
const leg = (from: string, to: string, operator: Operator) => ({
  from: station(from),
  to: station(to),
  operator,
});

it('draws each via station once, where it lies, and changes colour at the junction', () => {
  const route = {
    originId: 'a',
    destId: 'f',
    viaStationIds: ['b', 'c', 'd', 'e'],
    origin: station('a'),
    via: [station('c'), station('e')],
    legs: [leg('a', 'c', 'main'), leg('c', 'f', 'partner')],
  } as Route;
  expect(diagramRows(route)).toEqual([
    { station: station('a'), via: false, after: 'main' },
    { leg: route.legs[0] },
    { station: station('c'), via: true, before: 'main', after: 'partner' },
    { leg: route.legs[1] },
    { station: station('e'), via: true, before: 'partner', after: 'partner' },
    { station: station('f'), via: false, before: 'partner' },
  ]);
});
