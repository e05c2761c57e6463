import { configureStore } from '@reduxjs/toolkit';
import { askConditionally } from './conditional.service';
import { askServer } from './connectivity.service';
import { keptRepliesSlice } from './kept-replies.slice';
import { attachStore } from './store-access.service';

jest.mock('./connectivity.service', () => ({ askServer: jest.fn() }));

const store = configureStore({
  reducer: { keptReplies: keptRepliesSlice.reducer },
});
attachStore({ store: store as never, save: async () => {} });

/** Asks a server whose answer is `version`, and tells what went over the wire and what came of it. */
async function ask(url: string, version: number, method = 'GET') {
  const headers = { etag: `"${version}"` };
  let sent = 0;
  jest.mocked(askServer).mockImplementation(async request => {
    sent = request.headers?.['If-None-Match'] === headers.etag ? 304 : 200;
    return {
      status: sent,
      data: sent === 200 ? { version } : '',
      headers,
    } as never;
  });
  const { status, data, keep } = await askConditionally({ method, url });
  keep();
  expect({ status, data }).toEqual({ status: 200, data: { version } });
  return sent;
}

it.each(['/me', '/tickets'])(
  'fetches the body of %s only when it has changed',
  async url => {
    const wire = [
      await ask(url, 1),
      await ask(url, 1),
      await ask(url, 2),
      await ask(url, 2),
    ];
    expect(wire).toEqual([200, 304, 200, 304]);
  },
);

it('stores no tickets, and puts no condition on a write', async () => {
  await ask('/tickets', 3);
  expect([
    await ask('/tickets', 3, 'POST'),
    await ask('/tickets', 3, 'POST'),
  ]).toEqual([200, 200]);
  expect(JSON.stringify(store.getState())).not.toContain('/tickets');
});
