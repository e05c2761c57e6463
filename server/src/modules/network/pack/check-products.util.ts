import { check, danglers } from './table-check.util';
import type { Row, Tables } from './table.repository';

const isAbove = <Value>(one?: Value | null, other?: Value | null) =>
  one !== null &&
  one !== undefined &&
  other !== null &&
  other !== undefined &&
  one > other;

export const discountFaults = ({ discount_tickets }: Tables) =>
  check(discount_tickets, ({ cells: { origin_id, dest_id }, values }) => [
    !origin_id !== !dest_id && 'a bundle needs both origin_id and dest_id',
    origin_id && origin_id === dest_id && 'origin_id and dest_id are the same',
    isAbove(values?.min_age, values?.max_age) && 'min_age is above max_age',
    // Also what 3,750 without quotation marks before an empty child_yen reads as.
    isAbove(values?.child_yen, values?.adult_yen) &&
      'child_yen is above adult_yen',
    isAbove(values?.partner_yen, values?.adult_yen) &&
      'partner_yen is above adult_yen',
    isAbove(values?.sale_from, values?.sale_to) && 'sale_from is after sale_to',
    isAbove(values?.travel_from, values?.travel_to) &&
      'travel_from is after travel_to',
  ]);

/** A square table names each pair twice, which is no fault while the two agree. */
export function pairFareFaults({ pair_fares, stations }: Tables) {
  const firstRows = new Map<string, Row<'pair_fares'>>();
  return [
    ...danglers([pair_fares, 'origin_id'], [stations, 'id']),
    ...danglers([pair_fares, 'dest_id'], [stations, 'id']),
    ...check(pair_fares, row => {
      if (!row.values) {
        return [];
      }
      const { origin_id, dest_id, kind, adult_yen, partner_yen } = row.values;
      const key = [kind, ...[origin_id, dest_id].sort()].join('\n');
      const first = firstRows.get(key) ?? row;
      firstRows.set(key, first);
      const agrees =
        first.values?.adult_yen === adult_yen &&
        (first.values.partner_yen ?? 0) === (partner_yen ?? 0);
      return [
        origin_id === dest_id && 'origin_id and dest_id are the same',
        isAbove(partner_yen, adult_yen) && 'partner_yen is above adult_yen',
        !agrees &&
          `this pair has other figures in row ${first.number}; a pair fare holds in both directions`,
      ];
    }),
  ];
}
