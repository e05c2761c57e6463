import { APP_RETURN_URL, listTickets, updateMe } from '@railticket/contract';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { en } from '../../app/src/shared/texts/en';
import { ja } from '../../app/src/shared/texts/ja';
import { WORK_PASS, buyTicket } from '../../server/test/support/buy-ticket';
import { newEmail, riderAt } from '../../server/test/support/client';
import {
  lastPrintedCode,
  spawnServer,
  type SpawnedServer,
} from '../../server/test/support/process';
import { chargesAt, decide } from '../../server/test/support/provider';
import { newDevice, type Device } from './native-modules';
import { launch, type Phone } from './phone';

/** The app's font lacks Hangul, so a receipt needs one from the server. */
const NAME = '髙橋 민준';
/** Such as `common.offline`, where its text should be. */
const TEXT_KEY = new RegExp(`\\b(${Object.keys(ja).join('|')})\\.[a-z]`);

let server: SpawnedServer;
beforeAll(async () => {
  server = await spawnServer(['--test-controls']);
});
afterAll(() => server.kill('SIGKILL'));

async function signUp(device: Device) {
  const app = launch(device);
  const email = newEmail();
  await app.fill(ja.auth.email, email);
  await app.press(ja.auth.sendCode);
  await app.see(ja.auth.code);
  await app.fill(ja.auth.code, lastPrintedCode(server.printed, email));
  await app.press(ja.auth.signIn);
  await app.fill(ja.auth.name, NAME);
  await app.fill(ja.auth.reading, 'たかはし はなこ');
  await app.fill(ja.auth.birthDate, '19900401');
  await app.press(ja.auth.start);
  await app.see(ja.home.buyTicket);
  const token = device.keychain.get('railticket.session')!.password;
  return { app, rider: riderAt(server.url, { token } as never) };
}

async function chooseKochiToNahari(app: Phone) {
  await app.press(ja.home.buyTicket);
  for (const [end, id] of Object.entries({ origin: 'kochi', dest: 'nahari' })) {
    await app.tap(`section-${end}`);
    await app.fill(ja.purchase.search.label, id);
    await app.tap(`station-${id}`);
  }
  await app.tap('route');
  await app.press(ja.common.next);
  await app.byId('product-oneway');
  await app.press(ja.common.next);
  await app.press(ja.purchase.recipient.toPayment);
}

/** Leaves the app closed, with a pass stored and auto-display on. */
async function storePass(device: Device) {
  const stored = (slice: string) =>
    expect.poll(() => device.storage.get(`persist:${slice}`));
  const { app, rider } = await signUp(device);
  await rider.call(updateMe, { body: { autoShowPass: true } });
  const pass = await buyTicket(rider, WORK_PASS);
  await stored('session').toContain(NAME);
  app.close();

  const again = launch(device);
  await stored('session').toMatch(/autoShowPass\W+true/);
  await stored('ticketCache').toContain(pass.id);
  again.close();
}

describe.each(['android', 'ios'] as const)('the %s bundle', platform => {
  it('signs up, buys by card and stamps the ticket', async () => {
    const device = newDevice(platform, server.url);
    const { app, rider } = await signUp(device);
    await chooseKochiToNahari(app);
    await app.fill(ja.payment.cardNumber, '4242424242424242');
    await app.fill(ja.payment.expiry, '12/99');
    await app.fill(ja.payment.cvc, '123');
    await app.press(ja.payment.pay);

    await app.byId('ticket-band');
    expect(await app.read('ticket-face')).toContain('奈半利');
    const tickets = async () => (await rider.call(listTickets)).tickets;
    const [ticket] = await tickets();
    expect(await chargesAt(`${server.url}/test-provider`, ticket!)).toEqual([
      [1410, 0],
    ]);

    await app.press(ja.ticket.display.use);
    await app.press(ja.ticket.display.useConfirm);
    await expect.poll(tickets).toMatchObject([{ usedAt: expect.any(String) }]);
    expect(app.frames.join('\n')).not.toMatch(TEXT_KEY);
    expect(device.crashReports).toEqual([]);
  });

  it('finishes a wallet payment that was approved while the app was closed', async () => {
    const device = newDevice(platform, server.url);
    const { app } = await signUp(device);
    await chooseKochiToNahari(app);
    await app.press(ja.payment.wallet);
    await app.press(ja.payment.pay);
    const [page] = await app.called(
      { android: 'IntentAndroid.openURL', ios: 'LinkingManager.openURL' }[
        platform
      ],
    );
    app.close();

    await decide(String(page), true);
    expect(await (await fetch(String(page))).text()).toContain(APP_RETURN_URL);
    await launch(device).byId('ticket-band');
  });

  it('opens on the pass from a cold start without a network, in the phone’s language from the first frame', async () => {
    const device = newDevice(platform, server.url);
    await storePass(device);
    device.online = false;
    const atGate = launch(device);
    await atGate.byId('ticket-band');
    await atGate.see(ja.common.offline);
    expect(await atGate.read('ticket-face')).toContain(NAME);
    const time = await atGate.read('ticket-clock');
    await expect.poll(() => atGate.read('ticket-clock')).not.toBe(time);

    const everShown = atGate.frames.join('\n');
    expect(everShown).not.toMatch(TEXT_KEY);
    expect(everShown).not.toContain(en.common.offline);
    expect(everShown).not.toContain(ja.home.buyTicket);
    await atGate.called('ReactNativeKCKeepAwake.activate');
    expect(
      [...device.calls.keys()].filter(call => call.includes('.prevent')),
    ).toEqual([
      `CaptureProtection.${platform === 'ios' ? 'preventScreenshot' : 'prevent'}`,
    ]);
    expect(device.crashReports).toEqual([]);
    atGate.close();

    device.missingViews = ['BVLinearGradient'];
    const withoutGradient = launch(device);
    await withoutGradient.byId('ticket-band');
    await expect.poll(() => device.crashReports).not.toEqual([]);
    expect(device.crashReports.join()).not.toContain('髙橋');
    expect(withoutGradient.errors.splice(0).join()).toContain(
      'BVLinearGradient',
    );
  });

  it('shares a receipt with the holder’s name', async () => {
    const device = newDevice(platform, server.url);
    await storePass(device);
    const app = launch(device);
    await app.press(ja.ticket.detail.title);
    await app.press(ja.ticket.receipt.title);
    await app.press(ja.ticket.receipt.share);
    await app.called('RNShare.open');
    const [, , base64] = await app.called('ReactNativeBlobUtil.writeFile');
    const pdf = new Uint8Array(Buffer.from(String(base64), 'base64'));
    expect((await extractText(pdf)).text.join()).toMatch(/髙橋\s*민준/);
  });
});
