import { toInstant } from '../../core/clock';
import type { Db } from '../../core/database/tables';
import { sha256 } from '../../core/hash.util';
import { yenText } from '../../core/yen.util';
import {
  caseKey,
  matterOf,
  openCase,
  selectOpenCases,
  type CaseFacts,
  type LedgerAmounts,
} from './case.repository';
import {
  withLedgerCopy,
  type Ledger,
  type LedgerCopy,
} from './ledger-copy.repository';
import { findTicket } from './order.repository';

const PAGE_SIZE = 5000;

interface Difference {
  facts: CaseFacts['ledgerDifference'];
  orderId: string | null;
  /** The sweep has yet to finish the order, so it is no case for staff. */
  isUnfinished: boolean;
}

const selectMoneyPage = (db: Db, afterId: string) =>
  db
    .selectFrom('orders')
    .select(['id', 'chargeKey', 'chargedYen', 'dueAt'])
    .select(({ selectFrom, exists }) => {
      const refunds = selectFrom('refunds').whereRef(
        'orderId',
        '=',
        'orders.id',
      );
      return [
        refunds
          .where('state', '=', 'returned')
          .select(({ fn }) => fn.sum<number | null>('yen').as('yen'))
          .as('returnedYen'),
        exists(refunds.where('state', '=', 'needsStaff').select('position')).as(
          'isWithStaff',
        ),
      ];
    })
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();

/** A charge that was returned in full leaves nobody owing anything. */
const standing = (charges: LedgerAmounts[]) =>
  charges.filter(({ amountYen, refundedYen }) => refundedYen < amountYen);

const describe = (charges: LedgerAmounts[]) =>
  charges
    .map(
      ({ amountYen, refundedYen }) =>
        `${yenText(amountYen)} charged, ${yenText(refundedYen)} returned`,
    )
    .join(' and ') || 'no charge';

const bothSides = ({ ours, theirs }: Difference['facts']) =>
  `we have ${describe(ours)}; the provider has ${describe(theirs)}`;

async function compare(db: Db, ledger: LedgerCopy) {
  const differences = new Map<string, Difference>();
  let payments = 0;
  function check(difference: Difference) {
    const { ours, theirs } = difference.facts;
    if (describe(standing(ours)) !== describe(standing(theirs))) {
      differences.set(sha256(JSON.stringify(difference)), difference);
    }
  }

  for (
    let rows = await selectMoneyPage(db, '');
    rows.length > 0;
    rows = await selectMoneyPage(db, rows.at(-1)!.id)
  ) {
    for (const { id, chargedYen, returnedYen, ...row } of rows) {
      const theirs = ledger.take(id);
      const ours =
        chargedYen === null
          ? []
          : [{ amountYen: chargedYen, refundedYen: returnedYen ?? 0 }];
      payments += Number(row.chargeKey !== null);
      // Closing the refund's own case brings such an order in line.
      if (!row.isWithStaff) {
        const facts = { ledgerId: id, ours, theirs };
        // Without a key, as in a backup from before the payment, the sweep never finds the charge.
        const isUnfinished = row.dueAt !== null && row.chargeKey !== null;
        check({ facts, orderId: id, isUnfinished });
      }
    }
  }
  for (const ledgerId of ledger.idsLeft()) {
    const facts = { ledgerId, ours: [], theirs: ledger.take(ledgerId) };
    check({ facts, orderId: null, isUnfinished: false });
  }
  return { payments, differences };
}

type OpenCase = Awaited<ReturnType<typeof selectOpenCases>>[number];

export function describeCase(row: OpenCase) {
  const { kind, facts } = matterOf(row);
  const ticket = `Ticket ${row.number}`;
  switch (kind) {
    case 'refundUnpaid':
      return `${ticket}: the provider cannot pay a refund of ${yenText(facts.yen)}; it has ${describe([{ amountYen: facts.chargedYen, refundedYen: facts.refundedYen }])}`;
    case 'wrongAmount':
      return `${ticket}: the provider charged ${yenText(facts.chargedYen)} for an order of ${yenText(facts.totalYen)}`;
    case 'lateStamp':
      return `${ticket}: a use stamp of ${toInstant(facts.usedAt)} arrived after the refund`;
    case 'ledgerDifference':
      return row.orderId
        ? `${ticket}: ${bothSides(facts)}`
        : `Ticket id ${JSON.stringify(facts.ledgerId)}: we have no such ticket; the provider has ${describe(facts.theirs)}`;
  }
}

/** Closes the cases of differences that are gone, and frees their keys in case they come back. */
async function closeGone(db: Db, standingKeys: string[], now: number) {
  for (const { id, kind, key } of await selectOpenCases(db)) {
    if (kind === 'ledgerDifference' && !standingKeys.includes(key)) {
      await db
        .updateTable('cases')
        .set({ closedAt: now, key: `${key}:${id}` })
        .where('id', '=', id)
        .where('closedAt', 'is', null)
        .execute();
    }
  }
}

/** Opens a case for each difference from the provider's ledger, and answers with all open cases. */
export async function reconcile(db: Db, provider: Ledger, now: number) {
  const pass = () => withLedgerCopy(provider, ledger => compare(db, ledger));
  const first = await pass();
  // A purchase in flight differs for a moment, so a difference counts once two passes see it.
  const { payments, differences } =
    first.differences.size > 0 ? await pass() : first;
  const lasting = [...differences].filter(([key]) =>
    first.differences.has(key),
  );
  const unfinished: string[] = [];
  const kind = 'ledgerDifference';
  for (const [about, { isUnfinished, orderId, facts }] of lasting) {
    if (isUnfinished) {
      const { number } = (await findTicket(db, facts.ledgerId))!;
      unfinished.push(
        `Ticket ${number}: ${bothSides(facts)} (the server is still settling it)`,
      );
    } else {
      await openCase(db, now, { kind, about, orderId, facts });
    }
  }
  const keys = [...differences.keys()].map(about => caseKey(kind, about));
  await closeGone(db, keys, now);
  return { payments, unfinished, cases: await selectOpenCases(db) };
}
