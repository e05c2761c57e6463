import type { StandIn } from '../stand-in';
import { t } from './phone.steps';
import { eventually, field, fill, press } from './screen.steps';

/** Answers with the code that was mailed. */
export async function askForCode(server: StandIn, email: string) {
  await fill(t('auth.email'), email);
  await press(t('auth.sendCode'));
  await eventually(() => field(t('auth.code')));
  return server.mailedCode(email);
}

export async function enterCode(code: string) {
  await fill(t('auth.code'), code);
  await press(t('auth.signIn'));
}
