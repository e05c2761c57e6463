import type { Route, StationLabel } from '@railticket/contract';
import { diagramRows } from './diagram-row.util';

const station = (id: string) => ({ id }) as StationLabel;
const line = { name: '線', nameEn: 'Line' };

it('puts each distance between the two stations that it joins, and changes colour at the junction', () => {
  const route = {
    origin: station('a'),
    via: [station('c'), station('e')],
    legs: [
      { line, operator: 'main', to: station('c'), operatingKm: 5, via: [] },
      {
        line,
        operator: 'partner',
        to: station('f'),
        operatingKm: 103.2,
        via: [{ station: station('e'), operatingKm: 38.7 }],
      },
    ],
  } as Route;
  expect(diagramRows(route)).toEqual([
    { station: station('a'), via: false, after: 'main' },
    { leg: { line, operator: 'main', operatingKm: 5 } },
    { station: station('c'), via: true, before: 'main', after: 'partner' },
    { leg: { line, operator: 'partner', operatingKm: 38.7 } },
    { station: station('e'), via: true, before: 'partner', after: 'partner' },
    { leg: { line, operator: 'partner', operatingKm: 64.5 } },
    { station: station('f'), via: false, before: 'partner' },
  ]);
});
