import { setImmediate } from 'node:timers/promises';
import type { Network } from '@railticket/rules/network';
import {
  createNewsFilter,
  inReadingOrder,
  type Finding,
} from '../pack/pack-error.util';
import type { ReadPack } from '../pack/read-pack.service';
import { pairDoubts } from './pair-doubts.util';
import { rowDoubts } from './row-doubts.util';
import { revisionSummary, unpricedDoubts } from './section-doubts.util';
import { surveySections } from './survey.util';

const SLICE_MS = 5;

/** The doubts that need no route search, so that a server can log them as it starts. */
export function tableDoubts(read: ReadPack, networks: Network[]) {
  const newOf = createNewsFilter();
  const doubts = read.editions.flatMap(({ tables, path }, place) =>
    newOf(rowDoubts(tables, networks[place]!), path),
  );
  return [...read.ignored, ...doubts].sort(inReadingOrder);
}

function* findRouteDoubts(read: ReadPack, networks: Network[]) {
  const { tallies, stride } = yield* surveySections(networks);
  const newOf = createNewsFilter();
  const doubts: Finding[] = [];
  for (const [place, { tables, path }] of read.editions.entries()) {
    const network = networks[place]!;
    const survey = { tallies: tallies[place]!, stride };
    const pairs = yield* pairDoubts(tables.pair_fares, network);
    doubts.push(
      ...newOf([...pairs, ...unpricedDoubts(tables, network, survey)], path),
    );
    const before = networks[place - 1];
    const summary = before ? revisionSummary([before, network], survey) : [];
    doubts.push(...summary.map(cause => ({ file: path.slice(0, -1), cause })));
  }
  return doubts;
}

/** The doubts that come from pricing sections. It works in slices, and gives none once stopped. */
export async function routeDoubts(
  read: ReadPack,
  networks: Network[],
  signal?: AbortSignal,
) {
  const work = findRouteDoubts(read, networks);
  while (!signal?.aborted) {
    await setImmediate();
    for (const until = Date.now() + SLICE_MS; Date.now() < until;) {
      const step = work.next();
      if (step.done) {
        return step.value;
      }
    }
  }
  return [];
}
