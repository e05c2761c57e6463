import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  const charges = schema.alterTable('providerCharges');
  await charges.addColumn('method', 'text').execute();
  await charges.addColumn('savedFor', 'text').execute();
}
