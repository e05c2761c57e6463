import {
  PASS_KINDS,
  PASS_TERMS,
  PURPOSES,
  type Refusal,
  type StationLabel,
} from '@railticket/contract';
import { isRefusal } from '@railticket/rules';
import {
  childPrice,
  describeRoute,
  expressFare,
  findRoutes,
  indexStations,
  matchStations,
  onewayFare,
  passFare,
  passLimitRefusal,
  stationsCalled,
  type AllowedRoute,
  type Fare,
  type Network,
} from '@railticket/rules/network';
import { REFUSAL_MESSAGES } from '../core/http/refusal-message.constant';
import { yenText } from '../core/yen.util';
import { networkOnDay } from './network-day.util';

const MAX_SUGGESTIONS = 5;

const title = ({ name, id }: StationLabel) => `${name} (${id})`;
const refusalText = ({ code }: Refusal) => `${code}: ${REFUSAL_MESSAGES[code]}`;

function stationFinder(network: Network) {
  let index: ReturnType<typeof indexStations> | undefined;
  return (typed: string) => {
    const byId = network.stationById.get(typed);
    if (byId) {
      return byId;
    }
    index ??= indexStations(network.stations);
    const [station, ...namesakes] = stationsCalled(index, typed);
    if (station && namesakes.length === 0) {
      return station;
    }
    if (station) {
      const choices = [station, ...namesakes].map(title).join(', ');
      throw new Error(`Several stations are called "${typed}": ${choices}`);
    }
    const near = matchStations(index, typed).slice(0, MAX_SUGGESTIONS);
    const hint = near.length > 0 ? ` Try ${near.map(title).join(', ')}` : '';
    throw new Error(`No station is called "${typed}".${hint}`);
  };
}

const ticketText = (fare: Fare | Refusal) =>
  isRefusal(fare)
    ? refusalText(fare)
    : `${yenText(fare.adultYen)}, child ${yenText(childPrice(fare.adultYen))}${fare.isPairFare ? ' (pair fare)' : ''}`;

const row = (label: string, text: string) => `  ${label.padEnd(14)}${text}`;
const columns = (cells: string[]) =>
  cells.map(cell => cell.padStart(10)).join('');

function passRows(network: Network, route: AllowedRoute) {
  return PASS_KINDS.flatMap(kind => {
    const refusal = passLimitRefusal(network, route, kind);
    if (refusal) {
      return row(kind, refusalText(refusal));
    }
    const prices = PURPOSES.map(purpose => {
      const cells = PASS_TERMS.map(termMonths => {
        const fare = passFare(network, route, { kind, purpose, termMonths });
        return isRefusal(fare) ? fare.code : yenText(fare.adultYen);
      });
      return row(`  ${purpose}`, columns(cells));
    });
    const terms = PASS_TERMS.map(months => `${months}-month`);
    return [row(kind, columns(terms)), ...prices];
  });
}

export function printFare(from: string, to: string, dir: string, on?: string) {
  const network = networkOnDay(dir, on);
  const stationOf = stationFinder(network);
  const origin = stationOf(from);
  const dest = stationOf(to);
  const lines = [`${title(origin)} → ${title(dest)}`];
  const among = findRoutes(network, origin, dest);
  if (isRefusal(among)) {
    lines.push(refusalText(among));
    process.exitCode = 1;
  } else {
    among.forEach((route, place) => {
      const choice = { route, among };
      const { operatingKm, via, legs } = describeRoute(network, choice);
      const names = via.map(station => station.name).join(', ');
      lines.push(
        '',
        `Route ${place + 1}: ${operatingKm.toFixed(1)} km${names && ` via ${names}`}`,
        row('lines', legs.map(leg => leg.line.name).join(', ')),
        row('oneway', ticketText(onewayFare(network, choice))),
        row('express', ticketText(expressFare(network, choice))),
        ...passRows(network, route),
      );
    });
  }
  process.stdout.write(`${lines.join('\n')}\n`);
}
