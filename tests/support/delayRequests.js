// With REQUEST_JITTER_MS set, the app's responses arrive in a random order, which exposes races.
import { setTimeout as sleep } from 'node:timers/promises';

import axios, { getAdapter } from 'axios';

const jitterMs = Number(process.env.REQUEST_JITTER_MS ?? 0);

if (jitterMs > 0) {
  const sendRequest = getAdapter('http');
  const sleepRandomly = () => sleep((Math.random() * jitterMs) / 2);

  axios.defaults.adapter = async (config) => {
    // The fixtures' clients have no timeout, and are not delayed.
    if (!config.timeout) return sendRequest(config);

    await sleepRandomly();
    return sendRequest(config).finally(sleepRandomly);
  };
}
