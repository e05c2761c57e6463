import type { Call } from '@railticket/contract';
import { beforeAll, expect, it } from 'vitest';
import { createBusyAccount, type BusyAccount } from './support/busy-account';
import { CALLS, type Calls } from './support/calls';
import type { Args } from './support/client';
import { describeOnDatabases } from './support/databases';
import { sampleArgs } from './support/sample-calls';
import { serverForSuite } from './support/server';

const ODD_VALUES = [
  null,
  '',
  'a\u0000b',
  'constructor',
  "' or 1=1 --",
  'あ'.repeat(300),
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  -1,
  0.5,
  2 ** 53 - 1,
  ['\u0000'],
  {},
];

/** `args` with each of its fields, in turn, set to each odd value. */
const oddVersionsOf = (args: Args) =>
  Object.entries(args as Record<string, object>).flatMap(([part, fields]) =>
    Object.keys(fields).flatMap(field =>
      ODD_VALUES.map(value => ({
        ...args,
        [part]: { ...fields, [field]: value },
      })),
    ),
  );

describeOnDatabases('an odd value in any field of any call', kind => {
  const server = serverForSuite(kind);
  let account: BusyAccount;
  beforeAll(async () => {
    account = await createBusyAccount(server);
  });

  it('is served or refused, and never fails the server', async () => {
    const failures = [];
    let refused = 0;
    for (const [name, args] of Object.entries(sampleArgs(account))) {
      const call: Call = CALLS[name as keyof Calls];
      for (const odd of oddVersionsOf(args as Args)) {
        const { status } = await account.rider.attempt(call, odd);
        refused += Number(status === 400);
        if (status >= 500) {
          failures.push({ name, odd });
        }
      }
    }
    expect(failures).toEqual([]);
    expect(refused).toBeGreaterThan(500);
  });
});
