import { createNetworkStore } from '../../store/networkStore';
import { openLiveSocket } from '../liveSocket';

const INITIAL_BACKOFF_MS = 1_000;
const IDLE_TIMEOUT_MS = 60_000;

let sockets, session, networkStore, closeSocket;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  globalThis.WebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });

  session = {
    getAccessToken: jest.fn(async ({ rejectedToken }) => (rejectedToken ? 'new' : 'old')),
  };
  networkStore = createNetworkStore();
  closeSocket = openLiveSocket({
    apiBaseUrl: 'https://precepta.test',
    userId: 'ana',
    session,
    networkStore,
    onMessage: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  closeSocket();
  Math.random.mockRestore();
  jest.useRealTimers();
});

test('sends the token in the first message and not in the URL', () => {
  sockets[0].onopen();

  expect(WebSocket).toHaveBeenCalledWith('wss://precepta.test/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","accessToken":"old"}');
});

test('doubles the delay between failed connections', async () => {
  sockets[0].onerror();
  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);
  sockets[1].onerror();

  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);
  expect(sockets).toHaveLength(3);
});

test('renews a token that the server rejected', async () => {
  sockets[0].onclose({ code: 4401 });
  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);

  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith(expect.stringContaining('"new"'));
});

test('replaces a connection whose heartbeat stopped', async () => {
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + INITIAL_BACKOFF_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('keeps a connection with a heartbeat', async () => {
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('makes no attempt while offline, and one as soon as the device is online', async () => {
  networkStore.setState({ isDisconnected: true });
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  networkStore.setState({ isDisconnected: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(2);
});

test('opens no socket when it is closed while it waits for a token', async () => {
  networkStore.setState({ isDisconnected: true });
  networkStore.setState({ isDisconnected: false });

  closeSocket();
  await jest.runAllTimersAsync();

  expect(sockets).toHaveLength(1);
});
