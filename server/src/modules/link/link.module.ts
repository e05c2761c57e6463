import type { Context } from '../../core/context';
import type { Db } from '../../core/database/tables';
import type { Accounts } from '../auth/auth.module';
import { readActiveLink } from './link.repository';
import { mountLinkRoutes } from './link.routes';
import { createLinkService } from './link.service';

export function createLinkModule(context: Context, accounts: Accounts) {
  const service = createLinkService(context, accounts);
  mountLinkRoutes(context.mount, service);
  context.dueWork.register('forget ended links', service.forgetEnded);

  return {
    areLinked: async (db: Db, one: string, other: string) =>
      (await readActiveLink(db, { one, other })).length > 0,
  };
}
export type Links = ReturnType<typeof createLinkModule>;
