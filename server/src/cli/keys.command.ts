import { toInstant } from '../core/clock';
import type { Settings } from '../core/settings';
import {
  createKeyRepository,
  type KeyRepository,
} from '../core/signing/key.repository';
import { withServerDatabase } from './database.util';

type Options = Pick<Settings, 'database' | 'keySecret'>;

/** Every action ends by listing the keys as they now stand. */
const withKeys = (
  options: Options,
  action?: (keys: KeyRepository) => Promise<unknown>,
) =>
  withServerDatabase(options.database, async db => {
    const keys = createKeyRepository(db, options.keySecret);
    await action?.(keys);
    (await keys.verifying()).forEach(({ id, createdAt }, age) => {
      const role = age === 0 ? 'signs' : 'verifies only';
      process.stdout.write(`${id}  ${toInstant(createdAt)}  ${role}\n`);
    });
  });

export const listKeys = (options: Options) => withKeys(options);

export const rotateKey = (options: Options) =>
  withKeys(options, keys => keys.rotate(Date.now()));

export const withdrawKey = (id: string, options: Options) =>
  withKeys(options, async keys => {
    if (!(await keys.withdraw(id))) {
      throw new Error(
        `${id} is not a key that only verifies. To withdraw the signing key, rotate first.`,
      );
    }
  });

export const resealKeys = (options: Options & { newKeySecret: string }) =>
  withKeys(options, keys => keys.reseal(options.newKeySecret));
