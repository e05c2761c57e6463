import { HOUR_MS, MINUTE_MS } from '../../src/core/clock';
import {
  ProviderError,
  RefundRefused,
} from '../../src/core/provider/provider.client';
import type { PaymentProvider } from '../../src/core/provider/provider.schema';
import type { ChargeRow } from '../../src/test-provider/ledger.repository';
import { chargeOf, type Ledger } from '../../src/test-provider/ledger.service';
import { transmit } from './wire';
import type { World } from './world';

const LINK = { name: 'provider', timeoutMs: 8000 };
const OUTAGE_EVERY_MS = 12 * HOUR_MS;
const OUTAGE_MS = 18 * MINUTE_MS;
const WRONG_AMOUNT_ODDS = 0.01;
const FIRST_OUTAGE_AFTER_MS = 40 * MINUTE_MS;

/** The test provider's real ledger, behind a faulty network and regular outages. */
export function faultyProvider(world: World, ledger: Ledger): PaymentProvider {
  const firstOutage = world.now() + FIRST_OUTAGE_AFTER_MS;
  const isDown = () =>
    world.now() >= firstOutage &&
    (world.now() - firstOutage) % OUTAGE_EVERY_MS < OUTAGE_MS;

  async function call<Result>(work: () => Promise<Result>) {
    const answer = await transmit<{ result: Result }>(
      world,
      LINK,
      async reply =>
        isDown()
          ? world.count('provider calls lost to an outage')
          : reply({ result: await work() }),
    );
    if (!answer) {
      throw new ProviderError('No answer');
    }
    return answer.result;
  }
  const view = (row: ChargeRow) => chargeOf(row, 'https://provider.invalid');
  const find = async (key: string) => {
    const row = await ledger.find(key);
    return row && view(row);
  };

  return {
    describe: async () => ({
      test: true,
      protocol: 2,
      tokenUrl: 'https://provider.invalid',
    }),
    charge(key, order) {
      const isWrong = world.strikes('wrong amounts', WRONG_AMOUNT_ODDS);
      const charged = {
        ...order,
        amountYen: order.amountYen + Number(isWrong),
      };
      return call(async () => view((await ledger.charge(key, charged)).row));
    },
    find: key => call(() => find(key)),
    closeUnused: key => call(async () => view(await ledger.closeUnused(key))),
    async refund(key, refundKey, amountYen) {
      const charge = await call(
        async () =>
          (await ledger.refund(key, refundKey, amountYen)) && find(key),
      );
      if (!charge) {
        // An adapter of the first protocol names no reason.
        throw new (world.chance(0.5) ? RefundRefused : ProviderError)('409');
      }
      return charge;
    },
    cancel: key => call(async () => view((await ledger.cancel(key))!)),
    removeCard: token => call(() => ledger.removeCard(token)),
    ledger: ledger.page,
  };
}
