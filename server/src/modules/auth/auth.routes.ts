import {
  changeEmail,
  getMe,
  introduceDevice,
  listSessions,
  requestCode,
  requestEmailChange,
  signOut,
  signOutSession,
  takeDisplay,
  verifyCode,
} from '@railticket/contract';
import type { Context } from '../../core/context';
import { sourceOf } from '../../core/http/address.util';
import type { Display } from './display.service';
import type { EmailChange } from './email.service';
import type { Phones } from './phone.service';
import type { SignIn } from './sign-in.service';

interface Services {
  signIn: SignIn;
  display: Display;
  phones: Phones;
  email: EmailChange;
}

const done = (work: Promise<unknown>) => work.then(() => ({}));

export function mountAuthRoutes(
  { db, mount }: Context,
  { signIn, display, phones, email }: Services,
) {
  mount(requestCode, ({ body, request }) =>
    done(signIn.sendCode(body, sourceOf(request.ip))),
  );
  mount(verifyCode, ({ body, request }) =>
    signIn.verify(body, sourceOf(request.ip)),
  );
  mount(signOut, ({ session }) =>
    done(display.release(session, { leaving: true })),
  );

  mount(getMe, async ({ user, session }) => ({
    ...user,
    phone: await display.describe(session),
  }));
  mount(requestEmailChange, ({ body, request }) =>
    done(email.sendCode(body.email, sourceOf(request.ip), body.language)),
  );
  mount(changeEmail, ({ user, body, request }) =>
    email.change(user, body.email, body.code, sourceOf(request.ip)),
  );

  mount(listSessions, async ({ user, session }) => ({
    sessions: await phones.list(user.id, session.id),
  }));
  mount(introduceDevice, ({ session, body }) =>
    done(phones.introduce(session, body)),
  );
  mount(signOutSession, ({ user, params }) =>
    done(phones.signOut(db, user.id, params.id)),
  );
  mount(takeDisplay, ({ session }) => display.take(session));
}
