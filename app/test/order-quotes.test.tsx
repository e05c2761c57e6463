import { getMe } from '@railticket/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import {
  WORK_PASS,
  buyTicket,
  selectionFor,
} from '../../server/test/support/buy-ticket';
import { queryClient } from '../src/config/query-client';
import { send } from '../src/core/api.service';
import { startSession } from '../src/core/session.service';
import { useOrderQuotes } from '../src/modules/payment/repositories/quote.repository';
import { useNetwork } from '../src/shared/hooks/network.hook';
import { withStandIn } from './harness';
import { restoredStore } from './restored-store';

const server = withStandIn();

it('quotes a change of pass again when the old pass starts while Payment is open', async () => {
  await server.setClock('2030-03-31T23:50:00+09:00');
  const { store } = await restoredStore();
  const rider = await server.signUp();
  await startSession(rider.token, rider.user);
  await send(getMe);
  const pass = { ...WORK_PASS, validFrom: '2030-04-01' };
  const old = await buyTicket(rider, pass);
  const selection = await selectionFor(rider, { ...pass, to: '後免' });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </Provider>
  );
  function useMonthsKept() {
    // It brings the railway's time zone.
    useNetwork();
    const { data } = useOrderQuotes(
      { selections: [selection], replacesTicketId: old.id },
      true,
    );
    return data?.[0].replaces?.used.count;
  }
  const { result } = renderHook(useMonthsKept, { wrapper });
  await waitFor(() => expect(result.current).toBe(0));

  await server.setClock('2030-04-01T00:01:00+09:00');
  await send(getMe);
  await waitFor(() => expect(result.current).toBe(1));
});
