import { AppState } from 'react-native';

import { selectIsOffline } from '../store/networkStore';
import { getBackoffMs } from '../utils/backoff';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Keeps one user's socket connected: it reconnects with backoff, and at once when the device comes
 * online or the app returns to the foreground. Every connection starts with a "ready" message.
 *
 * @param {object} dependencies
 * @param {string} dependencies.apiBaseUrl
 * @param {string} dependencies.userId
 * @param {ReturnType<import('./session').createSession>} dependencies.session
 * @param {import('zustand').StoreApi<object>} dependencies.networkStore
 * @param {(message: { type: string }) => void} dependencies.onMessage
 * @returns {() => void} Closes the socket for good.
 */
export function openLiveSocket({ apiBaseUrl, userId, session, networkStore, onMessage }) {
  // Replaced by each attempt, so that an earlier one can tell that it was abandoned.
  let connection = null;
  let failureCount = 0;
  let rejectedToken;
  let timeoutId;

  function restartTimer(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function closeConnection() {
    clearTimeout(timeoutId);
    const socket = connection?.socket;
    connection = null;
    if (!socket) return;

    socket.onopen = socket.onmessage = socket.onerror = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeConnection();
    failureCount += 1;
    restartTimer(openConnection, getBackoffMs(failureCount));
  }

  async function openConnection() {
    if (connection || networkStore.getState().isDisconnected) return;

    const attempt = {};
    connection = attempt;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    const accessToken = await session.getAccessToken({ userId, rejectedToken }).catch(() => null);
    if (connection !== attempt) return;

    if (accessToken) attempt.socket = createSocket(accessToken);
    else scheduleReconnect();
  }

  function createSocket(accessToken) {
    const socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onerror = scheduleReconnect;
    socket.onclose = ({ code }) => {
      if (code === UNAUTHENTICATED_CLOSE_CODE) rejectedToken = accessToken;
      scheduleReconnect();
    };
    return socket;
  }

  function handleMessage(message) {
    // Not on "ready": a server that accepts sockets and then drops them needs the backoff too.
    if (message.type === 'heartbeat') failureCount = 0;
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    onMessage(message);
  }

  const unsubscribeFromNetwork = networkStore.subscribe((state, previousState) => {
    if (state.isDisconnected) closeConnection();
    else if (!selectIsOffline(state) && selectIsOffline(previousState)) openConnection();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') openConnection();
  });
  openConnection();

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    closeConnection();
  };
}
