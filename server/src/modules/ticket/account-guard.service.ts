import { RefusalError, addDays } from '@railticket/rules';
import type { Accounts } from '../auth/auth.module';
import {
  findPricedByAge,
  selectAwaitingPayment,
  selectOwnedPasses,
} from './ticket-list.repository';
import type { TicketStateService } from './ticket-state.service';
import { eraseHolder } from './ticket.repository';

/** What an account's tickets forbid, and what its deletion does to them. */
export function guardAccounts(
  accounts: Accounts,
  state: TicketStateService,
  today: () => string,
) {
  accounts.onDelete(async (trx, userId) => {
    // An older ticket can only end cancelled, and its charge is returned without the account.
    const recent = { userId, from: addDays(today(), -1) };
    // Payments before passes: a pass that is paid meanwhile then shows in one of the two.
    for (const unpaid of await selectAwaitingPayment(trx, recent)) {
      const row = await state.cancelUnpaid(unpaid, trx);
      if (row.status === 'pendingPayment') {
        throw new RefusalError('paymentInProgress');
      }
    }
    const passes = await selectOwnedPasses(trx, { userId, from: today() });
    if (passes.length > 0) {
      throw new RefusalError('activePassExists');
    }
    await eraseHolder(trx, userId);
  });

  accounts.onBirthDateChange(async (trx, userId) => {
    if (await findPricedByAge(trx, { userId, from: today() })) {
      throw new RefusalError('birthDateLocked');
    }
  });
}
