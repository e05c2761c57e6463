import type { Context } from '../../core/context';
import type { TicketStateService } from '../ticket/ticket-state.service';
import type { Settle } from './settlement.service';

/** Also the most calls that one node's sweep has open at the provider. */
const BATCH_SIZE = 32;

/** Finishes whatever a crash, an outage or a rider who walked away left open. */
export function createSweep(
  { log }: Pick<Context, 'log'>,
  state: TicketStateService,
  settle: Settle,
) {
  return async () => {
    const rows = await state.due(BATCH_SIZE);
    await Promise.all(
      rows.map(async row => {
        if (await state.claim(row)) {
          await settle(row).catch((err: unknown) =>
            log.error({ err, ticketId: row.id }, 'A ticket was not settled'),
          );
        }
      }),
    );
    return rows.length >= BATCH_SIZE;
  };
}
