import { toKm } from '@railticket/rules/network';
import { PackError } from '../modules/network/pack/pack-error.util';
import { readPack } from '../modules/network/pack/read-pack.service';

function summaryOf(dir: string) {
  const { stations, lines } = readPack(dir).editions[0]!.pack;
  const counts = (isCounted: (operator: string) => boolean) => {
    const own = lines.filter(line => isCounted(line.operator));
    const tenths = own.reduce(
      (sum, { stops }) =>
        sum + (stops.at(-1)?.kmTenths ?? 0) - (stops[0]?.kmTenths ?? 0),
      0,
    );
    const served = stations.filter(station => isCounted(station.operator));
    return `${served.length} stations, ${own.length} lines, ${toKm(tenths).toFixed(1)} km`;
  };
  return [
    counts(() => true),
    `  operator: ${counts(operator => operator === 'main')}`,
    `  partner:  ${counts(operator => operator === 'partner')}`,
  ].join('\n');
}

export function checkNetwork(dir: string) {
  try {
    process.stdout.write(`${summaryOf(dir)}\n`);
  } catch (error) {
    if (!(error instanceof PackError)) {
      throw error;
    }
    // The faults are this command's result, so they go where a pipe finds them.
    process.stdout.write(`${error.message}\n`);
    process.exitCode = 1;
  }
}
