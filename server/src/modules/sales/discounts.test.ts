import { listDiscounts } from '@railticket/contract';
import { expect, it } from 'vitest';
import { TODAY, quotingForSuite } from '../../../test/support/quoting';

const { server, rider, quote, refusal } = quotingForSuite();

const discount = (productId: string) => ({ kind: 'discount', productId });

it.each([
  [
    { area: 'all', days: 3, express: 'true' },
    ['all-3-express', 'all-3-youth', 'all-3-senior'],
  ],
  [{ area: 'kochi', express: 'false' }, ['kochi-3-local']],
  [{ area: 'tokushima' }, ['tokushima-2-local', 'takamatsu-tokushima']],
  [{ traveller: 'senior' }, ['all-3-senior']],
  [{ area: 'okayama' }, []],
])('the search narrows by %j', async (query, ids) => {
  const { products } = await rider.call(listDiscounts, { query });
  expect(products.map(product => product.id)).toEqual(ids);
});

it('a product has its own prices and days', async () => {
  expect(
    await quote({
      ...discount('takamatsu-kochi'),
      travellers: 3,
      childCount: 1,
    }),
  ).toMatchObject({
    priceYen: 2 * 4700 + 2350,
    validTo: '2031-03-21',
    item: {
      section: { dest: { id: 'kochi' }, bothWays: true },
      coversExpress: true,
    },
  });
  const youth = discount('all-3-youth');
  expect((await refusal({ ...youth, childCount: 1 })).code).toBe(
    'noChildVersion',
  );
  expect((await refusal({ ...youth, travellers: 2 })).code).toBe(
    'passIsPersonal',
  );
  expect((await refusal(discount('none'))).status).toBe(404);
});

it.each([
  ['all-3-youth', '2005-03-21', TODAY, '2031-03-21'],
  ['all-3-senior', '1971-03-21', '2031-03-21', TODAY],
])(
  '%s, born %s, can start on %s but not on %s',
  async (productId, birthDate, within, outside) => {
    const owner = await server.signUp({ birthDate });
    const choices = { ...discount(productId), ownerUserId: owner.user.id };
    expect(
      (await quote({ ...choices, validFrom: within }, owner)).item.personal,
    ).toBe(true);
    expect(
      (await refusal({ ...choices, validFrom: outside }, owner)).code,
    ).toBe('notEligible');
  },
);
