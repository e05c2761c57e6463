import * as contract from '@railticket/contract';

type Contract = typeof contract;

export type Calls = {
  [
    Name in keyof Contract as Contract[Name] extends contract.Call
      ? Name
      : never
  ]: Contract[Name];
};

/** Every call of the contract, by the name of its export. */
export const CALLS = Object.fromEntries(
  Object.entries(contract).filter(
    ([, value]) => typeof value === 'object' && 'summary' in value,
  ),
) as Calls;
