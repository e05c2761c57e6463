import { PASS_TERMS, PURPOSES } from '@railticket/contract';
import { isRefusal } from '@railticket/rules';
import { bundleRoutes, toKm, type Network } from '@railticket/rules/network';
import { yenText } from '../../../core/yen.util';
import { quoted, type Finding } from '../pack/pack-error.util';
import { check } from '../pack/table-check.util';
import type { Row, Table, Tables } from '../pack/table.repository';

type BandTable = 'fares' | 'express_charges' | 'pass_fares';

const pricesIn = ({ values }: Row<BandTable>) =>
  new Map(
    Object.entries(values ?? {}).flatMap(([column, yen]) =>
      column !== 'up_to_km' && typeof yen === 'number' ? [[column, yen]] : [],
    ),
  );

function fallingPrices(table: Table<BandTable>) {
  const shorterOf = new Map<Row<BandTable>, Row<BandTable> | undefined>();
  const longest = new Map<string, Row<BandTable>>();
  const tenthsOf = (row: Row<BandTable>) => row.values!.up_to_km;
  for (const row of table.rows!.toSorted((a, b) => tenthsOf(a) - tenthsOf(b))) {
    const values = row.values!;
    const list = `${'kind' in values ? values.kind : ''} ${values.fare_table}`;
    shorterOf.set(row, longest.get(list));
    longest.set(list, row);
  }
  return check(table, row => {
    const shorter = shorterOf.get(row);
    if (!shorter) {
      return [];
    }
    const before = pricesIn(shorter);
    return [...pricesIn(row)].map(
      ([column, yen]) =>
        yen < before.get(column)! &&
        `${column} falls with distance, from ${yenText(before.get(column)!)} up to ${toKm(tenthsOf(shorter))} km (row ${shorter.number}) to ${yenText(yen)}`,
    );
  });
}

const passTermDoubts = ({ pass_fares }: Tables) =>
  check(pass_fares, ({ values }) =>
    PURPOSES.flatMap(purpose =>
      PASS_TERMS.slice(1).map((term, place) => {
        const shorter = PASS_TERMS[place]!;
        const yen = values![`${purpose}_${term}`];
        const shorterYen = values![`${purpose}_${shorter}`];
        const one = `${purpose}_${term} (${yenText(yen)})`;
        const other = `${purpose}_${shorter} (${yenText(shorterYen)})`;
        if (yen < shorterYen) {
          return `${one} costs less than the shorter ${other}`;
        }
        return (
          yen * shorter > shorterYen * term &&
          `${one} costs more by the month than ${other}`
        );
      }),
    ),
  );

function passlessTables({ lines, pass_fares }: Tables) {
  const settled = new Set(pass_fares.rows!.map(row => row.cells.fare_table));
  return check(lines, ({ cells: { fare_table } }) => [
    !settled.has(fare_table) &&
      settled.add(fare_table) &&
      `fare_table ${quoted(fare_table)} has no passes in ${pass_fares.file}, so none is sold on its lines`,
  ]);
}

const discountDoubts = ({ discount_tickets }: Tables, network: Network) =>
  check(discount_tickets, ({ cells }) => {
    const product = network.discountById.get(cells.id)!;
    const { calendar, partnerYen, partnerLines, section } = product;
    const routes = bundleRoutes(network, product);
    const { advanceDays } = network.settings;
    return [
      isRefusal(routes) &&
        `the bundle is never on sale, since its section is refused with ${routes.code}`,
      calendar.buyDaysAhead > advanceDays &&
        `the product is never on sale, since buy_days_ahead is above advanceDays (${advanceDays})`,
      calendar.saleFrom !== null &&
        calendar.saleFrom > (calendar.travelTo ?? calendar.saleFrom) &&
        'the product is never on sale, since sale_from is after travel_to',
      !section &&
        partnerYen !== null &&
        partnerLines.length === 0 &&
        'partner_yen is given, but no partner line lies in its areas',
    ];
  });

/** What the rows of a sound pack say that was probably not meant. */
export const rowDoubts = (tables: Tables, network: Network): Finding[] => [
  ...fallingPrices(tables.fares),
  ...fallingPrices(tables.express_charges),
  ...fallingPrices(tables.pass_fares),
  ...passTermDoubts(tables),
  ...passlessTables(tables),
  ...discountDoubts(tables, network),
];
