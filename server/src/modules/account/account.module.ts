import { deleteMe, updateMe, type ZoneOffsets } from '@railticket/contract';
import type { Context } from '../../core/context';
import { createAccountService } from './account.service';

/** The changes to an account that its orders have a say in. */
export function createAccountModule(context: Context, zone: ZoneOffsets) {
  const account = createAccountService(context, zone);
  context.mount(updateMe, ({ user, body }) => account.update(user.id, body));
  context.mount(deleteMe, ({ user }) => account.delete(user.id));
}
