import { equal } from 'node:assert/strict';
import { ledgerPage } from '../../src/core/provider/provider.schema';
import { createCaller } from './client';

export async function ledgerAt(providerUrl: string) {
  const { body } = await createCaller(providerUrl).send('GET', '/ledger');
  return ledgerPage.parse(body).charges;
}

/** A ticket's rows in the provider's ledger, as [charged, returned]. */
export const chargesAt = async (providerUrl: string, ticket: { id: string }) =>
  (await ledgerAt(providerUrl))
    .filter(charge => charge.ticketId === ticket.id)
    .map(charge => [charge.amountYen, charge.refundedYen]);

export async function decide(
  approvalUrl: string | undefined,
  approve: boolean,
) {
  const answer = await createCaller(approvalUrl!).send('POST', '', { approve });
  equal(answer.status, 200);
}
