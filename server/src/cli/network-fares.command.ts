import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { PASS_KINDS } from '@railticket/contract';
import { isRefusal } from '@railticket/rules';
import {
  childPrice,
  findRoutes,
  ticketFare,
  toKm,
  viaOf,
  type Network,
  type RouteChoice,
  type TicketKind,
} from '@railticket/rules/network';
import Papa from 'papaparse';
import { PASS_COLUMNS } from '../modules/network/pack/row.schema';
import { pricesOn } from '../modules/network/proofread/section.util';
import { networkOnDay } from './network-day.util';

const TICKET_KINDS = ['oneway', 'express'] as const;
const HEADER = [
  ...['origin_id', 'dest_id', 'origin', 'dest', 'route', 'via', 'km'],
  ...TICKET_KINDS.flatMap(kind =>
    ['yen', 'child_yen', 'partner_yen'].map(column => `${kind}_${column}`),
  ),
  ...PASS_KINDS.flatMap(kind =>
    PASS_COLUMNS.map(({ name }) => `${kind}_${name}`),
  ),
];

/** Without it, Excel in Japan reads the names as Shift_JIS. */
const BYTE_ORDER_MARK = '\ufeff';

function ticketCells(
  network: Network,
  choice: RouteChoice,
  kind: TicketKind,
): (number | string)[] {
  const fare = ticketFare(network, choice, kind);
  if (isRefusal(fare)) {
    return ['', '', ''];
  }
  const partnerYen = fare.parts
    .filter(({ company }) => company !== 'main')
    .reduce((sum, { yen }) => sum + yen, 0);
  return [fare.adultYen, childPrice(fare.adultYen), partnerYen];
}

function rowOf(network: Network, choice: RouteChoice) {
  const { route, among } = choice;
  const { origin, dest } = route;
  const via = viaOf(choice).map(({ name }) => name);
  return [
    ...[origin.id, dest.id, origin.name, dest.name],
    ...[among.indexOf(route) + 1, via.join(' '), toKm(route.kmTenths)],
    ...TICKET_KINDS.flatMap(kind => ticketCells(network, choice, kind)),
    ...PASS_KINDS.flatMap((kind): (number | string)[] => {
      const prices = pricesOn(network, choice, kind);
      return isRefusal(prices) ? PASS_COLUMNS.map(() => '') : prices;
    }),
  ];
}

const csvOf = (rows: unknown[][]) =>
  `${Papa.unparse(rows, { newline: '\n', escapeFormulae: true })}\n`;

function* fareTable(network: Network) {
  yield BYTE_ORDER_MARK + csvOf([HEADER]);
  for (const [place, origin] of network.stations.entries()) {
    const rows = network.stations.slice(place + 1).flatMap(dest => {
      const among = findRoutes(network, origin, dest);
      return isRefusal(among)
        ? []
        : among.map(route => rowOf(network, { route, among }));
    });
    if (rows.length > 0) {
      yield csvOf(rows);
    }
  }
}

/** A row for each allowed route of each section. Prices are the same both ways, so one is printed. */
export async function printFares(dir: string, on?: string) {
  const table = Readable.from(fareTable(networkOnDay(dir, on)));
  try {
    await pipeline(table, process.stdout);
  } catch (error) {
    // The reader, such as `head`, has all that it wants.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') {
      throw error;
    }
  }
}
