import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { askServer, watchConnectivity } from './connectivity.service';
import { TIMEOUT_MS } from './http.service';

type Wire = 'answers' | 'slow' | 'silent' | 'drops' | 'portal';
const SLOW_MS = 6000;
let mockWire: (url: string) => Wire;
const mockRequests: string[] = [];

// The wire alone is made up, so that minutes of silence take no time.
jest.mock('axios', () => ({
  create: () => ({
    request: ({ url, signal }: { url: string; signal: AbortSignal }) =>
      new Promise((resolve, reject) => {
        mockRequests.push(url);
        signal.addEventListener('abort', reject);
        const ours = { status: 200, headers: { 'server-time': '1' } };
        ({
          answers: () => resolve(ours),
          slow: () => setTimeout(resolve, 6000, ours),
          silent() {},
          drops: reject,
          portal: () => resolve({ status: 200, headers: {} }),
        })[mockWire(url)]();
      }),
  }),
}));

function deviceSays(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener({ isConnected } as Parameters<typeof listener>[0]);
}
const call = () =>
  askServer({ url: '/me' }).then(
    () => 'answered',
    error => error.code,
  );
async function onlineAfter(ms: number) {
  await jest.advanceTimersByTimeAsync(ms);
  return onlineManager.isOnline();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(NetInfo.addEventListener).mockReturnValue(() => {});
  mockRequests.length = 0;
  mockWire = () => 'answers';
  watchConnectivity();
});
afterEach(() => jest.useRealTimers());

it('makes no call of its own while the server answers', async () => {
  deviceSays(true);
  expect(await call()).toBe('answered');
  expect(await onlineAfter(600_000)).toBe(true);
  expect(mockRequests).toEqual(['/me']);
});

it('is online when the server answers a phone that believes it is not', async () => {
  deviceSays(false);
  expect(await onlineAfter(0)).toBe(true);
});

it('is offline at once in airplane mode, and back at once after it', async () => {
  mockWire = () => 'slow';
  const sentBefore = call();
  mockWire = () => 'drops';
  deviceSays(false);
  expect(onlineManager.isOnline()).toBe(false);
  expect(await call()).toBe('offline');
  expect(await onlineAfter(SLOW_MS)).toBe(false);
  expect(await sentBefore).toBe('answered');

  mockWire = () => 'answers';
  deviceSays(true);
  expect(await onlineAfter(0)).toBe(true);
});

it.each<Wire>(['silent', 'drops', 'portal'])(
  'is offline within 8 s on a network that is %s, and finds its way back',
  async wire => {
    mockWire = () => wire;
    call();
    expect(await onlineAfter(8000)).toBe(false);
    expect(await onlineAfter(120_000)).toBe(false);
    expect(mockRequests.length).toBeLessThan(25);
    mockWire = () => 'answers';
    expect(await onlineAfter(12_000)).toBe(true);
  },
);

it('stays online on a signal that is slow but answers', async () => {
  mockWire = () => 'slow';
  call();
  for (let second = 0; second < 15; second++) {
    expect(await onlineAfter(1000)).toBe(true);
  }
});

it('times one silent call out at 20 s, and stays online meanwhile', async () => {
  mockWire = url => (url === '/me' ? 'silent' : 'answers');
  const ended = jest.fn();
  call().then(ended);
  expect(await onlineAfter(TIMEOUT_MS - 1)).toBe(true);
  expect(ended).not.toHaveBeenCalled();
  expect(await onlineAfter(1)).toBe(true);
  expect(ended).toHaveBeenCalledWith('timeout');
});
