import { createQuote, type Selection } from '@railticket/contract';
import { beforeAll } from 'vitest';
import type { Rider } from './client';
import { serverForSuite } from './server';

export const TODAY = '2031-03-20';
export const ALONE = { validFrom: TODAY, travellers: 1, childCount: 0 };

export const bodyOf = (choices: object) =>
  ({ ...ALONE, ...choices }) as Selection;

/** A server on `TODAY` for the enclosing suite, with a rider who asks for quotes. */
export function quotingForSuite() {
  const server = serverForSuite('sqlite');
  const rider = {} as Rider;
  beforeAll(async () => {
    await server.setClock(`${TODAY}T09:00:00+09:00`);
    Object.assign(rider, await server.signUp());
  });
  return {
    server,
    rider,
    quote: (choices: object, by = rider) =>
      by.call(createQuote, { body: bodyOf(choices) }),
    refusal: (choices: object, by = rider) =>
      by.refusal(createQuote, { body: bodyOf(choices) }),
  };
}
