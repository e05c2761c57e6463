import { toKm, type Network } from '@railticket/rules/network';
import { yenText } from '../../../core/yen.util';
import { counted, type Finding } from '../pack/pack-error.util';
import { PASS_COLUMNS } from '../pack/row.schema';
import type { Tables } from '../pack/table.repository';
import { KINDS, sectionName, type Kind } from './section.util';
import type { Move, Tally } from './survey.util';

const MAX_IDS_LISTED = 50;

const PRODUCTS = {
  oneway: { table: 'fares', name: 'one-way fare' },
  express: { table: 'express_charges', name: 'express charge' },
  commuter: { table: 'pass_fares', name: 'commuter pass' },
  commuterPlus: { table: 'pass_fares', name: 'commuterPlus pass' },
} as const;

/** The survey of one edition. */
interface Survey {
  tallies: Tally[];
  stride: number;
}

const sections = (count: number, { stride }: Survey) =>
  `${stride > 1 ? 'about ' : ''}${counted(count * stride, 'section')}`;

const isPassKind = (kind: Kind) => PRODUCTS[kind].table === 'pass_fares';

export const unpricedDoubts = (
  tables: Tables,
  { passKinds }: Network,
  survey: Survey,
): Finding[] =>
  KINDS.flatMap((kind, place) => {
    const { unpriced, shortestUnpriced: route } = survey.tallies[place]!;
    // A pass product without any price is simply not on sale.
    const isOffered = !isPassKind(kind) || passKinds.some(one => one === kind);
    if (!route || !isOffered) {
      return [];
    }
    const { table, name } = PRODUCTS[kind];
    const shortest = sectionName([route.origin, route.dest]);
    return {
      file: tables[table].file,
      cause: `${sections(unpriced, survey)} with no price for the ${name}; the shortest is ${shortest}, ${toKm(route.kmTenths).toFixed(1)} km`,
    };
  });

function moveText(word: string, kind: Kind, move?: Move) {
  if (!move) {
    return `no ${word}`;
  }
  const { section, column, fromYen, toYen } = move;
  const where = isPassKind(kind) ? `, ${PASS_COLUMNS[column]!.name}` : '';
  return `greatest ${word} ${yenText(Math.abs(toYen - fromYen))} (${sectionName(section)}${where}, ${yenText(fromYen)} to ${yenText(toYen)})`;
}

/** What a revision changes, for the clerk to hold against what it was meant to. */
export function revisionSummary(
  [before, after]: [Network, Network],
  survey: Survey,
) {
  const changes = KINDS.flatMap((kind, place) => {
    const { changed, gainedOrLost, rise, fall } = survey.tallies[place]!;
    const facts = [
      `the ${PRODUCTS[kind].name} changes for ${sections(changed, survey)}`,
      moveText('rise', kind, rise),
      moveText('fall', kind, fall),
      gainedOrLost > 0 &&
        `it is new or gone for ${sections(gainedOrLost, survey)}`,
    ];
    return changed === 0 ? [] : facts.filter(Boolean).join('; ');
  });
  const gone = before.stations
    .map(({ id }) => id)
    .filter(id => !after.stationById.has(id));
  const listed = gone.slice(0, MAX_IDS_LISTED).join(', ');
  const sampled = survey.stride > 1 ? ' of those sampled' : '';
  return [
    ...(changes.length > 0 ? changes : [`no section${sampled} changes price`]),
    ...(gone.length > 0
      ? [`it removes ${counted(gone.length, 'station id')}: ${listed}`]
      : []),
  ];
}
