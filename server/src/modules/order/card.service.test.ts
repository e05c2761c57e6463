import { deleteMe, listCards } from '@railticket/contract';
import { beforeEach, expect, it, vi } from 'vitest';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';
import { MINUTE_MS } from '../../core/clock';
import type { DueWork } from '../../core/due-work';
import { ProviderError } from '../../core/provider/provider.client';
import { saveCard } from './card.repository';
import { createCards } from './card.service';
import type { Till } from './order.type';

describeOnDatabases('saved cards', kind => {
  const server = serverForSuite(kind);
  let rider: Rider;
  const save = (token: string, fingerprint?: string) =>
    saveCard(
      server.context.db,
      rider.user.id,
      { token, fingerprint, brand: 'Visa', last4: '4242' },
      server.context.clock.now(),
    );
  const cards = async () => (await rider.call(listCards)).cards;

  /** The service on the same database, with a provider that can be watched and broken. */
  function watched() {
    const removeAtProvider = vi.fn(async (_token: string) => {});
    let now = server.context.clock.now();
    const service = createCards({
      ...server.context,
      clock: { now: () => now },
      provider: { removeCard: removeAtProvider },
    } as unknown as Till);
    async function sweepAfter(minutes: number) {
      now += minutes * MINUTE_MS;
      const { selectDue, work } = service.dueRemovals;
      await Promise.all((await selectDue(100)).map(work));
    }
    return { service, removeAtProvider, sweepAfter };
  }

  beforeEach(async () => {
    // The server's own sweep would take the removals that these tests watch.
    await (server.context.dueWork as DueWork).stop();
    await server.context.db.deleteFrom('cardRemovals').execute();
    rider = await server.signUp();
  });

  it('keep two cards that read alike apart, and the same card once', async () => {
    await save('first', 'card A');
    const [first] = await cards();
    await save('second', 'card B');
    await save('third');
    await save('third');
    await save('first again', 'card A');
    expect(await cards()).toHaveLength(3);
    expect((await cards()).map(({ id }) => id)).toContain(first!.id);

    const { removeAtProvider, sweepAfter } = watched();
    await sweepAfter(1);
    expect(removeAtProvider.mock.calls).toEqual([['first']]);
  });

  it('are removed at the provider, however long it is down', async () => {
    await save('kept');
    await save('removed');
    const { service, removeAtProvider, sweepAfter } = watched();
    removeAtProvider.mockRejectedValue(new ProviderError('down'));
    await service.remove(rider.user.id, (await cards())[0]!.id);
    expect(await cards()).toHaveLength(1);
    await sweepAfter(100_000);

    removeAtProvider.mockReset();
    await sweepAfter(10);
    await sweepAfter(10);
    expect(removeAtProvider).toHaveBeenCalledTimes(1);
  });

  it('are removed at the provider with their account', async () => {
    await save('one');
    await save('two');
    await rider.call(deleteMe);
    const { removeAtProvider, sweepAfter } = watched();
    await sweepAfter(1);
    expect(removeAtProvider.mock.calls.flat().sort()).toEqual(['one', 'two']);
  });

  it('are not removed at the provider once they have been saved again', async () => {
    await save('again');
    const { service, removeAtProvider, sweepAfter } = watched();
    removeAtProvider.mockRejectedValueOnce(new ProviderError('down'));
    await service.remove(rider.user.id, (await cards())[0]!.id);
    await save('again');
    await sweepAfter(1);
    expect(removeAtProvider).toHaveBeenCalledTimes(1);
  });
});
