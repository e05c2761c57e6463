import type { Named } from '@railticket/contract';
import type { Context } from '../../core/context';
import { mountAuthRoutes } from './auth.routes';
import { createCodes } from './code.service';
import { createDisplay } from './display.service';
import { createEmailChange } from './email.service';
import { createMails } from './mail.util';
import { createNotices } from './notice.service';
import { createPhones } from './phone.service';
import { createPost } from './post.service';
import type { Sessions } from './session.service';
import { createSignIn } from './sign-in.service';
import { findUser, findUserByEmail, lockUser } from './user.repository';

interface Needs {
  sessions: Sessions;
  /** Signs the mails. */
  railway: Named;
  /** The railway's day at a time. */
  dayOf(time: number): string;
}

export async function createAuthModule(
  context: Context,
  { sessions, railway, dayOf }: Needs,
) {
  const { dueWork } = context;
  const post = await createPost(context);
  const mails = createMails(railway);
  const notices = createNotices(context, post);
  const codes = createCodes(context, post, mails);
  const display = createDisplay(context, { dayOf, notices, mails });
  const phones = createPhones(context);
  const email = createEmailChange({ codes, notices, mails });
  const signIn = createSignIn(context, { codes, sessions, display });

  mountAuthRoutes(context, { signIn, display, phones, email });
  dueWork.register('send notices', notices.sendDue);
  dueWork.register('forget sign-in codes', codes.forgetExpired);
  dueWork.register('forget sessions', sessions.forgetExpired);
  dueWork.register('forget ticket copies', display.forgetOldCopies);

  return {
    find: findUser,
    findByEmail: findUserByEmail,
    /** Holds off deletion and profile changes. Lock several users by ascending id. */
    lock: lockUser,
    setEmail: email.set,
    codes,
    display,
    notices,
    phones,
    onCodeSent: codes.onSent,
  };
}
export type Accounts = Awaited<ReturnType<typeof createAuthModule>>;
