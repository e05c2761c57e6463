import { randomUUID } from 'node:crypto';
import { APP_RETURN_URL } from '@railticket/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createCaller } from '../../test/support/client';
import { chargesAt, decide } from '../../test/support/provider';
import { serverForSuite } from '../../test/support/server';
import { DAY_MS } from '../core/clock';
import { charge, ledgerPage } from '../core/provider/provider.schema';

describe('the test provider', () => {
  const server = serverForSuite('sqlite');
  const url = () => `${server.url}/test-provider`;
  const send = (method: string, path: string, body?: object) =>
    createCaller(url()).send(method, path, body);
  const card = {
    number: '4242424242424242',
    expiryMonth: 12,
    expiryYear: 2100,
    cvc: '123',
  };

  async function chargeNew(fields: object, id = randomUUID()) {
    const order = { ticketId: id, amountYen: 1410, method: 'qr', ...fields };
    return {
      id,
      ...charge.parse((await send('PUT', `/charges/${id}`, order)).body),
    };
  }

  it.each([
    ['4242424242424242', 'tok_ok'],
    ['4000000000000002', 'tok_decline'],
    ['4000000000000119', 'tok_lost_reply'],
    ['4000000000003220', 'tok_approval'],
  ])('trades %s for %s', async (number, token) => {
    expect((await send('POST', '/tokens', { ...card, number })).body).toEqual({
      token,
      brand: 'Visa',
      last4: number.slice(-4),
    });
  });

  it.each([
    [{ number: '4111111111111111' }, 422],
    [{ expiryYear: 2020 }, 422],
    [{ cvc: '' }, 400],
  ])('refuses a card with %j', async (fault, status) => {
    expect(await send('POST', '/tokens', { ...card, ...fault })).toMatchObject({
      status,
    });
  });

  it('lets pages of other origins ask for tokens, and for nothing else', async () => {
    const headers = {
      origin: 'https://app.invalid',
      'access-control-request-method': 'POST',
    };
    const allowed = async (method: string, path: string) =>
      (await fetch(url() + path, { method, headers })).headers.get(
        'access-control-allow-origin',
      );
    expect(await allowed('OPTIONS', '/tokens')).toBe('*');
    expect(await allowed('GET', '/ledger')).toBeNull();
  });

  it('charges tok_lost_reply and drops the connection', async () => {
    const id = randomUUID();
    await expect(
      chargeNew({ method: 'card', cardToken: 'tok_lost_reply' }, id),
    ).rejects.toThrow('socket hang up');
    expect(await chargesAt(url(), { id })).toEqual([[1410, 0]]);
  });

  it.each([
    [APP_RETURN_URL, `href="${APP_RETURN_URL}"`],
    ['"><script>', 'Close this page'],
  ])(
    'takes the approval form, and with returnUrl %s shows %s',
    async (returnUrl, ending) => {
      const pending = await chargeNew({ returnUrl });
      const page = await fetch(pending.approvalUrl!, {
        method: 'POST',
        headers: { accept: 'text/html' },
        body: new URLSearchParams({ approve: 'true' }),
      });
      expect(await page.text()).toContain(ending);
      await decide(pending.approvalUrl, false);
      expect(await chargesAt(url(), pending)).toEqual([[1410, 0]]);
    },
  );

  const typed = { number: '4242 4242 4242 4242', expiry: '12/99', cvc: '123' };

  async function enterCard(fields: object, order?: object) {
    const { id, approvalUrl } = await chargeNew({ method: 'card', ...order });
    const page = await fetch(approvalUrl!, {
      method: 'POST',
      headers: { accept: 'text/html' },
      body: new URLSearchParams({ ...typed, ...fields }),
    });
    const after = charge.parse((await send('GET', `/charges/${id}`)).body);
    return { ...after, page: await page.text() };
  }

  it.each([
    [{ expiry: '１２９９' }, 'succeeded', 'Payment approved'],
    [{ number: '4000-0000-0000-0002' }, 'failed', 'Nothing was charged'],
    [{ cancel: 'true' }, 'failed', 'Payment cancelled'],
    [{ number: '4000000000003220' }, 'pending', 'Approve this payment?'],
    [{ number: '"><b>' }, 'pending', 'value="&quot;&gt;&lt;b&gt;"'],
    [{ expiry: '01/20' }, 'pending', 'Give a future MM/YY'],
  ])('takes %j on its card page as %s', async (fields, state, text) => {
    expect(await enterCard(fields)).toMatchObject({
      state,
      page: expect.stringContaining(text),
    });
  });

  it('charges a saved card only for the payer who saved it', async () => {
    const saved = await enterCard({}, { saveCard: true, payerRef: 'hana' });
    const by = (payerRef: string) =>
      chargeNew({ method: 'card', cardToken: saved.card!.token, payerRef });
    expect(await by('hana')).toMatchObject({ state: 'succeeded' });
    expect(await by('taro')).toMatchObject({ state: 'failed' });
  });

  it('lets an approval lapse after a week', async () => {
    const pending = await chargeNew({});
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 8 * DAY_MS });
    onTestFinished(() => void vi.useRealTimers());
    await decide(pending.approvalUrl, true);
    expect((await send('GET', `/charges/${pending.id}`)).body).toMatchObject({
      state: 'failed',
    });
  });

  it('gives its ledger whole, or in pages', async () => {
    await Promise.all(
      [1, 2].map(() => chargeNew({ method: 'card', cardToken: 'tok_ok' })),
    );
    const read = async (query: string) =>
      ledgerPage.parse((await send('GET', `/ledger?${query}`)).body);
    const first = await read('limit=1');
    const rest = await read(`cursor=${first.nextCursor}`);
    expect(first.charges).toHaveLength(1);
    expect(await read('')).toEqual({
      charges: [...first.charges, ...rest.charges],
    });
  });
});
