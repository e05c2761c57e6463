import { buildEditions, toKm, type Network } from '@railticket/rules/network';
import {
  PackError,
  counted,
  lineOf,
} from '../modules/network/pack/pack-error.util';
import {
  editionDigest,
  packDigest,
} from '../modules/network/pack/pack-digest.util';
import { readPack } from '../modules/network/pack/read-pack.service';
import {
  routeDoubts,
  tableDoubts,
} from '../modules/network/proofread/proofread.service';

function countsOf({ stations, lines }: Network) {
  const counts = (isCounted: (operator: string) => boolean) => {
    const own = lines.filter(line => isCounted(line.operator));
    const tenths = own.reduce(
      (sum, { stops }) =>
        sum + (stops.at(-1)?.kmTenths ?? 0) - (stops[0]?.kmTenths ?? 0),
      0,
    );
    const served = stations.filter(station => isCounted(station.operator));
    return `${counted(served.length, 'station')}, ${counted(own.length, 'line')}, ${toKm(tenths).toFixed(1)} km`;
  };
  return [
    counts(() => true),
    `  operator: ${counts(operator => operator === 'main')}`,
    `  partner:  ${counts(operator => operator === 'partner')}`,
  ];
}

async function reportOn(dir: string) {
  const read = readPack(dir);
  const packs = read.editions.map(({ pack }) => pack);
  const networks = buildEditions(packs);
  const days = packs.flatMap(({ firstDay }) => firstDay ?? []);
  const doubts = [
    ...tableDoubts(read, networks),
    ...(await routeDoubts(read, networks)),
  ];
  return [
    ...countsOf(networks[0]!),
    ...(days.length > 0 ? [`  revised:  ${days.join(', ')}`] : []),
    `  digest:   ${packDigest(packs.map(editionDigest))}`,
    ...(doubts.length > 0 ? ['', `${counted(doubts.length, 'doubt')}:`] : []),
    ...doubts.map(lineOf),
  ].join('\n');
}

export async function checkNetwork(dir: string) {
  try {
    process.stdout.write(`${await reportOn(dir)}\n`);
  } catch (error) {
    if (!(error instanceof PackError)) {
      throw error;
    }
    // The faults are this command's result, so they go where a pipe finds them.
    process.stdout.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}
