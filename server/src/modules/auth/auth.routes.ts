import {
  deleteMe,
  getMe,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from '@railticket/contract';
import { sourceOf } from '../../core/http/address.util';
import { bearerToken, type Mount } from '../../core/http/mount';
import type { AccountService } from './account.service';
import type { Sessions } from './session.service';
import type { SignIn } from './sign-in.service';

interface Services {
  signIn: SignIn;
  sessions: Sessions;
  accounts: AccountService;
}

export function mountAuthRoutes(
  mount: Mount,
  { signIn, sessions, accounts }: Services,
) {
  mount(requestCode, async ({ body, request }) => {
    await signIn.sendCode(body.email, sourceOf(request.ip), body.language);
    return {};
  });
  mount(verifyCode, ({ body, request }) =>
    signIn.verify(body.email, body.code, sourceOf(request.ip)),
  );
  mount(signOut, async ({ request }) => {
    await sessions.end(bearerToken(request)!);
    return {};
  });
  mount(getMe, ({ user }) => user);
  mount(updateMe, ({ user, body }) => accounts.update(user.id, body));
  mount(deleteMe, ({ user }) => accounts.delete(user.id));
}
